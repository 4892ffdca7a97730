import { describe, expect, test } from 'vitest';
import { withConnection } from '../../db/engines/driver';
import { items } from '../../db/schema';
import { transactIn } from '../../db/transaction';
import { Client, openShop } from '../support';
import { testServerUrl } from '../support/engine';
import { asSuperuser, postgresPlace, processAt, serverAt } from '../support/installation';
import { runCommand } from '../support/process';

const patiently = { timeout: 20_000 };

describe.runIf(testServerUrl)('PostgreSQL', () => {
  test("row security binds the database's own owner", async () => {
    const server = await serverAt(await postgresPlace());
    const [shop, rival] = [await openShop(server), await openShop(server)];
    const [{ id }] = [await shop.addItem(), await rival.addItem()];
    const unfiltered = ({ db }) => db.select({ id: items.id }).from(items);
    expect(await transactIn(server.engine, shop.business.id, unfiltered)).toEqual([{ id }]);
    expect((await server.engine.pool.query('select id from items')).rows).toEqual([]);
  });

  test('two processes migrate once, pass on sales, share limits, and send a reminder once', async () => {
    const env = await postgresPlace();
    const startBoth = () => Promise.all([processAt(env), processAt(env)]);
    const [one, other] = await startBoth();
    const shop = await openShop(one);
    const item = await shop.addItem({ qty: 10 });
    const events = await new Client(other, shop.owner.tokens).listen();

    const customer = await shop.owner.post('/customers', { name: 'Regular' });
    const dueDate = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
    await shop.sell(item, 1, { payment: 'credit', customerId: customer.id, dueDate });
    await expect
      .poll(() => events.flatMap(({ levels = [] }) => levels), patiently)
      .toContainEqual(expect.objectContaining({ itemId: item.id, qty: '9' }));

    const { email } = shop.owner;
    const code = await one.codeFor(email);
    for (const [n, tried] of [...Array(5).fill('wrong!'), code].entries()) {
      const client = new Client([one, other][n % 2]);
      await expect(client.post('/auth/verify', { email, code: tried })).rejects.toMatchObject({
        status: 401,
      });
    }

    // Jobs run at start-up, so two more processes race for the reminder.
    const racers = await startBoth();
    const reminders = async () =>
      (await shop.owner.all('/notifications')).filter(({ kind }) => kind === 'payment_due');
    await expect.poll(reminders, patiently).not.toEqual([]);
    expect(await Promise.all(racers.map((racer) => racer.stop()))).toEqual([0, 0]);
    expect(await reminders()).toHaveLength(1);
  });

  test('a server whose connections are cut recovers, and tells its devices to catch up', async () => {
    const env = await postgresPlace();
    const shop = await openShop(await processAt(env));
    const item = await shop.addItem({ qty: 2 });
    const events = await shop.owner.listen();
    const { username } = new URL(env.DATABASE_URL);
    await asSuperuser(
      `select pg_terminate_backend(pid) from pg_stat_activity where usename = '${username}'`,
    );
    await expect
      .poll(() => events.filter(({ topic }) => topic === 'catch-up'), patiently)
      .toHaveLength(2);
    expect((await shop.sell(item)).number).toBe(1);
  });

  test('data from a newer release is refused in plain words', async () => {
    const env = await postgresPlace();
    await serverAt(env);
    await withConnection({ connectionString: env.DATABASE_URL }, (client) =>
      client.query(
        `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 1e14)`,
      ),
    );
    expect(await runCommand([], env)).toEqual({
      status: 1,
      output: expect.stringMatching(/^This database was written by a newer release.*\n$/),
    });
  });
});
