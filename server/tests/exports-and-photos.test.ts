import { MEGABYTE } from '@erp/core/schemas/imports';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { openShop, useServer } from './support';
import { bring, fileOf, picture } from './support/files';

const server = useServer();

const rowsOf = (csv) => Papa.parse(strFromU8(csv), { header: true, skipEmptyLines: true }).data;
const upload = async ({ owner }, photo = picture().png()) =>
  (await owner.post('/media', fileOf(await photo.toBuffer()))).url;

describe('exports', () => {
  const awkward = [
    { name: '=SUM(A1:A9)', sku: '007', barcode: '0036000291452', price: '1.125', taxRate: '0.5' },
    { name: `'=Tea, "green"; ١`, sku: '-1', category: '@home', reorderLevel: null, unit: 'kg' },
    { name: 'Total', sku: '12', priceAtTill: true, tracked: false, isRaw: true },
  ];

  test.each(['csv', 'xlsx'])('items exported as %s import again unchanged', async (format) => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    for (const item of awkward) await shop.addItem(item);
    await shop.addItem({
      qty: '2.125',
      branchId: shop.harbour,
      supplier: 'Mill',
      targetLevel: 9,
      packSize: 6,
      leadTimeDays: 3,
    });
    const file = await shop.owner.get('/exports/items', { format });

    const again = await bring(shop.owner, 'items', file, { branchId: shop.main });
    expect(again).toMatchObject({ rows: 4, unchanged: 4, errors: [] });

    await bring(other.owner, 'items', file, { branchId: other.harbour });
    const listOf = async ({ owner }) =>
      rowsOf(await owner.get('/exports/items')).map(({ ID, ...row }) => row);
    expect(await listOf(other)).toEqual(await listOf(shop));
  });

  test('a name that starts with = stays text in a spreadsheet', async () => {
    const shop = await openShop(server);
    await shop.addItem(awkward[0]);
    expect(rowsOf(await shop.owner.get('/exports/items'))[0].Name).toBe("'=SUM(A1:A9)");
    const [, cells] = await readSheet(await shop.owner.get('/exports/items', { format: 'xlsx' }));
    expect(cells.slice(0, 5)).toEqual(['007', '=SUM(A1:A9)', '0036000291452', null, 1.125]);
  });

  test('a list holds only the caller’s branches, and no cost or salary that they may not see', async () => {
    const shop = await openShop(server);
    const item = await shop.addItem({ qty: 5 });
    await shop.sell(item, 2);
    await shop.sell(item, 1, { branchId: shop.harbour });
    for (const branchId of [shop.main, shop.harbour]) {
      await shop.owner.post('/employees', { branchId, name: 'Baker', salary: 900 });
    }
    const clerk = await shop.hire(['stock.view', 'acct.post', 'hr.staff']);
    const list = async (name, query) => rowsOf(await clerk.get(`/exports/${name}`, query));

    for (const name of ['items', 'moves', 'sales', 'sale-lines', 'journals', 'employees']) {
      const text = JSON.stringify(await list(name));
      expect(text, name).toContain('Main');
      expect(text, name).not.toMatch(/Harbour|cost"|Salary/i);
    }
    expect(await list('sale-lines')).toMatchObject([
      { SKU: item.sku, Quantity: '2', Total: '20.00' },
    ]);
    expect(await list('sales', { to: '2020-01-01' })).toEqual([]);
  });

  test('the archive holds the whole business and no other, and is the Owner’s alone', async () => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    await other.addItem({ name: 'Not ours' });
    await bring(shop.owner, 'items', `Name,Price${'\nNail,1'.repeat(1200)}`);
    await shop.sell(await shop.addItem({ qty: 5 }));
    const photoId = (await upload(shop)).split('/').at(-1);

    const files = unzipSync(await shop.owner.get('/exports/archive'));
    expect(JSON.parse(strFromU8(files['business.json'])).name).toBe('Corner Shop');
    expect(new Set(rowsOf(files['tables/items.csv']).map(({ id }) => id)).size).toBe(1201);
    expect(rowsOf(files['tables/sales.csv'])).toMatchObject([{ number: '1', total: '10.00' }]);
    expect((await sharp(files[`photos/${photoId}.jpg`]).metadata()).width).toBe(40);

    const admin = await shop.hire(['admin'], [shop.main, shop.harbour]);
    expect((await shop.refusal(() => admin.get('/exports/archive'))).status).toBe(403);
  });

  test('the archive shows an Owner no review of themselves', async () => {
    const shop = await openShop(server);
    const officer = await shop.hire('HR officer');
    for (const [name, userId] of [['Owner', shop.owner.userId], ['Baker']]) {
      const { id } = await shop.owner.post('/employees', {
        branchId: shop.main,
        name,
        salary: 1,
        userId,
      });
      await officer.post('/reviews', { employeeId: id, period: '2025-01', score: 3, note: name });
    }
    const files = unzipSync(await shop.owner.get('/exports/archive'));
    expect(rowsOf(files['tables/reviews.csv'])).toMatchObject([{ note: 'Baker' }]);
  });
});

describe('photos', () => {
  test('a photo is turned upright, made small and stripped of its metadata', async () => {
    const taken = picture(3000, 1500)
      .withExif({ IFD0: { Artist: 'Someone' } })
      .withMetadata({ orientation: 6 });
    const response = await fetch(server.url + (await upload(await openShop(server), taken.jpeg())));
    const { width, height, exif } = await sharp(await response.arrayBuffer()).metadata();
    expect([response.headers.get('content-type'), width, height, exif]).toEqual([
      'image/jpeg',
      400,
      800,
      undefined,
    ]);
  });

  test('another business can neither derive a photo’s address nor use it', async () => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    const url = await upload(shop);
    expect(await upload(shop)).toBe(url);
    const guess = (await upload(other)).replace(other.business.id, shop.business.id);
    expect((await fetch(server.url + guess)).status).toBe(404);
    const { id } = await other.addItem();
    expect((await other.refusal(() => other.owner.put(`/items/${id}/photo`, { url }))).status).toBe(
      404,
    );
  });

  test('what is no photo, or too large a one, is refused', async () => {
    const shop = await openShop(server);
    const send = async (bytes) =>
      (await shop.refusal(() => shop.owner.post('/media', fileOf(bytes)))).code;
    expect(await send('Name,Price')).toBe('not_a_photo');
    expect(await send('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
      'not_a_photo',
    );
    expect(await send(Buffer.alloc(16 * MEGABYTE))).toBe('file_too_large');

    const vast = await picture().jpeg().toBuffer();
    const sides = vast.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    expect(await send(vast.fill(0x70, sides, sides + 4))).toBe('photo_too_large');
  });

  test('a photo that no item shows is dropped after a day', async () => {
    const shop = await openShop(server);
    const [shown, unused] = [await upload(shop), await upload(shop, picture(9, 9).png())];
    const { id } = await shop.addItem();
    await shop.owner.put(`/items/${id}/photo`, { url: shown });
    expect((await shop.owner.get('/catalogue/items')).items[0].photoUrl).toBe(shown);

    server.clock.advance({ days: 2 });
    await server.runJobs();
    const statusOf = async (url) => (await fetch(server.url + url)).status;
    expect([await statusOf(shown), await statusOf(unused)]).toEqual([200, 404]);
  });
});
