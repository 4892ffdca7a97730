import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { storedTables } from '../db/engines/tables';
import { transactIn } from '../db/transaction';
import { openShop, useServer } from './support';
import { openFullShop } from './support/tours';

const server = useServer();

/** The tables, of all that the database has, in which the business can still find the text. */
async function tablesHolding({ business }, text) {
  const everyRow = (await storedTables(server.engine.pool))
    .map(({ name }) => `select '${name}' as name, (t.*)::text as stored from ${name} t`)
    .join(' union all ');
  const { rows } = await transactIn(server.engine, business.id, ({ db }) =>
    db.execute(
      sql`select distinct name from (${sql.raw(everyRow)}) found where strpos(stored, ${text}) > 0`,
    ),
  );
  return rows.map(({ name }) => name);
}

async function pass(time) {
  server.clock.advance(time);
  await server.runJobs();
}

describe('deleting a business', () => {
  test('after 30 days nothing of it is left in any table, and no other business is touched', async () => {
    const [doomed, neighbour] = [await openFullShop(server), await openFullShop(server)];
    const [role] = await doomed.owner.all('/roles');
    await doomed.owner.post('/members', {
      email: neighbour.owner.email,
      roleId: role.id,
      branchIds: [],
    });
    server.clock.set(new Date(Date.now() + 86_400_000).setUTCHours(12, 20));
    await doomed.owner.post('/business/deletion');

    await pass({ days: 30, minutes: -5 });
    expect(await tablesHolding(doomed, doomed.business.id)).toEqual(
      expect.arrayContaining(['sales', 'media', 'sessions']),
    );
    await doomed.owner.get('/business');
    const before = await neighbour.snapshot();

    await pass({ minutes: 5 });
    expect(await tablesHolding(doomed, doomed.business.id)).toEqual([]);
    expect(await tablesHolding(doomed, doomed.owner.email)).toEqual([]);
    await expect(doomed.owner.get('/business')).rejects.toMatchObject({ status: 401 });
    expect(await neighbour.snapshot()).toBe(before);
    expect((await neighbour.owner.get('/me')).businesses).toMatchObject([
      { id: neighbour.business.id },
    ]);
  });

  test('a second request keeps the first date, and a cancelled one purges nothing', async () => {
    const { owner } = await openShop(server);
    const { deletionRequestedAt } = await owner.post('/business/deletion');
    await pass({ days: 29 });
    expect(await owner.post('/business/deletion')).toMatchObject({ deletionRequestedAt });
    await owner.delete('/business/deletion');
    await pass({ days: 2 });
    expect(await owner.get('/business')).toMatchObject({ deletionRequestedAt: null });
  });

  test('only an Owner requests or cancels it, and Owners are mailed and other admins told', async () => {
    const shop = await openShop(server);
    const manager = await shop.hire(['admin']);
    expect((await shop.refusal(() => manager.post('/business/deletion'))).status).toBe(403);
    await shop.owner.post('/business/deletion');
    expect((await shop.refusal(() => manager.delete('/business/deletion'))).status).toBe(403);
    expect(await manager.all('/notifications')).toMatchObject([{ kind: 'deletion_requested' }]);
    expect(server.mail.sent.at(-1).to).toBe(shop.owner.email);
  });
});

describe("deleting one's own account", () => {
  test('the name and email go from every table, and the books stay', async () => {
    const shop = await openShop(server);
    const cashier = await shop.hire('Cashier');
    await shop.owner.patch(`/members/${cashier.memberId}`, { name: 'Weekend seller' });
    const sale = await shop.sell(await shop.addItem({ qty: 1 }), 1, { by: cashier });
    const balances = await shop.balances();

    await cashier.delete('/me');
    expect(await tablesHolding(shop, cashier.email)).toEqual([]);
    expect(await tablesHolding(shop, 'Weekend seller')).toEqual([]);
    await expect(cashier.get('/me')).rejects.toMatchObject({ status: 401 });
    expect(await shop.owner.get(`/sales/${sale.id}`)).toMatchObject({
      total: '10.00',
      sellerName: 'Former member',
    });
    expect(await shop.balances()).toEqual(balances);
    expect((await server.signIn(cashier.email)).tokens.business).toBeNull();
  });

  test('the last Owner is refused until there is another, who then holds the business', async () => {
    const shop = await openShop(server);
    expect((await shop.refusal(() => shop.owner.delete('/me'))).code).toBe('sole_owner');
    const heir = await shop.hire('Owner');
    await shop.owner.delete('/me');
    expect((await heir.get('/business')).ownerId).toBe(heir.userId);
  });
});
