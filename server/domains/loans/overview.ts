import { shiftMonth } from '@erp/core/calendar';
import { dec, sum, ZERO, type DecimalLike } from '@erp/core/money';
import { owedOn, scheduleOf } from '@erp/core/rules/loans/schedule';
import {
  isWaiting,
  waitingStatuses,
  type Instalment,
  type LoanOverview,
} from '@erp/core/schemas/loans';
import { inArray } from 'drizzle-orm';
import { employees, loans } from '../../db/schema';
import type { Caller } from '../../http/route';
import { firstOpenMonth, lastApprovedMonth } from '../payroll/months';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import { pagesOf, type ReadPage } from '../shared/in-steps';
import { listPage } from '../shared/paging';
import { groupBy, own } from '../shared/rows';
import { isLeaver, payWindowOf, selectLoans, type LoanRow } from './rows';

const MONTHS_AHEAD = 12;
const LOANS_A_STEP = 200;

/** Reads and schedules a few at a time, so that tills get their turn in between. */
async function liveLoans(caller: Caller, branchId?: string) {
  const isLive = inArray(loans.status, [...waitingStatuses, 'open']);
  const inView = inBranches(caller, employees.branchId, branchId);
  const read: ReadPage<LoanRow> = (ctx, page) =>
    listPage(
      selectLoans(ctx),
      { where: own(ctx, loans, isLive, inView), by: { number: loans.number } },
      page,
    );

  const lastApproved = await caller.step(lastApprovedMonth);
  const live = [];
  for await (const page of pagesOf(caller, read, LOANS_A_STEP)) {
    for (const loan of page) {
      const window = payWindowOf(loan, lastApproved);
      live.push({
        ...loan,
        schedule: scheduleOf(loan, caller.business.decimals, window, MONTHS_AHEAD),
      });
    }
  }
  return live;
}

async function byMonth(caller: Caller, instalments: Instalment[]) {
  const groups = groupBy(instalments, ({ month }) => month);
  const first = [...groups.keys()].sort()[0] ?? (await caller.step(firstOpenMonth));
  return Array.from({ length: MONTHS_AHEAD }, (_, index) => {
    const month = shiftMonth(first, index);
    const payments = groups.get(month)?.map(({ payment }) => payment) ?? [];
    return { month, amount: money(caller, sum(payments)) };
  });
}

export async function getOverview(caller: Caller, branchId?: string): Promise<LoanOverview> {
  const live = await liveLoans(caller, branchId);
  const open = live.filter(({ status }) => status === 'open');
  const waiting = live.filter(({ status }) => isWaiting(status));
  const behind = open.filter((loan) => dec(loan.behind).gt(ZERO));
  const tally = (rows: LoanRow[], amountOf: (loan: LoanRow) => DecimalLike = owedOn) => ({
    count: rows.length,
    amount: money(caller, sum(rows.map(amountOf))),
  });
  return {
    waiting: tally(waiting, (loan) => loan.amount),
    open: tally(open),
    behind: tally(behind, (loan) => loan.behind),
    leavers: tally(open.filter(isLeaver)),
    branches: [...groupBy(open, (loan) => loan.branchId)]
      .map(([id, rows]) => ({ branchId: id, ...tally(rows) }))
      .sort((a, b) => dec(b.amount).cmp(a.amount)),
    expected: await byMonth(
      caller,
      open.flatMap(({ schedule }) => schedule),
    ),
  };
}
