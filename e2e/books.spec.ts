import { readFile } from 'node:fs/promises';
import { button, chip, choose, expect, field, fill, press, row, shown, test } from './support';

test('a credit sale due yesterday shows overdue, and paying it in full makes it paid', async ({
  shop,
  open,
  server,
}) => {
  const customer = await shop.owner.post('/customers', { name: 'Quay Café' });
  const dueDate = new Date(+server.clock.now() + 3_600_000).toISOString().slice(0, 10);
  const onCredit = { payment: 'credit', customerId: customer.id, dueDate };
  const sale = await shop.sell(await shop.addItem({ qty: 5 }), 3, onCredit);
  server.clock.set(`${dueDate}T12:00:00Z`);
  server.clock.advance({ days: 1 });

  const page = await open(await shop.hire('Accountant'));
  await expect(row(page, 'Overdue debts')).toContainText('$30.00');
  await row(page, 'Overdue debts').click();
  await row(page, 'Quay Café').click();
  await expect(row(page, 'Sale #1')).toContainText('Overdue');
  await row(page, 'Sale #1').click();
  await row(page, 'Take payment for this').click();
  await press(page, 'Record payment');

  await expect(shown(page, 'This customer owes nothing.')).toBeVisible();
  expect((await shop.owner.get(`/sales/${sale.id}`)).status).toBe('paid');
});

test('a journal posts once it balances and the device is online, and reaches the P&L', async ({
  shop,
  open,
}) => {
  const page = await open(await shop.hire('Accountant'), '/journals/new');
  await choose(page, 'Account 1', 'General expenses');
  await choose(page, 'Account 2', 'Bank');
  await fill(page, { Memo: 'Rent', 'Debit 1': '100', 'Credit 2': '90' });
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(shown(page, '$10.00')).toBeVisible();

  await fill(page, { 'Credit 2': '100' });
  await page.context().setOffline(true);
  await press(page, 'Post');
  await expect(shown(page, 'Connection required. Try again')).toBeVisible();
  await expect(field(page, 'Debit 1')).toHaveValue('100');
  await page.context().setOffline(false);
  await press(page, 'Post');
  await expect(button(page, 'Reverse')).toBeVisible();
  expect(await shop.owner.all('/journals')).toMatchObject([{ memo: 'Rent', status: 'posted' }]);

  await press(page, 'Back');
  await expect(row(page, "Month's profit")).toContainText('-$100.00');
  await row(page, "Month's profit").click();
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(',Profit,,-100.00');
  await row(page, 'General expenses').click();
  await expect(row(page, 'Rent')).toContainText('$100.00');
});

test('a count of 8 in 10 survives a closed app, lowers the stock and posts the loss', async ({
  shop,
  open,
}) => {
  const tea = await shop.addItem({ name: 'Tea', qty: 10 });
  const uncounted = await shop.addItem({ qty: 4 });
  const page = await open(await shop.hire('Storekeeper'), '/reconciliations/new');
  await fill(page, { 'Counted: Tea': '8' });
  await press(page, 'Post count');
  await expect(shown(page, 'Give a reason for the difference')).toBeVisible();
  await chip(page, 'Damage').click();

  await page.goto('/reconciliations');
  await press(page, 'Continue');
  await expect(shown(page, 'Loss $12.00')).toBeVisible();
  await press(page, 'Post count');
  await expect(shown(page, 'System 10, counted 8')).toBeVisible();
  expect([await shop.qty(tea), await shop.qty(uncounted)]).toEqual(['8', '4']);
  expect((await shop.balances()).stock_loss).toBe('12.00');
});

test('a cashier has no Accounts tile, no profit or debts figure, and no way in', async ({
  shop,
  open,
}) => {
  const page = await open(await shop.hire('Cashier'));
  await expect(row(page, "Today's sales")).toBeVisible();
  await expect(row(page, /Accounts|Journals|Reports|profit|Overdue/)).toHaveCount(0);
  await page.goto('/accounts');
  await expect(shown(page, 'No access')).toBeVisible();
});
