import { expect, test } from 'vitest';
import { CRITERIA, finish, noticesOf } from '../support/review-team';

const board = async (hr, { id: cycleId }) =>
  Object.fromEntries(
    (await hr.all('/reviews', { cycleId })).map((review) => [review.employeeName, review]),
  );

export function cycleTests() {
  test('a cycle gives everyone who worked in the period a reviewer and their job’s template', async ({
    shop,
    hr,
    manager,
    cashier,
    employ,
    openCycle,
  }) => {
    await hr.post('/review-templates', { name: 'Till', jobTitle: 'cashier', criteria: CRITERIA });
    await employ('Too new', { hireDate: '2026-04-01' });
    await employ('Gone', { leaveDate: '2026-03-15' });
    await employ('Elsewhere', { branchId: shop.harbour });
    const early = await employ('Early');
    await hr.post('/reviews', { employeeId: early.id, period: '2026-Q1', score: 4 });

    const cycle = await openCycle();
    expect(cycle.counts).toMatchObject({ draft: 2, submitted: 1, skipped: 0 });
    expect(await board(hr, cycle)).toMatchObject({
      Early: { score: 4 },
      Mona: { reviewerName: 'Hana', templateName: 'General' },
      Sami: { reviewerName: 'Mona', templateName: 'Till' },
    });
    expect(await noticesOf(manager, 'reviews_assigned')).toMatchObject([{ body: 'Q1 2026: Sami' }]);
    expect(await noticesOf(cashier, 'self_review_asked')).toHaveLength(1);
    expect((await shop.refusal(openCycle)).code).toBe('cycle_exists');
    expect(
      (await shop.refusal(() => openCycle({ period: '2025', dueDate: '2026-04-09' }))).code,
    ).toBe('date_passed');
  });

  test('while the period runs, a cycle follows joiners, leavers and moves', async ({
    server,
    shop,
    hr,
    manager,
    cashier,
    employ,
    recruit,
    openCycle,
  }) => {
    const [leaver, mover] = [
      await employ('Leaver'),
      await employ('Mover', { managerId: manager.employeeId }),
    ];
    const chief = await recruit('Chief', 'Storekeeper', { branchIds: [shop.harbour] });
    const cycle = await openCycle({ period: '2026-Q2', branchIds: [shop.main, shop.harbour] });
    await manager.patch(`/reviews/${(await board(hr, cycle)).Sami.id}`, { note: 'Begun' });

    await employ('Joiner', { hireDate: '2026-04-10' });
    await hr.patch(`/employees/${leaver.id}`, { leaveDate: '2026-04-09' });
    for (const id of [mover.id, cashier.employeeId]) {
      await hr.patch(`/employees/${id}`, { branchId: shop.harbour, managerId: chief.employeeId });
    }
    await server.runJobs('review cycles');
    expect(await board(hr, cycle)).toMatchObject({
      Joiner: { status: 'draft' },
      Leaver: { status: 'skipped', employeeActive: false },
      Mover: { reviewerName: 'Chief', branchId: shop.harbour },
      Sami: { reviewerName: 'Mona', branchId: shop.main, note: 'Begun' },
    });
  });

  test('a move after the period leaves one review, with those who saw the work', async ({
    server,
    shop,
    hr,
    cashier,
    openCycle,
  }) => {
    const cycle = await openCycle();
    await hr.patch(`/employees/${cashier.employeeId}`, { branchId: shop.harbour, managerId: null });
    expect((await openCycle({ branchIds: [shop.harbour] })).counts.draft).toBe(0);
    await server.runJobs('review cycles');
    expect((await board(hr, cycle)).Sami).toMatchObject({
      reviewerName: 'Mona',
      branchId: shop.main,
    });
  });

  test('a chosen reviewer needs no permission, and stays until they leave', async ({
    server,
    shop,
    hr,
    cashier,
    openCycle,
  }) => {
    const cycle = await openCycle();
    const review = `/reviews/${(await board(hr, cycle)).Sami.id}`;
    const standIn = await shop.hire([]);
    const facts = () => standIn.get(`/employees/${cashier.employeeId}/metrics`);
    const assign = ({ userId }) => hr.post(`${review}/reassign`, { reviewerId: userId });
    await expect(facts()).rejects.toMatchObject({ status: 403 });
    expect((await shop.refusal(() => assign(cashier))).code).toBe('not_a_colleague');

    await assign(standIn);
    await server.runJobs('review cycles');
    expect(await facts()).toMatchObject({ netSales: '0.00' });
    expect(await standIn.all('/reviews', { toDo: true })).toHaveLength(1);
    await standIn.delete('/me/membership');
    await server.runJobs('review cycles');
    expect((await hr.get(review)).reviewerName).toBe('Mona');
  });

  test('each reminder goes once, only to those still due, also after downtime', async ({
    server,
    hr,
    manager,
    cashier,
    openCycle,
  }) => {
    const cycle = await openCycle({ dueDate: '2026-04-20' });
    async function remindersOn(day) {
      server.clock.set(`${day}T09:00:00Z`);
      await server.runJobs('review cycles');
      const sent = [
        await noticesOf(manager, 'reviews_due'),
        await noticesOf(cashier, 'self_review_due'),
      ];
      return sent.map(({ length }) => length);
    }
    expect(await remindersOn('2026-04-16')).toEqual([0, 0]);
    expect(await remindersOn('2026-04-18')).toEqual([1, 1]);
    expect(await remindersOn('2026-04-19')).toEqual([1, 1]);
    await finish(manager, `/reviews/${(await board(hr, cycle)).Sami.id}`);
    expect(await remindersOn('2026-04-20')).toEqual([1, 2]);
  });

  test('a repeating cycle opens once, when the next period has ended', async ({
    server,
    hr,
    openCycle,
  }) => {
    await openCycle({ period: '2026-03', dueDate: '2026-04-20', repeats: true });
    for (const day of ['2026-04-30', '2026-05-01', '2026-05-02']) {
      server.clock.set(`${day}T09:00:00Z`);
      await server.runJobs('review cycles');
    }
    expect(await hr.all('/review-cycles')).toMatchObject([
      {
        period: '2026-04',
        openedOn: '2026-05-01',
        dueDate: '2026-05-11',
        nextPeriod: '2026-05',
        counts: { draft: 2 },
      },
      { period: '2026-03', nextPeriod: null },
    ]);
  });

  test('HR sees the spread of scores, and only then are the reviews shared', async ({
    shop,
    hr,
    manager,
    cashier,
    openCycle,
  }) => {
    const cycle = await openCycle();
    const { Sami, Mona } = await board(hr, cycle);
    await finish(manager, `/reviews/${Sami.id}`, [5, 5]);
    await finish(hr, `/reviews/${Mona.id}`, [2, 2]);
    expect((await shop.refusal(() => manager.post(`/reviews/${Sami.id}/share`))).status).toBe(403);
    expect(await hr.get(`/review-cycles/${cycle.id}/spread`)).toMatchObject({
      overall: { mean: '3.50', counts: [0, 1, 0, 0, 1] },
      reviewers: [
        { name: 'Mona', mean: '5.00' },
        { name: 'Hana', mean: '2.00' },
      ],
      branches: [{ name: 'Main', count: 2 }],
    });
    expect((await hr.post(`/review-cycles/${cycle.id}/share`)).counts.shared).toBe(2);
    expect(await noticesOf(cashier, 'review_shared')).toHaveLength(1);
  });

  test('sending a cycle’s share again shares nothing written since', async ({
    hr,
    manager,
    openCycle,
  }) => {
    const cycle = await openCycle();
    const { Sami, Mona } = await board(hr, cycle);
    const body = { id: crypto.randomUUID() };
    const share = () => hr.post(`/review-cycles/${cycle.id}/share`, body);
    await finish(manager, `/reviews/${Sami.id}`);
    await share();
    await finish(hr, `/reviews/${Mona.id}`);
    expect((await share()).counts).toMatchObject({ shared: 1, submitted: 1 });
  });

  test('HR of one branch sees and shares only their part of a cycle', async ({
    shop,
    hr,
    manager,
    employ,
    openCycle,
  }) => {
    await employ('Docker', { branchId: shop.harbour });
    const cycle = await openCycle({ branchIds: [shop.main, shop.harbour] });
    await finish(manager, `/reviews/${(await board(hr, cycle)).Sami.id}`);
    const local = await shop.hire('HR officer', [shop.harbour]);
    expect(Object.keys(await board(local, cycle))).toEqual(['Docker']);
    expect(await local.post(`/review-cycles/${cycle.id}/share`)).toMatchObject({
      branchIds: [shop.harbour],
      counts: { draft: 1, submitted: 0, shared: 0 },
    });
    expect((await board(hr, cycle)).Sami.status).toBe('submitted');
    expect((await shop.refusal(() => local.post(`/review-cycles/${cycle.id}/close`))).status).toBe(
      403,
    );
  });

  test('a cycle opened by mistake can be closed and opened afresh, losing no words', async ({
    hr,
    cashier,
    openCycle,
  }) => {
    const mistake = await openCycle();
    const review = `/reviews/${(await board(hr, mistake)).Sami.id}`;
    await cashier.patch(`${review}/self`, { note: 'Begun' });
    expect((await hr.post(`/review-cycles/${mistake.id}/close`)).counts.skipped).toBe(2);

    const { id: templateId } = await hr.post('/review-templates', {
      name: 'Right',
      criteria: CRITERIA,
    });
    expect(await board(hr, await openCycle({ templateId }))).toMatchObject({
      Mona: { status: 'draft', templateName: 'Right' },
      Sami: { status: 'draft', templateName: 'General' },
    });
    expect((await cashier.get(review)).self.note).toBe('Begun');
  });
}
