import { dayIn, firstDayOf } from '@erp/core/calendar';
import { dec, type DecimalLike } from '@erp/core/money';
import type { Business } from '@erp/core/schemas/business';
import { currentLanguage, type Language } from '.';
import { setApart } from './bidi';

type Locale = Pick<Business, 'currency' | 'decimals' | 'timeZone'>;

// Both languages show the digits 0 to 9, which match barcodes, price labels and bank notes.
const dateLocales = { en: 'en-GB', ar: 'ar-u-ca-gregory-nu-latn' };

/** Groups the digits as text, as Intl would take them through a float. It never rounds. */
function digitsOf(value: DecimalLike, leastPlaces: number) {
  const [whole = '', fraction = ''] = dec(value).abs().toFixed().split('.');
  const places = fraction.padEnd(leastPlaces, '0');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (places && `.${places}`);
}

const symbolOf = (currency: string, language: Language) =>
  new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(0)
    .replace(/[0٠\s\u200e\u200f\u061c]/g, '');

function createFormat({ currency, decimals, timeZone }: Locale, language: Language) {
  const symbol = symbolOf(currency, language);
  // In Arabic, direction marks keep a sign at the left of its digits and a symbol in one piece.
  const mark = language === 'ar' ? '\u200e' : '';
  const minus = (value: DecimalLike) => (dec(value).lt(0) ? `${mark}-` : '');
  const quantity = (value: DecimalLike) => minus(value) + digitsOf(value, 0);
  const amount = (value: DecimalLike) => minus(value) + digitsOf(value, decimals);

  function dates(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(dateLocales[language], options);
    return (moment: string | Date) => formatter.format(new Date(moment));
  }
  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const clock = { hour: '2-digit', minute: '2-digit' } as const;
  const longMonth = dates({ month: 'long', year: 'numeric', timeZone: 'UTC' });
  const shortMonth = dates({ month: 'short', timeZone: 'UTC' });

  return {
    money: (value: DecimalLike) =>
      language === 'ar'
        ? `\u200f${amount(value)}\u00a0\u2068${symbol}\u2069`
        : minus(value) + symbol.replace(/[A-Z]$/, '$&\u00a0') + digitsOf(value, decimals),
    /** Money without its symbol, for columns. */
    amount,
    quantity,
    /** A change, with its plus or minus. */
    signed: (value: DecimalLike) => (dec(value).gt(0) ? `${mark}+` : '') + quantity(value),
    percent: (value: DecimalLike) =>
      language === 'ar' ? `\u2068${mark}${quantity(value)}%\u2069` : `${quantity(value)}%`,
    day: dates({ ...date, timeZone: 'UTC' }),
    shortDay: dates({ day: 'numeric', month: 'short', timeZone: 'UTC' }),
    weekday: dates({ weekday: 'long', timeZone: 'UTC' }),
    month: (month: string) => longMonth(firstDayOf(month)),
    shortMonth: (month: string) => shortMonth(firstDayOf(month)),
    instant: dates({ ...date, ...clock, timeZone }),
    /** The business's day on which an instant falls. */
    dayOf: dates({ ...date, timeZone }),
    time: dates({ ...clock, timeZone }),
    /** The business's day, as `YYYY-MM-DD`. */
    today: () => dayIn(timeZone, new Date()),
    list: (parts: readonly string[]) => parts.join(language === 'ar' ? '، ' : ', '),
  };
}

export type Format = ReturnType<typeof createFormat>;

// Intl's formatters are slow to build, and every row of a list asks for them.
const formats = new Map<string, Format>();

export function formatFor(locale: Locale, language: Language): Format {
  const key = `${language} ${locale.currency} ${locale.timeZone}`;
  const format = formats.get(key) ?? createFormat(locale, language);
  formats.set(key, format);
  return format;
}

/** Joins the parts of a subtitle, leaving out the empty ones. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.flatMap((part) => (part ? setApart(part, currentLanguage()) : [])).join(' · ');
