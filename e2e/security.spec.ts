import { button, chip, dialog, expect, fill, press, row, shown, tab, test } from './support';

test('an Owner reads the activity log and signs out a lost device', async ({ shop, open }) => {
  const tea = await shop.addItem({ name: 'Tea' });
  await shop.owner.patch(`/items/${tea.id}`, { price: 12 });
  const cashier = await shop.hire('Cashier');
  const lost = await open(cashier, '/settings');
  await cashier.post('/auth/sign-out');
  await expect(row(lost, 'Signed-in devices')).toBeVisible();
  await expect(row(lost, 'Activity log')).toBeHidden();

  const page = await open(shop.owner, '/settings');
  await row(page, 'Activity log').click();
  await chip(page, 'Prices').click();
  await expect(shown(page, 'From $10.00 to $12.00')).toBeVisible();
  await press(page, 'Back');
  await row(page, 'Signed-in devices').click();
  await press(page, 'Sign out Unnamed device (cashier)');
  await press(page, 'Sign out');
  await expect(button(lost, 'Send code')).toBeVisible();
});

test('deleting the business offers an export, needs its name, counts down and can be cancelled', async ({
  shop,
  open,
}) => {
  const page = await open(shop.owner, '/settings');
  await row(page, 'Delete the business').click();
  await expect(shown(page, 'Keep a copy first')).toBeVisible();
  await press(page, 'Delete the business');
  await fill(page, { 'Type the business’s name to confirm': 'Corner' });
  await press(page, 'Delete in 30 days');
  await expect(shown(page, 'This is not the business’s name')).toBeVisible();
  await fill(page, { 'Type the business’s name to confirm': 'corner shop' });
  await press(page, 'Delete in 30 days');
  await expect(shown(page, '30 days left')).toBeVisible();

  await press(page, 'Back');
  await tab(page, 'Home').click();
  await press(page, 'View');
  await press(page, 'Cancel the deletion');
  await expect(button(page, 'Delete the business')).toBeVisible();
  expect((await shop.owner.get('/business')).deletionRequestedAt).toBeNull();
});

test('a member deletes their own account', async ({ shop, open }) => {
  const page = await open(await shop.hire('Cashier'), '/settings');
  await row(page, 'Delete my account').click();
  await press(dialog(page), 'Delete my account');
  await expect(button(page, 'Send code')).toBeVisible();
  expect(await shop.owner.all('/members')).toHaveLength(1);
});
