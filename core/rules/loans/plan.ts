import { dec, divide, greatest, round, ZERO, type Decimal, type DecimalLike } from '../../money';
import type { LoanProposal } from '../../schemas/loan-requests';
import type { LoanState, LoanTerms } from '../../schemas/loans';
import type { LoanFault } from './faults';
import { ALWAYS_PAID, interestFor, scheduleOf } from './schedule';

// Far more than any amount's last minor unit can depend on.
const RATE_PLACES = 40;

function divideUp(dividend: Decimal, divisor: DecimalLike, places: number) {
  const nearest = divide(dividend, divisor, places);
  return nearest.times(divisor).lt(dividend) ? nearest.plus(`1e-${places}`) : nearest;
}

function annuity(principal: Decimal, annualRate: Decimal, months: number, places: number) {
  const rate = divide(annualRate, 1200, RATE_PLACES);
  let growth = dec(1);
  for (let month = 0; month < months; month++)
    growth = round(growth.times(rate.plus(1)), RATE_PLACES);
  return divide(principal.times(rate).times(growth), growth.minus(1), places);
}

/** A loan on these terms, as it stands once `remaining` is lent. */
export const lentOn = (terms: LoanTerms, remaining = terms.amount): LoanState => ({
  ...terms,
  remaining,
  interestDue: '0',
  writtenOff: '0',
  behind: '0',
});

interface Proposal extends LoanProposal {
  startMonth: string;
  /** The balance of a loan that is already running. */
  remaining?: string;
}

function instalmentAndFlatInterest(proposal: Proposal, places: number) {
  const { amount, method, months = 1 } = proposal;
  const principal = dec(proposal.remaining ?? amount);
  const rate = dec(proposal.annualRate ?? 0);
  const flatFor = (count: number) =>
    method === 'flat' ? interestFor(dec(amount).times(count), rate, places) : ZERO;
  const monthly = flatFor(1);

  if (proposal.monthlyDeduction) {
    const instalment = dec(proposal.monthlyDeduction);
    const count = instalment.gt(monthly) ? divideUp(principal, instalment.minus(monthly), 0) : 1;
    return { instalment, monthly, total: monthly.times(count) };
  }
  const flat = { monthly, total: flatFor(months) };
  if (rate.eq(ZERO)) return { ...flat, instalment: divideUp(principal, months, places) };
  return method === 'flat'
    ? { ...flat, instalment: divide(principal.plus(flat.total), months, places) }
    : { ...flat, instalment: annuity(principal, rate, months, places) };
}

/** Whether each deduction lowers the loan, and the last comes within the longest term. */
export function getsRepaid(loan: LoanState, places: number) {
  const schedule = scheduleOf({ ...loan, interestDue: '0', settlement: null }, places);
  return dec(schedule[0]?.principal ?? 0).gt(ZERO) && dec(schedule.at(-1)?.balance ?? 0).eq(ZERO);
}

export const tooSmall = (field: string): LoanFault => ({ fault: 'instalment_too_small', field });

/** Works out a loan's terms from its instalment or, without one, from its number of months. */
export function planLoan(proposal: Proposal, places: number): LoanTerms | LoanFault {
  const { amount, months, remaining, startMonth, annualRate = '0', method = 'reducing' } = proposal;
  if (remaining && dec(remaining).gt(amount))
    return { fault: 'balance_above_loan', field: 'remaining' };

  const { instalment, monthly, total } = instalmentAndFlatInterest(proposal, places);
  const terms: LoanTerms = {
    amount: dec(amount).toFixed(places),
    monthlyDeduction: instalment.toFixed(places),
    finalPayment: instalment.toFixed(places),
    annualRate,
    method,
    flatInterest: monthly.toFixed(places),
    flatInterestLeft: total.toFixed(places),
    startMonth,
    skippedMonths: [],
    settlement: null,
  };
  const lent = lentOn(terms, remaining);
  if (!months) return getsRepaid(lent, places) ? terms : tooSmall('monthlyDeduction');

  const schedule = scheduleOf(lent, places, ALWAYS_PAID, months);
  const last = schedule.at(-1);
  if (!last || schedule.some((row) => dec(row.principal).eq(ZERO))) return tooSmall('months');
  const finalPayment = greatest(instalment, dec(last.payment).plus(last.balance));
  return { ...terms, finalPayment: finalPayment.toFixed(places) };
}
