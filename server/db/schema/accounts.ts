import type { AccountPurpose, AccountType } from '@erp/core/chart-of-accounts';
import { date, numeric, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, keyOf, link } from '../columns';

export const accounts = businessTable(
  'accounts',
  {
    id: uuid().notNull(),
    code: text().notNull(),
    name: text().notNull(),
    type: text().$type<AccountType>().notNull(),
    parentId: uuid(),
    purpose: text().$type<AccountPurpose>(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.parentId, t),
    uniqueIndex('accounts_by_code').on(t.businessId, t.code),
  ],
);

/** The posted journal lines summed by day, from which balances and reports are read. */
export const accountDays = businessTable(
  'account_days',
  {
    date: date().notNull(),
    accountId: uuid().notNull(),
    branchId: uuid(),
    debit: numeric().notNull(),
    credit: numeric().notNull(),
  },
  (t) => [
    unique('account_days_key').on(t.businessId, t.date, t.accountId, t.branchId).nullsNotDistinct(),
    // Every journal line adds to a row here, so this key guards the lines' accounts too.
    link(t, t.accountId, accounts),
  ],
);

export const costCenters = businessTable(
  'cost_centers',
  { id: uuid().notNull(), name: text().notNull(), projectId: uuid() },
  (t) => [keyOf(t, t.id)],
);
