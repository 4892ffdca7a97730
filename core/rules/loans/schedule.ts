import { shiftMonth } from '../../calendar';
import { dec, divide, greatest, least, ZERO, type Decimal, type DecimalLike } from '../../money';
import { MAX_LOAN_MONTHS } from '../../schemas/loan-kinds';
import type { Instalment, LoanState, PayWindow } from '../../schemas/loans';

type Figure =
  | 'remaining'
  | 'interestDue'
  | 'flatInterestLeft'
  | 'flatInterest'
  | 'annualRate'
  | 'monthlyDeduction'
  | 'finalPayment';

/** What a deduction is worked out from. */
type Debt = Record<Figure, DecimalLike> &
  Pick<LoanState, 'method' | 'startMonth' | 'skippedMonths' | 'settlement'>;

export const owedOn = (loan: Pick<Debt, 'remaining' | 'interestDue'>) =>
  dec(loan.remaining).plus(loan.interestDue);

export const interestFor = (principal: DecimalLike, annualRate: DecimalLike, places: number) =>
  divide(dec(principal).times(annualRate), 1200, places);

/** What one entry does to a loan's balances. */
export type Movement = Record<
  'principal' | 'interestCharged' | 'interestCleared' | 'writtenOff' | 'shortfall',
  DecimalLike
>;

export const STILL: Movement = {
  principal: ZERO,
  interestCharged: ZERO,
  interestCleared: ZERO,
  writtenOff: ZERO,
  shortfall: ZERO,
};

export const undone = (movement: Movement): Movement => ({
  principal: ZERO.minus(movement.principal),
  interestCharged: ZERO.minus(movement.interestCharged),
  interestCleared: ZERO.minus(movement.interestCleared),
  writtenOff: ZERO.minus(movement.writtenOff),
  shortfall: ZERO.minus(movement.shortfall),
});

export function moved<State extends LoanState>(loan: State, by: Movement, places: number): State {
  const remaining = dec(loan.remaining).plus(by.principal);
  const interestDue = dec(loan.interestDue).plus(by.interestCharged).minus(by.interestCleared);
  const behind = least(dec(loan.behind).plus(by.shortfall), remaining.plus(interestDue));
  const flatCharge = loan.method === 'flat' ? by.interestCharged : ZERO;
  return {
    ...loan,
    remaining: remaining.toFixed(places),
    interestDue: interestDue.toFixed(places),
    writtenOff: dec(loan.writtenOff).plus(by.writtenOff).toFixed(places),
    behind: greatest(behind, ZERO).toFixed(places),
    flatInterestLeft: dec(loan.flatInterestLeft).minus(flatCharge).toFixed(places),
  };
}

/** A payment meets interest first. */
export function payment(loan: Debt, amount: Decimal, interestCharged = ZERO) {
  const interestCleared = least(amount, interestCharged.plus(loan.interestDue));
  return { ...STILL, principal: interestCleared.minus(amount), interestCharged, interestCleared };
}

/** The interest that the next deduction brings due. Unpaid interest earns none. */
export function nextInterest(loan: Debt, places: number): Decimal {
  if (ZERO.eq(loan.annualRate) || ZERO.eq(loan.remaining)) return ZERO;
  if (loan.method === 'reducing') return interestFor(loan.remaining, loan.annualRate, places);
  const [monthly, left] = [dec(loan.flatInterest), dec(loan.flatInterestLeft)];
  // The last month also takes what rounding has left over.
  return left.lt(monthly.times('1.5')) ? left : monthly;
}

/** What a month's payroll asks of a loan, if anything. A settlement lapses if the leave date moves. */
export function dueIn(loan: Debt, month: string, finalMonth: string | null, places: number) {
  const settled =
    month === finalMonth && month === loan.settlement?.month && loan.settlement.amount;
  if (!settled && (month < loan.startMonth || loan.skippedMonths.includes(month))) return undefined;

  const interest = nextInterest(loan, places);
  const owed = owedOn(loan).plus(interest);
  const instalment = greatest(loan.monthlyDeduction, settled || ZERO);
  return { interest, amount: owed.lte(loan.finalPayment) ? owed : least(instalment, owed) };
}

/** The first month whose run is still to be approved and could deduct from the loan. */
export function firstMonthToCome(loan: LoanState, { after }: PayWindow) {
  const { startMonth, settlement } = loan;
  const first = settlement && settlement.month < startMonth ? settlement.month : startMonth;
  return after && after >= first ? shiftMonth(after, 1) : first;
}

export const ALWAYS_PAID: PayWindow = { after: null, until: null, stopped: false };

/** The deductions to come, if the pay always covers them. It takes the same steps as payroll. */
export function scheduleOf(
  start: LoanState,
  places: number,
  window = ALWAYS_PAID,
  most = MAX_LOAN_MONTHS,
) {
  const schedule: Instalment[] = [];
  // Read once, not at every step: a list works out a schedule for each of its rows.
  const loan = {
    method: start.method,
    startMonth: start.startMonth,
    skippedMonths: start.skippedMonths,
    settlement: start.settlement,
    annualRate: dec(start.annualRate),
    monthlyDeduction: dec(start.monthlyDeduction),
    finalPayment: dec(start.finalPayment),
    flatInterest: dec(start.flatInterest),
    flatInterestLeft: dec(start.flatInterestLeft),
    remaining: dec(start.remaining),
    interestDue: dec(start.interestDue),
  };
  for (
    let month = firstMonthToCome(start, window);
    !window.stopped && month <= (window.until ?? month) && schedule.length < most;
    month = shiftMonth(month, 1)
  ) {
    if (owedOn(loan).eq(ZERO)) break;
    const due = dueIn(loan, month, window.until, places);
    if (!due) continue;
    const paid = payment(loan, due.amount, due.interest);
    loan.remaining = loan.remaining.plus(paid.principal);
    loan.interestDue = loan.interestDue.plus(due.interest).minus(paid.interestCleared);
    loan.flatInterestLeft = loan.flatInterestLeft.minus(due.interest);
    schedule.push({
      month,
      principal: paid.principal.abs().toFixed(places),
      interest: paid.interestCleared.toFixed(places),
      payment: due.amount.toFixed(places),
      balance: owedOn(loan).toFixed(places),
    });
  }
  return schedule;
}
