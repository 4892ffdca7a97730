import {
  button,
  chip,
  expect,
  field,
  fill,
  press,
  row,
  scanByKeyboard,
  sellOne,
  shown,
  tab,
  test,
  tile,
} from './support';

const greenTea = { name: 'Green tea', barcode: '123', qty: 10 };

test('two tabs share one queue, and each of their sales arrives once', async ({ shop, open }) => {
  const item = await shop.addItem(greenTea);
  const first = await open(await shop.hire('Cashier'), '/pos');
  const second = await first.context().newPage();
  await second.goto('/pos');
  for (const page of [first, second]) await expect(shown(page, '10 left')).toBeVisible();

  await first.context().setOffline(true);
  await Promise.all([sellOne(first, 'Green tea'), sellOne(second, 'Green tea')]);
  for (const page of [first, second]) await expect(button(page, '2 waiting')).toBeVisible();
  await first.context().setOffline(false);
  for (const page of [first, second]) await expect(button(page, /waiting$/)).toBeHidden();
  expect(await shop.qty(item)).toBe('8');
});

test('sellers switch by PIN offline, and each sale keeps its true seller', async ({
  shop,
  open,
}) => {
  await shop.addItem(greenTea);
  const cashier = await shop.hire('Cashier');
  const page = await open(shop.owner, '/pos');
  async function enterPin(prompt, pin) {
    await expect(page.getByRole('dialog').getByText(prompt)).toBeVisible();
    await page.keyboard.type(pin);
  }
  async function choosePin(pin) {
    await enterPin('Four digits', pin);
    await enterPin('Enter it once more', pin);
  }

  await press(page, 'Switch seller');
  await row(page, 'Add a seller').click();
  await choosePin('1111');
  await fill(page, { Email: cashier.email });
  await press(page, 'Send code');
  await page.getByRole('textbox', { name: /code/i }).fill('000000');
  await press(page, 'Sign in');
  await expect(shown(page, 'Main · cashier')).toBeVisible();

  await page.context().setOffline(true);
  await sellOne(page, 'Green tea');
  await press(page, 'Switch seller');
  await row(page, 'owner').click();
  await choosePin('2222');
  await enterPin('Enter your PIN', '2222');
  await enterPin('Wrong PIN', '1111');
  await expect(shown(page, 'Main · owner')).toBeVisible();
  await sellOne(page, 'Green tea');

  await page.context().setOffline(false);
  await expect
    .poll(() => shop.owner.all('/sales'))
    .toMatchObject([{ sellerId: shop.owner.userId }, { sellerId: cashier.userId }]);
});

test('a keyboard alone rings up, discounts, takes cash and starts the next sale', async ({
  shop,
  open,
}) => {
  await shop.addItem(greenTea);
  await shop.addItem({ name: 'Green olives', price: 4, qty: 5 });
  const page = await open(shop.owner, '/pos', { viewport: { width: 1280, height: 800 } });
  async function answer(key, label, text) {
    await page.keyboard.press(key);
    await expect(field(page, label)).toBeFocused();
    await field(page, label).fill(text);
    await page.keyboard.press('Enter');
  }

  await expect(shown(page, '10 left')).toBeVisible();
  await page.keyboard.type('gre');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Pay $10.00')).toBeVisible();
  await answer('F2', 'Quantity', '1.5');
  await expect(button(page, 'Pay $15.00')).toBeVisible();
  await answer('F7', 'Discount', '10');
  await expect(button(page, 'Pay $13.50')).toBeVisible();
  await answer('F9', 'Cash received', '20');
  await expect(page.getByRole('status').filter({ hasText: 'Change' })).toContainText('$6.50');

  await scanByKeyboard(page, '123');
  await expect(button(page, 'Pay $10.00')).toBeVisible();
  await expect
    .poll(() => shop.owner.all('/sales'))
    .toMatchObject([{ total: '13.50', discount: '1.50', tendered: '20.00' }]);
});

test("a parked cart sells on credit, and a scale's label by cash and card", async ({
  shop,
  open,
}) => {
  await shop.addItem({ name: 'Cheese', barcode: '42', price: 8, qty: 5 });
  await shop.addItem({ name: 'Repair', priceAtTill: true, tracked: false });
  const page = await open(shop.owner, '/settings');
  await row(page, 'Scale labels').click();
  await fill(page, { 'Weight labels start with': '21' });
  await press(page, 'Save');
  await tab(page, 'POS').click();

  await tile(page, 'Repair').click();
  await fill(page, { Price: '30' });
  await press(page, 'Add');
  await press(page, 'Park the cart');
  await expect(button(page, 'Parked carts')).toBeVisible();
  await scanByKeyboard(page, '2100042012509');
  await press(page, 'Pay $10.00');
  await tab(page, 'Split').click();
  await fill(page, { 'Paid in cash': '4' });
  await press(page, 'Take cash and card');
  await press(page, 'New sale');

  await press(page, 'Parked carts');
  await row(page, '$30.00').click();
  await press(page, 'Pay $30.00');
  await tab(page, 'Credit').click();
  await fill(page, { 'Down payment': '5' });
  await chip(page, 'Card').click();
  await press(page, 'Customer');
  await row(page, 'New customer').click();
  await fill(page, { Name: 'Mona' });
  await press(page, 'Save');
  await press(page, 'Sell on credit');
  await expect
    .poll(() => shop.owner.all('/sales'))
    .toMatchObject([
      { status: 'open', customerName: 'Mona', total: '30.00', cardAmount: '5.00' },
      { status: 'paid', cashAmount: '4.00', cardAmount: '6.00', lines: [{ qty: '1.25' }] },
    ]);
});
