import { index, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

export const customers = businessTable(
  'customers',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    searchText: text().notNull(),
    changedAt: instant().notNull(),
  },
  (t) => [keyOf(t, t.id), index('customers_by_name').on(t.businessId, t.searchText, t.id)],
);
