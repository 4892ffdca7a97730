import { sum } from '@erp/core/money';
import type { PageQuery } from '@erp/core/schemas/common';
import type { PayrollRun, PayslipQuery, RunQuery } from '@erp/core/schemas/payroll';
import { count, eq, getTableColumns } from 'drizzle-orm';
import { payrollRuns, payslips } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { notFound } from '../../failure';
import { findOwnEmployee } from '../employees/read';
import { can, inBranches, requireBranch, requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, groupBy, ifGiven, matching, own, total } from '../shared/rows';
import { runIsApproved, runOf } from './months';

type Slip = RowOf<typeof payslips>;
type Figure = 'gross' | 'absenceDeduction' | 'loanDeduction' | 'net';

const figures = <Value>(of: (figure: Figure) => Value) => ({
  gross: of('gross'),
  absenceDeduction: of('absenceDeduction'),
  loanDeduction: of('loanDeduction'),
  net: of('net'),
});

export function withSlips(ctx: Context, run: RowOf<typeof payrollRuns>, slips: Slip[]): PayrollRun {
  const { status, workingDays } = run;
  return {
    ...run,
    ...figures((figure) => money(ctx, sum(slips.map((slip) => slip[figure])))),
    headcount: slips.length,
    slips: slips.map((slip) => ({ status, workingDays, ...slip })),
  };
}

export async function findRun(ctx: Context, month: string) {
  const run = await runOf(ctx, month);
  if (!run) throw notFound('Payroll run');
  return run;
}

/** Those of the caller's branches. */
export const slipsOf = (ctx: Context, month: string) =>
  ctx.db
    .select()
    .from(payslips)
    .where(own(ctx, payslips, eq(payslips.month, month), inBranches(ctx, payslips.branchId)))
    .orderBy(payslips.searchText, payslips.employeeId);

export const getRun = async (ctx: Context, month: string) =>
  withSlips(ctx, await findRun(ctx, month), await slipsOf(ctx, month));

export async function listRuns(ctx: Context, query: RunQuery) {
  const where = own(ctx, payrollRuns, ifGiven(payrollRuns.month, query.month));
  const page = await listPage(
    ctx.db.select().from(payrollRuns),
    { where, by: { month: payrollRuns.month }, descending: true },
    query,
  );
  const months = page.items.map(({ month }) => month);
  const ofPage = own(
    ctx,
    payslips,
    anyOf(payslips.month, months),
    inBranches(ctx, payslips.branchId),
  );
  const totals = await ctx.db
    .select({
      month: payslips.month,
      headcount: count(),
      ...figures((figure) => total(payslips[figure])),
    })
    .from(payslips)
    .where(ofPage)
    .groupBy(payslips.month);
  const slips = query.brief
    ? []
    : await ctx.db
        .select({
          month: payslips.month,
          employeeId: payslips.employeeId,
          ...figures((figure) => payslips[figure]),
        })
        .from(payslips)
        .where(ofPage)
        .orderBy(payslips.searchText, payslips.employeeId);
  const slipsByMonth = groupBy(slips, ({ month }) => month);
  return mapPage(page, (run) => {
    const sums = totals.find(({ month }) => month === run.month);
    return {
      ...run,
      headcount: sums?.headcount ?? 0,
      slips: query.brief ? undefined : (slipsByMonth.get(run.month) ?? []),
      ...figures((figure) => money(ctx, sums?.[figure] ?? 0)),
    };
  });
}

const selectSlips = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(payslips),
      status: payrollRuns.status,
      workingDays: payrollRuns.workingDays,
    })
    .from(payslips)
    .innerJoin(payrollRuns, own(ctx, payrollRuns, eq(payrollRuns.month, payslips.month)));

const newestFirst = {
  by: { month: payslips.month, employeeId: payslips.employeeId },
  descending: true,
};
const byName = { by: { searchText: payslips.searchText, employeeId: payslips.employeeId } };

export function listSlips(ctx: Context, query: PayslipQuery) {
  const where = own(
    ctx,
    payslips,
    inBranches(ctx, payslips.branchId, query.branchId),
    ifGiven(payslips.month, query.month),
    ifGiven(payslips.employeeId, query.employeeId),
    matching(payslips.searchText, query.q),
  );
  return listPage(selectSlips(ctx), { where, ...(query.month ? byName : newestFirst) }, query);
}

export async function listOwnSlips(ctx: Context, query: PageQuery) {
  const employee = await findOwnEmployee(ctx);
  if (!employee) return { items: [], nextCursor: null };
  const where = own(ctx, payslips, eq(payslips.employeeId, employee.id), runIsApproved);
  return listPage(selectSlips(ctx), { where, ...newestFirst }, query);
}

/** Its employee sees it once it is approved. */
export async function getSlip(ctx: Context, month: string, employeeId: string) {
  const isOwn = (await findOwnEmployee(ctx))?.id === employeeId;
  if (!isOwn) requirePermission(ctx, 'hr.payroll');
  const [slip] = await selectSlips(ctx).where(
    own(
      ctx,
      payslips,
      eq(payslips.month, month),
      eq(payslips.employeeId, employeeId),
      can(ctx, 'hr.payroll') ? undefined : runIsApproved,
    ),
  );
  if (!slip) throw notFound('Payslip');
  if (!isOwn) requireBranch(ctx, slip.branchId);
  return slip;
}
