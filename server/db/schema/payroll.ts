import type { LoanLine, RunStatus } from '@erp/core/schemas/payroll';
import { date, index, integer, jsonb, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, keyOf, link } from '../columns';
import { employees } from './employees';

export const payrollRuns = businessTable(
  'payroll_runs',
  {
    month: text().notNull(),
    id: uuid().notNull(),
    status: text().$type<RunStatus>().notNull(),
    workingDays: integer().notNull(),
    /** Set where the run overrides the business's working days. A redraft keeps it. */
    chosenDays: integer(),
    /** Of the drafted payslips, to tell at approval whether any figure has changed. */
    digest: text().notNull(),
    version: integer().notNull(),
    /** The id of the call that approved it, which its journal and loan entries carry. */
    approvalId: uuid(),
    date: date(),
    paidOn: date(),
  },
  (t) => [keyOf(t, t.month)],
);

export const payslips = businessTable(
  'payslips',
  {
    month: text().notNull(),
    employeeId: uuid().notNull(),
    name: text().notNull(),
    jobTitle: text(),
    searchText: text().notNull(),
    branchId: uuid().notNull(),
    salary: numeric().notNull(),
    daysEmployed: integer().notNull(),
    absentDays: integer().notNull(),
    bonus: numeric().notNull(),
    gross: numeric().notNull(),
    absenceDeduction: numeric().notNull(),
    loanDeduction: numeric().notNull(),
    net: numeric().notNull(),
    loans: jsonb().$type<LoanLine[]>().notNull(),
  },
  (t) => [
    keyOf(t, t.month, t.employeeId),
    link(t, t.employeeId, employees),
    index('payslips_by_employee').on(t.businessId, t.employeeId, t.month),
  ],
);
