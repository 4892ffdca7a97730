import { z } from 'zod';
import { briefQuery, day, decimal, id, month, searchQuery } from './common';

export const runStatuses = ['draft', 'approved', 'paid'] as const;
export type RunStatus = (typeof runStatuses)[number];
const status = z.enum(runStatuses);

export const workingDays = z.int().min(1).max(31);

const payFigures = {
  /** The salary for the days employed, and any bonus. */
  gross: decimal,
  absenceDeduction: decimal,
  loanDeduction: decimal,
  net: decimal,
};

const loanLine = z.object({
  loanId: id,
  number: z.int(),
  kindName: z.string(),
  /** 0 in a skipped month. */
  due: decimal,
  withheld: decimal,
  /** The part of `withheld` that met interest. */
  interest: decimal,
  owedAfter: decimal,
});
export type LoanLine = z.output<typeof loanLine>;

export const payslip = z.object({
  month,
  status,
  employeeId: id,
  name: z.string(),
  jobTitle: z.string().nullable(),
  branchId: id,
  salary: decimal,
  workingDays: z.int(),
  /** Calendar days. */
  daysEmployed: z.int(),
  absentDays: z.int(),
  bonus: decimal,
  ...payFigures,
  loans: z.array(loanLine),
});
export type Payslip = z.output<typeof payslip>;

/** Its figures cover the caller's branches. */
export const runSummary = z.object({
  id,
  month,
  status,
  workingDays: z.int(),
  /** Changes whenever a redraft changes a figure. */
  version: z.int(),
  /** The date of its journal. */
  date: day.nullable(),
  paidOn: day.nullable(),
  headcount: z.int(),
  ...payFigures,
});
export type RunSummary = z.output<typeof runSummary>;

export const payrollRun = runSummary.extend({ slips: z.array(payslip) });
export type PayrollRun = z.output<typeof payrollRun>;

export const listedRun = runSummary.extend({
  slips: z.array(z.object({ employeeId: id, ...payFigures })).optional(),
});

export const runQuery = briefQuery.extend({ month: month.optional() });
export type RunQuery = z.output<typeof runQuery>;

export const payslipQuery = searchQuery.extend({
  month: month.optional(),
  employeeId: id.optional(),
  branchId: id.optional(),
});
export type PayslipQuery = z.output<typeof payslipQuery>;

export const runDraft = z.strictObject({ id, workingDays: workingDays.optional() });
export type RunDraft = z.output<typeof runDraft>;

/** With `version`, a draft that someone has changed since it was read is refused too. */
export const runApproval = z.strictObject({ id, version: z.int().optional() });
export type RunApproval = z.output<typeof runApproval>;
