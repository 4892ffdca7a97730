import { MONTH, openWorkplace } from '../server/tests/support/workplace';
import { expect, press, test } from './support';
import { unlock } from './support/salary-lock';

const marked = (name) => `<s>${name}</s> &amp; "co"`;

async function expectAsTyped(place, ...names) {
  for (const name of names) await expect(place.locator('body')).toContainText(marked(name));
  await expect(place.locator('s')).toHaveCount(0);
}

test('markup in names stays text on screens, receipts and PDFs', async ({ server, open }) => {
  const shop = await openWorkplace(server, { name: marked('Shop'), branchName: marked('Branch') });
  await shop.owner.patch('/business', {
    address: marked('Address'),
    receiptFooter: marked('Thanks'),
  });
  const item = await shop.addItem({ name: marked('Item'), qty: 5 });
  const customer = await shop.owner.post('/customers', { name: marked('Customer') });
  const sale = await shop.sell(item, 1, {
    payment: 'credit',
    customerId: customer.id,
    dueDate: '2999-01-01',
  });
  const employee = await shop.employ({ name: marked('Employee') });
  const loan = await shop.lend(employee);
  await shop.approve();

  const page = await open(shop.owner, `/sales/${sale.id}`);
  const printed = page.frameLocator('#printed-document');
  await expectAsTyped(page, 'Item', 'Customer');
  await press(page, 'Print');
  await expectAsTyped(printed, 'Shop', 'Branch', 'Address', 'Item', 'Customer', 'Thanks');

  await page.goto(`/customers/${customer.id}`);
  await press(page, 'Statement');
  await expectAsTyped(printed, 'Shop', 'Customer');

  await page.goto(`/payroll/${MONTH}/${employee.id}`);
  await unlock(page);
  await expectAsTyped(page, 'Employee');
  await press(page, 'Share PDF');
  await expectAsTyped(printed, 'Shop', 'Employee');

  await page.goto(`/loans/${loan.id}`);
  await press(page, 'Agreement');
  await expectAsTyped(printed, 'Shop', 'Employee');
});
