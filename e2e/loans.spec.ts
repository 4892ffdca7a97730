import { MONTH, openWorkplace } from '../server/tests/support/workplace';
import { button, expect, field, fill, press, printed, row, shown, test, unlock } from './support';

const tableRow = (page, label) => page.getByRole('row').filter({ hasText: label }).first();

test('a loan goes from request to settlement between two phones', async ({ server, open }) => {
  const shop = await openWorkplace(server);
  const [kind] = await shop.owner.all('/loan-kinds');
  await shop.owner.patch(`/loan-kinds/${kind.id}`, { maxSalaryMonths: 1 });
  const worker = await open(await shop.employMember(), '/my-pay');
  const hr = await open(await shop.hire('HR officer'), '/loans');

  await unlock(worker);
  await press(worker, 'Ask for a loan');
  await expect(shown(worker, 'Up to $3,000.00')).toBeVisible();
  await fill(worker, { Amount: '3500', Months: '4' });
  await expect(shown(worker, 'Outside the policy')).toBeVisible();
  await fill(worker, { Amount: '2000' });
  await press(worker, 'Send request');

  await row(hr, 'Requested').click();
  await press(hr, 'Change terms');
  await unlock(hr);
  await fill(hr, { Amount: '1200', Months: '6' });
  await press(hr, 'Offer these terms');

  await expect(shown(worker, 'differ from the request')).toBeVisible();
  await press(worker, 'Accept the terms');
  await press(hr, 'Pay out');
  await press(hr, 'Pay $1,200.00');
  await expect(shown(worker, 'Next: April 2031')).toBeVisible();
  await expect(button(worker, 'Write off')).toHaveCount(0);

  await press(hr, 'Skip Apr');
  await expect(tableRow(hr, 'Last deduction')).toHaveText(/Sept? 2031Oct 2031/);
  await press(hr, 'Undo');
  await expect(shown(hr, 'Next: April 2031')).toBeVisible();
  await shop.approve(MONTH);
  await expect(shown(hr, '$200.00 of $1,200.00 repaid')).toBeVisible();

  await press(hr, 'Repay');
  await fill(hr, { Amount: '100' });
  await expect(tableRow(hr, 'Still owed')).toHaveText(/1,000.00900.00/);
  await press(hr, 'Record repayment');

  await press(hr, 'Open the employee');
  await press(hr, 'Mark as leaving');
  await hr.getByLabel('Last working day').fill('2031-05-31');
  await press(hr, 'Save');
  await press(hr, 'Take $900.00 from final pay');
  await expect(shown(hr, 'Agreed.')).toBeVisible();
  expect((await shop.approve('2031-05')).net).toBe('2100.00');

  await expect(shown(worker, '$1,200.00 of $1,200.00 repaid')).toBeVisible();
  await press(worker, 'Agreement');
  await expect(printed(worker)).toContainText(/\$200.00.*September 2031.*Accepted in the app/s);
  await press(worker, 'Statement');
  await expect(printed(worker)).toContainText(/May 2031 payroll\s*-900.00\s*0.00/);
});

test('a draft that has gone stale is drafted afresh in place of being approved', async ({
  server,
  open,
}) => {
  const shop = await openWorkplace(server);
  const baker = await shop.employ();
  await shop.draft();
  const page = await open(shop.owner, `/payroll/${MONTH}`);
  await unlock(page);
  await shop.mark(baker, 1);

  await press(page, 'Approve payroll');
  await press(page, 'Approve');
  await expect(shown(page, 'was $3,000.00 and is now $2,900.00')).toBeVisible();
  expect((await shop.owner.get(`/payroll/${MONTH}`)).status).toBe('draft');
});

test('salary screens lock again and need a connection, and keep what was typed', async ({
  server,
  open,
}) => {
  const shop = await openWorkplace(server);
  const page = await open(shop.owner, '/loans/new');
  await unlock(page);
  await fill(page, { Amount: '750' });

  await page.clock.fastForward('06:00');
  await expect(field(page, 'Amount')).toBeHidden();
  await press(page, 'Unlock');
  await expect(shown(page, 'Enter your PIN')).toBeVisible();
  await page.keyboard.type('2580');
  await expect(field(page, 'Amount')).toHaveValue('750');

  await page.context().setOffline(true);
  await expect(shown(page, 'Connection required')).toBeVisible();
  await page.context().setOffline(false);
  await expect(field(page, 'Amount')).toHaveValue('750');
});
