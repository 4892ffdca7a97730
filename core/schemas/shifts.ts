import { z } from 'zod';
import type { AccountPurpose } from '../chart-of-accounts';
import {
  amount,
  amountOrZero,
  day,
  decimal,
  flag,
  id,
  instant,
  optionalText,
  pageQuery,
} from './common';

/** Why cash enters or leaves a drawer, with the account on the other side. The safe is cash too. */
export const drawerReasons = {
  from_safe: { direction: 'in', account: 'cash' },
  from_bank: { direction: 'in', account: 'bank' },
  from_owner: { direction: 'in', account: 'capital' },
  other_income: { direction: 'in', account: 'other_income' },
  expense: { direction: 'out', account: 'general_expenses' },
  to_supplier: { direction: 'out', account: 'suppliers' },
  to_safe: { direction: 'out', account: 'cash' },
  to_bank: { direction: 'out', account: 'bank' },
  to_owner: { direction: 'out', account: 'drawings' },
} as const satisfies Record<string, { direction: 'in' | 'out'; account: AccountPurpose }>;
export type DrawerReason = keyof typeof drawerReasons;
export const drawerReason = z.enum(Object.keys(drawerReasons) as DrawerReason[]);

export const newShift = z.strictObject({ id, branchId: id, openingFloat: amountOrZero });
export type NewShift = z.output<typeof newShift>;

export const newDrawerMove = z.strictObject({
  id,
  reason: drawerReason,
  amount,
  note: optionalText(500),
});
export type NewDrawerMove = z.output<typeof newDrawerMove>;

export const cashUp = z.strictObject({ id, counted: amountOrZero, note: optionalText(500) });
export type CashUp = z.output<typeof cashUp>;

export const shift = z.object({
  id,
  branchId: id,
  openingFloat: decimal,
  openedAt: instant,
  openedByName: z.string().nullable(),
  closedAt: instant.nullable(),
  closedByName: z.string().nullable(),
  counted: decimal.nullable(),
  /** Counted less expected: over if positive, short if negative. */
  difference: decimal.nullable(),
  note: z.string().nullable(),
});
export type Shift = z.output<typeof shift>;

export const shiftDetail = shift.extend({
  saleCount: z.int(),
  cashSales: decimal,
  debtPayments: decimal,
  cashRefunds: decimal,
  /** Positive into the drawer, negative out of it. */
  moves: z.array(
    z.object({
      id,
      reason: drawerReason,
      amount: decimal,
      note: z.string().nullable(),
      at: instant,
      byName: z.string().nullable(),
    }),
  ),
  expected: decimal,
});
export type ShiftDetail = z.output<typeof shiftDetail>;

export const shiftQuery = pageQuery.extend({ branchId: id.optional(), open: flag.optional() });
export type ShiftQuery = z.output<typeof shiftQuery>;

export const daySummaryQuery = z.strictObject({ branchId: id, date: day.optional() });
export type DaySummaryQuery = z.output<typeof daySummaryQuery>;

/** `refunded` holds the returns and voids that the branch took that day. */
const takings = z.object({ sold: decimal, refunded: decimal, net: decimal });
export type Takings = z.output<typeof takings>;

export const daySummary = takings.extend({
  branchId: id,
  date: day,
  saleCount: z.int(),
  discount: decimal,
  /** Of the shifts closed that day. */
  cashDifference: decimal,
  byPayment: z.array(takings.extend({ payment: z.enum(['cash', 'card', 'credit']) })),
  byCashier: z.array(takings.extend({ userId: id, name: z.string(), saleCount: z.int() })),
  byTax: z.array(z.object({ taxRate: decimal, base: decimal, tax: decimal })),
});
export type DaySummary = z.output<typeof daySummary>;
