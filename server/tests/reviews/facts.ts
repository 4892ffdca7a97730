import { expect, test } from 'vitest';
import { finish } from '../support/review-team';

const APRIL = { from: '2026-04-01', to: '2026-04-30' };
const metricsOf = (viewer, { employeeId }, range = APRIL) =>
  viewer.get(`/employees/${employeeId}/metrics`, range);
const netSalesIn = ({ facts }) => facts.find(({ measure }) => measure === 'netSales');

export function factTests() {
  test('the measures follow from the till, the drawer and the attendance sheet', async ({
    shop,
    hr,
    manager,
    cashier,
  }) => {
    const { owner, main: branchId } = shop;
    const item = await shop.addItem({ qty: 100, taxRate: 10 });
    const shift = await cashier.post('/shifts', { branchId, openingFloat: 50 });
    await cashier.post(`/shifts/${shift.id}/close`, { counted: 47 });
    const over = await cashier.post('/shifts', { branchId, openingFloat: 50 });
    await owner.post(`/shifts/${over.id}/close`, { counted: 53 });

    const queuedAt = shop.server.clock.now().toISOString();
    await shop.sell(item, 4, { by: cashier, discount: 10, queuedAt });
    const returned = await shop.sell(item, 5, { by: cashier });
    await owner.post('/returns', {
      saleId: returned.id,
      branchId: shop.harbour,
      lines: [{ itemId: item.id, qty: 2 }],
    });
    await owner.post(`/sales/${(await shop.sell(item, 1, { by: cashier })).id}/void`, {
      reason: 'Slip',
    });
    for (const [index, status] of ['present', 'present', 'late', 'absent', 'leave'].entries()) {
      await hr.put('/attendance', {
        branchId,
        date: `2026-04-0${index + 1}`,
        entries: [{ employeeId: cashier.employeeId, status }],
      });
    }

    expect(await metricsOf(manager, cashier)).toMatchObject({
      netSales: '60.00',
      saleCount: 2,
      salesPerDay: '20.00',
      averageBasket: '40.00',
      returnRate: '25.0',
      voidRate: '33.3',
      discountRate: '10.0',
      cashDifference: '3.00',
      attendanceRate: '75.0',
      latenessRate: '33.3',
    });
    expect((await shop.balances()).sales).toBe('-60.00');
  });

  test('what does not apply to a job is left out', async ({ shop, hr, manager }) => {
    const entries = [{ employeeId: manager.employeeId, status: 'present' }];
    await hr.put('/attendance', { branchId: shop.main, date: '2026-04-01', entries });
    const metrics = await metricsOf(hr, manager);
    expect(metrics.facts.map(({ measure }) => measure)).toEqual(['attendanceRate', 'latenessRate']);
    expect(metrics).not.toHaveProperty('netSales');
  });

  test('a fact stands beside the period before and the branch, without exposing a colleague', async ({
    server,
    shop,
    hr,
    cashier,
    recruit,
  }) => {
    const item = await shop.addItem({ qty: 100 });
    server.clock.set('2026-03-31T23:50:00Z');
    await shop.sell(item, 1, { by: cashier });
    server.clock.set('2026-04-01T00:10:00Z');
    await shop.sell(item, 2, { by: cashier });
    const second = await recruit('Second', 'Cashier');
    await shop.sell(item, 5, { by: second });

    expect(netSalesIn(await metricsOf(hr, cashier))).toMatchObject({
      value: '20.00',
      previous: '10.00',
      median: '35.00',
    });
    expect(netSalesIn(await metricsOf(cashier, cashier)).median).toBeNull();
    await expect(metricsOf(second, cashier)).rejects.toMatchObject({ status: 403 });
    await shop.sell(item, 9, { by: await recruit('Third', 'Cashier') });
    expect(netSalesIn(await metricsOf(cashier, cashier)).median).toBe('50.00');
    await expect(metricsOf(hr, cashier, { from: APRIL.to, to: APRIL.from })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('facts never set the score, and freeze when the review is shared', async ({
    shop,
    manager,
    cashier,
    draft,
  }) => {
    const item = await shop.addItem({ qty: 100 });
    const review = await draft({ period: '2026-04' });
    await finish(manager, review);
    await shop.sell(item, 2, { by: cashier });
    expect((await manager.post(`${review}/share`)).weightedScore).toBe('3.60');
    await shop.sell(item, 3, { by: cashier });
    expect(netSalesIn(await cashier.get(`${review}/facts`)).value).toBe('20.00');
    expect((await metricsOf(manager, cashier)).netSales).toBe('50.00');
  });

  test('a goal on a fact fills itself in, and its owner records only the others', async ({
    shop,
    manager,
    cashier,
  }) => {
    const set = (fields) =>
      manager.post('/goals', { employeeId: cashier.employeeId, title: 'Aim', ...fields });
    const measured = await set({ measure: 'netSales', target: 200, dueDate: '2026-05-31' });
    const counted = await set({ target: 2, dueDate: '2026-04-30' });
    await shop.sell(await shop.addItem({ qty: 9 }), 5, { by: cashier });
    await cashier.patch(`/goals/${counted.id}`, { current: 2 });
    expect(await cashier.all('/me/goals')).toMatchObject([
      { current: '50.00', percent: 25, status: 'open' },
      { current: '2', percent: 100, status: 'reached' },
    ]);
    expect(
      (await shop.refusal(() => cashier.patch(`/goals/${counted.id}`, { target: 1 }))).status,
    ).toBe(403);
    expect(
      (await shop.refusal(() => cashier.patch(`/goals/${measured.id}`, { current: 200 }))).status,
    ).toBe(409);
    expect((await shop.refusal(() => set({ target: 1, dueDate: '2026-04-09' }))).code).toBe(
      'ends_before_start',
    );
  });

  test('only its author deletes a note', async ({ shop, hr, manager, cashier: { employeeId } }) => {
    const { id } = await manager.post('/staff-notes', { employeeId, kind: 'praise', text: 'Calm' });
    expect(await hr.all('/staff-notes', { employeeId })).toMatchObject([
      { text: 'Calm', byName: 'Mona' },
    ]);
    expect((await shop.refusal(() => hr.delete(`/staff-notes/${id}`))).status).toBe(403);
    await manager.delete(`/staff-notes/${id}`);
    expect(await hr.all('/staff-notes', { employeeId })).toEqual([]);
  });

  test('the trend, the criteria and the team table count finished reviews only', async ({
    manager,
    cashier,
    draft,
  }) => {
    await finish(manager, await draft({ period: '2026-Q1' }), [2, 5]);
    await finish(manager, await draft({ period: '2025' }), [3, null]);
    await manager.patch(await draft({ period: '2026-04' }), { ratings: [1, 1] });
    expect(await manager.get(`/employees/${cashier.employeeId}/performance`)).toMatchObject({
      trend: [{ weightedScore: '3.00' }, { weightedScore: '4.10' }],
      criteria: [
        { name: 'Accuracy', mean: '5.00' },
        { name: 'Service', mean: '2.50' },
      ],
    });
    expect(await manager.all('/review-team')).toMatchObject([
      { name: 'Sami', scores: [{ period: '2026-Q1' }, { period: '2025' }] },
    ]);
  });
}
