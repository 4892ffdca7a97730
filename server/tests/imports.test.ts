import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@erp/core/schemas/imports';
import { expect, test, vi } from 'vitest';
import { itemImporter } from '../domains/imports/items';
import { unavailable } from '../failure';
import { openShop, useServer } from './support';
import { bring, fileOf } from './support/files';

const server = useServer();

const catalogue = ['Name,SKU,Price,Cost,Stock', 'Tea,T1,4,2.5,10', 'Bun,,1,0.4,5', 'Bun,,2,0.5,0'];
const codesOf = (remarks) => remarks.map(({ code }) => code);
const find = async (shop, q) => (await shop.owner.all('/items', { q }))[0];

test('a preview writes nothing, and the import then does what it showed', async () => {
  const shop = await openShop(server);
  const before = await shop.snapshot();
  const preview = await bring(shop.owner, 'items', catalogue, {
    branchId: shop.main,
    dryRun: true,
  });
  expect(await shop.snapshot()).toBe(before);

  const report = await bring(shop.owner, 'items', catalogue, { branchId: shop.main });
  expect(report).toEqual({ ...preview, dryRun: false });
  expect(report).toMatchObject({ rows: 3, created: 3, updated: 0, errors: [] });
  expect(await shop.qty(await find(shop, 'tea'))).toBe('10');
  expect(await shop.balances()).toMatchObject({ inventory: '27.00', opening_equity: '-27.00' });
});

test('importing a file again changes nothing, and resets no stock or cost that has moved', async () => {
  const shop = await openShop(server);
  await bring(shop.owner, 'items', catalogue, { branchId: shop.main });
  await shop.sell(await find(shop, 'tea'), 10);
  await shop.receive(await find(shop, 'tea'), 1, { cost: 3 });

  const before = await shop.snapshot();
  const again = await bring(shop.owner, 'items', catalogue, { branchId: shop.main });
  expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  expect(codesOf(again.notes)).toEqual(['stock_kept', 'cost_kept']);
  expect(await shop.snapshot()).toBe(before);
});

test('an update takes only filled cells, revalues a first cost, and opens another branch', async () => {
  const shop = await openShop(server);
  const tea = await shop.addItem({ name: 'Tea', sku: 'T1', barcode: '555', cost: 0, qty: 4 });
  const file = ['SKU,Name,Price,Cost,Stock,Barcode', 't1,,12,2,6,', 'J,Jam,3,,,555'];
  const report = await bring(shop.owner, 'items', file, { branchId: shop.harbour });

  expect(report.changes[0].fields).toEqual([
    { field: 'price', from: '10', to: '12' },
    { field: 'cost', from: '0', to: '2' },
    { field: 'qty', from: null, to: '6' },
  ]);
  expect(report.errors).toMatchObject([{ row: 3, column: 'Barcode', code: 'barcode_taken' }]);
  expect(await find(shop, 'tea')).toMatchObject({ name: 'Tea', sku: 'T1', barcode: '555' });
  expect([await shop.qty(tea), await shop.qty(tea, shop.harbour)]).toEqual(['4', '6']);
  expect(await shop.balances()).toMatchObject({ inventory: '20.00', opening_equity: '-20.00' });
});

test('a changed reorder level raises the low-stock alert', async () => {
  const shop = await openShop(server);
  const item = await shop.addItem({ sku: 'T1', qty: 4 });
  await bring(shop.owner, 'items', ['SKU,Reorder level', 'T1,5']);
  expect(await shop.owner.all('/alerts', { active: true })).toMatchObject([{ itemId: item.id }]);
});

test('an import that is cut off is finished by running it again, even twice at once', async () => {
  const shop = await openShop(server);
  const file = [
    'Name,Price,Cost,Stock',
    ...Array.from({ length: 200 }, (_, n) => `Nail ${n % 50},2,1,3`),
  ];
  const [branchId, importId] = [shop.main, randomUUID()];
  const { compare } = itemImporter;
  vi.spyOn(itemImporter, 'compare')
    .mockImplementationOnce(compare)
    .mockRejectedValueOnce(unavailable('gone', 'The database went away'));

  await expect(bring(shop.owner, 'items', file, { branchId, importId })).rejects.toThrow(
    'went away',
  );
  const { status, done } = await shop.owner.get(`/imports/${importId}`);
  expect([status, done > 0 && done < 200]).toEqual(['stopped', true]);
  expect(await shop.owner.all('/items')).toHaveLength(done);

  const [a, b] = await Promise.all(
    [1, 2].map(() => bring(shop.owner, 'items', file, { branchId })),
  );
  expect(a.created + b.created).toBe(200 - done);
  expect(await shop.owner.all('/items')).toHaveLength(200);
  expect((await shop.balances()).inventory).toBe('600.00');
});

test('a column beyond the caller’s rights is left out, and a report is its maker’s alone', async () => {
  const shop = await openShop(server);
  const [clerk, importId] = [await shop.hire(['items.manage']), randomUUID()];
  const report = await bring(clerk, 'items', catalogue, { importId });
  expect(report.errors).toMatchObject([
    { column: 'Cost', code: 'needs_permission' },
    { column: 'Stock', code: 'needs_permission' },
  ]);
  expect(await find(shop, 'tea')).toMatchObject({ cost: '0', levels: [] });
  expect(await clerk.get(`/imports/${importId}`)).toMatchObject({ status: 'done', report });
  expect((await shop.refusal(() => shop.owner.get(`/imports/${importId}`))).status).toBe(404);
});

test('a faulty upload is refused and changes nothing', async () => {
  const shop = await openShop(server);
  const send = (body) => shop.refusal(() => shop.owner.post('/items/import', body));
  const misplaced = fileOf(catalogue.join('\n'));
  misplaced.set('dryRun', 'true');

  expect(await send({})).toMatchObject({ status: 400, code: 'no_file' });
  expect(await send(misplaced)).toMatchObject({
    status: 400,
    fields: { dryRun: expect.any(String) },
  });
  expect(await send(fileOf(Buffer.alloc(99)))).toMatchObject({ status: 400, code: 'not_a_table' });
  expect(await send(fileOf(Buffer.alloc(51 * MEGABYTE)))).toMatchObject({ status: 413 });
});

test('customers bring their debts once, and namesakes with other phones stay apart', async () => {
  const shop = await openShop(server);
  await shop.owner.post('/customers', { name: 'Hill Cafe', phone: '+20 100 555 0101' });
  const file = [
    'Name,Phone,Balance,Due date',
    'hill cafe,01005550101,120.50,2020-01-31',
    'Hill Cafe,01005550202,30,',
  ];

  expect(codesOf((await bring(shop.owner, 'customers', file)).errors)).toEqual(['needs_branch']);
  await bring(shop.owner, 'customers', file, { branchId: shop.main });
  expect(await bring(shop.owner, 'customers', file, { branchId: shop.harbour })).toMatchObject({
    unchanged: 2,
  });
  expect(await shop.owner.all('/customers')).toMatchObject([
    { phone: '01005550101', balance: '120.50', overdue: true },
    { phone: '01005550202', balance: '30.00', overdue: false },
  ]);
  expect(await shop.balances()).toMatchObject({ receivable: '150.50', opening_equity: '-150.50' });
});

test('an import of employees keeps to the caller’s branches, and never raises their own pay', async () => {
  const shop = await openShop(server);
  const officer = await shop.hire('HR officer');
  const employ = (name, more) =>
    shop.owner.post('/employees', { branchId: shop.main, name, salary: 100, ...more });
  await employ('Officer', { userId: officer.userId });
  await employ('Baker');
  await employ('Driver', { branchId: shop.harbour });

  const report = await bring(officer, 'employees', [
    'Name,Salary,Branch',
    'Officer,900,',
    'Baker,200,main',
    'Driver,300,',
    'Guard,400,Harbour',
  ]);
  expect(report).toMatchObject({ created: 1, updated: 1, unchanged: 1, refused: 1 });
  expect(codesOf(report.errors)).toEqual(['own_salary', 'unknown_branch']);
  const staff = (await shop.owner.all('/employees')).map(({ name, salary }) => `${name} ${salary}`);
  expect(staff.sort()).toEqual([
    'Baker 200.00',
    'Driver 100.00',
    'Driver 300.00',
    'Officer 100.00',
  ]);
});

test('a row that would change the caller’s own paid days is reported, and the rest go in', async () => {
  const shop = await openShop(server);
  const officer = await shop.hire('HR officer');
  const own = await shop.owner.post('/employees', {
    branchId: shop.main,
    name: 'Officer',
    salary: 100,
    userId: officer.userId,
  });

  const report = await bring(officer, 'employees', [
    'Name,Salary,Hire date',
    'Officer,100,2020-01-15',
    'Baker,200,2021-02-15',
  ]);
  expect(report).toMatchObject({ created: 1, errors: [{ code: 'own_salary' }] });
  expect(await shop.owner.get(`/employees/${own.id}`)).toEqual(own);
});

test('a new customer cannot take the id of an imported one', async () => {
  const shop = await openShop(server);
  await bring(shop.owner, 'customers', ['Name,Phone', 'Hill Cafe,01005550101']);
  const [{ id }] = await shop.owner.all('/customers');
  const refusal = await shop.refusal(() => shop.owner.post('/customers', { id, name: 'Other' }));
  expect(refusal.code).toBe('id_reused');
});

test('archiving an item by import resolves its alert, and bringing it back raises one', async () => {
  const shop = await openShop(server);
  const { name, sku } = await shop.addItem({ qty: 2, reorderLevel: 5 });
  async function alertsOnce(archived) {
    await bring(shop.owner, 'items', ['Name,SKU,Archived', `${name},${sku},${archived}`]);
    return shop.owner.all('/alerts', { active: true });
  }
  expect(await alertsOnce('yes')).toHaveLength(0);
  expect(await alertsOnce('no')).toHaveLength(1);
});
