import { daysBetween, monthOf, shiftDay, shiftMonth } from '../calendar';

const MOST_DAYS = 62;
const MOST_DAYS_IN_MONTHS = 3 * 366;

/**
 * The days, months or years that a range touches, few enough for a small chart. Each is the text
 * with which its days begin.
 */
export function chartPeriods(from: string, to: string): [string, ...string[]] {
  const days = daysBetween(from, to);
  const [first, next] =
    days < MOST_DAYS
      ? [from, (day: string) => shiftDay(day, 1)]
      : days < MOST_DAYS_IN_MONTHS
        ? [monthOf(from), (month: string) => shiftMonth(month, 1)]
        : [from.slice(0, 4), (year: string) => String(Number(year) + 1)];

  const periods: [string, ...string[]] = [first];
  for (let period = next(first); period <= to; period = next(period)) periods.push(period);
  return periods;
}
