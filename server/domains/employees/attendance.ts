import { monthOf } from '@erp/core/calendar';
import type {
  AttendanceMarks,
  AttendanceQuery,
  AttendanceSheet,
  SheetQuery,
} from '@erp/core/schemas/attendance';
import { eq, gte, lte } from 'drizzle-orm';
import { attendance, employees } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import { holdPayroll, isApproved, requireOpenMonth } from '../payroll/months';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, ifGiven, indexBy, own } from '../shared/rows';
import { announceStaff } from './pay';
import { employedBetween, requireEmployed } from './read';

export function listAttendance(ctx: Context, query: AttendanceQuery) {
  const where = own(
    ctx,
    attendance,
    inBranches(ctx, attendance.branchId, query.branchId),
    ifGiven(attendance.employeeId, query.employeeId),
    ifGiven(attendance.date, query.date),
    query.from ? gte(attendance.date, query.from) : undefined,
    query.to ? lte(attendance.date, query.to) : undefined,
  );
  const by = { date: attendance.date, employeeId: attendance.employeeId };
  return listPage(ctx.db.select().from(attendance), { where, by, descending: true }, query);
}

export async function getSheet(
  ctx: Context,
  { branchId, date }: SheetQuery,
): Promise<AttendanceSheet> {
  requireBranch(ctx, branchId, 'branchId');
  const entries = await ctx.db
    .select({
      employeeId: employees.id,
      name: employees.name,
      jobTitle: employees.jobTitle,
      status: attendance.status,
    })
    .from(employees)
    .leftJoin(
      attendance,
      own(ctx, attendance, eq(attendance.employeeId, employees.id), eq(attendance.date, date)),
    )
    .where(own(ctx, employees, eq(employees.branchId, branchId), employedBetween(date, date)))
    .orderBy(employees.searchText, employees.id);
  return { branchId, date, entries, locked: await isApproved(ctx, monthOf(date)) };
}

async function requireOnSheet(ctx: Context, { branchId, date, entries }: AttendanceMarks) {
  const ids = entries.map(({ employeeId }) => employeeId);
  if (new Set(ids).size < ids.length) {
    throw invalid('entries', 'employee_twice', 'An employee is on the sheet twice');
  }
  const rows = await ctx.db
    .select()
    .from(employees)
    .where(own(ctx, employees, anyOf(employees.id, ids)));
  const found = indexBy(rows, 'id');
  ids.forEach((id, index) => {
    const field = `entries.${index}.employeeId`;
    const employee = found.get(id);
    if (!employee) throw notFound('Employee', field);
    if (requireBranch(ctx, employee.branchId, field).id !== branchId) {
      throw refused('other_branch_employee', 'This employee works in another branch', { field });
    }
    requireEmployed(employee, date, date, field);
  });
}

export async function markAttendance(ctx: Context, marks: AttendanceMarks) {
  const { branchId, date, entries } = marks;
  requireBranch(ctx, branchId, 'branchId');
  holdPayroll(ctx);
  await requireOnSheet(ctx, marks);
  await requireOpenMonth(ctx, monthOf(date), 'date');

  const cleared = entries.filter(({ status }) => !status).map(({ employeeId }) => employeeId);
  await ctx.db
    .delete(attendance)
    .where(own(ctx, attendance, eq(attendance.date, date), anyOf(attendance.employeeId, cleared)));
  ctx.stage.upsert(
    attendance,
    entries.flatMap(({ employeeId, status }) =>
      status ? [{ employeeId, date, branchId, status }] : [],
    ),
  );
  announceStaff(ctx);
  return getSheet(ctx, marks);
}
