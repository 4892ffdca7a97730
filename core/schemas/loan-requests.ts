import { z } from 'zod';
import { amount, day, id, month, optionalText, percentage, problem, reason } from './common';
import { interestMethod, loanMonths } from './loan-kinds';

const cashOrBank = z.enum(['cash', 'bank']);
const note = optionalText(500);

const repaidBy = {
  amount,
  monthlyDeduction: amount.optional(),
  months: loanMonths.optional(),
  startMonth: month.optional(),
};
const withInterest = { annualRate: percentage.optional(), method: interestMethod.optional() };

const oneWayToRepay = z.refine<{ monthlyDeduction?: string; months?: number }>(
  ({ monthlyDeduction, months }) => (monthlyDeduction === undefined) !== (months === undefined),
  {
    path: ['monthlyDeduction'],
    ...problem('instalment_or_months', 'Give either a monthly deduction or a number of months'),
  },
);

export const loanProposal = z.strictObject({ ...repaidBy, ...withInterest }).check(oneWayToRepay);
export type LoanProposal = z.output<typeof loanProposal>;

export const newLoan = z
  .strictObject({
    id,
    employeeId: id,
    kindId: id.optional(),
    ...repaidBy,
    ...withInterest,
    purpose: note,
    overrideReason: note,
    /** `opening` enters a loan that is already running, with its `remaining` and `paidOutOn`. */
    paidFrom: z.enum([...cashOrBank.options, 'opening']).default('cash'),
    remaining: amount.optional(),
    paidOutOn: day.optional(),
  })
  .check(oneWayToRepay)
  .refine((loan) => loan.paidFrom === 'opening' || !(loan.remaining ?? loan.paidOutOn), {
    path: ['paidFrom'],
    ...problem('only_running_loans', 'Only a running loan takes a balance or an earlier date'),
  });
export type NewLoan = z.output<typeof newLoan>;

export const loanRequest = z
  .strictObject({ id, kindId: id.optional(), ...repaidBy, purpose: note })
  .check(oneWayToRepay);
export type LoanRequest = z.output<typeof loanRequest>;

/** What is left out stays as it was asked for. */
export const loanOffer = z.strictObject({
  id,
  ...repaidBy,
  amount: amount.optional(),
  ...withInterest,
  reason: note,
  overrideReason: note,
});
export type LoanOffer = z.output<typeof loanOffer>;

/** `offerId` is the entry of the offer that was read, so that a newer one is not accepted unseen. */
export const loanAcceptance = z.strictObject({ id, offerId: id.optional() });
export type LoanAcceptance = z.output<typeof loanAcceptance>;

export const payout = z.strictObject({ id, paidFrom: cashOrBank.default('cash') });
export type Payout = z.output<typeof payout>;

/** The bodies of the changes to a running loan, by the kind of entry that each makes. */
export const loanChanges = {
  /** By default the next month that is due. */
  skip: z.strictObject({ id, month: month.optional(), reason: note }),
  pause: z.strictObject({ id, from: month.optional(), until: month, reason: note }),
  resume: z.strictObject({ id, reason: note }),
  instalment: z.strictObject({ id, monthlyDeduction: amount, reason: note, overrideReason: note }),
  top_up: payout.extend({
    amount,
    monthlyDeduction: amount.optional(),
    reason: note,
    overrideReason: note,
  }),
  repayment: z.strictObject({ id, amount, method: cashOrBank.default('cash'), reason: note }),
  /** By default all that is owed. */
  write_off: z.strictObject({ id, amount: amount.optional(), reason }),
};
export type LoanChangeKind = keyof typeof loanChanges;
export type LoanChange = {
  [Kind in LoanChangeKind]: { kind: Kind } & z.output<(typeof loanChanges)[Kind]>;
}[LoanChangeKind];
