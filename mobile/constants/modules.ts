import type { Access } from '@erp/core/api/endpoint';
import type { IconName } from '@/components/ui';

export const moduleGroups = ['sell', 'stock', 'money', 'people', 'work', 'business'] as const;

export interface AppModule {
  href: `/${string}`;
  title: () => string;
  icon: IconName;
  group: (typeof moduleGroups)[number];
  access: Access;
  /** Offers it as a tab, with its route in `app/(tabs)`. A member gets their four lowest ranks. */
  tabRank?: number;
}

/** Drives the dashboard's tiles (in this order within a group), the tabs and "No access". */
export const modules: AppModule[] = [
  // Selling

  // Stock

  // Money

  // People

  // Projects and production

  // The business
];
