import { fillPath } from '@erp/core/api/endpoint';
import { expect, test } from 'vitest';
import { CallFailure } from '../../../mobile/services/api/errors';
import { createDraft, ratingField } from '../../../mobile/services/reviews/draft';
import { accepted, times } from '../support';

/** The app's draft, on a device that can lose its connection. */
async function openOn(client, review) {
  const device = { online: true };
  async function call({ method, path }, { params, body }) {
    if (!device.online) throw new CallFailure(0, { code: 'unreachable', message: '' });
    const reply = await client.send({ method, path: fillPath(path, params), body });
    if (reply.status >= 400) throw new CallFailure(reply.status, reply.body.error);
    return reply.body;
  }
  return Object.assign(device, createDraft(await client.get(review), call));
}

export function draftTests() {
  test('of several saves over one revision, one is taken', async ({ shop, hr, manager, draft }) => {
    const review = await draft();
    const saves = await times(4, (index) =>
      manager.patch(review, { revision: 0, note: `Try ${index}` }),
    );
    expect(accepted(saves)).toMatchObject([{ note: (await hr.get(review)).note }]);
    expect((await shop.refusal(() => hr.patch(review, { note: 'Blind' }))).code).toBe(
      'review_changed',
    );
  });

  test('two writers in different fields both keep their work', async ({ hr, manager, draft }) => {
    const review = await draft();
    const [first, second] = [await openOn(manager, review), await openOn(hr, review)];
    first.edit(ratingField(0), 5);
    second.edit(ratingField(1), 3);
    second.edit('note', 'Steady');
    expect(await Promise.all([first.save(), second.save()])).toEqual([true, true]);
    expect(await hr.get(review)).toMatchObject({ ratings: [5, 3], note: 'Steady' });
  });

  test.for([
    ['mine', 'Second'],
    ['theirs', 'First'],
  ])(
    'in the same field, the later writer must choose: %s',
    async ([keep, note], { hr, manager, draft }) => {
      const review = await draft();
      const [first, second] = [await openOn(manager, review), await openOn(hr, review)];
      first.edit('note', 'First');
      second.edit('note', 'Second');
      await first.save();
      expect(await second.save()).toBe(false);
      expect((await hr.get(review)).note).toBe('First');

      second.settle('note', keep);
      expect(await second.save()).toBe(true);
      expect((await hr.get(review)).note).toBe(note);
    },
  );

  test('what is typed offline or during a save is saved too', async ({ cashier, draft }) => {
    const review = await draft({ selfReview: true });
    const device = await openOn(cashier, review);
    device.online = false;
    device.edit('note', 'I');
    expect(await device.save()).toBe(false);

    device.online = true;
    const saving = device.save();
    device.edit('note', 'I did well');
    expect(await saving).toBe(true);
    expect((await cashier.get(review)).self.note).toBe('I did well');
  });
}
