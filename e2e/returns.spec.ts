import { button, choose, expect, fill, press, row, shown, tab, test } from './support';

test("another branch takes a return by the receipt's code, and sees the refund first", async ({
  shop,
  open,
}) => {
  const [tea, cup] = [
    await shop.addItem({ name: 'Tea', qty: 9 }),
    await shop.addItem({ name: 'Cup', qty: 9 }),
  ];
  const sale = await shop.sell(tea, 1, {
    discount: 10,
    lines: [tea, cup].map(({ id }) => ({ itemId: id, qty: 2 })),
  });
  const page = await open(await shop.hire('Cashier', [shop.harbour]), '/returns/find');

  await fill(page, { 'Code on the receipt': sale.reference.toLowerCase() });
  await press(page, 'Find the sale');
  await fill(page, { 'Quantity of Cup': '3' });
  await press(page, /^Refund \$/);
  await expect(shown(page, 'Only 2 can still be returned.')).toBeVisible();
  await press(page, 'One less Cup');
  await press(page, 'Refund $15.00');
  await expect.poll(() => shop.qty(cup, shop.harbour)).toBe('2');
});

test("a shift counts the till's sales, voids and cash out, and posts the difference", async ({
  shop,
  open,
}) => {
  const earlier = await shop.sell(await shop.addItem({ name: 'Tea', qty: 9 }), 2);
  const page = await open(shop.owner, '/shifts');
  await press(page, 'Open a shift');
  await fill(page, { 'Opening float': '50' });
  await press(page, 'Start shift');
  await press(page, 'Cash out');
  await fill(page, { Amount: '4' });
  await choose(page, 'Reason', 'An expense');
  await press(page, 'Save');
  await expect(shown(page, '$46.00')).toBeVisible();
  const shiftPage = page.url();

  await page.goto(new URL('/pos', shiftPage).href);
  await row(page, 'Tea').click();
  await press(page, /^Pay/);
  await press(page, /^(Confirm|Exact)/);
  await press(page, /^(New|Next) sale/);
  await tab(page, 'Sales').click();
  await row(page, `#${earlier.number}`).click();
  await press(page, 'Void');
  await fill(page, { Reason: 'Rung up twice' });
  await press(page, 'Void sale');
  await expect(shown(page, 'Sale voided')).toBeVisible();
  await expect(button(page, 'Return')).toBeHidden();

  await page.goto(shiftPage);
  await press(page, 'Count and close');
  await fill(page, { Counted: '35' });
  await expect(shown(page, '$1.00 short')).toBeVisible();
  await press(page, 'Close shift');
  await expect.poll(async () => (await shop.balances()).cash_difference).toBe('1.00');
});
