import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { openShop } from '../support';
import { dice } from './dice';
import { Model } from './model';

/** A business whose three newest branches, with a till each, are followed by the model. */
export async function openWorld(server, seed, details) {
  const shop = await openShop(server, details);
  const { owner, business } = shop;
  const roll = dice(seed);
  const money = (minor) => (minor / 10 ** business.decimals + 0).toFixed(business.decimals);

  const tills = [];
  for (const name of ['North', 'South', 'East']) {
    const { id: branchId } = await owner.post('/branches', { name });
    tills.push({ branchId, cashier: await shop.hire('Cashier', [branchId]), queue: [] });
  }
  const branchIds = tills.map(({ branchId }) => branchId);
  const auditor = await shop.hire(
    ['acct.post', 'cost.view', 'stock.view', 'stock.move', 'hr.salary'],
    branchIds,
  );

  const items = [];
  while (items.length < 12) {
    const item = {
      price: roll.int(50, 9000),
      taxRate: roll.pick([0, 5, 21]),
      level: roll.int(0, 8),
    };
    const { id } = await shop.addItem({
      price: money(item.price),
      taxRate: item.taxRate,
      reorderLevel: item.level,
    });
    items.push({ ...item, id });
  }
  await owner.put(`/items/${items[0].id}/bom`, { lines: [{ rawItemId: items[1].id, qtyPer: 2 }] });

  const worker = { salary: roll.int(100_000, 400_000), loans: [] };
  const hired = {
    branchId: branchIds[0],
    name: 'Packer',
    salary: money(worker.salary),
    hireDate: '2026-01-01',
  };
  worker.id = (await owner.post('/employees', hired)).id;

  const model = new Model();
  return {
    shop,
    owner,
    roll,
    money,
    tills,
    branchIds,
    items,
    worker,
    model,
    sales: [],
    customerId: (await owner.post('/customers', { name: 'Regular' })).id,
    now: () => server.clock.now().toISOString(),

    /** Posts, at times twice at once, and returns the reply if the call was `due` to be accepted. */
    async post(client, path, given, due = true) {
      const body = { id: randomUUID(), ...given };
      const copies = Array.from({ length: roll.oneIn(8) ? 2 : 1 }, () => client.post(path, body));
      const outcomes = await Promise.allSettled(copies);
      for (const { reason, value } of outcomes) {
        expect(reason?.status, `${path} ${JSON.stringify(body)} ${reason}`).toBe(
          due ? undefined : 409,
        );
        expect(value).toEqual(outcomes[0].value);
      }
      return outcomes[0].value;
    },

    async compare() {
      const balances = Object.fromEntries(
        (await auditor.all('/accounts')).map((row) => [row.purpose, row.balance]),
      );
      for (const [purpose, minor] of Object.entries(model.books))
        expect(balances[purpose], purpose).toBe(money(minor));

      const [levels, alerts] = [await auditor.all('/stock'), await auditor.all('/alerts')];
      for (const [key, shelf] of model.shelves) {
        const here = ({ itemId, branchId }) => key === `${itemId} ${branchId}`;
        const { qty = 0, lowAlerted = false } = levels.find(here) ?? {};
        expect({ qty: Number(qty), low: lowAlerted, alerts: alerts.filter(here).length }).toEqual(
          shelf,
        );
      }
    },
  };
}
