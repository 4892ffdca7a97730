import { randomUUID } from 'node:crypto';
import { dec, sum } from '@erp/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { receiptOf } from '../../../mobile/services/till/receipt';
import { findBreaches } from '../../verify';
import { openShop, useServer } from '../support';
import { Device, mishaps, throughNetworks } from '../support/device';

const SEED = Number(process.env.SEED ?? 7);
const STEPS_A_TILL = 40;
const OPENING_STOCK = 1000;

const server = useServer({ around: throughNetworks });

const weather = { ...mishaps, late: (serve) => setTimeout(serve, 120) };
const mishapName = fc.option(fc.constantFrom(...Object.keys(weather)), { freq: 2, nil: undefined });
const percentOff = fc.option(
  fc.integer({ min: 1, max: 50 }).map((value) => ({ kind: 'percent', value: String(value) })),
  { nil: undefined },
);
const step = fc.record({
  before: fc.constantFrom(
    'nothing',
    'sync',
    'sync',
    'restart',
    'expireTokens',
    'goOffline',
    'goOnline',
  ),
  dies: fc.constantFrom(false, false, false, true),
  lines: fc.array(
    fc.record({ item: fc.nat(2), qty: fc.constantFrom('1', '2', '0.375'), discount: percentOff }),
    { minLength: 1, maxLength: 4 },
  ),
  discount: percentOff,
  payment: fc.constantFrom(
    { payment: 'cash', tendered: '500' },
    { payment: 'card', cashAmount: '0.05' },
    { payment: 'credit', dueDate: '2999-01-01' },
  ),
});

async function sync(device) {
  do await device.reconnect();
  while (device.till.queue.hasBacklog());
}

const events = {
  nothing: () => {},
  sync,
  restart: (device) => device.start(),
  expireTokens: () => server.clock.advance({ minutes: 120 }),
  goOffline: (device) => (device.online = false),
  goOnline: (device) => (device.online = true),
};

/** Kills the app while its sale is on the wire. The receipt is the one shown after the restart. */
async function payAndDie(device, payment) {
  const { network } = device;
  await new Promise((resolve) => {
    device.network = (request) => {
      if (request.url === '/api/sales') resolve(device.kill());
      return network(request);
    };
    void device.pay(payment);
  });
  device.network = network;
  const { lastSold, showsReceipt } = device.counter;
  await device.start();
  return receiptOf(showsReceipt ? lastSold : device.counter.lastSold, 2);
}

test('three tills on bad networks make exactly one sale for each receipt', async () => {
  const shop = await openShop(server);
  const items = [];
  for (const [price, taxRate] of [
    [9.99, 0],
    [3.35, 15],
    [12.5, 7.5],
  ]) {
    items.push(await shop.addItem({ price, taxRate, qty: OPENING_STOCK }));
    await shop.receive(items.at(-1), OPENING_STOCK, { branchId: shop.harbour });
  }
  const receipts = [];
  const suffered = new Set();

  async function openTill(branchId, index) {
    const seller = await shop.hire(['pos.sell', 'pos.discount'], [branchId]);
    const device = await Device.of(shop, seller, { shortWaitMs: 80, abandonedMs: 100 });
    const forecast = fc.sample(mishapName, { seed: SEED + index, numRuns: 500, unbiased: true });
    device.network = ({ url }) => {
      const name = forecast.pop();
      suffered.add(url === '/api/auth/refresh' ? 'expiredToken' : url === '/api/sales' && name);
      return weather[name];
    };
    return { device, branchId, sellerId: seller.userId };
  }

  async function trade({ device, branchId, sellerId }, index) {
    for (const { before, dies, lines, discount, payment } of fc.sample(step, {
      seed: SEED + index,
      numRuns: STEPS_A_TILL,
      unbiased: true,
    })) {
      await events[before](device);
      const customer = payment.dueDate && { id: randomUUID(), name: 'Walk-in' };
      if (customer) await device.till.addCustomer(customer, device.profile.member);
      for (const { item, ...line } of lines) device.ringUp(items[item], line);
      device.till.counter.change((cart) => ({ ...cart, discount, customer }));

      const killed = dies && device.online && device.entries.length === 0;
      if (killed) suffered.add('killed');
      const { id, total, tax, cashAmount } = await (killed
        ? payAndDie(device, payment)
        : device.pay(payment));
      receipts.push({ id, total, tax, cashAmount, branchId, sellerId });
    }
    await sync(device);
    expect(device.entries).toEqual([]);
  }

  const tills = await Promise.all([shop.main, shop.main, shop.harbour].map(openTill));
  await Promise.all(tills.map(trade));

  expect([...suffered]).toEqual(
    expect.arrayContaining([...Object.keys(weather), 'expiredToken', 'killed']),
  );
  const byId = (a, b) => a.id.localeCompare(b.id);
  const sales = await shop.owner.all('/sales');
  expect(sales).toHaveLength(3 * STEPS_A_TILL);
  expect(sales.sort(byId)).toMatchObject(receipts.sort(byId));
  for (const item of items) {
    const sold = sum(
      sales
        .flatMap(({ lines }) => lines)
        .filter(({ itemId }) => itemId === item.id)
        .map(({ qty }) => qty),
    );
    const left = sum([await shop.qty(item), await shop.qty(item, shop.harbour)]);
    expect(left).toEqual(dec(2 * OPENING_STOCK).minus(sold));
  }
  expect(await findBreaches(server.engine)).toEqual([]);
});
