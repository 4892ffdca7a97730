import { millisecondsInDay } from 'date-fns/constants';
import { isExists } from 'date-fns/isExists';
import { foldForSearch } from '../typed-text';

export const dateOrders = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

const monthNames = [
  ...['jan|ene|يناير', 'feb|فبراير', 'mar|مارس', 'apr|abr|ابريل', 'may|مايو', 'jun|يوني'],
  ...['jul|يولي', 'aug|ago|اغسطس', 'sep|سبتمبر', 'oct|اكتوبر', 'nov|نوفمبر', 'dec|dic|ديسمبر'],
].map((names) => new RegExp(`(^|[^a-z])(?!martes)(${names})`));

const TIME_OF_DAY = /[t\s]\d{1,2}:\d{2}.*$/;

function dayOf(year = '', month = '', day = '') {
  // The same century as a spreadsheet gives a year of two digits.
  const fullYear = year.length === 2 ? `${year < '50' ? 20 : 19}${year}` : year;
  return /^(19|2\d)\d\d$/.test(fullYear) && isExists(+fullYear, +month - 1, +day)
    ? `${fullYear}-${month.padStart(2, '0').slice(-2)}-${day.padStart(2, '0').slice(-2)}`
    : undefined;
}

/** The day that a spreadsheet stores as a count of days. */
export const serialDay = (serial: number, dayZero = '1899-12-30') =>
  new Date(Date.parse(dayZero) + Math.floor(serial) * millisecondsInDay).toISOString().slice(0, 10);

const either = (day?: string) => ({ day_first: day, month_first: day });

/** The day that a text names under each order: none, where it is no date in that order. */
export function dateReadings(typed: string): Record<DateOrder, string | undefined> {
  const text = foldForSearch(typed).replace(TIME_OF_DAY, '');
  if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) return either(serialDay(Number(text)));
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second, third] = parts;
  const yearFirst = first.length === 4;

  const month = String(monthNames.findIndex((name) => name.test(text)) + 1);
  if (parts.length === 2) {
    return either(yearFirst ? dayOf(first, month, second) : dayOf(second, month, first));
  }
  if (parts.length !== 3) return either();
  if (yearFirst) return either(dayOf(first, second, third));
  // No country writes the month first between dots.
  if (text.includes('.')) return either(dayOf(third, second, first));
  return { day_first: dayOf(third, second, first), month_first: dayOf(third, first, second) };
}
