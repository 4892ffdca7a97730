import { z } from 'zod';
import { day, decimal, id, instant, month, searchQuery } from './common';
import { interestMethod } from './loan-kinds';

export const waitingStatuses = ['requested', 'offered', 'accepted'] as const;
export const closedStatuses = ['settled', 'written_off', 'declined', 'cancelled'] as const;
export const loanStatuses = [...waitingStatuses, 'open', ...closedStatuses] as const;
export type LoanStatus = (typeof loanStatuses)[number];

export const isWaiting = (status: LoanStatus) => waitingStatuses.some((each) => each === status);

export const loanTerms = z.object({
  /** All that was lent, top-ups included. */
  amount: decimal,
  monthlyDeduction: decimal,
  /** The most that the closing instalment takes: rounding can leave it a little above the others. */
  finalPayment: decimal,
  annualRate: decimal,
  method: interestMethod,
  /** At a flat rate, one month's interest, and what is yet to fall due. */
  flatInterest: decimal,
  flatInterestLeft: decimal,
  startMonth: month,
  skippedMonths: z.array(month),
  /** A leaver's instalment for their final month. */
  settlement: z.object({ month, amount: decimal }).nullable(),
});
export type LoanTerms = z.output<typeof loanTerms>;

const loanBalances = z.object({
  /** The unpaid principal. */
  remaining: decimal,
  interestDue: decimal,
  /** The principal written off. */
  writtenOff: decimal,
  /** What fell due and was not withheld for lack of pay, nor made up since. */
  behind: decimal,
});
export type LoanState = LoanTerms & z.output<typeof loanBalances>;

export const instalment = z.object({
  month,
  principal: decimal,
  interest: decimal,
  payment: decimal,
  /** Owed after it. */
  balance: decimal,
});
export type Instalment = z.output<typeof instalment>;

/** The months whose payroll can still deduct from an employee. */
const payWindow = z.object({
  /** The latest approved month. */
  after: month.nullable(),
  /** A leaver's final month. */
  until: month.nullable(),
  /** Switched off with no leave date: no more pay is to come. */
  stopped: z.boolean(),
});
export type PayWindow = z.output<typeof payWindow>;

export const loanSummary = z.object({
  id,
  number: z.int(),
  employeeId: id,
  employeeName: z.string(),
  branchId: id,
  /** The caller is the borrower. */
  isOwn: z.boolean(),
  /** The borrower has left, or is leaving. */
  leaver: z.boolean(),
  kindId: id,
  kindName: z.string(),
  status: z.enum(loanStatuses),
  purpose: z.string().nullable(),
  paidOutOn: day.nullable(),
  ...loanTerms.shape,
  ...loanBalances.shape,
  /** `remaining` and `interestDue`: what settles the loan today. */
  owed: decimal,
  nextDeduction: instalment.nullable(),
  lastMonth: month.nullable(),
  /** The deductions still to come. */
  schedule: z.array(instalment),
});
export type LoanSummary = z.output<typeof loanSummary>;

export const loanEntryKinds = [
  ...waitingStatuses,
  'declined',
  'cancelled',
  'payout',
  'opening',
  'deduction',
  'repayment',
  'top_up',
  'write_off',
  'skip',
  'pause',
  'resume',
  'instalment',
  'settlement',
  'reversal',
] as const;
export type LoanEntryKind = (typeof loanEntryKinds)[number];

export const loanEntry = z.object({
  id,
  kind: z.enum(loanEntryKinds),
  date: day,
  /** The month deducted, skipped or settled in, or the last of a pause. */
  month: month.nullable(),
  amount: decimal.nullable(),
  /** The change in `remaining`. */
  principal: decimal,
  interestCharged: decimal,
  /** Paid or written off. */
  interestCleared: decimal,
  /** The changes in `writtenOff` and `behind`. */
  writtenOff: decimal,
  shortfall: decimal,
  owedAfter: decimal,
  /** On an entry that changed the terms. */
  termsBefore: loanTerms.nullable(),
  reason: z.string().nullable(),
  /** Why the policy was set aside. */
  overrideReason: z.string().nullable(),
  journalId: id.nullable(),
  reversalOf: id.nullable(),
  reversed: z.boolean(),
  reversible: z.boolean(),
  at: instant,
  byName: z.string().nullable(),
});
export type LoanEntry = z.output<typeof loanEntry>;

export const loan = loanSummary.extend({
  payWindow,
  /** Oldest first. */
  entries: z.array(loanEntry),
});
export type Loan = z.output<typeof loan>;

export const loanViews = ['waiting', 'open', 'behind', 'leavers', 'closed'] as const;
export type LoanView = (typeof loanViews)[number];

export const loanQuery = searchQuery.extend({
  branchId: id.optional(),
  employeeId: id.optional(),
  status: z.enum(loanStatuses).optional(),
  view: z.enum(loanViews).optional(),
});
export type LoanQuery = z.output<typeof loanQuery>;

export const loanPreview = z.object({
  monthlyDeduction: decimal,
  totalInterest: decimal,
  schedule: z.array(instalment),
});

const tally = z.object({ count: z.int(), amount: decimal });

export const overviewQuery = z.strictObject({ branchId: id.optional() });
export const loanOverview = z.object({
  waiting: tally,
  open: tally,
  behind: tally,
  leavers: tally,
  branches: z.array(tally.extend({ branchId: id })),
  /** Twelve months, from the first that has a deduction to come. */
  expected: z.array(z.object({ month, amount: decimal })),
});
export type LoanOverview = z.output<typeof loanOverview>;

export const settlement = z.object({
  employeeId: id,
  employeeName: z.string(),
  month,
  /** The final month's pay before loans, or 0 once its run is approved. */
  finalPay: decimal,
  owed: decimal,
  offered: decimal,
  /** Still owed afterwards. */
  left: decimal,
  accepted: z.boolean(),
  loans: z.array(
    z.object({ id, number: z.int(), kindName: z.string(), owed: decimal, offered: decimal }),
  ),
});
export type Settlement = z.output<typeof settlement>;
