import { dec } from '@erp/core/money';
import { seesSalaries } from '@erp/core/permissions';
import { foldForSearch } from '@erp/core/rules/typed-text';
import type { EmployeeChanges, NewEmployee } from '@erp/core/schemas/employees';
import { eq, ne } from 'drizzle-orm';
import { employees, members, salaries } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import { followEmployee } from '../loans/follow-employee';
import { firstOpenMonth, holdPayroll } from '../payroll/months';
import { requireOpenBranch, requirePermission } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { findRow, hasRow, newId } from '../shared/rows';
import { announceStaff, changeSalary, salaryOf, subjectOf } from './pay';
import { findEmployee, getEmployee, requireNotSelf } from './read';

function withSearchText<Row extends Omit<NewEmployee, 'salary'>>(row: Row) {
  if (row.hireDate && row.leaveDate && row.leaveDate < row.hireDate) {
    throw invalid('leaveDate', 'leaves_before_hire', 'The last day cannot be before the hire date');
  }
  return { ...row, searchText: foldForSearch(`${row.name} ${row.jobTitle ?? ''}`) };
}

async function requireLinkable(ctx: Context, userId: string) {
  if (!(await hasRow(ctx, members, eq(members.userId, userId), ne(members.status, 'removed')))) {
    throw notFound('Member', 'userId');
  }
  requireNotSelf(ctx, { userId });
  if (await hasRow(ctx, employees, eq(employees.userId, userId))) {
    throw refused('user_linked', 'Another employee is linked to this user', { field: 'userId' });
  }
}

async function requireManager(ctx: Context, employeeId: string, managerId: string) {
  for (let above: string | null = managerId; above;) {
    if (above === employeeId) {
      throw refused('own_manager', 'Nobody can be above or below themselves', {
        field: 'managerId',
      });
    }
    ({ managerId: above } = await findRow(ctx, employees, above, 'Manager', {
      field: 'managerId',
    }));
  }
}

/** Any number in one statement. Only a user link or a manager costs a look-up. */
export async function createEmployees(ctx: Context, given: readonly NewEmployee[]) {
  holdPayroll(ctx);
  for (const { salary, ...employee } of given) {
    requireOpenBranch(ctx, employee.branchId);
    if (employee.userId) await requireLinkable(ctx, employee.userId);
    if (employee.managerId) await requireManager(ctx, employee.id, employee.managerId);
    ctx.stage.insert(employees, [withSearchText(employee)]);
    ctx.stage.insert(salaries, [
      {
        id: newId(),
        employeeId: employee.id,
        month: '',
        position: 0,
        salary: money(ctx, readAmount(ctx, salary, 'salary')),
        at: ctx.now,
        by: ctx.member.userId,
      },
    ]);
  }
  announceStaff(ctx);
}

export async function createEmployee(ctx: Context, input: NewEmployee) {
  await createEmployees(ctx, [input]);
  return getEmployee(ctx, input.id);
}

/** The fields that decide which days are paid. */
export const paidDays = ['hireDate', 'leaveDate', 'active'] as const;

export async function updateEmployee(ctx: Context, id: string, input: EmployeeChanges) {
  const { salary, salaryFrom, ...changes } = input;
  holdPayroll(ctx);
  const before = await findEmployee(ctx, id);
  const after = withSearchText({ ...before, ...changes });

  if (after.branchId !== before.branchId) requireOpenBranch(ctx, after.branchId);
  if (after.managerId && after.managerId !== before.managerId) {
    await requireManager(ctx, id, after.managerId);
  }
  if (after.userId !== before.userId) {
    requireNotSelf(ctx, before);
    if (after.userId) await requireLinkable(ctx, after.userId);
    audit(ctx, { action: 'employee.link_changed', ...subjectOf(after) });
  }
  if (paidDays.some((field) => after[field] !== before[field])) requireNotSelf(ctx, before);
  if (salary !== undefined) {
    requirePermission(ctx, ...seesSalaries);
    const month = salaryFrom ?? (await firstOpenMonth(ctx));
    if (!dec(salary).eq(await salaryOf(ctx, id, month))) {
      await changeSalary(ctx, id, { id: newId(), month, salary });
    }
  }
  ctx.stage.upsert(employees, [after]);
  await followEmployee(ctx, before, after);
  announceStaff(ctx);
  return getEmployee(ctx, id);
}
