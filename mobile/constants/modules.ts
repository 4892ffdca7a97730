import type { Access } from '@erp/core/api/endpoint';
import { seesStock } from '@erp/core/permissions';
import type { IconName } from '@/components/ui';
import { itemsText } from '@/i18n/items';
import { settingsText } from '@/i18n/settings';
import { stockText } from '@/i18n/stock';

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
  {
    href: '/items',
    title: () => itemsText.t('title'),
    icon: 'tag-outline',
    group: 'stock',
    access: ['items.manage'],
    tabRank: 40,
  },
  {
    href: '/stock',
    title: () => stockText.t('title'),
    icon: 'package-variant-closed',
    group: 'stock',
    access: seesStock,
    tabRank: 20,
  },

  // Money

  // People

  // Projects and production

  // The business
  {
    href: '/settings',
    title: () => settingsText.t('title'),
    icon: 'cog-outline',
    group: 'business',
    access: 'member',
    tabRank: 15,
  },
];
