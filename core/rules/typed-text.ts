/** Turns Arabic, Persian and full-width digits into 0 to 9. */
export const westernDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) % 16));

const arabicVariants: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };

/** The form in which text is compared when searching: no case, accents or letter variants. */
export const foldForSearch = (text: string) =>
  westernDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0670]|\u0640/g, '')
    .replace(/[ٱىیةک]/g, (letter) => arabicVariants[letter] ?? letter);

export const searchWords = (query: string) => foldForSearch(query).split(/\s+/).filter(Boolean);

export type TypedNumber = { value: string } | { fault: 'not_a_number' | 'ambiguous_number' };

const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^-?(\d*|[1-9]\d{0,2}([. ']\d{3})+),\d+$/;
const GROUPED = /^-?[1-9]\d{0,2}((,\d{2})*,\d{3}|([, '٬]\d{3})+)(\.\d+)?$/;
const GROUPED_BY_DOTS = /^-?[1-9]\d{0,2}(\.\d{3}){2,}$/;
const THOUSANDS_OR_DECIMALS = /^-?[1-9]\d{0,2},\d{3}$/;

/** Reads a number as people type it. A lone dot is the decimal sign; `1,250` is not guessed. */
export function readTypedNumber(typed: string): TypedNumber {
  const text = westernDigits(typed)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim()
    .replace(/\s/g, ' ')
    .replace('٫', '.')
    .replace('،', ',');
  if (PLAIN.test(text)) return { value: text };
  if (THOUSANDS_OR_DECIMALS.test(text)) return { fault: 'ambiguous_number' };
  if (DECIMAL_COMMA.test(text) || GROUPED_BY_DOTS.test(text)) {
    return { value: text.replace(/[. ']/g, '').replace(',', '.') };
  }
  if (GROUPED.test(text)) return { value: text.replace(/[, '٬]/g, '') };
  return { fault: 'not_a_number' };
}
