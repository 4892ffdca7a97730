import { monthOf, shiftMonth } from '@erp/core/calendar';
import { eq, max, ne } from 'drizzle-orm';
import { payrollRuns } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { refused } from '../../failure';
import type { BusinessContext } from '../shared/context';
import { hasRow, only, own } from '../shared/rows';

/** The first step of any change to what a payslip is made from, so that none races an approval. */
export const holdPayroll = (tx: Transaction) => tx.lock('payroll');

export const runIsApproved = ne(payrollRuns.status, 'draft');

export const isApproved = (tx: Transaction, month: string) =>
  hasRow(tx, payrollRuns, eq(payrollRuns.month, month), runIsApproved);

export async function lastApprovedMonth(tx: Transaction) {
  const rows = await tx.db
    .select({ month: max(payrollRuns.month) })
    .from(payrollRuns)
    .where(own(tx, payrollRuns, runIsApproved));
  return only(rows).month;
}

/** This month, or the one after the latest approved run if that is later. */
export async function firstOpenMonth(ctx: BusinessContext) {
  const [last, current] = [await lastApprovedMonth(ctx), monthOf(ctx.today)];
  return last && last >= current ? shiftMonth(last, 1) : current;
}

export const monthApproved = (month: string, field?: string) =>
  refused('payroll_approved', `The payroll of ${month} is already approved`, {
    field,
    details: { month },
  });

export async function requireOpenMonth(tx: Transaction, month: string, field = 'month') {
  if (await isApproved(tx, month)) throw monthApproved(month, field);
}

/** Refuses a change that would reach back into any approved run. */
export async function requireOpenFrom(tx: Transaction, month: string, field = 'month') {
  const last = await lastApprovedMonth(tx);
  if (last && last >= month) throw monthApproved(last, field);
}

export type RunRow = typeof payrollRuns.$inferSelect;

export async function runOf(tx: Transaction, month: string): Promise<RunRow | undefined> {
  const [run] = await tx.db
    .select()
    .from(payrollRuns)
    .where(own(tx, payrollRuns, eq(payrollRuns.month, month)));
  return run;
}
