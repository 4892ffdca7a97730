import { z } from 'zod';
import { ZERO } from '../money';
import {
  amountOrZero,
  day,
  decimal,
  flag,
  id,
  instant,
  linesOf,
  pageQuery,
  problem,
  reason,
  text,
} from './common';

/** The kind of document that a journal's `sourceId` names. */
export const journalSources = [
  'manual',
  'sale',
  'void',
  'return',
  'debt_payment',
  'debt_write_off',
  'opening_debt',
  'stock_receipt',
  'transfer',
  'revaluation',
  'reconciliation',
  'shift',
  'payroll',
  'loan',
  'certificate',
  'subcontract',
  'work_order',
] as const;
export type JournalSource = (typeof journalSources)[number];

const journalStatuses = ['draft', 'posted'] as const;

const newJournalLine = z
  .strictObject({
    accountId: id,
    debit: amountOrZero.default('0'),
    credit: amountOrZero.default('0'),
    costCenterId: id.nullish(),
    /** By default the journal's. */
    branchId: id.nullish(),
  })
  .refine((line) => ZERO.eq(line.debit) || ZERO.eq(line.credit), {
    ...problem('both_sides', 'A line is a debit or a credit, not both'),
    path: ['credit'],
  });

export const newJournal = z.strictObject({
  id,
  date: day,
  memo: text(500),
  /** Without one the journal is the whole business's, or that of the caller's only branch. */
  branchId: id.nullish(),
  lines: linesOf(newJournalLine),
});
export type NewJournal = z.output<typeof newJournal>;

export const journalChanges = newJournal.omit({ id: true }).partial();
export type JournalChanges = z.output<typeof journalChanges>;

export const journalReversal = z.strictObject({
  id,
  reason: reason.optional(),
  /** By default today, and never before the journal's own date. */
  date: day.optional(),
});
export type JournalReversal = z.output<typeof journalReversal>;

const lineFields = {
  accountId: id,
  accountCode: z.string(),
  accountName: z.string(),
  branchId: id.nullable(),
  costCenterId: id.nullable(),
  costCenterName: z.string().nullable(),
  debit: decimal,
  credit: decimal,
};
const headFields = {
  date: day,
  memo: z.string(),
  source: z.enum(journalSources),
  reversalOf: id.nullable(),
};

export const journal = z.object({
  id,
  ...headFields,
  sourceId: id.nullable(),
  status: z.enum(journalStatuses),
  reversedBy: id.nullable(),
  /** Those of the caller's branches. */
  lines: z.array(z.object(lineFields)),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});
export type Journal = z.output<typeof journal>;
export type JournalLine = Journal['lines'][number];

export const entryQuery = pageQuery.extend({
  branchId: id.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type EntryQuery = z.output<typeof entryQuery>;

export const journalQuery = entryQuery.extend({
  manual: flag.optional(),
  status: z.enum(journalStatuses).optional(),
});
export type JournalQuery = z.output<typeof journalQuery>;

/** A posted line, as its account or cost center lists it. */
export const entry = z.object({ journalId: id, ...headFields, ...lineFields });
export type Entry = z.output<typeof entry>;
