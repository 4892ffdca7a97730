import { expect, test } from 'vitest';
import { accepted, times } from '../support';
import { finish, noticesOf } from '../support/review-team';

export function writingTests() {
  test('an employee has one review a period, however it is spelt or raced', async ({
    shop,
    hr,
    cashier,
  }) => {
    const quick = { employeeId: cashier.employeeId, period: '2026-03', score: 4, note: 'Good' };
    const made = accepted(await times(4, () => hr.post('/reviews', quick)));
    expect(made).toMatchObject([{ ...quick, weightedScore: '4.00' }]);
    expect(
      await shop.refusal(() => hr.post('/reviews', { ...quick, period: '3/2026' })),
    ).toMatchObject({
      code: 'review_exists',
      details: { reviewId: made[0].id },
    });

    await hr.patch(`/reviews/${made[0].id}`, { score: 5 });
    expect(await cashier.all('/me/reviews')).toEqual([]);
    await expect(cashier.get(`/reviews/${made[0].id}`)).rejects.toMatchObject({ status: 404 });
    await hr.post(`/reviews/${made[0].id}/share`);
    expect(await cashier.all('/me/reviews')).toMatchObject([{ ...quick, score: 5 }]);
  });

  test('a quick review needs a whole score from 1 to 5 and a period worked', async ({
    shop,
    hr,
    employ,
  }) => {
    const { id: employeeId } = await employ('New', { hireDate: '2026-02-01' });
    const refusal = (fields) =>
      shop.refusal(() => hr.post('/reviews', { employeeId, period: '2026', score: 3, ...fields }));
    for (const score of [0, 6, 3.5, undefined])
      expect((await refusal({ score })).fields).toHaveProperty('score');
    expect((await refusal({ period: '2026-Q5' })).fields).toHaveProperty('period');
    expect((await refusal({ period: '2026-01' })).code).toBe('not_employed');
  });

  test('only HR and their manager review someone, and nobody themselves', async ({
    shop,
    manager,
    cashier,
    employ,
  }) => {
    const boss = await employ('Boss', { userId: shop.owner.userId });
    const refusal = (by, employeeId) =>
      shop.refusal(() => by.post('/reviews', { employeeId, period: '2026', score: 5 }));
    expect((await refusal(cashier, manager.employeeId)).code).toBe('no_access');
    expect((await refusal(manager, boss.id)).code).toBe('no_access');
    expect((await refusal(shop.owner, boss.id)).code).toBe('own_review');
  });

  test('a review keeps its copy of the template', async ({ hr, manager, draft, templateId }) => {
    const review = await draft();
    await hr.patch(`/review-templates/${templateId}`, {
      criteria: [{ name: 'Other', weight: 100 }],
    });
    expect(await finish(manager, review)).toMatchObject({
      weightedScore: '3.60',
      score: 4,
      criteria: [{ name: 'Service' }, { name: 'Accuracy' }],
    });
  });

  test('each step waits for the one before it', async ({ shop, hr, manager, cashier, draft }) => {
    const review = await draft({ selfReview: true });
    const refusal = async (by, step, body) =>
      (await shop.refusal(() => by.post(`${review}/${step}`, body))).code;
    const adjustment = { weightedScore: 4, reason: 'Strict' };
    expect(await refusal(manager, 'submit')).toBe('review_unrated');
    expect(await refusal(cashier, 'self/submit')).toBe('review_unrated');
    expect(await refusal(manager, 'self/submit')).toBe('no_access');
    expect(await refusal(manager, 'share')).toBe('review_step_closed');
    expect((await shop.refusal(() => manager.patch(review, { ratings: [3] }))).status).toBe(400);

    await finish(manager, review);
    expect(await refusal(cashier, 'acknowledge')).toBe('review_step_closed');
    expect(await refusal(hr, 'adjust', { ...adjustment, weightedScore: 0.9 })).toBe(
      'invalid_input',
    );
    await manager.post(`${review}/share`);
    expect(await refusal(hr, 'adjust', adjustment)).toBe('review_step_closed');
    expect(await refusal(hr, 'acknowledge')).toBe('no_access');
    expect(await refusal(cashier, 'acknowledge', { disagree: true })).toBe('invalid_input');
  });

  test('an acknowledged review is locked, and reopening keeps its version', async ({
    shop,
    hr,
    manager,
    cashier,
    draft,
  }) => {
    const review = await draft({ note: 'First words' });
    await finish(manager, review);
    await manager.post(`${review}/share`);
    await cashier.post(`${review}/acknowledge`, { disagree: true, reply: 'I was ill' });
    for (const told of [hr, manager])
      expect(await noticesOf(told, 'review_disagreed')).toHaveLength(1);
    expect((await shop.refusal(() => manager.patch(review, { note: 'New' }))).status).toBe(409);
    expect((await shop.refusal(() => hr.post(`${review}/reopen`, { reason: ' ' }))).status).toBe(
      400,
    );

    await hr.post(`${review}/reopen`, { reason: 'Sick note found' });
    await finish(manager, review, [5, 5]);
    await manager.post(`${review}/share`);
    expect(await cashier.get(review)).toMatchObject({
      weightedScore: '5.00',
      disagreed: false,
      steps: ['acknowledge'],
      versions: [
        {
          weightedScore: '3.60',
          ratings: [5, 3],
          note: 'First words',
          reply: 'I was ill',
          reason: 'Sick note found',
        },
      ],
    });
  });

  test('HR changes a finished score only with a reason, and the reviewer cannot undo that', async ({
    shop,
    hr,
    manager,
    draft,
  }) => {
    const review = await draft();
    const { revision } = await finish(manager, review);
    expect((await shop.refusal(() => hr.patch(review, { revision, ratings: [1, 1] }))).status).toBe(
      403,
    );
    expect(
      await hr.post(`${review}/adjust`, { weightedScore: '3,2', reason: 'Lenient' }),
    ).toMatchObject({
      score: 3,
      ratedScore: '3.60',
      adjustments: [{ from: '3.60', to: '3.20', reason: 'Lenient', byName: 'Hana' }],
    });
    expect((await shop.refusal(() => manager.patch(review, { ratings: [5, 5] }))).status).toBe(409);
    expect(
      (await shop.refusal(() => manager.post(`${review}/reopen`, { reason: 'No' }))).status,
    ).toBe(403);
    expect((await shop.refusal(() => manager.post(`${review}/share`, { revision }))).code).toBe(
      'review_changed',
    );
  });

  test('feedback is asked once, of a colleague in the branch, who alone answers it', async ({
    shop,
    manager,
    cashier,
    draft,
  }) => {
    const review = await draft();
    const [near, far] = [await shop.hire('Cashier'), await shop.hire('Cashier', [shop.harbour])];
    const ask = ({ userId }) => manager.post(`${review}/feedback`, { userId });
    const { id } = await ask(near);
    expect((await shop.refusal(() => ask(near))).code).toBe('already_asked');
    for (const other of [far, cashier])
      expect((await shop.refusal(() => ask(other))).code).toBe('not_a_colleague');

    const answer = (by) => by.post(`/review-feedback/${id}/answer`, { answer: 'Kind' });
    expect((await shop.refusal(() => answer(cashier))).status).toBe(404);
    expect(await near.all('/me/feedback')).toMatchObject([{ employeeName: 'Sami' }]);
    await answer(near);
    expect(await near.all('/me/feedback')).toEqual([]);
    expect((await shop.refusal(() => answer(near))).code).toBe('feedback_closed');
  });
}
