import { shiftDay } from '@erp/core/calendar';
import { dec } from '@erp/core/money';
import { beforeEach, describe, expect, test } from 'vitest';
import { recordOpeningDebts } from '../domains/debts/opening';
import { sendDueReminders } from '../domains/debts/reminders';
import { perform } from '../domains/shared/context';
import { accepted, openShop, startServer, times, useServer } from './support';

const server = useServer();
let shop, owner, item, customer;

async function openAt(instant, timeZone = 'UTC') {
  server.clock.set(instant);
  shop = await openShop(server, { timeZone });
  owner = shop.owner;
  item = await shop.addItem({ qty: 100 });
  customer = await owner.post('/customers', { name: 'Quay Café' });
}

const lend = (qty, fields) =>
  shop.sell(item, qty, {
    payment: 'credit',
    customerId: customer.id,
    dueDate: '2031-03-10',
    ...fields,
  });
const pay = (sale, amount, fields) =>
  owner.post(`/sales/${sale.id}/payments`, { amount, ...fields });
const reverse = ({ id }) => owner.post(`/debt-payments/${id}/reverse`, { reason: 'A mistake' });
const giveBack = (sale, qty) =>
  owner.post('/returns', { saleId: sale.id, lines: [{ itemId: item.id, qty }] });
const read = (sale) => owner.get(`/sales/${sale.id}`);
const statement = (by = owner) => by.get(`/customers/${customer.id}/statement`);

async function bringDebts(count, dueDate) {
  const debt = { customerId: customer.id, amount: dec(5), dueDate };
  await perform(server.services, await owner.get('/me'), async (ctx) =>
    recordOpeningDebts(ctx, shop.main, Array(count).fill(debt)),
  );
}

async function remindersAt(instant, { reader = owner, servers = [server] } = {}) {
  server.clock.set(instant);
  await Promise.all(servers.map(({ services }) => sendDueReminders(services)));
  return (await reader.all('/notifications')).filter(({ kind }) => kind === 'payment_due');
}

describe('a debt', () => {
  beforeEach(() => openAt('2031-03-01T12:00:00Z'));

  test('is paid once its payments reach its total, and takes no more, even at once', async () => {
    const sale = await lend(10, { cashAmount: 10 });
    expect(await shop.refusal(() => pay(sale, '90.01'))).toMatchObject({
      status: 409,
      details: { owed: '90.00' },
    });
    expect(await shop.refusalCode(() => pay(sale, '0.001'))).toBe('too_many_decimals');
    expect(accepted(await times(5, () => pay(sale, 30, { method: 'card' })))).toHaveLength(3);
    expect(await read(sale)).toMatchObject({ status: 'paid', paidAmount: '100.00' });
    expect(await shop.balances()).toMatchObject({
      cash: '10.00',
      card_clearing: '90.00',
      receivable: '0.00',
    });
  });

  test('is not owed on a cash sale or a void one', async () => {
    const voided = await lend(1);
    await owner.post(`/sales/${voided.id}/void`, { reason: 'A mistake' });
    for (const sale of [voided, await shop.sell(item)]) {
      expect(await shop.refusalCode(() => pay(sale, 1))).toBe('nothing_owed');
    }
  });

  test('that is oldest is the first that a lump sum pays, and an opening one is oldest', async () => {
    const first = await lend(2, { dueDate: '2031-06-01' });
    const second = await lend(3, { branchId: shop.harbour });
    await bringDebts(1, '2031-01-01');
    const lumpSum = (amount, by = owner) =>
      by.post(`/customers/${customer.id}/payments`, { amount });
    const collector = await shop.hire('Accountant', [shop.harbour]);
    expect((await statement(collector)).balance).toBe('30.00');
    expect(await shop.refusalCode(() => lumpSum(31, collector))).toBe('exceeds_debt');

    expect((await lumpSum(35)).allocations).toMatchObject([
      { number: null, amount: '5.00' },
      { saleId: first.id, amount: '20.00' },
      { saleId: second.id, amount: '10.00' },
    ]);
    expect(await statement()).toMatchObject({ balance: '20.00', debts: [{ saleId: second.id }] });
    expect(await shop.balances()).toMatchObject({
      sales: '-50.00',
      opening_equity: '-5.00',
      cash: '35.00',
    });
  });

  test('is owed again when its payment or write-off is reversed, which happens once', async () => {
    const sale = await lend(10);
    const payment = await pay(sale, 30);
    const writeOff = await owner.post(`/sales/${sale.id}/write-off`, { reason: 'Moved away' });
    expect(await read(sale)).toMatchObject({ status: 'paid', writtenOff: '70.00' });
    expect(await shop.balances()).toMatchObject({ bad_debts: '70.00', receivable: '0.00' });

    expect(accepted(await times(3, () => reverse(payment)))).toHaveLength(1);
    await reverse(writeOff);
    expect(await read(sale)).toMatchObject({
      status: 'open',
      paidAmount: '0.00',
      writtenOff: '0.00',
    });
    expect(await shop.balances()).toMatchObject({
      bad_debts: '0.00',
      cash: '0.00',
      receivable: '100.00',
    });
  });

  test('paid in cash counts in the drawer, until the payment is reversed', async () => {
    const shift = await owner.post('/shifts', { branchId: shop.main, openingFloat: 50 });
    const sale = await lend(10);
    const inCash = await pay(sale, 30, { shiftId: shift.id });
    await pay(sale, 20, { shiftId: shift.id, method: 'card' });
    expect((await owner.get(`/shifts/${shift.id}`)).expected).toBe('80.00');
    await reverse(inCash);
    expect((await owner.get(`/shifts/${shift.id}`)).expected).toBe('50.00');
  });

  test('keeps a payment or write-off that a return has since used', async () => {
    const [paid, forgiven] = [await lend(10), await lend(10)];
    const [small, large] = [await pay(paid, 5), await pay(paid, 25)];
    const writeOff = await owner.post(`/sales/${forgiven.id}/write-off`, { reason: 'Moved away' });
    await giveBack(paid, 8);
    await giveBack(forgiven, 1);
    expect(await shop.refusalCode(() => reverse(large))).toBe('payment_returned');
    expect(await shop.refusalCode(() => reverse(writeOff))).toBe('payment_returned');
    await reverse(small);
    expect((await statement()).balance).toBe('5.00');
  });
});

describe('reminders', () => {
  beforeEach(() => openAt('2031-03-01T12:00:00Z'));

  test("go to the branch's collectors at the lead time and on the day, and never once paid", async () => {
    const reader = await shop.hire('Accountant');
    const others = [await shop.hire('Cashier'), await shop.hire('Accountant', [shop.harbour])];
    await pay(await lend(1), 10);
    await pay(await lend(3), 5);

    expect(await remindersAt('2031-03-06T23:58:00Z', { reader })).toEqual([]);
    expect(await remindersAt('2031-03-07T00:00:00Z', { reader })).toMatchObject([
      { link: `/customers/${customer.id}`, values: { customer: 'Quay Café', amount: '25.00' } },
    ]);
    expect(await remindersAt('2031-03-09T23:58:00Z', { reader })).toHaveLength(1);
    expect(await remindersAt('2031-03-10T00:00:00Z', { reader })).toHaveLength(2);
    expect(await remindersAt('2031-03-12T00:00:00Z', { reader })).toHaveLength(2);
    for (const other of others) expect(await other.all('/notifications')).toEqual([]);
  });

  test('are one where both dates coincide, and come from the scheduled jobs', async () => {
    await owner.patch('/business', { reminderLeadDays: 0 });
    await lend(1);
    expect(await remindersAt('2031-03-09T12:00:00Z')).toEqual([]);
    server.clock.advance({ days: 1 });
    await server.runJobs();
    expect(await remindersAt('2031-03-10T13:00:00Z', { servers: [] })).toHaveLength(1);
    expect(await remindersAt('2031-03-11T12:00:00Z')).toHaveLength(1);
  });

  test('fire once across two servers, a restart and three days of downtime', async () => {
    const startAnother = () => startServer({ engine: server.engine, clock: server.clock });
    await lend(1);
    await lend(2, { dueDate: '2031-03-12' });

    const second = await startAnother();
    expect(await remindersAt('2031-03-08T09:00:00Z', { servers: [server, second] })).toHaveLength(
      1,
    );
    await second.close();
    const restarted = await startAnother();
    expect(await remindersAt('2031-03-08T09:01:00Z', { servers: [restarted] })).toHaveLength(1);
    const sent = await remindersAt('2031-03-11T09:01:00Z', { servers: [server, restarted] });
    await restarted.close();
    expect(sent.map(({ values }) => `${values.amount} ${values.stage}`).sort()).toEqual([
      '10.00 due',
      '10.00 lead',
      '20.00 lead',
    ]);
  });

  test('all go out however many fall due, but none for a debt brought in overdue', async () => {
    await bringDebts(3, '2031-01-01');
    await bringDebts(250, '2031-03-02');
    expect(await remindersAt('2031-03-05T00:00:00Z')).toHaveLength(250);
  });
});

// The zone's clocks change between each start and its midnight.
test.each([
  ['America/Los_Angeles', '2031-03-31', '2031-03-08T12:00:00Z', '2031-04-01T07:00:00Z'],
  ['Europe/Berlin', '2030-03-31', '2030-03-25T12:00:00Z', '2030-03-31T22:00:00Z'],
  ['Europe/Berlin', '2032-10-31', '2032-10-25T12:00:00Z', '2032-10-31T23:00:00Z'],
  ['Pacific/Auckland', '2031-09-30', '2031-09-25T12:00:00Z', '2031-09-30T11:00:00Z'],
])('in %s, %s ends at local midnight, with no job run', async (zone, dueDate, start, midnight) => {
  await openAt(start, zone);
  await owner.patch('/business', { reminderLeadDays: 0 });
  const sale = await lend(1, { dueDate });
  await lend(1, { dueDate: shiftDay(dueDate, 1) });

  expect(await remindersAt(Date.parse(midnight) - 120_000)).toHaveLength(1);
  await shop.sell(item, 2);
  expect((await read(sale)).status).toBe('open');
  expect(await owner.get('/dashboard')).toMatchObject({
    todaySales: { total: '20.00' },
    overdueDebts: { total: '0.00', count: 0 },
    monthProfit: { income: '40.00' },
  });

  server.clock.set(midnight);
  await shop.sell(item, 5);
  expect((await read(sale)).status).toBe('overdue');
  expect(await owner.all('/customers', { overdue: true })).toMatchObject([{ balance: '20.00' }]);
  expect(await owner.get('/dashboard')).toMatchObject({
    todaySales: { total: '50.00' },
    overdueDebts: { total: '10.00', count: 1 },
    monthProfit: { income: '50.00' },
  });
  expect(await remindersAt(midnight)).toHaveLength(2);
});

test('a sale lists its own payments, and the lump sums that met it', async () => {
  await openAt('2031-03-01T10:00:00Z');
  const [older, newer] = [await lend(1), await lend(1)];
  await pay(older, 4);
  await owner.post(`/customers/${customer.id}/payments`, { amount: 9 });
  const amountsOf = async ({ id }) =>
    (await owner.all(`/sales/${id}/payments`)).map(({ amount }) => amount).sort();
  expect(await amountsOf(older)).toEqual(['4.00', '9.00']);
  expect(await amountsOf(newer)).toEqual(['9.00']);
});

test('an overdue sale is exported as overdue', async () => {
  await openAt('2031-03-01T10:00:00Z');
  await lend(1);
  server.clock.set('2031-03-11T10:00:00Z');
  for (const list of ['sales', 'sale-lines'])
    expect(String(await owner.get(`/exports/${list}`, { format: 'csv' }))).toContain('overdue');
});

test('what a card paid of a debt is refunded to the card, not from the drawer', async () => {
  await openAt('2031-03-01T10:00:00Z');
  const sale = await lend(2);
  await reverse(await pay(sale, 5, { method: 'card' }));
  await pay(sale, 12, { method: 'card' });
  await pay(sale, 8);
  expect(await giveBack(sale, 1)).toMatchObject({ cardAmount: '10.00', cashAmount: '0.00' });
  expect(await giveBack(sale, 1)).toMatchObject({ cardAmount: '2.00', cashAmount: '8.00' });
});
