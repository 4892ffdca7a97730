import { seesLoans } from '@erp/core/permissions';
import { lentOn } from '@erp/core/rules/loans/plan';
import { owedOn, scheduleOf } from '@erp/core/rules/loans/schedule';
import type { PageQuery } from '@erp/core/schemas/common';
import {
  closedStatuses,
  isWaiting,
  waitingStatuses,
  type Loan,
  type LoanQuery,
  type LoanView,
} from '@erp/core/schemas/loans';
import { and, eq, gt, inArray, isNotNull, not, or, type SQL } from 'drizzle-orm';
import { employees, loans } from '../../db/schema';
import { lastApprovedMonth } from '../payroll/months';
import { inBranches, requireBranch, requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { ifGiven, matching, own } from '../shared/rows';
import { entriesOf } from './entries';
import { findLoan, isLeaver, payWindowOf, selectLoans, type LoanRow } from './rows';

function shown(ctx: Context, loan: LoanRow, lastApproved: string | null) {
  const payWindow = payWindowOf(loan, lastApproved);
  const lent = isWaiting(loan.status) ? lentOn(loan) : loan;
  const schedule = scheduleOf(lent, ctx.business.decimals, payWindow);
  return {
    isOwn: loan.userId === ctx.member.userId,
    leaver: isLeaver(loan),
    owed: money(ctx, owedOn(loan)),
    nextDeduction: schedule[0] ?? null,
    lastMonth: schedule.at(-1)?.month ?? null,
    schedule,
    payWindow,
    ...loan,
  };
}

export async function getLoan(ctx: Context, id: string): Promise<Loan> {
  const loan = await findLoan(ctx, id);
  if (loan.userId !== ctx.member.userId) {
    requirePermission(ctx, ...seesLoans);
    requireBranch(ctx, loan.branchId);
  }
  return { ...shown(ctx, loan, await lastApprovedMonth(ctx)), entries: await entriesOf(ctx, id) };
}

const isOpen = eq(loans.status, 'open');
const views: Record<LoanView, SQL | undefined> = {
  waiting: inArray(loans.status, waitingStatuses),
  open: isOpen,
  behind: and(isOpen, gt(loans.behind, '0')),
  leavers: and(isOpen, or(isNotNull(employees.leaveDate), not(employees.active))),
  closed: inArray(loans.status, closedStatuses),
};

async function pageOfLoans(ctx: Context, query: PageQuery, ...conditions: (SQL | undefined)[]) {
  const lastApproved = await lastApprovedMonth(ctx);
  const page = await listPage(
    selectLoans(ctx),
    { where: own(ctx, loans, ...conditions), by: { number: loans.number }, descending: true },
    query,
  );
  return mapPage(page, (loan) => shown(ctx, loan, lastApproved));
}

export const listLoans = (ctx: Context, query: LoanQuery) =>
  pageOfLoans(
    ctx,
    query,
    inBranches(ctx, employees.branchId, query.branchId),
    ifGiven(loans.employeeId, query.employeeId),
    ifGiven(loans.status, query.status),
    query.view && views[query.view],
    matching(employees.searchText, query.q),
  );

export const listOwnLoans = (ctx: Context, query: PageQuery) =>
  pageOfLoans(ctx, query, eq(employees.userId, ctx.member.userId));
