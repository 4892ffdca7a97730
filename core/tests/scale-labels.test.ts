import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineGross } from '../rules/cart';
import { readScaleLabel, weighAmount } from '../rules/scale-labels';
import { scaleLabels } from '../schemas/scale-labels';

const layout = { weightPrefix: '21', pricePrefix: '22', codeDigits: 5, valueDigits: 5 };

test("a label's prefix says whether it holds grams or minor units", () => {
  expect(readScaleLabel('2100042012509', layout, 2)).toEqual({ itemCode: '00042', qty: '1.25' });
  expect(readScaleLabel('2200042012506', layout, 2)).toEqual({ itemCode: '00042', amount: '12.5' });
  expect(readScaleLabel('2200042012506', layout, 0)).toMatchObject({ amount: '1250' });
});

test("a UPC-A label reads in both its lengths, past the price's own check digit", () => {
  const upc = { weightPrefix: null, pricePrefix: '02', codeDigits: 5, valueDigits: 4 };
  for (const code of ['200042903998', '0200042903998']) {
    expect(readScaleLabel(code, upc, 2)).toEqual({ itemCode: '00042', amount: '3.99' });
  }
});

test('a wrong check digit, another prefix or a weight of nothing is no label', () => {
  for (const code of ['2100042012500', '2300042012503', '2100042000001']) {
    expect(readScaleLabel(code, layout, 2)).toBeUndefined();
  }
});

test("an amount weighed at the item's own price is charged exactly, with no change of price", () => {
  const property = fc.property(
    fc.integer({ min: 20, max: 30_000 }),
    fc.integer({ min: 50, max: 99_999 }),
    (grams, cents) => {
      const price = `${cents}e-2`;
      const amount = lineGross({ qty: `${grams}e-3`, price }, 2).toFixed();
      const line = weighAmount(amount, price, 2);
      expect(line.price).toBeUndefined();
      expect(lineGross({ qty: line.qty, price }, 2).toFixed()).toBe(amount);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('an amount that no weight gives comes with the price that does', () => {
  expect(weighAmount('12.34', '25', 2)).toEqual({ qty: '0.494', price: '24.9798' });
});

test('a layout that could be read two ways is refused', () => {
  expect(scaleLabels.safeParse(layout).success).toBe(true);
  for (const changes of [{ pricePrefix: '2' }, { weightPrefix: '62' }, { codeDigits: 6 }]) {
    expect(scaleLabels.safeParse({ ...layout, ...changes }).success).toBe(false);
  }
});
