import { z } from 'zod';
import { accountTypes } from '../chart-of-accounts';
import { seesProfit } from '../permissions';
import { day, decimal, guarded, id, problem, searchQuery } from './common';

/** Without a branch, a report covers all of the caller's. */
export const reportQuery = z.strictObject({ branchId: id.optional() });
export type ReportQuery = z.output<typeof reportQuery>;

export const periodQuery = reportQuery
  .extend({ from: day, to: day })
  .refine(({ from, to }) => from <= to, {
    ...problem('period_backwards', 'The end cannot be before the start'),
    path: ['to'],
  });
export type PeriodQuery = z.output<typeof periodQuery>;

const accountLine = z.object({
  accountId: id,
  code: z.string(),
  name: z.string(),
  type: z.enum(accountTypes),
});

export const earnings = z.object({
  income: decimal,
  expenses: guarded(decimal, ...seesProfit),
  profit: guarded(decimal, ...seesProfit),
});

export const profitAndLoss = earnings.extend({
  /** Income and expenses alike are positive. */
  lines: z.array(accountLine.extend({ amount: decimal })),
  /** By day, month or year, as the range's length suits. */
  series: z.array(earnings.extend({ period: z.string() })),
});
export type ProfitAndLoss = z.output<typeof profitAndLoss>;

/** `to` is by default today. */
export const trialBalanceQuery = reportQuery.extend({ to: day.optional() });
export type TrialBalanceQuery = z.output<typeof trialBalanceQuery>;

const sides = { debit: decimal, credit: decimal };
export const trialBalance = z.object({ ...sides, lines: z.array(accountLine.extend(sides)) });
export type TrialBalance = z.output<typeof trialBalance>;

export const taxReport = z.object({
  charged: decimal,
  /** On returns and voids. */
  refunded: decimal,
  /** On receipts of stock. */
  paid: decimal,
  /** Charged, less refunded and paid. */
  due: decimal,
  /** What manual journals added to the tax owed: settling it shows here, below zero. */
  adjusted: decimal,
});
export type TaxReport = z.output<typeof taxReport>;

export const stockValuation = z.object({ total: decimal, itemCount: z.int() });

export const valuedItemQuery = searchQuery.extend(reportQuery.shape);
export type ValuedItemQuery = z.output<typeof valuedItemQuery>;

export const valuedItem = z.object({
  id,
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  qty: decimal,
  cost: decimal,
  value: decimal,
});
export type ValuedItem = z.output<typeof valuedItem>;
