import { hireTeam } from '../server/tests/support/review-team';
import {
  choose,
  dialog,
  downloaded,
  expect,
  field,
  fill,
  press,
  printed,
  row,
  shown,
  tab,
  test,
  unlock,
} from './support';

const scale = (page, name) => page.getByRole('radiogroup', { name }).getByRole('radio');

async function rate(page, ratings) {
  for (const [name, rating] of Object.entries(ratings))
    await scale(page, name)
      .nth(rating - 1)
      .click();
}

test('a cycle runs through HR, manager and employee to a raise on the payslip', async ({
  server,
  shop,
  open,
}) => {
  server.clock.set('2030-03-15T10:00:00Z');
  shop.owner.tokens = (await server.signIn(shop.owner.email)).tokens;
  const team = await hireTeam(shop);
  await shop.sell(await shop.addItem({ qty: 9 }), 4, { by: team.cashier });
  server.clock.set('2030-04-02T10:00:00Z');

  const hr = await open(team.hr, '/reviews');
  await press(hr, 'Open a cycle');
  await choose(hr, 'Template', 'Cashier');
  await press(hr, 'Open a cycle');
  await expect(row(hr, 'Sami')).toContainText('Reviewer: Mona');

  const employee = await open(team.cashier, '/reviews');
  await row(employee, 'Write your self review').click();
  await rate(employee, { 'Customer service': 5 });
  await press(employee, 'Send');
  await press(dialog(employee), 'Send');
  await expect(shown(employee, 'You will be told when your review is ready.')).toBeVisible();

  const manager = await open(team.manager);
  await row(manager, 'Reviews to write').click();
  await row(manager, 'Sami').click();
  await expect(shown(manager, '$40.00')).toBeVisible();
  await expect(scale(manager, 'Customer service').last()).toContainText('Self');
  await rate(manager, {
    'Customer service': 4,
    Accuracy: 5,
    Selling: 4,
    Reliability: 3,
    Teamwork: 5,
  });
  await fill(manager, { 'Note to the employee': 'A strong quarter', 'Private note': 'May leave' });
  await press(manager, 'Finish');
  await press(manager, 'Raise or bonus');
  await choose(manager, 'Stated as', '% of salary');
  await fill(manager, { Percentage: '5' });
  await press(manager, 'Propose');

  await tab(hr, 'Fairness').click();
  await row(hr, 'Mona').filter({ hasText: '4.20' }).click();
  await row(hr, 'Sami').click();
  await press(hr, 'Adjust score');
  await fill(hr, { 'New score, from 1 to 5': '4.1', Reason: 'In line with Harbour' });
  await press(hr, 'Save');
  await expect(shown(hr, 'Adjusted from 4.20 to 4.10')).toBeVisible();
  await press(hr, 'Share with the employee');
  await press(hr, 'Share');

  await expect(shown(employee, 'A strong quarter')).toBeVisible();
  await expect(employee.getByText('May leave')).toHaveCount(0);
  await press(employee, 'Acknowledge');
  await fill(employee, { Reply: 'Thank you' });
  await press(employee, 'Send');
  await expect(shown(manager, 'Thank you')).toBeVisible();

  await press(manager, 'Share PDF');
  await expect(printed(manager)).toContainText('4.10');
  await expect(printed(manager)).not.toContainText('May leave');

  await press(hr, 'Approve');
  await press(dialog(hr), 'Approve');
  await expect(shown(employee, 'From April 2030')).toBeVisible();

  await team.hr.post('/payroll/2030-04/draft');
  await team.hr.post('/payroll/2030-04/approve');
  await employee.goto('/my-pay');
  await unlock(employee);
  await row(employee, 'April 2030').click();
  await expect(shown(employee, 'Net pay')).toBeVisible();
  await expect(shown(employee, '$3,150.00')).toBeVisible();
});

test('a draft outlasts a lost connection, and another writer is never overwritten unseen', async ({
  shop,
  open,
}) => {
  const { hr, manager, draft } = await hireTeam(shop);
  const review = await draft();
  const page = await open(manager, review);
  await scale(page, 'Service').first().waitFor();

  await page.context().setOffline(true);
  await rate(page, { Service: 5 });
  await fill(page, { 'Note to the employee': 'Mine' });
  await expect(shown(page, 'Not saved')).toBeVisible();
  await hr.patch(review, { revision: 0, ratings: [null, 3], note: 'Theirs' });
  await page.context().setOffline(false);

  await expect(shown(page, 'Hana changed this while you were writing')).toBeVisible();
  await expect(field(page, 'Note to the employee')).toHaveValue('Mine');
  await press(page, 'Keep mine');
  await expect.poll(() => hr.get(review)).toMatchObject({ note: 'Mine', weightedScore: '3.60' });
});

test('a quick review is shared, leads to a plan, and is in the export', async ({ shop, open }) => {
  const { manager, cashier } = await hireTeam(shop);
  const page = await open(manager, '/reviews/all');
  await press(page, 'New review');
  await choose(page, 'Employee', 'Sami');
  await rate(page, { Score: 2 });
  await fill(page, { 'Note to the employee': 'Often late' });
  await press(page, 'Save');
  await press(page, 'Share with the employee');
  await press(page, 'Share');

  await press(page, 'Improvement plan');
  await fill(page, { 'What needs to improve': 'Be on time' });
  await press(page, 'Add a goal');
  await choose(page, 'Progress comes from', 'Lateness');
  await fill(page, { Goal: 'On time', 'At most %': '5' });
  await press(page, 'Save');
  await press(page, 'Start the plan');
  await expect(shown(page, 'Running')).toBeVisible();
  expect(await cashier.all('/me/goals')).toMatchObject([{ measure: 'latenessRate', target: '5' }]);

  await press(page, 'Back');
  await press(page, 'Back');
  expect(await downloaded(page, 'Export CSV')).toContain('Mona,Shared,2,2.00,,Often late');
});
