import { z } from 'zod';
import {
  amount,
  amountOrZero,
  day,
  decimal,
  flag,
  guarded,
  id,
  instant,
  month,
  optionalText,
  requiredText,
  searchQuery,
} from './common';

export const employee = z.object({
  id,
  branchId: id,
  name: z.string(),
  /** The monthly salary in force this month. */
  salary: guarded(decimal, 'hr.salary', 'hr.payroll'),
  userId: id.nullable(),
  userName: z.string().nullable(),
  jobTitle: z.string().nullable(),
  /** Another employee. */
  managerId: id.nullable(),
  managerName: z.string().nullable(),
  hireDate: day.nullable(),
  /** The last day worked. */
  leaveDate: day.nullable(),
  /** False once switched off, or past the leave date. */
  active: z.boolean(),
});
export type Employee = z.output<typeof employee>;

export const newEmployee = z.strictObject({
  id,
  branchId: id,
  name: requiredText(),
  salary: amountOrZero,
  userId: id.nullish(),
  jobTitle: optionalText(),
  managerId: id.nullish(),
  hireDate: day.nullish(),
  leaveDate: day.nullish(),
  active: z.boolean().optional(),
});
export type NewEmployee = z.output<typeof newEmployee>;

export const employeeChanges = newEmployee
  .omit({ id: true })
  .extend({
    /** The month from which a new salary applies: by default the first whose run is still open. */
    salaryFrom: month,
  })
  .partial();
export type EmployeeChanges = z.output<typeof employeeChanges>;

export const employeeQuery = searchQuery.extend({
  branchId: id.optional(),
  managerId: id.optional(),
  active: flag.optional(),
});
export type EmployeeQuery = z.output<typeof employeeQuery>;

/** A member whom no employee is linked to yet. */
export const linkableUser = z.object({ id, name: z.string(), email: z.string() });

const recorded = { id, reason: z.string().nullable(), at: instant, byName: z.string().nullable() };

export const payHistory = z.object({
  /** Newest first. The starting salary has no month. */
  salaries: z.array(z.object({ ...recorded, month: month.nullable(), salary: decimal })),
  bonuses: z.array(z.object({ ...recorded, month, amount: decimal })),
  /** The first month, from this one on, that a new salary can apply from. */
  firstOpenMonth: month,
});
export type PayHistory = z.output<typeof payHistory>;

export const newSalary = z.strictObject({
  id,
  month,
  salary: amountOrZero,
  reason: optionalText(500),
});
export type NewSalary = z.output<typeof newSalary>;

export const newBonus = z.strictObject({ id, month, amount, reason: optionalText(500) });
export type NewBonus = z.output<typeof newBonus>;
