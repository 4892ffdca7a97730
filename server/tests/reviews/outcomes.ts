import { expect, test } from 'vitest';
import { accepted, times } from '../support';
import { finish, noticesOf } from '../support/review-team';

async function sharedReview({ hr, manager, cashier, draft }) {
  const review = await draft();
  await finish(manager, review);
  await manager.post(`${review}/share`);
  const grossIn = ({ slips }) => slips.find((slip) => slip.employeeId === cashier.employeeId).gross;
  return {
    review,
    grossIn,
    propose: (fields) => manager.post(`${review}/awards`, { month: '2026-04', ...fields }),
    approve: ({ id }, body) => hr.post(`/review-awards/${id}/approve`, body),
    grossFor: async (month) => grossIn(await hr.post(`/payroll/${month}/draft`)),
  };
}

export function outcomeTests() {
  test('a raise lasts from its month and a bonus is paid once, however often approved', async (team) => {
    const { propose, approve, grossFor } = await sharedReview(team);
    const bonus = await propose({ kind: 'bonus', amount: 200 });
    const raise = await propose({ kind: 'raise', percent: 5, month: '2026-05' });
    expect(await grossFor('2026-04')).toBe('3000.00');

    for (const award of [bonus, raise])
      expect(accepted(await times(4, () => approve(award)))).toHaveLength(1);
    expect(await grossFor('2026-04')).toBe('3200.00');
    team.server.clock.set('2026-05-05T09:00:00Z');
    expect(await grossFor('2026-05')).toBe('3150.00');
    team.server.clock.set('2026-06-01T09:00:00Z');
    expect(await grossFor('2026-06')).toBe('3150.00');
  });

  test('an approved run is never altered: the approver names a later month', async (team) => {
    const { shop, hr } = team;
    const { propose, approve, grossFor, grossIn } = await sharedReview(team);
    const raise = await propose({ kind: 'raise', amount: 100 });
    await grossFor('2026-04');
    await hr.post('/payroll/2026-04/approve');
    expect((await shop.refusal(() => approve(raise))).code).toBe('payroll_approved');
    expect((await shop.refusal(() => propose({ kind: 'bonus', amount: 9 }))).code).toBe(
      'payroll_approved',
    );

    await approve(raise, { month: '2026-05' });
    expect(grossIn(await hr.get('/payroll/2026-04'))).toBe('3000.00');
    team.server.clock.set('2026-05-05T09:00:00Z');
    expect(await grossFor('2026-05')).toBe('3100.00');
  });

  test('a manager proposes without learning the salary, and cannot approve', async (team) => {
    const { shop, manager, cashier } = team;
    const { review, propose, approve } = await sharedReview(team);
    const raise = await propose({ kind: 'raise', percent: 5, note: 'May resign' });
    expect(
      (await shop.refusal(() => manager.post(`/review-awards/${raise.id}/approve`))).status,
    ).toBe(403);
    await approve(raise);
    expect((await manager.get(review)).awards[0]).not.toHaveProperty('amount');
    const [own] = (await cashier.get(review)).awards;
    expect([own.amount, own.note]).toEqual(['150.00', undefined]);
  });

  test('a review has one standing bonus, and a declined or removed one makes room', async (team) => {
    const { shop, hr } = team;
    const { propose, approve, grossFor } = await sharedReview(team);
    const bonus = () => propose({ kind: 'bonus', amount: 50 });
    const declined = await bonus();
    expect((await shop.refusal(bonus)).code).toBe('award_exists');
    await hr.post(`/review-awards/${declined.id}/decline`, { reason: 'Not now' });
    expect((await shop.refusal(() => approve(declined))).code).toBe('award_decided');

    await hr.delete(`/bonuses/${(await approve(await bonus())).id}`);
    await approve(await bonus());
    expect((await hr.all('/review-awards')).map(({ status }) => status)).toEqual([
      'approved',
      'revoked',
      'declined',
    ]);
    expect(await grossFor('2026-04')).toBe('3050.00');
  });

  test('nobody in HR approves their own raise, or one whose review was reopened', async (team) => {
    const { shop, hr, recruit } = team;
    const officer = await recruit('Officer', 'HR officer');
    const { id } = await hr.post('/reviews', {
      employeeId: officer.employeeId,
      period: '2026',
      score: 5,
    });
    const raise = await hr.post(`/reviews/${id}/awards`, {
      kind: 'raise',
      month: '2026-04',
      amount: 100,
    });
    const refusalOf = (by) => shop.refusal(() => by.post(`/review-awards/${raise.id}/approve`));
    await hr.post(`/reviews/${id}/share`);
    expect((await refusalOf(officer)).status).toBe(404);
    await hr.post(`/reviews/${id}/reopen`, { reason: 'Wrong person' });
    expect((await refusalOf(hr)).code).toBe('review_reopened');
  });

  test('an improvement plan has goals, and check-ins of which both sides are reminded', async (team) => {
    const { server, shop, manager, cashier } = team;
    const { review } = await sharedReview(team);
    const goals = [{ title: 'On time', measure: 'latenessRate', target: 0, dueDate: '2026-05-31' }];
    const start = () =>
      manager.post(`${review}/plan`, {
        summary: 'Be on time',
        goals,
        checkInDates: ['2026-05-01', '2026-04-17'],
      });
    const plan = `/improvement-plans/${(await start()).id}`;
    expect((await shop.refusal(start)).code).toBe('plan_running');
    for (const day of ['2026-04-18', '2026-04-19']) {
      server.clock.set(`${day}T09:00:00Z`);
      await server.runJobs('plan check-ins');
    }
    for (const side of [manager, cashier])
      expect(await noticesOf(side, 'check_in_due')).toHaveLength(1);

    const checkIn = (by) => by.post(`${plan}/check-ins`, { date: '2026-04-17', note: 'Better' });
    expect((await shop.refusal(() => checkIn(cashier))).status).toBe(403);
    await checkIn(manager);
    expect((await shop.refusal(() => checkIn(manager))).code).toBe('check_in_held');
    await manager.post(`${plan}/close`, { result: 'cancelled' });
    expect(await cashier.get(plan)).toMatchObject({
      result: 'cancelled',
      goals: [{ status: 'dropped' }],
      checkIns: [
        { date: '2026-04-17', note: 'Better' },
        { date: '2026-05-01', note: null },
      ],
    });
  });
}
