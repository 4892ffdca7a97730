import type { InterestMethod } from '@erp/core/schemas/loan-kinds';
import type { LoanEntryKind, LoanStatus, LoanTerms } from '@erp/core/schemas/loans';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { employees } from './employees';

export const loanKinds = businessTable(
  'loan_kinds',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    position: integer().notNull(),
    annualRate: numeric().notNull().default('0'),
    method: text().$type<InterestMethod>().notNull().default('reducing'),
    maxSalaryMonths: numeric(),
    maxMonths: integer(),
    minServiceMonths: integer(),
    maxOpenLoans: integer(),
    maxPayShare: numeric(),
    archived: boolean().notNull().default(false),
  },
  (t) => [keyOf(t, t.id)],
);

/** A loan is in its employee's branch. Its balances are the sums of its entries. */
export const loans = businessTable(
  'loans',
  {
    id: uuid().notNull(),
    number: integer().notNull(),
    employeeId: uuid().notNull(),
    kindId: uuid().notNull(),
    status: text().$type<LoanStatus>().notNull(),
    purpose: text(),
    paidOutOn: date(),
    amount: numeric().notNull(),
    monthlyDeduction: numeric().notNull(),
    finalPayment: numeric().notNull(),
    annualRate: numeric().notNull(),
    method: text().$type<InterestMethod>().notNull(),
    flatInterest: numeric().notNull(),
    flatInterestLeft: numeric().notNull(),
    startMonth: text().notNull(),
    skippedMonths: jsonb().$type<string[]>().notNull(),
    settlement: jsonb().$type<LoanTerms['settlement']>(),
    remaining: numeric().notNull(),
    interestDue: numeric().notNull(),
    writtenOff: numeric().notNull(),
    behind: numeric().notNull(),
    entryCount: integer().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.employeeId, employees),
    link(t, t.kindId, loanKinds),
    uniqueIndex('loans_by_number').on(t.businessId, t.number),
    index('loans_by_employee').on(t.businessId, t.employeeId),
  ],
);

/** Only ever added. */
export const loanEntries = businessTable(
  'loan_entries',
  {
    loanId: uuid().notNull(),
    position: integer().notNull(),
    /** The id of the call that made it, so unique only within its loan. */
    id: uuid().notNull(),
    kind: text().$type<LoanEntryKind>().notNull(),
    date: date().notNull(),
    month: text(),
    amount: numeric(),
    principal: numeric().notNull(),
    interestCharged: numeric().notNull(),
    interestCleared: numeric().notNull(),
    writtenOff: numeric().notNull(),
    shortfall: numeric().notNull(),
    owedAfter: numeric().notNull(),
    /** Kept by an entry that changes the terms, for its reversal to go back to. */
    termsBefore: jsonb().$type<LoanTerms>(),
    reason: text(),
    overrideReason: text(),
    journalId: uuid(),
    reversalOf: uuid(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.loanId, t.position), link(t, t.loanId, loans)],
);
