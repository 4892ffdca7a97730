import { firstDayOf, lastDayOf } from '@erp/core/calendar';
import { dec } from '@erp/core/money';
import type { NewBonus, NewSalary, PayHistory } from '@erp/core/schemas/employees';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { bonuses, salaries } from '../../db/schema';
import { firstOpenMonth, holdPayroll, requireOpenFrom, requireOpenMonth } from '../payroll/months';
import { money, readAmount } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { findRow, hasRow, nameOfUser, newId, only, own } from '../shared/rows';
import { findEmployee, requireEmployed, requireNotSelf, type EmployeeRow } from './read';

export const announceStaff = (ctx: Context) => ctx.announce({ topic: 'staff' });

export const subjectOf = ({ id, name, branchId }: EmployeeRow) => ({
  subjectId: id,
  subject: name,
  branchId,
});

/** Newest first. */
const salariesOf = (ctx: Context, employeeId: string) =>
  ctx.db
    .select({ ...getTableColumns(salaries), byName: nameOfUser(ctx, salaries.by) })
    .from(salaries)
    .where(own(ctx, salaries, eq(salaries.employeeId, employeeId)))
    .orderBy(desc(salaries.month), desc(salaries.position));

const inForce = (history: { month: string; salary: string }[], month: string) =>
  only(history.filter((row) => row.month <= month)).salary;

export const salaryOf = async (ctx: Context, employeeId: string, month: string) =>
  inForce(await salariesOf(ctx, employeeId), month);

async function beginPayChange(ctx: Context, employeeId: string) {
  holdPayroll(ctx);
  const employee = await findEmployee(ctx, employeeId);
  requireNotSelf(ctx, employee);
  announceStaff(ctx);
  return employee;
}

/** Sets the salary from a month on, until any later month that has its own. */
export async function changeSalary(ctx: Context, employeeId: string, input: NewSalary) {
  const { id, month, reason = null } = input;
  const employee = await beginPayChange(ctx, employeeId);
  const salary = money(ctx, readAmount(ctx, input.salary, 'salary'));
  await requireOpenFrom(ctx, month);
  const history = await salariesOf(ctx, employeeId);
  const position = history.length;
  ctx.stage.insert(salaries, [
    { id, employeeId, month, position, salary, reason, at: ctx.now, by: ctx.member.userId },
  ]);
  audit(ctx, {
    action: 'employee.salary_changed',
    ...subjectOf(employee),
    details: { from: inForce(history, month), to: salary, reason: reason ?? undefined },
  });
}

/**
 * Adds an amount to the salary from a month on, also where a later month has its own. An `id`
 * that was granted before does nothing.
 */
export async function grantRaise(ctx: Context, employeeId: string, raise: NewBonus) {
  await beginPayChange(ctx, employeeId);
  const history = await salariesOf(ctx, employeeId);
  if (history.some(({ id }) => id === raise.id)) return;
  const amount = readAmount(ctx, raise.amount, 'amount');
  const later = history.map(({ month }) => month).filter((month) => month > raise.month);
  for (const month of new Set([raise.month, ...later])) {
    await changeSalary(ctx, employeeId, {
      id: month === raise.month ? raise.id : newId(),
      month,
      salary: dec(inForce(history, month)).plus(amount).toFixed(),
      reason: raise.reason,
    });
  }
}

/** Adds an amount to one month's pay. An `id` that was granted before does nothing. */
export async function grantBonus(ctx: Context, employeeId: string, bonus: NewBonus) {
  const { id, month, reason = null } = bonus;
  const employee = await beginPayChange(ctx, employeeId);
  if (await hasRow(ctx, bonuses, eq(bonuses.id, id))) return;
  const amount = money(ctx, readAmount(ctx, bonus.amount, 'amount'));
  await requireOpenMonth(ctx, month);
  requireEmployed(employee, firstDayOf(month), lastDayOf(month), 'month');
  ctx.stage.insert(bonuses, [
    { id, employeeId, month, amount, reason, at: ctx.now, by: ctx.member.userId },
  ]);
  audit(ctx, {
    action: 'employee.bonus_granted',
    ...subjectOf(employee),
    details: { amount, reason: reason ?? undefined },
  });
}

export async function removeBonus(ctx: Context, id: string) {
  holdPayroll(ctx);
  const { employeeId, month, amount } = await findRow(ctx, bonuses, id, 'Bonus');
  const employee = await beginPayChange(ctx, employeeId);
  await requireOpenMonth(ctx, month);
  await ctx.db.delete(bonuses).where(own(ctx, bonuses, eq(bonuses.id, id)));
  audit(ctx, { action: 'employee.bonus_removed', ...subjectOf(employee), details: { amount } });
  return getPayHistory(ctx, employeeId);
}

export async function getPayHistory(ctx: Context, employeeId: string): Promise<PayHistory> {
  await findEmployee(ctx, employeeId);
  const history = await salariesOf(ctx, employeeId);
  return {
    salaries: history.map((row) => ({ ...row, month: row.month || null })),
    bonuses: await ctx.db
      .select({ ...getTableColumns(bonuses), byName: nameOfUser(ctx, bonuses.by) })
      .from(bonuses)
      .where(own(ctx, bonuses, eq(bonuses.employeeId, employeeId)))
      .orderBy(desc(bonuses.month), desc(bonuses.at)),
    firstOpenMonth: await firstOpenMonth(ctx),
  };
}
