import { button, chip, dialog, expect, field, fill, press, row, shown, test } from './support';

const level = (page, branch) => page.getByRole('group', { name: branch });

async function addLine(page, name, qty) {
  await press(page, 'Add item');
  await page.getByRole('searchbox').fill(name);
  await row(page, name).click();
  await fill(page, { [`Quantity: ${name}`]: qty });
}

test('a form shows each fault at its field, and loses nothing that was typed', async ({
  open,
  shop,
}) => {
  await shop.addItem({ name: 'Tea', barcode: '123' });
  const page = await open(await shop.hire('Storekeeper'), '/items');
  await press(page, 'New item');
  await fill(page, { Name: 'Coffee', Price: 'ten', Barcode: '123' });
  await press(page, 'Save');
  await expect(shown(page, 'Enter a number')).toBeVisible();
  await expect(field(page, 'Price')).toBeFocused();
  await fill(page, { Price: '٤٫٥' });
  await press(page, 'Save');
  await expect(shown(page, 'Tea already has this barcode')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Keep editing');
  await page.evaluate(() => history.back());
  await press(page, 'Keep editing');
  await fill(page, { Barcode: '124' });
  await page.context().setOffline(true);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Connection required');
  expect(await shop.owner.all('/items')).toHaveLength(1);

  await page.context().setOffline(false);
  await press(page, 'Save');
  await expect(shown(page, '$4.50')).toBeVisible();
  await press(page, 'Back');
  await expect(row(page, 'Coffee')).toBeVisible();
});

test('an item is deleted only while unused, and archived otherwise', async ({ open, shop }) => {
  await shop.addItem({ name: 'Typo' });
  await shop.addItem({ name: 'Tea', qty: 3 });
  const page = await open(shop.owner, '/items', { viewport: { width: 1200, height: 800 } });
  await row(page, 'Typo').click();
  await press(page, 'Delete');
  await press(dialog(page), 'Delete');
  await expect(shown(page, '1 result')).toBeVisible();

  await row(page, 'Tea').click();
  await press(page, 'Delete');
  await press(dialog(page), 'Delete');
  await press(dialog(page), 'Archive');
  await expect(button(page, 'Restore')).toBeVisible();
  await chip(page, 'Archived').click();
  await expect(row(page, 'Tea')).toBeVisible();
  expect(await shop.owner.all('/items')).toEqual([]);
});

test('completing an item made at the till starts tracking its stock', async ({ open, shop }) => {
  const { id } = await shop.owner.post('/items/quick', { name: 'Biscuits', price: 2 });
  const page = await open(await shop.hire('Storekeeper'), '/items');
  await chip(page, 'To complete').click();
  await row(page, 'Biscuits').click();
  await press(page, 'Complete');
  await fill(page, { Cost: '1.2' });
  await shop.owner.patch(`/items/${id}`, { name: 'Oat biscuits' });
  await press(page, 'Save');
  await expect(button(page, 'Receive')).toBeVisible();
  // The name changed meanwhile stands, since the form sends only what was changed in it.
  expect(await shop.owner.get(`/items/${id}`)).toMatchObject({
    name: 'Oat biscuits',
    cost: '1.2',
    tracked: true,
    incomplete: false,
  });
});

test('stock is received once though a reply is lost, and reversed in part', async ({
  open,
  shop,
}) => {
  const tea = await shop.addItem({ name: 'Tea' });
  const rice = await shop.addItem({ name: 'Rice', barcode: '555' });
  const page = await open(await shop.hire('Storekeeper'), '/stock');
  await press(page, 'Receive');
  await addLine(page, 'Tea', '0');
  await press(page, 'Scan');
  for (const count of [1, 2]) {
    await page.getByRole('textbox').fill('555');
    await page.keyboard.press('Enter');
    await expect(shown(page, `Rice × ${count}`)).toBeVisible();
  }
  await press(page, 'Done');
  await press(page, 'Receive');
  await expect(shown(page, 'Must be more than 0')).toBeVisible();
  await fill(page, { 'Quantity: Tea': '10', 'Unit cost: Tea': '5' });
  await expect(shown(page, '$62.00')).toBeVisible();

  await page.route('**/api/stock/receive', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await press(page, 'Receive');
  await expect(shown(page, 'Connection required')).toBeVisible();
  await press(page, 'Receive');
  await press(page, 'Receipts');
  expect([await shop.qty(tea), await shop.qty(rice)]).toEqual(['10', '2']);

  await row(page, 'and 1 more').click();
  await press(page, 'Reverse');
  await press(page, 'Remove Rice');
  await fill(page, { 'Quantity: Tea': '11', Reason: 'Sent back' });
  await press(page, 'Reverse');
  await expect(shown(page, 'Only 10 of Tea can still be reversed')).toBeVisible();
  await fill(page, { 'Quantity: Tea': '4' });
  await press(page, 'Reverse');
  await expect(shown(page, 'Partly reversed')).toBeVisible();
  expect([await shop.qty(tea), await shop.qty(rice)]).toEqual(['6', '2']);
});

test('a transfer needs enough at its source, and other devices follow it live', async ({
  open,
  shop,
}) => {
  const tea = await shop.addItem({ name: 'Tea', qty: 10 });
  const watcher = await open(await shop.hire('Cashier', [shop.harbour]), '/stock');
  await expect(level(watcher, 'Main')).toHaveText('Main10');

  const page = await open(await shop.hire('Storekeeper'), `/items/${tea.id}`);
  await press(page, 'Transfer');
  await fill(page, { 'Quantity: Tea': '12' });
  await press(page, 'Transfer');
  await expect(shown(page, 'Tea: 10 in stock, 2 missing.')).toBeVisible();
  await fill(page, { 'Quantity: Tea': '4' });
  await press(page, 'Transfer');
  await expect(level(watcher, 'Harbour')).toHaveText('Harbour4');
  await shop.sell(tea);
  await expect(level(watcher, 'Main')).toHaveText('Main5');

  await row(page, 'Transferred out').click();
  await expect(shown(page, 'Main to Harbour')).toBeVisible();
});
