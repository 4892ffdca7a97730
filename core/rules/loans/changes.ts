import { monthsBetween, shiftMonth } from '../../calendar';
import { dec } from '../../money';
import type { LoanChange } from '../../schemas/loan-requests';
import type { LoanEntry, LoanState, LoanTerms, PayWindow } from '../../schemas/loans';
import { MAX_PAUSE_MONTHS, type LoanFault } from './faults';
import { getsRepaid, planLoan, tooSmall } from './plan';
import {
  firstMonthToCome,
  moved,
  owedOn,
  payment,
  scheduleOf,
  STILL,
  undone,
  type Movement,
} from './schedule';

/** What an entry does to a loan, and the amount or month that it is known by. */
export interface Effect {
  terms?: Partial<LoanTerms>;
  movement?: Movement;
  amount?: string;
  month?: string;
}

export const withEffect = <State extends LoanState>(loan: State, effect: Effect, places: number) =>
  moved({ ...loan, ...effect.terms }, effect.movement ?? STILL, places);

export const reversalOf = (
  entry: Movement & Pick<LoanEntry, 'termsBefore' | 'amount' | 'month'>,
): Effect => ({
  terms: entry.termsBefore ?? undefined,
  movement: undone(entry),
  amount: entry.amount ?? undefined,
  month: entry.month ?? undefined,
});

interface Setting {
  loan: LoanState;
  window: PayWindow;
  places: number;
}

function skipMonths(
  { loan, window, places }: Setting,
  field: string,
  from?: string,
  until?: string,
): Effect | LoanFault {
  const due = scheduleOf(loan, places, window).map(({ month }) => month);
  const first = from ?? due[0];
  const settledThen = first === window.until && first === loan.settlement?.month;
  if (!first || !due.includes(first) || settledThen) return { fault: 'nothing_to_skip', field };

  const length = monthsBetween(first, until ?? first) + 1;
  if (length < 1 || length > MAX_PAUSE_MONTHS) return { fault: 'pause_too_long', field: 'until' };
  const months = Array.from({ length }, (_, index) => shiftMonth(first, index));
  const skippedMonths = [...new Set([...loan.skippedMonths, ...months])].sort();
  return { terms: { skippedMonths }, month: until ?? first };
}

export const skipsToCome = (loan: LoanState, window: PayWindow) =>
  loan.skippedMonths.filter((month) => month >= firstMonthToCome(loan, window));

function resume({ loan, window }: Setting): Effect | LoanFault {
  const [month] = skipsToCome(loan, window);
  if (!month) return { fault: 'nothing_to_resume' };
  return { terms: { skippedMonths: loan.skippedMonths.filter((past) => past < month) }, month };
}

function changeInstalment({ loan, places }: Setting, instalment: string): Effect | LoanFault {
  const amount = dec(instalment).toFixed(places);
  const terms = { monthlyDeduction: amount, finalPayment: amount };
  return getsRepaid({ ...loan, ...terms }, places)
    ? { terms, amount }
    : tooSmall('monthlyDeduction');
}

/** The balance and the new money are planned afresh, as one loan. */
function topUp(
  { loan, places }: Setting,
  more: string,
  instalment = loan.monthlyDeduction,
): Effect | LoanFault {
  const { annualRate, method, startMonth, skippedMonths, settlement } = loan;
  const balance = dec(loan.remaining).plus(more).toFixed();
  const plan = planLoan(
    { amount: balance, monthlyDeduction: instalment, annualRate, method, startMonth },
    places,
  );
  if ('fault' in plan) return plan;
  return {
    terms: {
      ...plan,
      amount: dec(loan.amount).plus(more).toFixed(places),
      skippedMonths,
      settlement,
    },
    movement: { ...STILL, principal: more },
    amount: more,
  };
}

function lower(
  { loan }: Setting,
  given: string | undefined,
  forgiven: boolean,
): Effect | LoanFault {
  const amount = dec(given ?? owedOn(loan));
  if (amount.gt(owedOn(loan))) return { fault: 'above_loan_owed', field: 'amount' };
  const paid = payment(loan, amount);
  return {
    movement: { ...paid, shortfall: amount.neg(), writtenOff: forgiven ? paid.principal.abs() : 0 },
    amount: amount.toFixed(),
  };
}

/** The server records this effect, and the app shows it beforehand. */
export function effectOf(change: LoanChange, setting: Setting): Effect | LoanFault {
  switch (change.kind) {
    case 'skip':
      return skipMonths(setting, 'month', change.month);
    case 'pause':
      return skipMonths(setting, 'from', change.from, change.until);
    case 'resume':
      return resume(setting);
    case 'instalment':
      return changeInstalment(setting, change.monthlyDeduction);
    case 'top_up':
      return topUp(setting, change.amount, change.monthlyDeduction);
    case 'repayment':
    case 'write_off':
      return lower(setting, change.amount, change.kind === 'write_off');
  }
}
