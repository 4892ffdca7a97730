import { dec } from '@erp/core/money';
import { receiptDocument } from '@/components/receipts/receipt-document';
import { trackLooks } from '@/components/scanner/looks';
import { layOutDocument } from '@/services/documents';
import { checkPin, setPin } from '@/services/pins';
import { addLine, billOf, emptyCart, stepLine } from '@/services/till/cart';
import { lineForCode } from '@/services/till/codes';
import { quickCash } from '@/services/till/quick-cash';
import { receiptOf } from '@/services/till/receipt';
import { createSearchIndex } from '@/services/till/search-index';

const business = {
  name: 'Corner Shop',
  currency: 'USD',
  decimals: 2,
  timeZone: 'UTC',
  pricesIncludeTax: false,
};
const tea = { id: 'tea', name: 'Tea', price: '4', taxRate: '10' };
const cartOf = (...lines) =>
  lines.reduce((cart, line) => addLine(cart, { item: tea, qty: '1', ...line }), emptyCart());
const totalOf = (cart) => billOf(cart, { byId: () => tea }, business).total.toFixed(2);

describe('the cart', () => {
  test('adds to a plain line, and keeps lines with their own terms apart', () => {
    const cart = cartOf({}, { price: '3' }, {}, { qty: '0.4', weighed: true }, {});
    expect(cart.lines.map(({ qty }) => qty)).toEqual(['3', '1', '0.4']);
  });

  test("takes a sale's percentage off what the lines' discounts leave, before tax", () => {
    const cart = cartOf({ qty: '5', discount: { kind: 'percent', value: '25' } });
    expect(totalOf({ ...cart, discount: { kind: 'percent', value: '10' } })).toBe('14.85');
  });

  test('never lets a discount exceed what is left to discount', () => {
    const cart = cartOf({ qty: '2', discount: { kind: 'amount', value: '6' } });
    expect(totalOf(stepLine(cart, cart.latest, '-1'))).toBe('0.00');
  });

  test("reads a scale's label as its item's weight, only where scales are set up", () => {
    const items = { byCode: (code) => (code === '42' ? tea : undefined) };
    const scaleLabels = { weightPrefix: '21', pricePrefix: null, codeDigits: 5, valueDigits: 5 };
    expect(lineForCode('2100042012509', items, { ...business, scaleLabels })).toMatchObject({
      item: tea,
      qty: '1.25',
    });
    expect(lineForCode('2100042012509', items, business)).toBeUndefined();
  });
});

test.each([
  ['6.2', ['10', '20', '50', '100']],
  ['42.68', ['45', '50', '60', '100']],
  ['50', ['60', '100']],
  ['1480', ['1500', '2000', '5000', '10000']],
])('the quick amounts for %s are the notes above it', (total, amounts) => {
  expect(quickCash(dec(total))).toEqual(amounts);
});

describe('search', () => {
  const index = createSearchIndex(({ id }) => id);
  for (const id of ['Steak', 'Green tea', 'Tea cup', 'Café crème', 'أَرُزّ بسمتي ٥'])
    index.put({ id });
  index.settle();
  const find = (query) => index.find(query, 9).map(({ id }) => id);

  test('puts names that start with the word first, then words that do', () => {
    expect(find('TEA')).toEqual(['Tea cup', 'Green tea', 'Steak']);
  });

  test('needs every word in one name, in any order and spelling', () => {
    expect(['creme cafe', 'ارز 5', 'green cup'].map(find)).toEqual([
      ['Café crème'],
      ['أَرُزّ بسمتي ٥'],
      [],
    ]);
  });
});

test('a label counts again only after it has been out of sight', () => {
  const looks = trackLooks();
  const wait = (ticks) => Array.from({ length: ticks }, looks.tick);
  for (let blur = 0; blur < 5; blur++) {
    looks.see('036602301467');
    wait(5);
    expect(looks.isInView('0036602301467')).toBe(true);
  }
  wait(5);
  expect(looks.isInView('036602301467')).toBe(false);
});

test('wrong PINs bring a growing wait, and ten block the PIN whatever the clock says', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(0);
  await setPin('sam', '4821');
  for (let tries = 0; tries < 4; tries++)
    expect(await checkPin('sam', '0000')).toEqual({ is: 'wrong' });
  expect(await checkPin('sam', '4821')).toEqual({ is: 'right' });

  for (let tries = 0; tries < 4; tries++) await checkPin('sam', '0000');
  for (const seconds of [30, 60, 120, 240, 480]) {
    await checkPin('sam', '0000');
    expect(await checkPin('sam', '4821')).toEqual({ is: 'resting', seconds });
    now.mockReturnValue(Date.now() + seconds * 1000);
  }
  await checkPin('sam', '0000');
  now.mockRestore();
  expect(await checkPin('sam', '4821')).toEqual({ is: 'blocked' });
});

describe.each([58, 80, 'a4'])('a receipt on %s paper', (paper) => {
  const body = {
    id: '00000000-0000-4000-8000-000000000021',
    lines: [{ qty: '2', price: '379', taxRate: '21' }],
    pricesIncludeTax: true,
    payment: 'cash',
    tendered: '800',
  };
  const receipt = receiptOf(
    { entry: { body, itemNames: ['<b>Tea</b>'], queuedAt: '2026-03-01T10:00:00Z' } },
    2,
  );
  const setting = {
    business: { ...business, taxNumber: 'TX-9', receiptFooter: 'Come again' },
    branchName: 'Main',
  };
  const printed = (language) =>
    layOutDocument(receiptDocument(receipt, setting, { paper, language }));

  test("has the business's details, the tax summary, the change and the reference", () => {
    const width = `size: ${paper === 'a4' ? 210 : paper}mm`;
    for (const part of [
      width,
      'Corner Shop',
      'TX-9',
      'Come again',
      '626.45',
      '131.55',
      '$42.00',
      '0000-0011',
    ]) {
      expect(printed('en')).toContain(part);
    }
    expect(printed('en')).not.toContain('<b>');
  });

  test('is printed in either language, or both', () => {
    expect(printed('ar')).toMatch(/dir="rtl".*الإجمالي/s);
    expect(printed('both')).toMatch(/Total \/ .الإجمالي/);
  });
});
