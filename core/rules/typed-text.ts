/** Turns Arabic, Persian and full-width digits into 0 to 9. */
export const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));

/** Direction marks and the like, which come along unseen with copied text. */
export const withoutInvisibles = (text: string) =>
  text.replace(/[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '');

// The letters that Unicode does not split into a plain letter and a mark.
const letterVariants: Record<string, string> = {
  ...{ ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' },
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', ς: 'σ', '’': "'" },
};
const LETTER_VARIANT = new RegExp(`[${Object.keys(letterVariants).join('')}]`, 'g');

/** The form in which text is compared when searching: no case, accents or letter variants. */
export const foldForSearch = (text: string) =>
  westernDigits(withoutInvisibles(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(LETTER_VARIANT, (letter) => letterVariants[letter] ?? letter);

export const searchWords = (query: string) => foldForSearch(query).split(/\s+/).filter(Boolean);

export const decimalSigns = ['.', ','] as const;
export type DecimalSign = (typeof decimalSigns)[number];

/** Digits in one run, or in groups of three (in India also two), then perhaps decimals. */
const notation = (decimal: string, group: string) =>
  new RegExp(
    `^(?=.*\\d)([+-]?)(\\d*|[1-9]\\d{0,2}(?:(?:[${group} '’٬]\\d{3})+|(?:[${group}]\\d{2})+[${group}]\\d{3}))(?:[${decimal}٫](\\d*))?$`,
  );
const notations = { '.': notation('.', ','), ',': notation(',', '.') };

/** What a text is worth under each decimal sign: nothing, where it is no number under that sign. */
export function numberReadings(typed: string): Record<DecimalSign, string | undefined> {
  const text = westernDigits(withoutInvisibles(typed))
    .trim()
    .replace(/\s/g, ' ')
    .replace(/[،，]/g, ',')
    .replace(/．/g, '.')
    .replace('−', '-');
  const under = (sign: DecimalSign) => {
    const [matched, minus, whole = '', decimals] = notations[sign].exec(text) ?? [];
    if (!matched) return undefined;
    const units = whole.replace(/\D/g, '') || '0';
    return `${minus === '-' ? '-' : ''}${units}${decimals ? `.${decimals}` : ''}`;
  };
  return { '.': under('.'), ',': under(',') };
}

let localSign: DecimalSign | undefined;

/** The app calls this once with its device's sign. A server has none, since it serves every locale. */
export function setLocalDecimalSign(sign: DecimalSign | undefined) {
  localSign = sign;
}

type TypedNumber = { value: string } | { fault: 'not_a_number' | 'ambiguous_number' };

/**
 * Reads a number as people type it. A lone dot is the decimal sign, as it is in stored figures.
 * `1,250` is settled by the local sign, and without one is not guessed.
 */
export function readTypedNumber(typed: string): TypedNumber {
  const readings = numberReadings(typed);
  const { '.': withDot, ',': withComma } = readings;
  const value = withDot ?? withComma;
  if (value === undefined) return { fault: 'not_a_number' };
  if (value.includes('.') || !withComma?.includes('.')) return { value };
  return localSign
    ? { value: localSign === ',' ? withComma : value }
    : { fault: 'ambiguous_number' };
}
