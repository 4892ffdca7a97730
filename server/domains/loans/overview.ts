import { shiftMonth } from '@erp/core/calendar';
import { dec, sum, ZERO, type DecimalLike } from '@erp/core/money';
import { owedOn, scheduleOf } from '@erp/core/rules/loans/schedule';
import { isWaiting, waitingStatuses, type LoanOverview } from '@erp/core/schemas/loans';
import { inArray } from 'drizzle-orm';
import { employees, loans } from '../../db/schema';
import { firstOpenMonth, lastApprovedMonth } from '../payroll/months';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { groupBy, own } from '../shared/rows';
import { isLeaver, payWindowOf, selectLoans, type LoanRow } from './rows';

const MONTHS_AHEAD = 12;

async function expectedFrom(ctx: Context, open: LoanRow[]) {
  const lastApproved = await lastApprovedMonth(ctx);
  const byMonth = groupBy(
    open.flatMap((loan) =>
      scheduleOf(loan, ctx.business.decimals, payWindowOf(loan, lastApproved), MONTHS_AHEAD),
    ),
    ({ month }) => month,
  );
  const first = [...byMonth.keys()].sort()[0] ?? (await firstOpenMonth(ctx));
  return Array.from({ length: MONTHS_AHEAD }, (_, index) => {
    const month = shiftMonth(first, index);
    const payments = byMonth.get(month)?.map(({ payment }) => payment) ?? [];
    return { month, amount: money(ctx, sum(payments)) };
  });
}

export async function getOverview(ctx: Context, branchId?: string): Promise<LoanOverview> {
  const live = await selectLoans(ctx).where(
    own(
      ctx,
      loans,
      inArray(loans.status, [...waitingStatuses, 'open']),
      inBranches(ctx, employees.branchId, branchId),
    ),
  );
  const open = live.filter(({ status }) => status === 'open');
  const waiting = live.filter(({ status }) => isWaiting(status));
  const behind = open.filter((loan) => dec(loan.behind).gt(ZERO));
  const tally = (rows: LoanRow[], amountOf: (loan: LoanRow) => DecimalLike = owedOn) => ({
    count: rows.length,
    amount: money(ctx, sum(rows.map(amountOf))),
  });
  return {
    waiting: tally(waiting, (loan) => loan.amount),
    open: tally(open),
    behind: tally(behind, (loan) => loan.behind),
    leavers: tally(open.filter(isLeaver)),
    branches: [...groupBy(open, (loan) => loan.branchId)]
      .map(([id, rows]) => ({ branchId: id, ...tally(rows) }))
      .sort((a, b) => dec(b.amount).cmp(a.amount)),
    expected: await expectedFrom(ctx, open),
  };
}
