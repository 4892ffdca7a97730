import { once } from 'node:events';
import { get } from 'node:http';
import { expect, test } from 'vitest';
import { admit, MAX_IN_FLIGHT } from '../../http/in-flight';
import { openShop, times, useServer } from '../support';

const server = useServer();

test("a business's flood of calls does not hold up another's sale", async () => {
  const [busy, quiet] = [await openShop(server), await openShop(server)];
  const item = await quiet.addItem({ qty: 1 });
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  const flood = times(MAX_IN_FLIGHT, () =>
    admit(busy.business.id, (takeTurn) => takeTurn(() => stuck)),
  );

  await expect(busy.owner.get('/items')).rejects.toMatchObject({ status: 429 });
  expect(await quiet.sell(item)).toMatchObject({ number: 1 });
  release();
  await flood;
  expect(await busy.owner.all('/items')).toEqual([]);
});

test('a device that stops reading its event stream is cut off, and no other', async () => {
  const shop = await openShop(server);
  const [deaf, heard] = [await shop.hire('Cashier'), await shop.owner.listen()];
  const [stream] = await once(
    get(`${server.url}/api/events`, { headers: { authorization: `Bearer ${deaf.tokens.token}` } }),
    'response',
  );

  const bulky = {
    topic: 'stock',
    levels: Array(40).fill({ itemId: shop.main, branchId: shop.main, qty: '1', version: 1 }),
  };
  for (let sent = 0; sent < 5000; sent++) {
    server.events.publish({
      businessId: shop.business.id,
      event: bulky,
      audience: { userIds: [deaf.userId] },
    });
    await new Promise(setImmediate);
  }
  await expect(once(stream.resume(), 'end')).rejects.toThrow('aborted');
  await shop.addItem();
  await expect.poll(() => heard.at(-1).topic).toBe('items');
});
