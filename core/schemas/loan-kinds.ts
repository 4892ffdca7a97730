import { z } from 'zod';
import { decimal, decimalInput, id, month, percentage, requiredText } from './common';

export const interestMethods = ['reducing', 'flat'] as const;
export type InterestMethod = (typeof interestMethods)[number];
export const interestMethod = z.enum(interestMethods);

export const MAX_LOAN_MONTHS = 600;
export const loanMonths = z.int().min(1).max(MAX_LOAN_MONTHS);

/** A limit that is null is not applied. */
const loanLimits = z.object({
  /** What is owed on loans of this kind, in months of salary. */
  maxSalaryMonths: decimal.nullable(),
  maxMonths: z.int().nullable(),
  minServiceMonths: z.int().nullable(),
  /** Of every kind, the new one included. */
  maxOpenLoans: z.int().nullable(),
  /** All of an employee's instalments together, as a percentage of salary. */
  maxPayShare: decimal.nullable(),
});
export const loanLimitNames = loanLimits.keyof().options;
export type LoanLimit = (typeof loanLimitNames)[number];

export const loanKind = loanLimits.extend({
  id,
  name: z.string(),
  annualRate: decimal,
  method: interestMethod,
  archived: z.boolean(),
});
export type LoanKind = z.output<typeof loanKind>;

/** The kinds that a business starts with. A loan that names none is of the first. */
export const startingLoanKinds = ['Staff loan', 'Salary advance'] as const;

export const newLoanKind = z.strictObject({
  id,
  name: requiredText(),
  annualRate: percentage.optional(),
  method: interestMethod.optional(),
  maxSalaryMonths: decimalInput({ places: 2, positive: true, max: '600' }).nullish(),
  maxMonths: loanMonths.nullish(),
  minServiceMonths: loanMonths.nullish(),
  maxOpenLoans: z.int().min(1).max(100).nullish(),
  maxPayShare: decimalInput({ places: 2, positive: true, max: '100' }).nullish(),
});
export type NewLoanKind = z.output<typeof newLoanKind>;

export const loanKindChanges = newLoanKind
  .omit({ id: true })
  .extend({ archived: z.boolean() })
  .partial();
export type LoanKindChanges = z.output<typeof loanKindChanges>;

/** All that decides what an employee may borrow. */
export const borrower = z.object({
  employeeId: id,
  name: z.string(),
  /** Null for a caller who may not see it. */
  salary: decimal.nullable(),
  /** Null without a hire date. */
  serviceMonths: z.int().nullable(),
  firstOpenMonth: month,
  /** The loans that are running, or promised and not yet paid out. */
  commitments: z.array(z.object({ id, kindId: id, owed: decimal, monthlyDeduction: decimal })),
  kinds: z.array(loanKind),
});
export type Borrower = z.output<typeof borrower>;

export const ownBorrowing = z.object({ borrower: borrower.nullable() });
