import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

// Days are `YYYY-MM-DD` and months `YYYY-MM`: they compare as text and belong to no zone.
const readDay = (day: string) => parseISO(day);
const writeDay = (date: Date) => formatISO(date, { representation: 'date' });

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The day that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): string {
  const format =
    dayFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dayFormats.set(timeZone, format);
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export const hourIn = (timeZone: string, instant: Date) => new TZDate(instant, timeZone).getHours();

/** The instant at which a day begins in a time zone. Not for the app: TZDate fails on Hermes. */
export function startOfDayIn(timeZone: string, day: string): Date {
  const date = readDay(day);
  return new Date(+new TZDate(date.getFullYear(), date.getMonth(), date.getDate(), timeZone));
}

export const shiftDay = (day: string, days: number) => writeDay(addDays(readDay(day), days));
export const daysBetween = (from: string, to: string) =>
  differenceInCalendarDays(readDay(to), readDay(from));

export const monthOf = (day: string) => day.slice(0, 7);
export const firstDayOf = (month: string) => `${month}-01`;
export const lastDayOf = (month: string) => writeDay(lastDayOfMonth(readDay(firstDayOf(month))));

// Plain arithmetic, since every row of every loan's schedule takes a step.
const monthNumber = (month: string) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
export const monthsBetween = (from: string, to: string) => monthNumber(to) - monthNumber(from);

export function shiftMonth(month: string, months: number) {
  const shifted = monthNumber(month) + months;
  return `${Math.floor(shifted / 12)}-${String((shifted % 12) + 1).padStart(2, '0')}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
