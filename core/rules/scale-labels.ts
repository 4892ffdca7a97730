import { dec, divide, greatest, PRICE_PLACES, QUANTITY_PLACES } from '../money';
import type { ScaleLabels } from '../schemas/scale-labels';
import { hasGtinCheckDigit } from './barcodes';
import { lineGross } from './cart';

type ScaleLabel = { itemCode: string } & ({ qty: string } | { amount: string });

const withPlaces = (digits: string, places: number) => dec(`${digits}e-${places}`).toFixed();

/** Reads an in-store EAN-13 or UPC-A: a prefix, the item's code, then a weight or a price. */
export function readScaleLabel(
  code: string,
  layout: ScaleLabels,
  places: number,
): ScaleLabel | undefined {
  if (!/^\d{12,13}$/.test(code) || !hasGtinCheckDigit(code)) return undefined;
  const digits = code.padStart(13, '0');
  const prefix = [layout.weightPrefix, layout.pricePrefix].find(
    (start) => start && digits.startsWith(start),
  );
  const value = digits.slice(-1 - layout.valueDigits, -1);
  if (!prefix || Number(value) === 0) return undefined;

  const itemCode = digits.slice(prefix.length, prefix.length + layout.codeDigits);
  return prefix === layout.weightPrefix
    ? { itemCode, qty: withPlaces(value, QUANTITY_PLACES) }
    : { itemCode, amount: withPlaces(value, places) };
}

/**
 * The weight that a label's amount buys. Where no weight comes to exactly that amount, the scale
 * holds another price than the item's, and `price` is the one that does.
 */
export function weighAmount(amount: string, listPrice: string, places: number) {
  const qty = greatest(
    divide(amount, listPrice, QUANTITY_PLACES),
    `1e-${QUANTITY_PLACES}`,
  ).toFixed();
  const agrees = lineGross({ qty, price: listPrice }, places).eq(amount);
  return { qty, price: agrees ? undefined : divide(amount, qty, PRICE_PLACES).toFixed() };
}
