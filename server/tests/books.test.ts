import { beforeEach, describe, expect, test } from 'vitest';
import { accepted, openShop, times, useServer } from './support';

const server = useServer();
const MARCH = { from: '2031-03-01', to: '2031-03-31' };
let shop, owner, chart;

beforeEach(async () => {
  server.clock.set('2031-03-15T12:00:00Z');
  shop = await openShop(server);
  owner = shop.owner;
  chart = Object.fromEntries((await owner.all('/accounts')).map((row) => [row.purpose, row]));
});

const linesOf = (debit, credit = debit, account = chart.general_expenses) => [
  { accountId: account.id, debit, credit: 0 },
  { accountId: chart.bank.id, debit: 0, credit },
];
const draft = ({ by = owner, ...fields } = {}) =>
  by.post('/journals', { date: '2031-03-10', memo: 'Rent', lines: linesOf(100), ...fields });
const post = async (fields) => owner.post(`/journals/${(await draft(fields)).id}/post`);
const addAccount = (code, fields) =>
  owner.post('/accounts', { code, name: `Account ${code}`, type: 'expense', ...fields });
const profitOf = (query, by = owner) => by.get('/reports/profit-loss', { ...MARCH, ...query });

describe('accounts', () => {
  test("a child has its parent's type, and a code is used once", async () => {
    const parentId = (await addAccount('6a')).id;
    expect(await shop.refusalCode(() => addAccount('61', { parentId, type: 'asset' }))).toBe(
      'account_type_differs',
    );
    expect(await shop.refusalCode(() => addAccount('٦A'))).toBe('account_code_taken');
    await addAccount('61', { parentId });
    expect(
      await shop.refusalCode(() => owner.patch(`/accounts/${parentId}`, { type: 'asset' })),
    ).toBe('account_in_use');
  });

  test('no move makes a cycle, not even two at once', async () => {
    const [a, b] = [await addAccount('6'), await addAccount('7')];
    const c = await addAccount('71', { parentId: b.id });
    const move = (child, parent) => owner.patch(`/accounts/${child.id}`, { parentId: parent.id });
    expect(await shop.refusalCode(() => move(a, a))).toBe('account_cycle');
    expect(accepted(await Promise.allSettled([move(a, c), move(b, a)]))).toHaveLength(1);
  });

  test('a system account can be renamed, but not deleted or retyped', async () => {
    const path = `/accounts/${chart.sales.id}`;
    expect(await shop.refusalCode(() => owner.delete(path))).toBe('system_account');
    expect(await shop.refusalCode(() => owner.patch(path, { type: 'asset', parentId: null }))).toBe(
      'system_account',
    );
    await owner.patch(path, { name: 'Turnover', code: '7000' });
    await shop.sell(await shop.addItem({ qty: 1 }));
    expect(await owner.get(path)).toMatchObject({ name: 'Turnover', balance: '-10.00' });
  });

  test('an account with entries keeps its type and cannot be deleted', async () => {
    const rent = await addAccount('6');
    await post({ lines: linesOf(5, 5, rent) });
    expect(await shop.refusalCode(() => owner.delete(`/accounts/${rent.id}`))).toBe(
      'account_in_use',
    );
    expect(
      await shop.refusalCode(() => owner.patch(`/accounts/${rent.id}`, { type: 'asset' })),
    ).toBe('account_in_use');
  });

  test('entries are listed by account and by cost center, a page at a time', async () => {
    const van = await owner.post('/cost-centers', { name: 'Van' });
    const [debit, credit] = linesOf(7, 14);
    await post({ lines: [{ ...debit, costCenterId: van.id }, debit, credit] });
    await post({ date: '2031-02-28' });
    const path = `/accounts/${debit.accountId}/entries`;
    expect((await owner.all(path, { limit: 1 })).map((row) => row.debit)).toEqual([
      '7.00',
      '7.00',
      '100.00',
    ]);
    expect(await owner.all(path, MARCH)).toHaveLength(2);
    expect(await owner.all(`/cost-centers/${van.id}/entries`)).toMatchObject([
      { debit: '7.00', costCenterName: 'Van', accountName: 'General expenses' },
    ]);
  });
});

describe('a manual journal', () => {
  test('posts only when it balances above zero, and counts only once posted', async () => {
    const { id } = await draft({ lines: linesOf(100, 90) });
    const postIt = () => owner.post(`/journals/${id}/post`);
    expect(await shop.refusal(postIt)).toMatchObject({
      status: 409,
      details: { difference: '10.00' },
    });
    await owner.patch(`/journals/${id}`, { lines: linesOf(0) });
    expect(await shop.refusalCode(postIt)).toBe('journal_empty');

    await owner.patch(`/journals/${id}`, { lines: linesOf(100) });
    expect((await profitOf()).expenses).toBe('0.00');
    expect(accepted(await times(4, postIt))).toMatchObject([{ id, status: 'posted' }]);
    expect((await profitOf()).expenses).toBe('100.00');
  });

  test('is refused a control account, a line on both sides and part of a cent', async () => {
    for (const purpose of ['receivable', 'inventory', 'employee_loans']) {
      expect(await shop.refusalCode(() => draft({ lines: linesOf(1, 1, chart[purpose]) }))).toBe(
        'control_account',
      );
    }
    for (const line of [{ debit: 1, credit: 1 }, { debit: '0.001' }, { debit: 'ten' }]) {
      const lines = [{ accountId: chart.bank.id, ...line }];
      expect((await shop.refusal(() => draft({ lines }))).status).toBe(400);
    }
  });

  test('is never edited once posted, and is reversed once', async () => {
    const path = `/journals/${(await post()).id}`;
    expect(await shop.refusalCode(() => owner.patch(path, { memo: 'Other' }))).toBe(
      'journal_posted',
    );
    expect(await shop.refusalCode(() => owner.delete(path))).toBe('journal_posted');
    expect(
      await shop.refusalCode(() => owner.post(`${path}/reverse`, { date: '2031-03-09' })),
    ).toBe('reversal_too_early');

    const reversals = accepted(await times(4, () => owner.post(`${path}/reverse`)));
    expect(reversals).toMatchObject([{ date: '2031-03-15' }]);
    expect((await owner.get(path)).reversedBy).toBe(reversals[0].id);
    expect(await shop.refusalCode(() => owner.post(`/journals/${reversals[0].id}/reverse`))).toBe(
      'journal_is_reversal',
    );
    expect(await shop.balances()).toMatchObject({ bank: '0.00', general_expenses: '0.00' });
  });

  test('is the only kind reversed by hand: an automatic one names its document', async () => {
    const sale = await shop.sell(await shop.addItem({ qty: 1 }));
    const [journal] = await owner.all('/journals');
    expect(journal).toMatchObject({ source: 'sale', sourceId: sale.id });
    expect(await shop.refusalCode(() => owner.post(`/journals/${journal.id}/reverse`))).toBe(
      'automatic_journal',
    );
  });

  test("keeps a branch's accountant to that branch's lines", async () => {
    const by = await shop.hire('Accountant', [shop.harbour]);
    const [debit, credit] = linesOf(9);
    const general = await post();
    const shared = await post({
      branchId: shop.main,
      lines: [{ ...debit, branchId: shop.harbour }, credit],
    });
    const theirs = await draft({ by });

    expect(await by.all('/journals')).toMatchObject([
      { id: theirs.id, lines: [{ branchId: shop.harbour }, { branchId: shop.harbour }] },
      { id: shared.id, lines: [{ debit: '9.00' }] },
    ]);
    expect(await shop.refusalCode(() => by.get(`/journals/${general.id}`))).toBe(
      'no_branch_access',
    );
    expect(await shop.refusalCode(() => by.post(`/journals/${shared.id}/reverse`))).toBe(
      'no_branch_access',
    );
  });
});

describe('reports', () => {
  async function trade() {
    const item = await shop.addItem({ taxRate: 10 });
    await shop.receive(item, 10, { tax: 2 });
    const lines = [{ itemId: item.id, qty: 1 }];
    await owner.post('/stock/transfer', {
      fromBranchId: shop.main,
      toBranchId: shop.harbour,
      lines,
    });
    await shop.sell(item, 1, { branchId: shop.harbour });
    await owner.post('/returns', { saleId: (await shop.sell(item, 5)).id, lines });
    await post({ lines: linesOf(3) });
  }

  test("the branches' profits and the lines of no branch add up to the business's", async () => {
    await trade();
    const whole = await profitOf();
    expect(whole).toMatchObject({ income: '50.00', expenses: '33.00', profit: '17.00' });
    expect(whole.lines.map(({ amount }) => amount)).toEqual(['50.00', '30.00', '3.00']);
    expect(whole.series.filter(({ profit }) => profit !== '0.00')).toMatchObject([
      { period: '2031-03-10', profit: '-3.00' },
      { period: '2031-03-15', profit: '20.00' },
    ]);
    expect((await profitOf({ branchId: shop.main })).profit).toBe('16.00');
    expect((await profitOf({}, await shop.hire('Accountant', [shop.harbour]))).profit).toBe('4.00');
    expect((await owner.get('/dashboard')).monthProfit.profit).toBe('17.00');
    expect((await owner.get('/dashboard', { branchId: shop.main })).monthProfit.profit).toBe(
      '16.00',
    );
  });

  test('the chart goes by day, month or year, and a range runs forwards', async () => {
    const periods = async (from, to) =>
      (await profitOf({ from, to })).series.map(({ period }) => period);
    expect(await periods('2032-02-28', '2032-03-01')).toEqual([
      '2032-02-28',
      '2032-02-29',
      '2032-03-01',
    ]);
    expect(await periods('2030-11-30', '2031-02-01')).toEqual([
      '2030-11',
      '2030-12',
      '2031-01',
      '2031-02',
    ]);
    expect(await periods('1900-01-01', '2999-12-31')).toHaveLength(1100);
    expect((await shop.refusal(() => periods('2031-03-02', '2031-03-01'))).status).toBe(400);
  });

  test('the trial balance balances, and the valuation equals its inventory line', async () => {
    await trade();
    const trial = await owner.get('/reports/trial-balance');
    expect(trial).toMatchObject({ debit: '120.00', credit: '120.00' });
    expect(trial.lines.find(({ name }) => name === 'Inventory').debit).toBe('30.00');
    expect((await owner.get('/reports/trial-balance', { to: '2031-03-14' })).debit).toBe('3.00');
    expect(await owner.get('/reports/stock-valuation')).toEqual({ total: '30.00', itemCount: 1 });
    expect((await owner.get('/reports/stock-valuation', { branchId: shop.harbour })).total).toBe(
      '0.00',
    );
    expect(await owner.all('/reports/stock-valuation/items')).toMatchObject([
      { qty: '5', value: '30.00' },
    ]);
  });

  test('tax is charged, refunded and paid, and settling it is no refund', async () => {
    await trade();
    await post({ lines: linesOf(3, 3, chart.output_tax) });
    expect(await owner.get('/reports/tax', MARCH)).toEqual({
      charged: '6.00',
      refunded: '1.00',
      paid: '2.00',
      due: '3.00',
      adjusted: '-3.00',
    });
  });

  test('each figure goes only to those who may see it', async () => {
    await trade();
    const [cashier, reader] = [await shop.hire('Cashier'), await shop.hire(['reports.view'])];
    for (const member of [cashier, await shop.hire('Storekeeper')]) {
      const { overdueDebts, monthProfit } = await member.get('/dashboard');
      expect([overdueDebts, monthProfit]).toEqual([undefined, undefined]);
      expect(await shop.refusalCode(() => profitOf({}, member))).toBe('no_access');
    }
    expect(await reader.get('/dashboard')).not.toHaveProperty('monthProfit');
    const seen = await profitOf({}, reader);
    expect(seen).toMatchObject({ income: '40.00', lines: [{ name: 'Sales' }] });
    expect(JSON.stringify(seen)).not.toMatch(/expense|profit/);
    for (const { id } of [chart.cogs, chart.inventory]) {
      expect(await shop.refusalCode(() => reader.get(`/accounts/${id}/entries`))).toBe('no_access');
    }
  });
});
