import type { Return } from '@erp/core/schemas/returns';
import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { sales } from './sales';
import { shifts } from './shifts';

type ReturnLine = Return['lines'][number] & {
  cost: string;
  /** The item's average before the return, to go back to if a reversal leaves no other. */
  costBefore: string;
  tracked: boolean;
};

export const returns = businessTable(
  'returns',
  {
    id: uuid().notNull(),
    kind: text().$type<Return['kind']>().notNull(),
    saleId: uuid().notNull(),
    saleNumber: integer(),
    branchId: uuid().notNull(),
    shiftId: uuid(),
    lines: jsonb().$type<ReturnLine[]>().notNull(),
    amount: numeric().notNull(),
    tax: numeric().notNull(),
    debtCancelled: numeric().notNull(),
    writeOffCancelled: numeric().notNull(),
    cashAmount: numeric().notNull(),
    cardAmount: numeric().notNull(),
    reason: text(),
    reversalReason: text(),
    at: instant().notNull(),
    date: date().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.saleId, sales),
    link(t, t.branchId, branches),
    link(t, t.shiftId, shifts),
    index('returns_by_sale').on(t.businessId, t.saleId),
    index('returns_by_time').on(t.businessId, t.date, t.at),
    index('returns_by_shift')
      .on(t.businessId, t.shiftId)
      .where(sql`shift_id is not null`),
  ],
);
