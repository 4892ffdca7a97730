import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dec } from '../money';
import { noticeTexts, wordNotice } from '../notices/kinds';
import { forecast } from '../rules/forecast';
import { coverOf, projectStock } from '../rules/low-stock';
import { bestTransfer, orderQty, spareQty, targetOf } from '../rules/restocking';
import { demandWhileStocked, stockDays } from '../rules/stock-days';

const terms = { leadTimeDays: 7, serviceLevel: 95 };
const repeat = (count, ...days) => Array.from({ length: count }, () => days).flat();

describe('the forecast', () => {
  test('steady demand needs no margin', () => {
    const { dailyDemand, reorderLevel } = forecast(repeat(28, 5), terms);
    expect(dailyDemand).toBeCloseTo(5);
    expect(reorderLevel).toBe(35);
  });

  test('under seven days of history give none', () => {
    expect(forecast(repeat(6, 5), terms)).toBeNull();
  });

  test('uneven demand, a longer lead time and a higher service level each raise the level', () => {
    const level = (changes) => forecast(repeat(14, 1, 9), { ...terms, ...changes }).reorderLevel;
    expect(level({})).toBeGreaterThan(35);
    expect(level({ leadTimeDays: 14 })).toBeGreaterThan(level({}));
    expect(level({ serviceLevel: 99 })).toBeGreaterThan(level({}));
  });

  test('recent days weigh more', () => {
    const rising = [...repeat(28, 2), ...repeat(28, 10)];
    expect(forecast(rising, terms).dailyDemand).toBeGreaterThan(7.5);
    expect(forecast(rising.toReversed(), terms).dailyDemand).toBeLessThan(5);
  });

  test('one freak day is not taken for demand', () => {
    expect(forecast([...repeat(55, 5), 5000], terms).reorderLevel).toBeLessThan(50);
  });
});

describe('days of demand', () => {
  const sold = (qty) => ({ used: qty, change: -qty });
  const received = (qty) => ({ used: 0, change: qty });
  const demand = (moves, qtyNow) => demandWhileStocked(stockDays(moves, qtyNow));
  const none = undefined;

  test('a day with stock and no sale is a zero, and a day without stock is left out', () => {
    const moves = [none, received(5), sold(2), none, sold(3), none, none, received(9), sold(4)];
    expect(demand(moves, 5)).toEqual([2, 0, 3, 4]);
  });

  test('a delivery and a sale on one day do not make the empty days before it count', () => {
    expect(demand([sold(2), none, none, { used: 3, change: 7 }], 7)).toEqual([2, 3]);
  });

  test('a shop that sells without booking its deliveries still has its quiet days', () => {
    expect(demand([none, sold(2), none, none, sold(1)], -3)).toEqual([2, 0, 0, 1]);
  });

  test('the projection stops at zero, and rises with placed orders only', () => {
    const order = { qty: '20', expectedDate: '2030-01-04' };
    const orders = [
      { ...order, placed: true },
      { ...order, placed: false },
    ];
    const days = projectStock({ qty: '5', dailyDemand: '4', orders }, '2030-01-01');
    expect(days.slice(0, 6).map(({ qty }) => qty)).toEqual(['5', '1', '0', '0', '16', '12']);
  });

  test('cover is stock over demand', () => {
    const cover = (qty, dailyDemand) => Object.values(coverOf(qty, dailyDemand, '2030-01-30'));
    expect(cover(10, '4')).toEqual(['2.5', '2030-02-01']);
    expect(cover(-2, '4')).toEqual(['0', '2030-01-30']);
    expect(cover(10, '0')).toEqual([null, null]);
    expect(cover('999999999999', '0.001')).toEqual(['999999999999000', null]);
  });
});

describe('restocking', () => {
  const position = (fields) => ({
    qty: 8,
    reorderLevel: 10,
    targetLevel: 30,
    dailyDemand: null,
    leadTimeDays: 7,
    onOrder: 0,
    packSize: 1,
    ...fields,
  });
  const thousandths = fc.integer({ min: 0, max: 60_000 }).map((count) => dec(count).div(1000));

  test.each([
    [{}, '22'],
    [{ packSize: 12 }, '24'],
    [{ packSize: 12, onOrder: 12 }, '12'],
    [{ onOrder: 40 }, '0'],
    [{ qty: -2, packSize: '0.75' }, '32.25'],
  ])('an order fills up to the target in whole packs, less what is on order: %o', (fields, qty) => {
    expect(orderQty(position(fields)).toFixed()).toBe(qty);
  });

  test('a missing or useless target is worked out above the level', () => {
    const target = (fields) => targetOf(position({ targetLevel: null, ...fields })).toFixed();
    expect(target({})).toBe('20');
    expect(target({ targetLevel: 10 })).toBe('20');
    expect(target({ dailyDemand: '2.5' })).toBe('28');
    expect(target({ reorderLevel: 0 })).toBe('1');
  });

  test('a branch never spares so much that it falls to its own level', () => {
    const staysAbove = fc.property(thousandths, thousandths, (qty, reorderLevel) => {
      const spare = spareQty(position({ qty, reorderLevel }));
      expect(spare.eq(0) || qty.minus(spare).gt(reorderLevel)).toBe(true);
      expect(qty.minus(spare).minus(1).lte(reorderLevel)).toBe(true);
    });
    fc.assert(staysAbove, { seed: 4 });
  });

  test('the offer comes from the branch that needs its stock least, not the one with most', () => {
    const busy = position({ qty: 100, dailyDemand: 14 });
    const slow = position({ qty: 25 });
    const offer = bestTransfer(position(), [busy, slow]);
    expect([offer.source, offer.qty.toFixed(), offer.resolves]).toEqual([slow, '14', true]);
    expect(bestTransfer(position(), [position({ qty: 11 })])).toBeNull();
  });
});

describe('notices', () => {
  test('each kind has the same values in English and Arabic', () => {
    const values = ({ title, body }) => new Set(`${title} ${body}`.match(/{{.*?}}/g));
    for (const [kind, { en, ar }] of Object.entries(noticeTexts)) {
      expect(values(ar), kind).toEqual(values(en));
    }
  });

  test("a name that looks like a placeholder stays the user's text", () => {
    const values = { name: '{{branch}} $&', branch: 'Main', variant: 'out' };
    expect(wordNotice({ kind: 'low_stock', values }, 'en').title).toBe(
      '{{branch}} $& is out of stock at Main',
    );
  });
});
