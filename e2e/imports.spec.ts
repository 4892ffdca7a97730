import { fileOf, picture } from '@erp/server/tests/support/files';
import { button, chip, dialog, downloaded, expect, fill, press, row, shown, test } from './support';

async function pick(page, label, name, mimeType, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}
const pickTable = (page, text) => pick(page, 'Choose a file', 'list.csv', 'text/csv', text);

test('a storekeeper maps a column, settles the decimal sign and imports', async ({
  shop,
  open,
}) => {
  const page = await open(await shop.hire('Storekeeper'), '/items');
  await press(page, 'Import from a file');
  await pickTable(page, 'Barang;Price;Stock\nBeras;15.000;8');

  await row(page, 'Barang').click();
  await press(dialog(page), 'Name');
  await chip(page, 'Comma: 1.250,75').click();
  await expect(button(page, 'Import 1 row')).toBeEnabled();
  expect(await shop.owner.all('/items')).toEqual([]);

  await press(page, 'Import 1 row');
  await press(page, 'Show items');
  await expect(row(page, 'Beras')).toContainText(/15,000\.00.*8/);
});

test('an import whose reply is lost still ends with its report', async ({ shop, open }) => {
  const page = await open(await shop.hire('Accountant'), '/import');
  const file = 'Name,Balance\nHill Cafe,40';
  await page.route(/importId=/, async (route) => {
    // The browser does not hand over a file's bytes, so the server is sent them from here.
    const headers = { authorization: route.request().headers().authorization };
    await fetch(route.request().url(), { method: 'POST', headers, body: fileOf(file) });
    await route.abort();
  });
  await pickTable(page, file);
  await press(page, 'Import 1 row');
  await expect(shown(page, 'The import is done.')).toBeVisible();
  expect((await shop.balances()).receivable).toBe('40.00');
});

test('a photo that cannot be sent outlasts a restart, and then shows at the till', async ({
  shop,
  open,
}) => {
  const item = await shop.addItem({ qty: 1 });
  const page = await open(shop.owner, `/items/${item.id}`, { branchId: shop.main });
  await page.route('**/api/media', (route) => route.abort());
  await pick(page, 'Choose photo', 'tea.png', 'image/png', await picture().png().toBuffer());
  await expect(shown(page, 'The photo is kept on this device')).toBeVisible();

  await page.unroute('**/api/media');
  await page.goto('/pos');
  await expect(page.locator('img[src*="/api/media/"]')).toHaveJSProperty('naturalWidth', 40);
});

test('a price typed as 1,250 follows the device, and is exported as stored', async ({
  shop,
  open,
}) => {
  const page = await open(shop.owner, '/items/new', { locale: 'de-DE', language: 'en' });
  await fill(page, { Name: 'Diesel', Price: '1,250' });
  await press(page, 'Save');
  await expect(shown(page, 'Photo')).toBeVisible();

  await page.goto('/export');
  await chip(page, 'CSV').click();
  expect(await downloaded(page, 'Export list')).toContain('Diesel,,,1.25,');
});
