import { sum } from '@erp/core/money';
import { loanLines } from '@erp/core/rules/loans/postings';
import { STILL } from '@erp/core/rules/loans/schedule';
import { payPeriod } from '@erp/core/rules/payslips';
import { credit, debit } from '@erp/core/rules/postings';
import { payrollRun, type RunApproval } from '@erp/core/schemas/payroll';
import { payrollRuns } from '../../db/schema';
import { refused } from '../../failure';
import { postJournal } from '../journals/post';
import { addEntry } from '../loans/ledger';
import { noticeOf } from '../loans/notices';
import { notify, type Notice } from '../notifications/notify';
import type { Context } from '../shared/context';
import { groupBy } from '../shared/rows';
import { calculateRun, type Payee } from './calculate';
import { withSlips } from './read';
import { holdRun, journalHead, requireEveryBranch } from './runs';

function branchPostings(branchId: string, payees: Payee[]) {
  const pays = payees.map(({ pay }) => pay);
  const movements = pays.flatMap((pay) => pay.deductions.map(({ movement = STILL }) => movement));
  const all = (part: keyof typeof STILL) => sum(movements.map((movement) => movement[part]));
  const deducted = {
    ...STILL,
    principal: all('principal'),
    interestCharged: all('interestCharged'),
    interestCleared: all('interestCleared'),
  };
  return [
    debit('wages', sum(pays.map(({ earned }) => earned)), branchId),
    ...loanLines(deducted, branchId),
    credit('wages_payable', sum(pays.map(({ net }) => net)), branchId),
  ];
}

/** It names no amount, since the inbox is not behind the lock that guards salaries. */
const payslipNotice = ({ userId, slip }: Payee): Notice => ({
  kind: 'payslip_ready',
  to: { userIds: [userId] },
  values: { month: slip.month },
  link: `/payroll/${slip.month}/${slip.employeeId}`,
});

/** Posts the journal and lowers the loans in one transaction, by the figures that were drafted. */
export async function approveRun(ctx: Context, month: string, { id, version }: RunApproval) {
  const run = await holdRun(ctx, month, 'draft');
  const period = payPeriod(month, ctx.business, run.chosenDays);
  const { payees, slips, digest } = await calculateRun(ctx, period);
  if (digest !== run.digest || (version ?? run.version) !== run.version) {
    requireEveryBranch(ctx, slips);
    const draft = payrollRun
      .omit({ version: true })
      .parse(withSlips(ctx, { ...run, workingDays: period.workingDays }, slips));
    throw refused('draft_changed', 'A figure has changed since this draft: draft it again', {
      details: { draft },
    });
  }

  const date = period.last < ctx.today ? period.last : ctx.today;
  const byBranch = [...groupBy(payees, ({ slip }) => slip.branchId)];
  const postings = byBranch.flatMap(([branchId, paid]) => branchPostings(branchId, paid));
  const journalId = postJournal(ctx, journalHead(run, id, date), postings);

  const notices = payees.map(payslipNotice);
  const deduction = { id, kind: 'deduction', month, date, journalId } as const;
  for (const { loan, movement, withheld } of payees.flatMap(({ pay }) => pay.deductions)) {
    if (!movement) continue;
    const after = addEntry(ctx, loan, { movement, amount: withheld.toFixed(), ...deduction });
    if (after.status === 'settled') notices.push(noticeOf(ctx, after, deduction));
  }
  await notify(ctx, notices);

  const approved = { ...run, status: 'approved' as const, approvalId: id, date };
  ctx.stage.upsert(payrollRuns, [approved]);
  return withSlips(ctx, approved, slips);
}
