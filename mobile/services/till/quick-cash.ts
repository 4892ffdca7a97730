import { dec, ZERO, type Decimal } from '@erp/core/money';

const OFFERED = 4;

/** What a customer is likely to hand over: the total rounded up to each usual size of note. */
export function quickCash(total: Decimal): string[] {
  if (total.eq(ZERO)) return [];
  const smallest = dec(10).pow(Math.max(total.e - 1, 0));
  const amounts = [1, 5, 10, 20, 50, 100].map((size) => {
    const note = smallest.times(size);
    const over = total.mod(note);
    return over.eq(ZERO) ? total : total.minus(over).plus(note);
  });
  const above = amounts.filter((amount) => amount.gt(total)).sort((a, b) => a.cmp(b));
  return [...new Set(above.map((amount) => amount.toFixed()))].slice(-OFFERED);
}
