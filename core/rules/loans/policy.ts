import { dec, divide, greatest, least, round, sum, ZERO, type DecimalLike } from '../../money';
import type { Borrower, LoanKind, LoanLimit } from '../../schemas/loan-kinds';
import type { LoanState } from '../../schemas/loans';
import { scheduleOf } from './schedule';

export interface Applicant {
  kind: LoanKind;
  borrower: Borrower;
  /** The loan being decided or changed, which is not counted against itself. */
  loanId?: string;
  places: number;
}

/** What the employee's other loans take up, and the room that the salary limits leave. */
export function roomFor({ kind, borrower, loanId, places }: Applicant) {
  const others = borrower.commitments.filter(({ id }) => id !== loanId);
  const owedOfKind = sum(others.filter(({ kindId }) => kindId === kind.id).map(({ owed }) => owed));
  const instalments = sum(others.map((loan) => least(loan.monthlyDeduction, loan.owed)));
  const salary = borrower.salary === null ? undefined : dec(borrower.salary);
  const left = (most: DecimalLike, used: DecimalLike) => greatest(dec(most).minus(used), ZERO);
  return {
    openLoans: others.length,
    owedOfKind,
    instalments,
    mostAmount:
      salary && kind.maxSalaryMonths
        ? left(round(salary.times(kind.maxSalaryMonths), places), owedOfKind)
        : undefined,
    mostInstalment:
      salary && kind.maxPayShare
        ? left(divide(salary.times(kind.maxPayShare), 100, places), instalments)
        : undefined,
  };
}

/** The limits that bar any new loan of this kind. Service is unproven without a hire date. */
export function barringLimits(applicant: Applicant): LoanLimit[] {
  const { kind, borrower } = applicant;
  const barring: LoanLimit[] = [];
  if ((borrower.serviceMonths ?? 0) < (kind.minServiceMonths ?? 0))
    barring.push('minServiceMonths');
  if (roomFor(applicant).openLoans >= (kind.maxOpenLoans ?? Infinity)) barring.push('maxOpenLoans');
  return barring;
}

/** The limits that a loan breaks. A change, from `before`, breaks only those that it makes worse. */
export function brokenLimits(applicant: Applicant, loan: LoanState, before?: LoanState) {
  const { mostAmount, mostInstalment } = roomFor(applicant);
  const measures: [LoanLimit, DecimalLike | null | undefined, (of: LoanState) => DecimalLike][] = [
    ['maxSalaryMonths', mostAmount, (of) => of.remaining],
    ['maxMonths', applicant.kind.maxMonths, (of) => scheduleOf(of, applicant.places).length],
    ['maxPayShare', mostInstalment, (of) => of.monthlyDeduction],
  ];
  const broken = measures
    .filter(
      ([, most, measure]) => most && greatest(most, before ? measure(before) : 0).lt(measure(loan)),
    )
    .map(([limit]) => limit);
  return before ? broken : [...barringLimits(applicant), ...broken];
}
