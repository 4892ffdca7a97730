import { someEmail } from '../server/tests/support/shop';
import { button, choose, expect, fill, press, row, shown, tab, test } from './support';

const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

test("a member's app follows their role at once, and closes when they are removed", async ({
  open,
  shop,
  server,
}) => {
  const email = someEmail('packer');
  const owner = await open(shop.owner, '/settings');
  await row(owner, 'Roles').first().click();
  await press(owner, 'New role');
  await fill(owner, { Name: 'Packer' });
  await tick(owner, 'See stock');
  await press(owner, 'Save');
  await expect(row(owner, 'Packer')).toContainText('1 permission');
  await press(owner, 'Back');

  await row(owner, 'Staff').click();
  await press(owner, 'Invite staff');
  await fill(owner, { Email: email });
  await choose(owner, 'Role', 'Packer');
  await press(owner, 'Send invite');
  await expect(shown(owner, 'Choose at least one branch')).toBeVisible();
  await tick(owner, 'Harbour');
  await press(owner, 'Send invite');
  await expect(row(owner, email)).toContainText('Invited');

  const packer = await open(await server.signIn(email), '/items');
  await expect(shown(packer, 'No access')).toBeVisible();
  await press(packer, 'Go to Home');
  await expect(button(packer, 'Stock')).toBeVisible();
  await expect(button(packer, 'Items')).toBeHidden();

  await row(owner, email).click();
  await choose(owner, 'Role', 'Storekeeper');
  await press(owner, 'Save');
  await expect(button(packer, 'Items')).toBeVisible();

  await row(owner, email).click();
  await press(owner, 'Remove from the business');
  await press(owner, 'Remove');
  await expect(button(packer, 'Create business')).toBeVisible();
});

test('branches are added and archived, and the dashboard shows each or all', async ({
  open,
  shop,
}) => {
  await shop.sell(await shop.addItem({ qty: 5 }), 2);
  const page = await open(shop.owner, '/settings/branches');
  await press(page, 'New branch');
  await fill(page, { Name: 'Airport' });
  await press(page, 'Save');
  await press(page, 'Archive Harbour');
  await press(page, 'Archive');
  await press(page, 'Archive Main');
  await press(page, 'Archive');
  await expect(shown(page, "Move or count out this branch's stock")).toBeVisible();

  await press(page, 'Back');
  await expect(row(page, "Today's sales")).toContainText('$20.00');
  await press(page, 'Branch: All branches');
  await expect(button(page, 'Main')).toBeVisible();
  await expect(button(page, 'Harbour')).toBeHidden();
  await press(page, 'Airport');
  await expect(row(page, "Today's sales")).toContainText('$0.00');
});

test('business details are saved in Arabic, right to left', async ({ open, shop }) => {
  const page = await open(shop.owner, '/settings');
  await tab(page, 'العربية').click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await row(page, 'بيانات المنشأة').first().click();
  await page.getByRole('switch', { name: 'الأسعار شاملة الضريبة' }).press('Space');
  await fill(page, { 'اسم المنشأة': '', 'عدد الأيام قبل الاستحقاق': '٧' });
  await press(page, 'حفظ');
  await expect(shown(page, 'هذا الحقل مطلوب')).toBeVisible();
  await fill(page, { 'اسم المنشأة': 'بقالة الحي' });
  await press(page, 'حفظ');
  await expect(row(page, 'بقالة الحي')).toBeVisible();
  expect(await shop.owner.get('/business')).toMatchObject({
    name: 'بقالة الحي',
    pricesIncludeTax: true,
    reminderLeadDays: 7,
  });
});

test("switching business shows nothing of the other's", async ({ open, shop }) => {
  await shop.addItem({ name: 'Tea' });
  const page = await open(shop.owner, '/stock');
  await expect(row(page, 'Tea')).toBeVisible();
  await tab(page, 'Settings').click();
  await row(page, 'Your businesses').click();
  await press(page, 'Create business');
  await fill(page, { 'Business name': 'Bakery', 'First branch': 'Oven' });
  await choose(page, 'Currency', 'JPY');
  await press(page, 'Create business');
  await tab(page, 'Stock').click();
  await expect(shown(page, 'No stock to show yet')).toBeVisible();

  await tab(page, 'Settings').click();
  await row(page, 'Your businesses').click();
  await row(page, 'Corner Shop').click();
  await expect(page.getByRole('heading', { name: 'Corner Shop' })).toBeVisible();
  await tab(page, 'Stock').click();
  await expect(row(page, 'Tea')).toBeVisible();
});
