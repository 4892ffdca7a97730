import type { Access } from '@erp/core/api/endpoint';
import { exportsAnyList } from '@erp/core/api/exports';
import { importsAnyKind } from '@erp/core/api/imports';
import {
  keepsStaff,
  seesLoans,
  seesProfit,
  seesReports,
  seesSales,
  movesStock,
  seesStaff,
  seesStock,
  watchesStock,
} from '@erp/core/permissions';
import type { IconName } from '@/components/ui';
import { alertsText } from '@/i18n/alerts';
import { ordersText } from '@/i18n/orders';
import { accountsText } from '@/i18n/accounts';
import { customersText } from '@/i18n/customers';
import { exceptionsText } from '@/i18n/exceptions';
import { productionText } from '@/i18n/production';
import { projectsText } from '@/i18n/projects';
import { returnsText } from '@/i18n/returns';
import { shiftsText } from '@/i18n/shifts';
import { exportsText } from '@/i18n/exports';
import { importsText } from '@/i18n/imports';
import { employeesText } from '@/i18n/employees';
import { itemsText } from '@/i18n/items';
import { journalsText } from '@/i18n/journals';
import { loansText } from '@/i18n/loans';
import { payrollText } from '@/i18n/payroll';
import { countsText } from '@/i18n/reconciliations';
import { reportsText } from '@/i18n/reports';
import { salesText } from '@/i18n/sales';
import { reviewsText } from '@/i18n/reviews';
import { settingsText } from '@/i18n/settings';
import { stockText } from '@/i18n/stock';
import { tillText } from '@/i18n/till';

export const moduleGroups = ['sell', 'stock', 'money', 'people', 'work', 'business'] as const;

export interface AppModule {
  href: `/${string}`;
  title: () => string;
  icon: IconName;
  group: (typeof moduleGroups)[number];
  access: Access;
  /** Offers it as a tab, with its route in `app/(tabs)`. A member gets their three lowest ranks. */
  tabRank?: number | 'always';
  /** Whose daily work it is, where others may only look. Their own work comes first. */
  tabFor?: Access;
  /** For a title that is too long for a tab. */
  tabTitle?: () => string;
}

/** Drives the dashboard's tiles (in this order within a group), the tabs and "No access". */
export const modules: AppModule[] = [
  // Selling
  {
    href: '/pos',
    title: () => tillText.t('title'),
    icon: 'cash-register',
    group: 'sell',
    access: ['pos.sell'],
    tabRank: 10,
  },
  {
    href: '/sales',
    title: () => salesText.t('title'),
    icon: 'receipt-text-outline',
    group: 'sell',
    access: seesSales,
    tabRank: 15,
    tabFor: ['pos.sell', 'pos.return', 'pos.void'],
  },
  {
    href: '/returns',
    title: () => returnsText.t('title'),
    icon: 'keyboard-return',
    group: 'sell',
    access: ['pos.return', 'pos.void'],
  },
  {
    href: '/shifts',
    title: () => shiftsText.t('title'),
    icon: 'cash-clock',
    group: 'sell',
    access: seesSales,
  },
  {
    href: '/exceptions',
    title: () => exceptionsText.t('title'),
    icon: 'flag-outline',
    group: 'sell',
    access: ['admin', 'pos.void'],
  },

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
    tabFor: ['pos.sell', ...movesStock],
  },
  {
    href: '/alerts',
    title: () => alertsText.t('title'),
    icon: 'alert-outline',
    group: 'stock',
    access: watchesStock,
    tabRank: 35,
    tabFor: movesStock,
  },
  {
    href: '/orders',
    title: () => ordersText.t('title'),
    icon: 'truck-outline',
    group: 'stock',
    access: movesStock,
  },
  {
    href: '/reconciliations',
    title: () => countsText.t('title'),
    icon: 'clipboard-check-outline',
    group: 'stock',
    access: ['stock.adjust'],
  },

  // Money
  {
    href: '/customers',
    title: () => customersText.t('title'),
    icon: 'account-cash-outline',
    group: 'money',
    access: seesSales,
    tabRank: 45,
    tabTitle: () => customersText.t('tab'),
  },
  {
    href: '/reports',
    title: () => reportsText.t('title'),
    icon: 'chart-box-outline',
    group: 'money',
    access: [...seesReports, ...seesProfit],
    tabRank: 48,
    tabFor: seesReports,
  },
  {
    href: '/accounts',
    title: () => accountsText.t('title'),
    icon: 'file-tree-outline',
    group: 'money',
    access: ['acct.post'],
  },
  {
    href: '/journals',
    title: () => journalsText.t('title'),
    icon: 'book-open-outline',
    group: 'money',
    access: ['acct.post'],
    tabRank: 46,
  },

  // People
  {
    href: '/employees',
    title: () => employeesText.t('title'),
    icon: 'account-group-outline',
    group: 'people',
    access: seesStaff,
    tabRank: 50,
  },
  {
    href: '/attendance',
    title: () => employeesText.t('attendance'),
    icon: 'calendar-check-outline',
    group: 'people',
    access: keepsStaff,
  },
  {
    href: '/payroll',
    title: () => payrollText.t('title'),
    icon: 'cash-multiple',
    group: 'people',
    access: ['hr.payroll'],
    tabRank: 55,
  },
  {
    href: '/loans',
    title: () => loansText.t('title'),
    icon: 'hand-coin-outline',
    group: 'people',
    access: seesLoans,
    tabRank: 60,
  },
  {
    href: '/my-pay',
    title: () => payrollText.t('myPay'),
    icon: 'wallet-outline',
    group: 'people',
    access: 'member',
    tabRank: 90,
  },
  {
    href: '/reviews',
    title: () => reviewsText.t('title'),
    icon: 'star-check-outline',
    group: 'people',
    access: 'member',
    tabRank: 95,
  },

  // Projects and production
  {
    href: '/projects',
    title: () => projectsText.t('title'),
    icon: 'hard-hat',
    group: 'work',
    access: ['proj.manage'],
    tabRank: 38,
  },
  {
    href: '/production',
    title: () => productionText.t('title'),
    icon: 'factory',
    group: 'work',
    access: ['prod.manage'],
    tabRank: 32,
  },

  // The business
  {
    href: '/import',
    title: () => importsText.t('title'),
    icon: 'file-import-outline',
    group: 'business',
    access: importsAnyKind,
  },
  {
    href: '/export',
    title: () => exportsText.t('title'),
    icon: 'file-export-outline',
    group: 'business',
    access: exportsAnyList,
  },
  {
    href: '/settings',
    title: () => settingsText.t('title'),
    icon: 'cog-outline',
    group: 'business',
    access: 'member',
    tabRank: 'always',
  },
];
