import { firstDayOf, lastDayOf, monthOf } from '../calendar';
import { dec, divide, least, ZERO } from '../money';
import type { LoanState } from '../schemas/loans';
import { dueIn, payment } from './loans/schedule';

const dayNumber = (day: string) => Number(day.slice(8));

export interface PayPeriod {
  month: string;
  first: string;
  last: string;
  workingDays: number;
  places: number;
}

export const daysIn = (month: string) => dayNumber(lastDayOf(month));

/** A run takes the working days chosen for it, or else the business's, up to the month's length. */
export const payPeriod = (
  month: string,
  business: { workingDays: number; decimals: number },
  chosenDays?: number | null,
): PayPeriod => ({
  month,
  first: firstDayOf(month),
  last: lastDayOf(month),
  workingDays: chosenDays ?? Math.min(business.workingDays, daysIn(month)),
  places: business.decimals,
});

interface Earner {
  salary: string;
  bonus: string;
  absentDays: number;
  hireDate: string | null;
  leaveDate: string | null;
}

/** A month's pay before loans. */
export function earnings(earner: Earner, { first, last, workingDays, places }: PayPeriod) {
  const { hireDate, leaveDate } = earner;
  const from = hireDate && hireDate > first ? hireDate : first;
  const to = leaveDate && leaveDate < last ? leaveDate : last;
  const daysEmployed = dayNumber(to) - dayNumber(from) + 1;

  const salary = dec(earner.salary);
  const basic = divide(salary.times(daysEmployed), dayNumber(last), places);
  // Pay and working days are prorated alike, so a day costs the same in a part month.
  const absenceDeduction = least(
    divide(salary.times(earner.absentDays), workingDays, places),
    basic,
  );
  const gross = basic.plus(earner.bonus);
  return { daysEmployed, gross, absenceDeduction, earned: gross.minus(absenceDeduction) };
}

/** A month's pay, and what each loan takes from it. `loans` come oldest first. */
export function payFor<Loan extends LoanState>(
  earner: Earner,
  loans: readonly Loan[],
  period: PayPeriod,
) {
  const pay = earnings(earner, period);
  const finalMonth = earner.leaveDate && monthOf(earner.leaveDate);
  let net = pay.earned;

  const deductions = loans.flatMap((loan) => {
    const due = dueIn(loan, period.month, finalMonth, period.places);
    if (!due && period.month < loan.startMonth) return [];
    const withheld = least(due?.amount ?? ZERO, net);
    net = net.minus(withheld);
    const movement = due && {
      ...payment(loan, withheld, due.interest),
      shortfall: due.amount.minus(withheld),
    };
    return [{ loan, due: due?.amount ?? ZERO, withheld, movement }];
  });
  return { deductions, loanDeduction: pay.earned.minus(net), net, ...pay };
}
