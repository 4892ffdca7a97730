import type { CountReason } from '@erp/core/schemas/reconciliations';
import { date, index, integer, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { items } from './items';

export const reconciliations = businessTable(
  'reconciliations',
  {
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    note: text(),
    lineCount: integer().notNull(),
    /** Less what queued sales have since explained. */
    loss: numeric().notNull(),
    gain: numeric().notNull(),
    journalId: uuid(),
    at: instant().notNull(),
    date: date().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    index('reconciliations_by_time').on(t.businessId, t.at, t.id),
  ],
);

export const countLines = businessTable(
  'count_lines',
  {
    reconciliationId: uuid().notNull(),
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    name: text().notNull(),
    systemQty: numeric().notNull(),
    countedQty: numeric().notNull(),
    explainedQty: numeric().notNull(),
    reason: text().$type<CountReason>(),
    cost: numeric().notNull(),
    countedAt: instant().notNull(),
    postedAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.reconciliationId, t.itemId),
    link(t, t.reconciliationId, reconciliations),
    link(t, t.itemId, items),
    index('count_lines_by_item').on(t.businessId, t.itemId, t.branchId, t.countedAt),
  ],
);
