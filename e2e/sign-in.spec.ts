import { someEmail } from '../server/tests/support/shop';
import { STAND_IN_CODE } from '../server/tests/support/stand-in';
import {
  button,
  choose,
  dialog,
  expect,
  field,
  fill,
  press,
  row,
  shown,
  tab,
  test,
} from './support';

async function signIn(page, email, code = STAND_IN_CODE) {
  await fill(page, { Email: email });
  await press(page, 'Send code');
  await fill(page, { Code: code });
  await press(page, 'Sign in');
}

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a new user is led from a code to a business with stock to sell', async ({ open, server }) => {
  const email = someEmail();
  const page = await open(null, '/items', { timezoneId: 'Asia/Kuwait' });
  await signIn(page, email, '111111');
  await expect(shown(page, 'That code is wrong or has expired')).toBeVisible();
  await press(page, 'Send a new code');
  await expect(field(page, 'Code')).toBeEmpty();
  await fill(page, { Code: '٠٠٠ ٠٠٠' });
  await press(page, 'Sign in');

  await fill(page, { 'Business name': 'Date Palace', 'First branch': 'Souq' });
  await choose(page, 'Currency', 'KWD');
  await press(page, 'Create business');

  await press(page, 'Add an item');
  await fill(page, { Name: 'Dates', Price: '1.5' });
  await press(page, 'Save');
  await expect(shown(page, 'KWD 1.500')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Receive stock');
  await press(page, 'Add item');
  await row(page, 'Dates').click();
  await press(page, 'Receive');
  await expect(button(page, 'Make a sale')).toBeVisible();

  const owner = await server.signIn(email);
  expect(await owner.get('/business')).toMatchObject({
    name: 'Date Palace',
    currency: 'KWD',
    timeZone: 'Asia/Kuwait',
  });
});

test('an invited user is told whose business they joined, and can leave it', async ({
  open,
  shop,
}) => {
  const email = someEmail();
  const roleId = (await shop.owner.all('/roles')).find(({ name }) => name === 'Cashier').id;
  await shop.owner.post('/members', { email, roleId, branchIds: [shop.main] });

  const page = await open(null);
  await signIn(page, email);
  await expect(shown(page, 'You joined Corner Shop')).toBeVisible();
  await expect(shown(page, shop.owner.email)).toBeVisible();
  await press(page, 'Leave');
  await press(dialog(page), 'Leave');
  await expect(heading(page, 'Create business')).toBeVisible();
  expect(await shop.owner.all('/members')).toHaveLength(1);
});

test('a server address is kept only if a server answers there', async ({ open, server }) => {
  const page = await open(null);
  const host = new URL(server.url).host;
  await press(page, `Server: ${host}`);
  await fill(page, { 'Server address': `${host}/elsewhere` });
  await press(page, 'Save');
  await expect(shown(page, 'No server answers at this address')).toBeVisible();
  await fill(page, { 'Server address': `${host}/api/` });
  await press(page, 'Save');
  await expect(button(page, `Server: ${host}`)).toBeVisible();
});

test('two tabs outlive an expired token, and sign out together', async ({ open, shop, server }) => {
  await shop.addItem({ name: 'Tea' });
  const first = await open(shop.owner);
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(shown(second, 'No sales yet')).toBeVisible();

  server.clock.advance({ days: 2 });
  await Promise.all([first, second].map((page) => tab(page, 'Stock').click()));
  for (const page of [first, second]) await expect(row(page, 'Tea')).toBeVisible();

  await tab(first, 'Settings').click();
  await press(first, 'Sign out');
  await press(dialog(first), 'Sign out');
  for (const page of [first, second]) await expect(button(page, 'Send code')).toBeVisible();
});
