import { z } from 'zod';
import { COST_PLACES, dec, PRICE_PLACES, QUANTITY_PLACES } from '../money';
import type { Permission } from '../permissions';
import { readTypedNumber, westernDigits } from '../rules/typed-text';

/** A failed check's English message, with the code and values from which the app translates it. */
export const problem = (code: string, message: string, values?: Record<string, unknown>) => ({
  message,
  params: { code, ...values },
});

// Values in requests

export const id = z.guid().toLowerCase();

/** Text that may be empty. NUL and half a surrogate pair are refused: no database stores them. */
export const text = (max = 200) =>
  z
    .string()
    .trim()
    .max(max)
    .refine(
      (value) => !/[\0\ud800-\udfff]/u.test(value),
      problem('bad_characters', 'This holds a character that cannot be stored'),
    );

export const requiredText = (max = 200) => text(max).min(1, 'This is required');

/** Text where blank means none. */
export const optionalText = (max = 200) =>
  text(max)
    .transform((value) => value || null)
    .nullish();

export const reason = requiredText(500);
export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const digits = (length: number) =>
  z
    .string()
    .overwrite((value) => westernDigits(value).replace(/\s/g, ''))
    .length(length);

const inOurEra = (value: string) => value >= '1900' && value < '3000';
const outOfEra = problem('bad_year', 'The year must be between 1900 and 2999');
export const day = z.iso.date().refine(inOurEra, outOfEra);
export const instant = z.iso.datetime({ offset: true }).refine(inOurEra, outOfEra);
export const month = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use the form YYYY-MM')
  .refine(inOurEra, outOfEra);

interface DecimalLimits {
  places: number;
  positive?: boolean;
  /** May be below zero. */
  signed?: boolean;
  max?: string;
}

const numberFaults = {
  not_a_number: 'Enter a number',
  ambiguous_number: 'The comma could mark thousands or decimals: leave it out, or use a dot',
};

function readDecimal(typed: string, limits: DecimalLimits) {
  const { places, positive, signed, max = '999999999999' } = limits;
  const read = readTypedNumber(typed);
  if ('fault' in read) return problem(read.fault, numberFaults[read.fault]);
  const value = dec(read.value);
  if (positive && value.lte(0)) return problem('not_positive', 'Must be more than 0');
  if (!signed && value.lt(0)) return problem('negative', 'Cannot be below 0');
  if (value.abs().gt(max)) return problem('too_large', `Cannot be above ${max}`, { max });
  if (!value.round(places).eq(value)) return tooManyDecimals(places);
  return value.eq(0) ? '0' : value.toFixed();
}

export const tooManyDecimals = (places: number) =>
  problem('too_many_decimals', `Use at most ${places} decimals`, { places });

/** A decimal of zero or more, sent as a number or as people type it, read into a plain string. */
export const decimalInput = (limits: DecimalLimits) =>
  z.union([z.string().max(40), z.number()], 'Enter a number').transform((input, context) => {
    const result = readDecimal(String(input), limits);
    if (typeof result === 'string') return result;
    context.addIssue({ code: 'custom', ...result });
    return z.NEVER;
  });

export const quantity = decimalInput({ places: QUANTITY_PLACES, positive: true });
export const quantityOrZero = decimalInput({ places: QUANTITY_PLACES });
export const unitPrice = decimalInput({ places: PRICE_PLACES });
export const unitCost = decimalInput({ places: COST_PLACES });
export const percentage = decimalInput({ places: 4, max: '100' });
// The server also holds amounts to the decimals of the business's currency.
export const amount = decimalInput({ places: 4, positive: true });
export const amountOrZero = decimalInput({ places: 4 });

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export const MAX_LINES = 2000;
export const linesOf = <Line extends z.ZodType>(line: Line) =>
  z.array(line).min(1, 'Add at least one line').max(MAX_LINES, `Use at most ${MAX_LINES} lines`);

/** The body of a POST that needs nothing but its client id. */
export const action = z.strictObject({ id });
export const reasonedAction = z.strictObject({ id, reason });
export type ReasonedAction = z.output<typeof reasonedAction>;

export const pageQuery = z.strictObject({
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;
/** With `brief`, a list leaves out the lines of its rows. */
export const briefQuery = pageQuery.extend({ brief: flag.optional() });

export const searchQuery = pageQuery.extend({ q: text().optional() });
export type SearchQuery = z.output<typeof searchQuery>;

// Values in replies

export const decimal = z.string().meta({ format: 'decimal' });
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const pageOf = <Row extends z.ZodType>(row: Row) =>
  z.object({ items: z.array(row), nextCursor: z.string().nullable() });

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

export const guardedFields = z.registry<{ anyOf: Permission[] }>();

/** A reply field that the server leaves out unless the caller holds one of the permissions. */
export function guarded<Field extends z.ZodType>(field: Field, ...anyOf: Permission[]) {
  const optional = field.optional();
  guardedFields.add(optional, { anyOf });
  return optional;
}

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each faulty field, by its dotted path, such as `lines.0.qty`. */
    fields: z.record(z.string(), z.string()).optional(),
    /** The values in the message, from which the app words it in its own language. */
    details: z.record(z.string(), z.unknown()).optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;
