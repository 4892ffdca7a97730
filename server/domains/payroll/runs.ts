import { sum } from '@erp/core/money';
import { payPeriod } from '@erp/core/rules/payslips';
import { credit, debit } from '@erp/core/rules/postings';
import type { Payout } from '@erp/core/schemas/loan-requests';
import type { RunDraft, RunStatus } from '@erp/core/schemas/payroll';
import { eq } from 'drizzle-orm';
import { payrollRuns, payslips } from '../../db/schema';
import { forbidden, refused } from '../../failure';
import { postJournal, type JournalHead } from '../journals/post';
import { worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { groupBy, own } from '../shared/rows';
import { calculateRun } from './calculate';
import { holdPayroll, monthApproved, runOf, type RunRow } from './months';
import { findRun, slipsOf, withSlips } from './read';

/** A month has one run for the whole business, so it is for those who work wherever it pays. */
export function requireEveryBranch(ctx: Context, paid: readonly { branchId: string }[]) {
  if (paid.every(({ branchId }) => worksIn(ctx, branchId))) return;
  throw forbidden(
    'payroll_other_branches',
    'This run also pays branches that you have no access to',
  );
}

async function beginRunChange(ctx: Context, month: string) {
  holdPayroll(ctx);
  const paid = await ctx.db
    .selectDistinct({ branchId: payslips.branchId })
    .from(payslips)
    .where(own(ctx, payslips, eq(payslips.month, month)));
  requireEveryBranch(ctx, paid);
  ctx.announce({ topic: 'payroll' });
}

/** The month's run, which must be in this state, for the caller alone to take to the next. */
export async function holdRun(ctx: Context, month: string, status: RunStatus) {
  await beginRunChange(ctx, month);
  const run = await findRun(ctx, month);
  if (run.status === status) return run;
  if (status === 'draft') throw monthApproved(month);
  throw run.status === 'paid'
    ? refused('payroll_paid', 'This run is already paid')
    : refused('payroll_not_approved', 'This run is not approved yet');
}

export const journalHead = (run: RunRow, id: string, date?: string): JournalHead => ({
  id,
  source: 'payroll',
  sourceId: run.id,
  memo: run.month,
  date,
});

export async function draftRun(ctx: Context, month: string, input: RunDraft) {
  await beginRunChange(ctx, month);
  const earlier = await runOf(ctx, month);
  if (earlier && earlier.status !== 'draft') throw monthApproved(month);

  const chosenDays = input.workingDays ?? earlier?.chosenDays ?? null;
  const period = payPeriod(month, ctx.business, chosenDays);
  const { slips, digest } = await calculateRun(ctx, period);
  requireEveryBranch(ctx, slips);

  const changed = digest !== earlier?.digest;
  if (changed) {
    await ctx.db.delete(payslips).where(own(ctx, payslips, eq(payslips.month, month)));
    ctx.stage.insert(payslips, slips);
  }
  const run = {
    id: earlier?.id ?? input.id,
    month,
    status: 'draft' as const,
    workingDays: period.workingDays,
    chosenDays,
    digest,
    version: (earlier?.version ?? 0) + Number(changed),
    approvalId: null,
    date: null,
    paidOn: null,
  };
  ctx.stage.upsert(payrollRuns, [run]);
  return withSlips(ctx, run, slips);
}

export async function payRun(ctx: Context, month: string, { id, paidFrom }: Payout) {
  const run = await holdRun(ctx, month, 'approved');
  const slips = await slipsOf(ctx, month);
  const postings = [...groupBy(slips, (slip) => slip.branchId)].flatMap(([branchId, ofBranch]) => {
    const net = sum(ofBranch.map((slip) => slip.net));
    return [debit('wages_payable', net, branchId), credit(paidFrom, net, branchId)];
  });
  postJournal(ctx, journalHead(run, id), postings);

  const paid = { ...run, status: 'paid' as const, paidOn: ctx.today };
  ctx.stage.upsert(payrollRuns, [paid]);
  return withSlips(ctx, paid, slips);
}
