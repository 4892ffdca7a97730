import { sum } from '@erp/core/money';
import { beforeEach, describe, expect, test } from 'vitest';
import { accepted, openShop, times, useServer } from './support';

const server = useServer();
let shop, manager;
const onceOfMany = async (call) => expect(accepted(await times(4, call))).toHaveLength(1);

describe('a project', () => {
  let projectId, line;
  const addLine = (qty, rate) =>
    manager.post(`/projects/${projectId}/boq`, { description: 'Work', unit: 'm', qty, rate });
  const percents = (pairs) => pairs.map(([{ id }, cumPercent]) => ({ boqLineId: id, cumPercent }));
  const draft = (...pairs) => manager.post('/certificates', { projectId, lines: percents(pairs) });
  const step = ({ id }, action) => manager.post(`/certificates/${id}/${action}`);
  const certify = async (...pairs) => step(await draft(...pairs), 'issue');
  const subcontract = () =>
    manager.post('/subcontracts', { projectId, partyName: 'Roofers', scope: '', value: 100 });
  const pay = ({ id }, amount) => manager.post(`/subcontracts/${id}/payments`, { amount });

  beforeEach(async () => {
    shop = await openShop(server);
    manager = await shop.hire('Project manager');
    projectId = (await manager.post('/projects', { name: 'Depot', clientName: 'Port' })).id;
    line = await addLine(10, 50);
  });

  test('bills its progress less what was issued, and carries omitted lines forward', async () => {
    const other = await addLine(1, 1000);
    expect(await certify([line, 40])).toMatchObject({ number: 1, amount: '200.00' });
    expect(await certify([other, 10])).toMatchObject({
      previous: '200.00',
      amount: '100.00',
      toDate: '300.00',
      lines: [{ cumPercent: '40' }, { cumPercent: '10' }],
    });
    expect((await certify([line, 100])).amount).toBe('300.00');
    expect(await shop.refusalCode(() => draft([other, 9]))).toBe('percent_fell');
    expect(await shop.refusalCode(() => draft([other, 101]))).toBe('invalid_input');
    expect(await shop.refusalCode(() => draft([other, 20], [other, 30]))).toBe('repeated_line');
  });

  test('is billed its BOQ exactly by certificates that reach 100%', async () => {
    const lines = [line, await addLine('3.333', '7.7777'), await addLine('0.007', '19.99')];
    const amounts = [];
    for (const percent of ['0.05', '33.3333', '33.335', '66.6667', '99.999', '100']) {
      amounts.push((await certify(...lines.map((each) => [each, percent]))).amount);
    }
    expect(sum(amounts).toFixed(2)).toBe('526.06');
    expect(await manager.get(`/projects/${projectId}`)).toMatchObject({
      boqTotal: '526.06',
      billed: '526.06',
    });
  });

  test('has one draft, which follows the BOQ until its lines are certified and frozen', async () => {
    const spare = await addLine(1, 8);
    const first = await draft([line, 50], [spare, 100]);
    expect(await shop.refusalCode(() => draft([line, 60]))).toBe('draft_exists');
    await manager.patch(`/projects/${projectId}/boq/${line.id}`, { rate: 60 });
    await manager.delete(`/projects/${projectId}/boq/${spare.id}`);
    expect((await step(first, 'issue')).amount).toBe('300.00');
    expect(
      await shop.refusalCode(() =>
        manager.patch(`/projects/${projectId}/boq/${line.id}`, { rate: 1 }),
      ),
    ).toBe('line_certified');
    expect(
      await shop.refusalCode(() => manager.delete(`/projects/${projectId}/boq/${line.id}`)),
    ).toBe('line_certified');
  });

  test('lists its certificates with their lines, unless asked to be brief', async () => {
    await draft([line, 40]);
    const [[whole], [brief]] = [
      await manager.all('/certificates'),
      await manager.all('/certificates', { brief: true }),
    ];
    expect(whole.lines).toEqual([{ boqLineId: line.id, cumPercent: '40' }]);
    expect(brief).toEqual({ ...whole, lines: undefined });
  });

  test('cannot reach the BOQ lines of another', async () => {
    const other = await manager.post('/projects', { name: 'Shed', clientName: 'Port' });
    expect(
      await shop.refusalCode(() => manager.delete(`/projects/${other.id}/boq/${line.id}`)),
    ).toBe('not_found');
  });

  test('takes a certificate from draft to issued to paid, once each and no other way', async () => {
    const certificate = await draft([line, 40]);
    const path = `/certificates/${certificate.id}`;
    const draftOnly = [
      () => step(certificate, 'issue'),
      () => manager.delete(path),
      () => manager.patch(path, { lines: percents([[line, 50]]) }),
    ];
    expect(await shop.refusalCode(() => step(certificate, 'pay'))).toBe('certificate_not_issued');
    for (const action of ['issue', 'pay']) {
      await onceOfMany(() => step(certificate, action));
      for (const call of draftOnly)
        expect(await shop.refusalCode(call)).toBe('certificate_not_draft');
    }
    expect(await shop.refusalCode(() => step(certificate, 'pay'))).toBe('certificate_not_issued');
    expect(await shop.balances()).toMatchObject({
      bank: '200.00',
      project_income: '-200.00',
      certificate_receivable: '0.00',
      receivable: '0.00',
    });
  });

  test('never pays a subcontractor past the value', async () => {
    const agreed = await subcontract();
    await onceOfMany(() => pay(agreed, 60));
    expect(
      await shop.refusalCode(() => manager.patch(`/subcontracts/${agreed.id}`, { value: 59 })),
    ).toBe('value_below_paid');
    const { payments } = await pay(agreed, 40);
    await onceOfMany(() =>
      manager.post(`/subcontract-payments/${payments[0].id}/reverse`, { reason: 'Too early' }),
    );
    expect(await shop.balances()).toMatchObject({ subcontract_cost: '60.00', bank: '-60.00' });
  });

  test("counts as costs every expense of its cost center, a manual journal's too", async () => {
    await pay(await subcontract(), 60);
    await certify([line, 40]);
    const { costCenterId } = await manager.get(`/projects/${projectId}`);
    const ids = Object.fromEntries(
      (await shop.owner.all('/accounts')).map(({ purpose, id }) => [purpose, id]),
    );
    const lines = [
      { accountId: ids.general_expenses, debit: 15, costCenterId },
      { accountId: ids.cash, credit: 15, costCenterId },
    ];
    await shop.owner.post(
      `/journals/${(await shop.owner.post('/journals', { date: '2026-01-05', memo: 'Fuel', lines })).id}/post`,
    );
    expect(await manager.get(`/projects/${projectId}`)).toMatchObject({
      costs: '75.00',
      billed: '200.00',
    });
    expect((await manager.all(`/projects/${projectId}/costs`)).map(({ debit }) => debit)).toEqual([
      '60.00',
      '15.00',
    ]);
  });

  test('once closed takes no new work, but still settles what is owed', async () => {
    const [agreed, issued, unissued] = [
      await subcontract(),
      await certify([line, 40]),
      await draft([line, 50]),
    ];
    await manager.patch(`/projects/${projectId}`, { status: 'closed' });
    for (const work of [
      () => addLine(1, 1),
      subcontract,
      () => draft([line, 60]),
      () => step(unissued, 'issue'),
    ]) {
      expect(await shop.refusalCode(work)).toBe('project_closed');
    }
    expect([(await pay(agreed, 100)).paid, (await step(issued, 'pay')).status]).toEqual([
      '100.00',
      'paid',
    ]);
  });
});

describe('a work order', () => {
  let flour, bread;
  const setBom = ({ id }, ...pairs) =>
    manager.put(`/items/${id}/bom`, {
      lines: pairs.map(([raw, qtyPer]) => ({ rawItemId: raw.id, qtyPer })),
    });
  const step = ({ id }, action) => manager.post(`/workorders/${id}/${action}`);

  async function order(steps, fields) {
    let latest = await manager.post('/workorders', {
      branchId: shop.main,
      finishedItemId: bread.id,
      qty: 3,
      ...fields,
    });
    for (const action of steps) latest = await step(latest, action);
    return latest;
  }

  beforeEach(async () => {
    shop = await openShop(server);
    manager = await shop.hire('Production manager');
    flour = await shop.addItem({ name: 'Flour', qty: 10, cost: 5, reorderLevel: 4, isRaw: true });
    bread = await shop.addItem({ name: 'Bread' });
    await setBom(bread, [flour, 2]);
  });

  test('consumes, produces, costs, posts and alerts once, however many devices complete it', async () => {
    const released = await order(['release'], { labourCost: 30 });
    await onceOfMany(() => step(released, 'complete'));
    expect(await manager.get(`/workorders/${released.id}`)).toMatchObject({
      materialCost: '30.00',
      unitCost: '20',
    });
    expect([await shop.qty(flour), await shop.qty(bread)]).toEqual(['4', '3']);
    expect(await shop.balances()).toMatchObject({
      inventory: '80.00',
      labour_absorbed: '-30.00',
      wages: '0.00',
    });
    expect(await shop.owner.all('/alerts', { active: true })).toMatchObject([{ itemId: flour.id }]);
  });

  test('keeps the materials of its release, at the costs of its completion, and averages them in', async () => {
    const water = await shop.addItem({ tracked: false, cost: 1 });
    await setBom(bread, [flour, 2], [water, 1]);
    const released = await order(['release'], { overheadCost: 3 });
    await setBom(bread, [flour, 1]);
    await shop.receive(flour, 10, { cost: 7 });
    await shop.receive(bread, 1, { cost: 2 });
    expect(await step(released, 'complete')).toMatchObject({
      materialCost: '39.00',
      unitCost: '14',
    });
    expect((await manager.get(`/items/${bread.id}`)).cost).toBe('11');
  });

  test('that is short names each material and what is missing in its own branch', async () => {
    await setBom(
      bread,
      [flour, 4],
      [await shop.addItem({ name: 'Salt', qty: 9, branchId: shop.harbour }), '0.25'],
    );
    const released = await order(['release']);
    const { details } = await shop.refusal(() => step(released, 'complete'));
    expect(details.shortages).toMatchObject([
      { name: 'Flour', missing: '2' },
      { name: 'Salt', missing: '0.75' },
    ]);
  });

  test.each([
    ['draft', [], ['complete']],
    ['released', ['release'], ['release']],
    ['completed', ['release', 'complete'], ['release', 'complete', 'cancel', 'edit']],
    ['cancelled as a draft', ['cancel'], ['release', 'complete', 'cancel', 'edit']],
    ['cancelled after release', ['release', 'cancel'], ['release', 'complete', 'cancel', 'edit']],
  ])('that is %s refuses the steps that do not follow', async (_state, steps, forbidden) => {
    const stuck = await order(steps);
    for (const action of forbidden) {
      expect(
        await shop.refusalCode(() =>
          action === 'edit'
            ? manager.patch(`/workorders/${stuck.id}`, { qty: 1 })
            : step(stuck, action),
        ),
      ).toBe('work_order_state');
    }
  });

  test("is closed to another branch's manager", async () => {
    const released = await order(['release']);
    manager = await shop.hire('Production manager', [shop.harbour]);
    expect((await shop.refusal(() => step(released, 'complete'))).status).toBe(403);
  });

  test('rests on a bill of materials without cycles, even when two are saved at once', async () => {
    const [toast, crumbs] = [await shop.addItem(), await shop.addItem()];
    await setBom(toast, [bread, 1]);
    expect(await shop.refusalCode(() => setBom(flour, [toast, 1]))).toBe('bom_cycle');
    expect(await shop.refusalCode(() => setBom(flour, [flour, 1]))).toBe('bom_cycle');
    expect(
      accepted(await Promise.allSettled([setBom(crumbs, [toast, 1]), setBom(flour, [crumbs, 1])])),
    ).toHaveLength(1);
  });
});
