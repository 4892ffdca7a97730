import { z } from 'zod';
import { westernDigits } from '../rules/typed-text';
import { problem } from './common';

const DIGITS_BEFORE_CHECK = 12;

// GS1 keeps these prefixes for use inside a shop.
const prefix = z
  .string()
  .overwrite((typed) => westernDigits(typed).trim())
  .refine(
    (digits) => /^(02|2\d?)$/.test(digits),
    problem('bad_scale_prefix', 'Use 02, 2, or 20 to 29'),
  )
  .nullable();

/** How the barcodes that the business's scales print are laid out. */
export const scaleLabels = z
  .strictObject({
    weightPrefix: prefix,
    pricePrefix: prefix,
    codeDigits: z.int().min(3).max(7),
    valueDigits: z.int().min(4).max(6),
  })
  .refine(
    ({ weightPrefix: weight, pricePrefix: price }) =>
      !weight || !price || !(weight.startsWith(price) || price.startsWith(weight)),
    {
      ...problem('scale_prefixes_overlap', 'Weights and prices need different prefixes'),
      path: ['pricePrefix'],
    },
  )
  .refine(
    ({ weightPrefix, pricePrefix, codeDigits, valueDigits }) =>
      [weightPrefix, pricePrefix].every(
        (start) => (start?.length ?? 0) + codeDigits + valueDigits <= DIGITS_BEFORE_CHECK,
      ),
    {
      ...problem('scale_label_too_long', 'The prefix, code and value must fit in 12 digits'),
      path: ['valueDigits'],
    },
  );
export type ScaleLabels = z.output<typeof scaleLabels>;
