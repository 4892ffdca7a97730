import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dec, divide, round, spread, sum } from '../money';
import { lineGross, priceCart, splitPayment } from '../rules/cart';
import { planRefund, returnableQty } from '../rules/refunds';

const seeded = { seed: 2027, numRuns: 300 };
const decimal = (min, max, places) =>
  fc.integer({ min, max }).map((units) => dec(`${units}e-${places}`).toFixed());
const fraction = fc.oneof(fc.constant('0'), decimal(0, 100, 2));

const pricedCarts = (places) =>
  fc
    .record({
      lines: fc.array(
        fc.record({
          qty: decimal(1, 20_000, 3),
          price: decimal(0, 5_000_000, 4),
          taxRate: fc.constantFrom('0', '5', '7.25', '21'),
          off: fraction,
        }),
        { minLength: 1, maxLength: 8 },
      ),
      off: fraction,
      pricesIncludeTax: fc.boolean(),
    })
    .map(({ lines: drawn, off, pricesIncludeTax }) => {
      const share = (amount, part) => round(amount.times(part), places).toFixed();
      const lines = drawn.map((line) => ({
        ...line,
        discount: share(lineGross(line, places), line.off),
      }));
      const discount = share(
        sum(lines.map((line) => lineGross(line, places).minus(line.discount))),
        off,
      );
      const cart = { lines, discount, pricesIncludeTax };
      return { cart, priced: priceCart(cart, places) };
    });

test('rounding is half away from zero, and never through a float', () => {
  expect(
    [round('1.005', 2), round('-1.005', 2), round('2.5', 0), divide(-1, 8, 2)].map(String),
  ).toEqual(['1.01', '-1.01', '3', '-0.13']);
});

test('a spread gives the leftover units to the largest remainders', () => {
  expect(spread(dec('0.10'), ['1', '1', '5'].map(dec), 2).map(String)).toEqual([
    '0.02',
    '0.01',
    '0.07',
  ]);
});

test('included tax is rounded a line at a time, and the net is the rest', () => {
  const line = { qty: '1', price: '379', taxRate: '21' };
  const priced = priceCart({ lines: [line, line], pricesIncludeTax: true }, 2);
  expect([...priced.lines.map(({ tax }) => tax), priced.total].map(String)).toEqual([
    '65.78',
    '65.78',
    '758',
  ]);
});

test('the way of paying takes what the stated parts leave', () => {
  const parts = splitPayment(dec(100), { payment: 'credit', cashAmount: '20', cardAmount: '5' });
  expect(JSON.parse(JSON.stringify(parts))).toEqual({ cash: '20', card: '5', credit: '75' });
  expect(splitPayment(dec(10), { payment: 'cash', cardAmount: '11' })).toBeNull();
});

describe.each([0, 2, 3])('in a currency of %i decimals', (places) => {
  test('lines add up to the totals, in whole minor units', () => {
    fc.assert(
      fc.property(pricedCarts(places), ({ cart, priced }) => {
        const given = sum(cart.lines.map((line) => line.discount)).plus(cart.discount);
        const charged = sum(
          cart.lines.map((line) => round(dec(line.qty).times(line.price), places)),
        ).minus(given);
        expect(String(sum(priced.lines.map((line) => line.discount)))).toBe(String(given));
        expect(String(priced.total)).toBe(
          String(cart.pricesIncludeTax ? charged : charged.plus(priced.tax)),
        );
        for (const figure of priced.lines.flatMap(({ discount, tax, total }) => [
          discount,
          tax,
          total,
        ])) {
          expect(figure.gte(0) && round(figure, places).eq(figure)).toBe(true);
        }
      }),
      seeded,
    );
  });

  test('partial returns in any order refund exactly what was paid', () => {
    const steps = fc.array(fc.tuple(fc.nat(), decimal(1, 100, 2)), { maxLength: 30, size: 'max' });
    fc.assert(
      fc.property(pricedCarts(places), steps, ({ priced }, parts) => {
        const sold = priced.lines.map(({ line, total, tax }, index) => ({
          id: String(index),
          itemId: `item ${index % 3}`,
          qty: line.qty,
          total: total.toFixed(),
          tax: tax.toFixed(),
          returnedQty: '0',
          refunded: '0',
          refundedTax: '0',
        }));
        const plans = [...parts, ...sold.map((_, index) => [index, '1'])].map(([pick, share]) => {
          const line = sold[pick % sold.length];
          const qty = round(returnableQty(line).times(share), 3).toFixed();
          const plan = planRefund(sold, [{ itemId: line.itemId, lineId: line.id, qty }], places);
          for (const refund of plan.refunds) sold[refund.line.id] = refund.line;
          expect(plan.tax.gte(0) && plan.amount.gte(plan.tax) && !plan.excess).toBe(true);
          return plan;
        });
        expect(String(sum(plans.map(({ amount }) => amount)))).toBe(String(priced.total));
        expect(String(sum(plans.map(({ tax }) => tax)))).toBe(String(priced.tax));
      }),
      seeded,
    );
  });
});
