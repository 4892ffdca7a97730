import { monthOf } from '@erp/core/calendar';
import { lentOn } from '@erp/core/rules/loans/plan';
import type { ReasonedAction } from '@erp/core/schemas/common';
import type {
  LoanAcceptance,
  LoanOffer,
  LoanRequest,
  Payout,
} from '@erp/core/schemas/loan-requests';
import { loanTerms, waitingStatuses, type LoanTerms } from '@erp/core/schemas/loans';
import { scheduleOf } from '@erp/core/rules/loans/schedule';
import { eq, inArray } from 'drizzle-orm';
import { loans } from '../../db/schema';
import { forbidden, invalid, noAccess, refused } from '../../failure';
import { findOwnEmployee } from '../employees/read';
import { holdPayroll } from '../payroll/months';
import type { Context } from '../shared/context';
import { hasRow } from '../shared/rows';
import { entriesOf } from './entries';
import { recordEntry } from './ledger';
import { draftLoan, lend, requireStillEmployed, termsOf } from './lend';
import { requireWithinPolicy } from './policy';
import { getLoan } from './read';
import { findLoan, holdLoan, requireStatus, type LoanRow } from './rows';

export async function requestLoan(ctx: Context, input: LoanRequest) {
  holdPayroll(ctx);
  const employee = await findOwnEmployee(ctx);
  if (!employee) throw forbidden('not_an_employee', 'Your account is not linked to an employee');
  const loan = await draftLoan(ctx, employee, input);
  requireStillEmployed(ctx, loan);
  if (
    await hasRow(
      ctx,
      loans,
      eq(loans.employeeId, employee.id),
      inArray(loans.status, waitingStatuses),
    )
  ) {
    throw refused('request_waiting', 'You already have a request waiting');
  }
  await requireWithinPolicy(ctx, loan, lentOn(loan));
  await recordEntry(ctx, loan, {
    id: loan.id,
    kind: 'requested',
    status: 'requested',
    amount: loan.amount,
  });
  return getLoan(ctx, loan.id);
}

/** Another amount or rate is spread over as many months as before, unless the offer says otherwise. */
function offeredTerms(ctx: Context, loan: LoanRow, offer: LoanOffer): LoanTerms {
  const { amount = loan.amount, annualRate = loan.annualRate, method = loan.method } = offer;
  const { monthlyDeduction, months, startMonth = loan.startMonth } = offer;
  if (monthlyDeduction && months) {
    throw invalid(
      'months',
      'instalment_or_months',
      'Give either a monthly deduction or a number of months',
    );
  }
  if (!(offer.amount ?? offer.annualRate ?? offer.method ?? monthlyDeduction ?? months)) {
    return { ...loanTerms.parse(loan), startMonth };
  }
  const pace = monthlyDeduction
    ? { monthlyDeduction }
    : { months: months ?? scheduleOf(lentOn(loan), ctx.business.decimals).length };
  return termsOf(ctx, { amount, annualRate, method, startMonth, ...pace });
}

/** An offer can be changed until it is paid out, and must then be accepted again. */
export async function approveLoan(ctx: Context, loanId: string, offer: LoanOffer) {
  const loan = await holdLoan(ctx, loanId);
  requireStatus(loan, ...waitingStatuses);
  requireStillEmployed(ctx, loan);
  const terms = offeredTerms(ctx, loan, offer);
  await recordEntry(ctx, loan, {
    id: offer.id,
    kind: 'offered',
    status: 'offered',
    terms,
    amount: terms.amount,
    reason: offer.reason,
    overrideReason: await requireWithinPolicy(ctx, loan, lentOn(terms), offer.overrideReason),
  });
  return getLoan(ctx, loanId);
}

export async function declineLoan(ctx: Context, loanId: string, input: ReasonedAction) {
  const loan = await holdLoan(ctx, loanId);
  requireStatus(loan, ...waitingStatuses);
  await recordEntry(ctx, loan, { ...input, kind: 'declined', status: 'declined' });
  return getLoan(ctx, loanId);
}

async function holdOwnLoan(ctx: Context, id: string) {
  holdPayroll(ctx);
  const loan = await findLoan(ctx, id);
  if (loan.userId !== ctx.member.userId) throw noAccess();
  return loan;
}

export async function acceptLoan(ctx: Context, loanId: string, { id, offerId }: LoanAcceptance) {
  const loan = await holdOwnLoan(ctx, loanId);
  requireStatus(loan, 'offered');
  if (offerId && offerId !== (await entriesOf(ctx, loanId)).at(-1)?.id) {
    throw refused('offer_changed', 'The terms have changed: read them again');
  }
  await recordEntry(ctx, loan, { id, kind: 'accepted', status: 'accepted', amount: loan.amount });
  return getLoan(ctx, loanId);
}

export async function cancelLoan(ctx: Context, loanId: string, id: string) {
  const loan = await holdOwnLoan(ctx, loanId);
  requireStatus(loan, ...waitingStatuses);
  await recordEntry(ctx, loan, { id, kind: 'cancelled', status: 'cancelled' });
  return getLoan(ctx, loanId);
}

export async function payOutLoan(ctx: Context, loanId: string, input: Payout) {
  const loan = await holdLoan(ctx, loanId);
  requireStatus(loan, 'accepted');
  requireStillEmployed(ctx, loan);
  // However long the request has waited, no month before the payout is deducted from.
  const thisMonth = monthOf(ctx.today);
  const startMonth = loan.startMonth > thisMonth ? loan.startMonth : thisMonth;
  await lend(ctx, { ...loan, startMonth }, input);
  return getLoan(ctx, loanId);
}
