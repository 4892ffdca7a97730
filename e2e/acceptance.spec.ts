import { openWorkplace } from '../server/tests/support/workplace';
import {
  button,
  chip,
  choose,
  downloaded,
  expect,
  field,
  fill,
  press,
  printed,
  row,
  sellOne,
  shown,
  tab,
  test,
  tile,
  unlock,
} from './support';
import { cameraShowing } from './support/camera';

test.use({ launchOptions: cameraShowing('123') });

const withCamera = { permissions: ['camera'] };
const greenTea = { name: 'Green tea', barcode: '123', qty: 10 };

test('1. Sale by scan', async ({ shop, open }) => {
  const item = await shop.addItem(greenTea);
  const other = await open(shop.owner, '/pos');
  await expect(shown(other, '10 left')).toBeVisible();

  const page = await open(await shop.hire('Cashier'), '/pos', withCamera);
  await press(page, 'Scan');
  await press(page, 'Pay $10.00');
  await press(page, 'Exact cash');
  await expect(shown(page, /^Paid$/)).toBeVisible();
  await expect(shown(other, '9 left')).toBeVisible();
  expect(await shop.qty(item)).toBe('9');
  expect(await shop.owner.all('/sales')).toMatchObject([{ status: 'paid', total: '10.00' }]);

  // The label is still before the camera, and is not rung up again.
  await press(page, 'New sale');
  await tab(other, 'Sales').click();
  await expect(row(other, 'Sale #1')).toContainText('Paid');
  await expect(button(page, 'Pay $0.00')).toBeDisabled();
});

test('2. Unknown barcode', async ({ shop, open }) => {
  await shop.addItem({ ...greenTea, barcode: '0123' });
  const page = await open(await shop.hire('Cashier'), '/pos', withCamera);
  await tile(page, 'Green tea').click();
  await press(page, 'Scan');
  await expect(shown(page, 'Item not found')).toBeVisible();
  await press(page, 'Create item');
  await fill(page, { Name: 'Dates', Price: '2.50' });
  await press(page, 'Save and add to cart');
  await expect(button(page, 'Pay $12.50')).toBeVisible();
  await expect
    .poll(() => shop.owner.all('/items', { barcode: '123' }))
    .toMatchObject([{ name: 'Dates', tracked: false }]);
});

test('3. Return', async ({ shop, open }) => {
  const item = await shop.addItem(greenTea);
  const page = await open(await shop.hire('Cashier'), '/pos');
  await sellOne(page, 'Green tea');
  await expect.poll(() => shop.qty(item)).toBe('9');

  await page.goto('/returns');
  await press(page, 'New return');
  await row(page, '#1').click();
  await press(page, 'Refund $10.00');
  await expect(shown(page, 'Return recorded')).toBeVisible();
  expect(await shop.qty(item)).toBe('10');

  await press(page, 'Back');
  await row(page, '#1').click();
  await expect(shown(page, 'Nothing left to return')).toBeVisible();
});

test('4. Low-stock alert', async ({ shop, open }) => {
  const item = await shop.addItem({ name: 'Rice', qty: 10 });
  const page = await open(shop.owner, `/items/${item.id}/edit`);
  await fill(page, { 'Reorder level': '9' });
  await press(page, 'Save');

  await page.getByText('POS').last().click();
  for (const left of ['9', '8']) {
    await sellOne(page, 'Rice');
    await expect.poll(() => shop.qty(item)).toBe(left);
    await expect(button(page, 'Inbox, 1 unread')).toBeVisible();
    expect(await shop.owner.all('/alerts')).toHaveLength(1);
  }
  await page.getByText('Home').last().click();
  await row(page, 'Low stock').click();
  await expect(row(page, 'Rice')).toContainText('8 left · level 9');
});

test('5. Overdue credit sale', async ({ shop, open, server }) => {
  await shop.addItem(greenTea);
  await shop.owner.post('/customers', { name: 'Quay Café' });
  server.clock.advance({ days: 1 });
  const dueDate = server.clock.now().toISOString().slice(0, 10);
  server.clock.set(`${dueDate}T12:00:00Z`);

  const till = await open(await shop.hire('Cashier'), '/pos');
  await tile(till, 'Green tea').click();
  await press(till, 'Pay $10.00');
  await tab(till, 'Credit').click();
  await press(till, 'Customer');
  await row(till, 'Quay Café').click();
  await till.getByLabel('Due date').fill(dueDate);
  await press(till, 'Sell on credit');
  await expect.poll(() => shop.owner.all('/sales')).toMatchObject([{ status: 'open', dueDate }]);
  server.clock.advance({ days: 1 });

  const page = await open(await shop.hire('Accountant'));
  await expect(row(page, 'Overdue debts')).toContainText('$10.00');
  await row(page, 'Overdue debts').click();
  await row(page, 'Quay Café').click();
  await expect(row(page, 'Sale #1')).toContainText('Overdue');
  await row(page, 'Sale #1').click();
  await row(page, 'Take payment for this').click();
  await press(page, 'Record payment');

  await expect(shown(page, 'This customer owes nothing.')).toBeVisible();
  expect(await shop.owner.all('/sales')).toMatchObject([{ status: 'paid' }]);
});

test('6. Unbalanced journal', async ({ shop, open }) => {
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
  expect(await downloaded(page, 'Export CSV')).toContain(',Profit,,-100.00');
  await row(page, 'General expenses').click();
  await expect(row(page, 'Rent')).toContainText('$100.00');
});

test('7. Reconciliation', async ({ shop, open }) => {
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

  const accountant = await open(await shop.hire('Accountant'), '/journals');
  await row(accountant, 'Stock count').click();
  await expect(shown(accountant, 'Stock losses')).toBeVisible();
});

test('8. Payroll with absence and loan', async ({ server, open }) => {
  const shop = await openWorkplace(server);
  const page = await open(await shop.hire('HR officer'), '/employees');

  await press(page, 'Add employee');
  await fill(page, { Name: 'Baker', 'Monthly salary': '3000' });
  await press(page, 'Save');
  await press(page, 'New loan');
  await unlock(page);
  await fill(page, { Amount: '1000', 'Monthly deduction': '200' });
  await expect(shown(page, '$2,800.00')).toBeVisible();
  await press(page, 'Record and pay out');
  await expect(shown(page, 'Until August 2031')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Attendance');
  for (let day = 0; day < 3; day++) {
    await expect(shown(page, '0 of 1 marked')).toBeVisible();
    await choose(page, 'Baker', 'Absent');
    await expect(shown(page, '1 of 1 marked')).toBeVisible();
    await press(page, 'Previous day');
  }
  await press(page, 'Mark all present');
  await press(page, 'Back');

  await tab(page, 'Payroll').click();
  await press(page, 'Draft a month');
  await press(page, 'Draft payslips');
  await expect(row(page, '3 days absent')).toContainText('$2,500.00');
  await press(page, 'Approve payroll');
  await press(page, 'Approve');
  await press(page, 'Mark paid');
  await press(page, 'Pay $2,500.00');
  await expect(shown(page, 'Paid on')).toBeVisible();
  expect(await shop.balances()).toMatchObject({
    wages: '2700.00',
    employee_loans: '800.00',
    cash: '-3500.00',
  });

  await row(page, '3 days absent').click();
  await press(page, 'Share PDF');
  await expect(printed(page)).toContainText(/\$800.00 left.*Net pay\s*\$2,500.00/s);
});

test('9. Certificates', async ({ shop, open }) => {
  const page = await open(await shop.hire('Project manager'), '/projects');
  await press(page, 'New project');
  await fill(page, { Name: 'Depot', Client: 'Port' });
  await press(page, 'Save');
  await press(page, 'Add a line');
  await fill(page, { Description: 'Roofing', Quantity: '10', Unit: 'm', Rate: '50' });
  await press(page, 'Save');
  await tab(page, 'Certificates').click();

  for (const [percent, amount] of [
    ['40', '$200.00'],
    ['100', '$300.00'],
  ]) {
    await press(page, 'New certificate');
    await fill(page, { 'Percentage done of Roofing': percent });
    await press(page, 'Save draft');
    await press(page, 'Issue');
    await press(page, 'Issue certificate');
    await expect(shown(page, 'Record payment')).toBeVisible();
    await press(page, 'Back');
    await expect(row(page, amount)).toContainText('Issued');
  }
  expect(await shop.balances()).toMatchObject({ certificate_receivable: '500.00' });

  await press(page, 'New certificate');
  await fill(page, { 'Percentage done of Roofing': '100' });
  await page.context().setOffline(true);
  await press(page, 'Save draft');
  await expect(shown(page, 'Connection required')).toBeVisible();
  await expect(field(page, 'Percentage done of Roofing')).toHaveValue('100');
});

test('10. Work order completion', async ({ shop, open }) => {
  const flour = await shop.addItem({ name: 'Flour', qty: 10, cost: 5, isRaw: true });
  const bread = await shop.addItem({ name: 'Bread' });
  const page = await open(await shop.hire('Production manager'), '/production');
  await row(page, 'Bills of materials').click();
  await press(page, 'New bill of materials');
  await row(page, 'Bread').click();
  await press(page, 'Add item');
  await row(page, 'Flour').click();
  await field(page, /Quantity/).fill('2');
  await press(page, 'Save');
  await expect(row(page, 'Bread')).toBeVisible();
  await press(page, 'Back');

  await press(page, 'New work order');
  await choose(page, 'Finished item', 'Bread');
  await fill(page, { Quantity: '3', Labour: '30' });
  for (const step of ['Save', 'Release', 'Complete', 'Complete order']) await press(page, step);
  await expect(shown(page, '$20.00')).toBeVisible();
  expect([await shop.qty(flour), await shop.qty(bread)]).toEqual(['4', '3']);
});

test('11. Offline sale', async ({ shop, open }) => {
  await shop.addItem(greenTea);
  const other = await open(shop.owner, '/sales');
  const page = await open(await shop.hire('Cashier'), '/pos', {
    ...withCamera,
    serviceWorkers: 'allow',
  });
  await expect(shown(page, '10 left')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();

  await press(page, 'Scan');
  await press(page, 'Pay $10.00');
  await press(page, '$20.00');
  await press(page, 'New sale');
  await page.reload();
  await expect(shown(page, 'Offline – will sync')).toBeVisible();
  await expect(button(page, '1 waiting')).toBeVisible();
  await expect(shown(page, '9 left')).toBeVisible();
  await expect(shown(other, 'No sales yet')).toBeVisible();

  await page.context().setOffline(false);
  await expect(row(other, 'Sale #1')).toContainText('$10.00');
  await expect(shown(page, 'Offline – will sync')).toBeHidden();
});

test('12. Role restriction', async ({ shop, open }) => {
  const page = await open(await shop.hire('Cashier'));
  await expect(row(page, "Today's sales")).toBeVisible();
  await expect(row(page, /Accounts|Journals|Reports|profit|Overdue/)).toHaveCount(0);
  await page.goto('/accounts');
  await expect(shown(page, 'No access')).toBeVisible();
});
