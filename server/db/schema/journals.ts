import type { JournalSource } from '@erp/core/schemas/journals';
import { sql } from 'drizzle-orm';
import { date, index, integer, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { accounts, costCenters } from './accounts';

export const journals = businessTable(
  'journals',
  {
    id: uuid().notNull(),
    date: date().notNull(),
    memo: text().notNull(),
    source: text().$type<JournalSource>().notNull(),
    sourceId: uuid(),
    status: text().$type<'draft' | 'posted'>().notNull(),
    reversalOf: uuid(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    index('journals_by_date').on(t.businessId, t.date, t.at),
    index('journals_made_by_hand')
      .on(t.businessId, t.date, t.at)
      .where(sql`source = 'manual'`),
    uniqueIndex('journals_reversed_once')
      .on(t.businessId, t.reversalOf)
      .where(sql`reversal_of is not null`),
  ],
);

/** The lines of posted journals. They are only ever added. */
export const journalLines = businessTable(
  'journal_lines',
  {
    journalId: uuid().notNull(),
    position: integer().notNull(),
    date: date().notNull(),
    at: instant().notNull(),
    accountId: uuid().notNull(),
    branchId: uuid(),
    costCenterId: uuid(),
    debit: numeric().notNull(),
    credit: numeric().notNull(),
  },
  (t) => [
    keyOf(t, t.journalId, t.position),
    link(t, t.journalId, journals),
    index('journal_lines_by_account').on(t.businessId, t.accountId, t.date, t.at),
    index('journal_lines_by_cost_center')
      .on(t.businessId, t.costCenterId, t.date)
      .where(sql`cost_center_id is not null`),
  ],
);

/** The lines of draft journals, kept apart so that no report can count them. */
export const draftLines = businessTable(
  'draft_lines',
  {
    journalId: uuid().notNull(),
    position: integer().notNull(),
    accountId: uuid().notNull(),
    branchId: uuid(),
    costCenterId: uuid(),
    debit: numeric().notNull(),
    credit: numeric().notNull(),
  },
  (t) => [
    keyOf(t, t.journalId, t.position),
    link(t, t.journalId, journals).onDelete('cascade'),
    link(t, t.accountId, accounts),
    link(t, t.costCenterId, costCenters),
  ],
);
