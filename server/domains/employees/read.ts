import { monthOf } from '@erp/core/calendar';
import type { SearchQuery } from '@erp/core/schemas/common';
import type { EmployeeQuery } from '@erp/core/schemas/employees';
import { eq, getTableColumns, lte, ne, not, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { employees, members, salaries } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { forbidden, notFound, refused } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, containing, findRow, ifGiven, matching, nameOfUser, own } from '../shared/rows';

export type EmployeeRow = typeof employees.$inferSelect;

/** Employed on at least one of these days. Someone switched off counts only up to a leave date. */
export const employedBetween = (from: string, to: string) =>
  sql<boolean>`(coalesce(${employees.hireDate} <= ${to}, true) and coalesce(${employees.leaveDate} >= ${from}, ${employees.active}))`;

export function requireEmployed(employee: EmployeeRow, from: string, to: string, field?: string) {
  const { name, hireDate, leaveDate, active } = employee;
  if ((hireDate ?? to) <= to && (leaveDate ? leaveDate >= from : active)) return;
  throw refused('not_employed', `${name} is not employed at that time`, {
    field,
    details: { name },
  });
}

/** A column, in a select from `employees`, for the salary in force in a month. */
export const salaryIn = (tx: Transaction, month: string | PgColumn) =>
  sql<string>`(select salary from ${salaries}
    where ${own(tx, salaries, eq(salaries.employeeId, employees.id), lte(salaries.month, month))}
    order by month desc, position desc limit 1)`;

export const isActive = (today: string) =>
  sql<boolean>`(${employees.active} and coalesce(${employees.leaveDate} >= ${today}, true))`;

const managers = alias(employees, 'managers');

const selectEmployees = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(employees),
      active: isActive(ctx.today),
      salary: salaryIn(ctx, monthOf(ctx.today)),
      userName: nameOfUser(ctx, employees.userId),
      managerName: managers.name,
    })
    .from(employees)
    .leftJoin(managers, own(ctx, managers, eq(managers.id, employees.managerId)));

export function listEmployees(ctx: Context, query: EmployeeQuery) {
  const where = own(
    ctx,
    employees,
    inBranches(ctx, employees.branchId, query.branchId),
    ifGiven(employees.managerId, query.managerId),
    matching(employees.searchText, query.q),
    query.active === undefined ? undefined : eq(isActive(ctx.today), query.active),
  );
  const by = { searchText: employees.searchText, id: employees.id };
  return listPage(selectEmployees(ctx), { where, by }, query);
}

export async function getEmployee(ctx: Context, id: string) {
  const [employee] = await selectEmployees(ctx).where(byId(ctx, employees, id));
  if (!employee) throw notFound('Employee');
  requireBranch(ctx, employee.branchId);
  return employee;
}

/** An employee of one of the caller's branches. */
export async function findEmployee(ctx: Context, id: string, field?: string) {
  const employee = await findRow(ctx, employees, id, 'Employee', { field });
  requireBranch(ctx, employee.branchId, field);
  return employee;
}

/** The employee whom the caller is linked to, if any. */
export async function findOwnEmployee(ctx: Context): Promise<EmployeeRow | undefined> {
  const [employee] = await ctx.db
    .select()
    .from(employees)
    .where(own(ctx, employees, eq(employees.userId, ctx.member.userId)));
  return employee;
}

/** Nobody but the Owner decides their own salary, loan or user link. */
export function requireNotSelf({ member }: Context, { userId }: { userId?: string | null }) {
  if (userId === member.userId && !member.isOwner) {
    throw forbidden('own_pay', 'Only the Owner can change their own pay, loans or user link');
  }
}

export function listLinkableUsers(ctx: Context, query: SearchQuery) {
  const linked = sql`exists (select from ${employees} where ${own(ctx, employees, eq(employees.userId, members.userId))})`;
  const found = containing(sql`${members.name} || ' ' || ${members.email}`, query.q);
  return listPage(
    ctx.db.select({ id: members.userId, name: members.name, email: members.email }).from(members),
    {
      where: own(ctx, members, ne(members.status, 'removed'), not(linked), found),
      by: { name: members.name, id: members.userId },
    },
    query,
  );
}
