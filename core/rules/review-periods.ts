import { daysBetween, firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth } from '../calendar';
import { westernDigits } from './typed-text';

// A period is `2026-03`, `2026-Q1`, `2026-H1` or `2026`.
export const periodKinds = ['month', 'quarter', 'half', 'year'] as const;
export type PeriodKind = (typeof periodKinds)[number];

export interface DayRange {
  from: string;
  to: string;
}

const MONTHS_IN: Record<PeriodKind, number> = { month: 1, quarter: 3, half: 6, year: 12 };
const twoDigits = (value: number) => String(value).padStart(2, '0');

function writePeriod(kind: PeriodKind, year: string, part: number) {
  if (kind === 'year') return year;
  if (kind === 'month') return `${year}-${twoDigits(part)}`;
  return `${year}-${kind === 'quarter' ? 'Q' : 'H'}${part}`;
}

function kindOf(mark?: string): PeriodKind {
  if (!mark) return 'year';
  if (mark.startsWith('Q')) return 'quarter';
  return mark.startsWith('H') ? 'half' : 'month';
}

/** `part` counts from 1: the month, quarter or half within the year. */
export function partsOfPeriod(period: string) {
  const [year = '', mark] = period.split('-');
  return { kind: kindOf(mark), year, part: Number(mark?.replace(/\D/, '') ?? 1) };
}

/** Reads a period as people write it, such as `q1 2026` or `3/2026`, into its one stored form. */
export function readPeriod(typed: string): string | undefined {
  const yearFirst = westernDigits(typed)
    .trim()
    .toUpperCase()
    .replace(/^([QH]\d|\d\d?)[-/. ]+(\d{4})$/, '$2-$1')
    .replace(/^(\d{4})(?:[-/. ]+|(?=[QH]))/, '$1-');
  if (!/^(19|2\d)\d\d(-([QH]\d|\d\d?))?$/.test(yearFirst)) return undefined;
  const { kind, year, part } = partsOfPeriod(yearFirst);
  return part >= 1 && part * MONTHS_IN[kind] <= 12 ? writePeriod(kind, year, part) : undefined;
}

export const periodAround = (day: string, kind: PeriodKind) =>
  writePeriod(kind, day.slice(0, 4), Math.ceil(Number(day.slice(5, 7)) / MONTHS_IN[kind]));

export function daysOfPeriod(period: string): DayRange {
  const { kind, year, part } = partsOfPeriod(period);
  const lastMonth = part * MONTHS_IN[kind];
  return {
    from: firstDayOf(`${year}-${twoDigits(lastMonth - MONTHS_IN[kind] + 1)}`),
    to: lastDayOf(`${year}-${twoDigits(lastMonth)}`),
  };
}

export function shiftPeriod(period: string, steps: number) {
  const { kind } = partsOfPeriod(period);
  const month = shiftMonth(monthOf(daysOfPeriod(period).from), steps * MONTHS_IN[kind]);
  return periodAround(firstDayOf(month), kind);
}

/** The stretch just before: as many months where the range is whole months, else as many days. */
export function rangeBefore({ from, to }: DayRange): DayRange {
  const dayBefore = shiftDay(from, -1);
  if (from !== firstDayOf(monthOf(from)) || to !== lastDayOf(monthOf(to))) {
    return { from: shiftDay(dayBefore, -daysBetween(from, to)), to: dayBefore };
  }
  const monthNumber = (day: string) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  const months = monthNumber(to) - monthNumber(from) + 1;
  return { from: firstDayOf(shiftMonth(monthOf(from), -months)), to: dayBefore };
}

const ARABIC_ORDINALS = ['الأول', 'الثاني', 'الثالث', 'الرابع'];

/** A period in words, for screens and notices alike. */
export function namePeriod(
  period: string,
  language: 'en' | 'ar',
  nameMonth: (month: string) => string,
) {
  const { kind, year, part } = partsOfPeriod(period);
  if (kind === 'year') return year;
  if (kind === 'month') return nameMonth(period);
  if (language === 'en') return `${kind === 'quarter' ? 'Q' : 'H'}${part} ${year}`;
  return `${kind === 'quarter' ? 'الربع' : 'النصف'} ${ARABIC_ORDINALS[part - 1]} ${year}`;
}
