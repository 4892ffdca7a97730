import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accepted, times } from '../support';

const SALES_REMEMBERED = 60;

function fillCart({ roll, items, customerId, now }, { branchId }) {
  const picked = new Set(Array.from({ length: roll.int(1, 4) }, () => roll.pick(items)));
  const lines = [...picked].map((item) => ({ item, qty: roll.int(1, 3), price: item.price }));
  const dueDate = new Date(Date.parse(now()) + 9 * 86_400_000).toISOString().slice(0, 10);
  return {
    id: randomUUID(),
    branchId,
    lines,
    payment: roll.pick(['cash', 'cash', 'card', 'credit']),
    customerId,
    dueDate,
  };
}

const bodyOf = ({ money }, cart) => ({
  ...cart,
  lines: cart.lines.map(({ item, qty, price }) => ({ itemId: item.id, qty, price: money(price) })),
});

async function send(world, cashier, cart, due) {
  const reply = await world.post(cashier, '/sales', bodyOf(world, cart), due);
  if (!reply) return;
  const sale = world.model.sell(cart);
  expect([reply.number, reply.total]).toEqual([sale.number, world.money(sale.total)]);
  world.sales = [...world.sales.slice(-SALES_REMEMBERED), sale];
}

export function sell(world, till) {
  const cart = fillCart(world, till);
  return send(world, till.cashier, cart, world.model.has(till.branchId, cart.lines));
}

export function sellOffline(world, till) {
  till.queue.push({ ...fillCart(world, till), queuedAt: world.now() });
}

export async function sync(world, till) {
  for (const cart of till.queue.splice(0)) await send(world, till.cashier, cart, true);
}

/** More buyers at once than the shelf may serve. */
export async function race(world, till) {
  const {
    lines: [line],
    ...rest
  } = fillCart(world, till);
  const cart = { ...rest, lines: [line] };
  const served = Math.min(
    5,
    Math.floor(Math.max(0, world.model.shelf(line.item, till.branchId).qty) / line.qty),
  );
  const sold = accepted(
    await times(5, () => till.cashier.post('/sales', { ...bodyOf(world, cart), id: randomUUID() })),
  );
  expect(sold).toHaveLength(served);
  sold.forEach(() => world.model.sell(cart));
}

export async function takeBack({ roll, sales, model, money, post }, { cashier, branchId }) {
  const sale = roll.pick(sales);
  if (!sale) return;
  const [line, qty] = [roll.pick(sale.lines), roll.int(1, 2)];
  const body = { saleId: sale.id, branchId, lines: [{ itemId: line.item.id, qty }] };
  for (let visits = roll.int(1, 3); visits > 0; visits--) {
    const reply = await post(cashier, '/returns', body, qty <= line.left.qty);
    if (reply) expect(reply.amount).toBe(money(model.takeBack(sale, line, qty, branchId)));
  }
}

export async function voidSale({ roll, sales, model, owner, post }) {
  const sale = roll.pick(sales);
  if (!sale || !(await post(owner, `/sales/${sale.id}/void`, { reason: 'Mistake' }, !sale.touched)))
    return;
  for (const line of sale.lines) model.takeBack(sale, line, line.qty, sale.branchId);
}

export async function settleDebt({ roll, sales, model, money, owner, post }) {
  const sale = roll.pick(sales.filter(({ owed }) => owed > 0));
  if (!sale) return;
  const amount = roll.pick([roll.int(1, sale.owed), sale.owed, sale.owed + 1]);
  const [route, account, more] = roll.oneIn(4)
    ? ['write-off', 'bad_debts', { reason: 'Gone' }]
    : ['payments', 'cash', {}];
  if (
    await post(
      owner,
      `/sales/${sale.id}/${route}`,
      { amount: money(amount), ...more },
      amount <= sale.owed,
    )
  )
    model.settle(sale, amount, account);
}

export async function sendNonsense(world, till) {
  const body = bodyOf(world, fillCart(world, till));
  const [fault, status] = world.roll.pick([
    [{ lines: [{ ...body.lines[0], qty: 0 }] }, 400],
    [{ discount: world.money(1) }, 403],
    [{ branchId: world.shop.main }, 403],
    [{ lines: [...body.lines, { itemId: randomUUID(), qty: 1 }] }, 404],
  ]);
  await expect(till.cashier.post('/sales', { ...body, ...fault })).rejects.toMatchObject({
    status,
  });
}
