import type { AttendanceStatus } from '@erp/core/schemas/attendance';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';

export const employees = businessTable(
  'employees',
  {
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    name: text().notNull(),
    userId: uuid(),
    jobTitle: text(),
    managerId: uuid(),
    hireDate: date(),
    leaveDate: date(),
    active: boolean().notNull().default(true),
    searchText: text().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    uniqueIndex('employees_by_user').on(t.businessId, t.userId),
    index('employees_by_name').on(t.businessId, t.searchText, t.id),
    index('employees_by_manager').on(t.businessId, t.managerId),
  ],
);

/** Only ever added. A month's salary is the row with the latest month up to it, then the highest position. */
export const salaries = businessTable(
  'salaries',
  {
    id: uuid().notNull(),
    employeeId: uuid().notNull(),
    /** Empty for the starting salary, which so sorts before every month. */
    month: text().notNull(),
    position: integer().notNull(),
    salary: numeric().notNull(),
    reason: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    index('salaries_by_employee').on(t.businessId, t.employeeId, t.month, t.position),
  ],
);

export const bonuses = businessTable(
  'bonuses',
  {
    id: uuid().notNull(),
    employeeId: uuid().notNull(),
    month: text().notNull(),
    amount: numeric().notNull(),
    reason: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    index('bonuses_by_employee').on(t.businessId, t.employeeId, t.month),
  ],
);

export const attendance = businessTable(
  'attendance',
  {
    employeeId: uuid().notNull(),
    date: date().notNull(),
    branchId: uuid().notNull(),
    status: text().$type<AttendanceStatus>().notNull(),
  },
  (t) => [
    keyOf(t, t.employeeId, t.date),
    link(t, t.employeeId, employees),
    index('attendance_by_date').on(t.businessId, t.date, t.employeeId),
  ],
);
