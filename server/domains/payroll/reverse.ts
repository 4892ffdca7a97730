import { reversalOf } from '@erp/core/rules/loans/changes';
import type { ReasonedAction } from '@erp/core/schemas/common';
import { eq, gte } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { employees, loanEntries, loans, payrollRuns } from '../../db/schema';
import { refused } from '../../failure';
import { reverseJournal } from '../journals/post';
import { standing } from '../loans/entries';
import { followReversal } from '../loans/follow-employee';
import { addEntry } from '../loans/ledger';
import { selectLoans } from '../loans/rows';
import { notify } from '../notifications/notify';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { anyOf, groupBy, own } from '../shared/rows';
import { lastApprovedMonth } from './months';
import { slipsOf, withSlips } from './read';
import { holdRun, journalHead } from './runs';

const deductions = alias(loanEntries, 'deductions');

/** Each loan that an approval deducted from, with that entry, unless a later one still stands. */
async function deductionsOf(ctx: Context, approvalId: string, loanIds: string[]) {
  const rows = await ctx.db
    .select({ entry: loanEntries })
    .from(deductions)
    .innerJoin(
      loanEntries,
      own(
        ctx,
        loanEntries,
        eq(loanEntries.loanId, deductions.loanId),
        gte(loanEntries.position, deductions.position),
      ),
    )
    .where(own(ctx, deductions, anyOf(deductions.loanId, loanIds), eq(deductions.id, approvalId)));
  const since = groupBy(
    rows.map(({ entry }) => entry),
    ({ loanId }) => loanId,
  );

  const deducted = await selectLoans(ctx).where(own(ctx, loans, anyOf(loans.id, loanIds)));
  return deducted.flatMap((loan) =>
    standing(since.get(loan.id) ?? []).map((entry) => {
      if (entry.id === approvalId) return { loan, entry };
      const details = { number: loan.number, name: loan.employeeName };
      const message = `Loan ${loan.number} of ${loan.employeeName} has a later entry: reverse that first`;
      throw refused('later_loan_entry', message, { details });
    }),
  );
}

/** Takes an approved run back to a draft, on its own date. Its loans are restored. */
export async function reverseRun(ctx: Context, month: string, { id, reason }: ReasonedAction) {
  const run = await holdRun(ctx, month, 'approved');
  const { approvalId, date } = run;
  if (!approvalId || !date || month !== (await lastApprovedMonth(ctx))) {
    throw refused('payroll_not_latest', 'Only the latest run can be reversed');
  }
  const slips = await slipsOf(ctx, month);
  const loanIds = slips.flatMap((slip) => slip.loans.map(({ loanId }) => loanId));
  const deducted = await deductionsOf(ctx, approvalId, loanIds);
  const paid = await ctx.db
    .select({ userId: employees.userId })
    .from(employees)
    .where(
      own(
        ctx,
        employees,
        anyOf(
          employees.id,
          slips.map(({ employeeId }) => employeeId),
        ),
      ),
    );

  const journalId = await reverseJournal(ctx, approvalId, journalHead(run, id, date));
  const reversal = {
    id,
    kind: 'reversal',
    reversalOf: approvalId,
    date,
    reason,
    journalId,
  } as const;
  const paidIn = new Map(slips.map(({ employeeId, branchId }) => [employeeId, branchId]));
  for (const { loan, entry } of deducted) {
    addEntry(ctx, loan, { ...reversalOf(entry), ...reversal });
    followReversal(ctx, loan, entry, paidIn.get(loan.employeeId));
  }
  const to = { userIds: paid.map(({ userId }) => userId) };
  await notify(ctx, [{ kind: 'payslip_withdrawn', to, values: { month }, link: '/my-pay' }]);
  audit(ctx, {
    action: 'payroll.reversed',
    subjectId: run.id,
    subject: month,
    details: { reason },
  });

  const draft = { ...run, status: 'draft' as const, approvalId: null, date: null };
  ctx.stage.upsert(payrollRuns, [draft]);
  return withSlips(ctx, draft, slips);
}
