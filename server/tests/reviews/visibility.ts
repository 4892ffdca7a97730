import { expect, test } from 'vitest';
import { formatFor } from '../../../mobile/i18n/format';
import { reviewDocument, reviewsCsv } from '../../../mobile/services/reviews/documents';

// Each part holds a word or figure found nowhere else, and every channel is searched for all of them.
const MARKS = {
  self: 'SELF-NOTE',
  ratings: '"ratings":[1,4]',
  score: /\b3\.(10|27)\b/,
  note: 'SHARED-NOTE',
  private: 'PRIVATE-NOTE',
  feedback: 'FEEDBACK',
  adjustment: 'ADJUSTMENT',
  proposal: /PROPOSAL|\b77\.00\b/,
  reply: 'REPLY',
};

/** The most that each channel ever carries. */
const CHANNELS = {
  id: Object.keys(MARKS),
  list: ['score', 'note', 'reply'],
  export: ['score', 'note', 'reply'],
  pdf: ['self', 'score', 'note', 'reply'],
  inbox: [],
  events: [],
};

const WRITTEN = 'self ratings score note private';
const FINISHED = `${WRITTEN} adjustment proposal`;

/** What the subject and those who handle the review see. Its reviewer also sees the feedback. */
const SEEN = {
  drafted: { subject: 'self', handler: 'ratings score note private' },
  selfSent: { subject: 'self', handler: WRITTEN },
  finished: { subject: 'self', handler: FINISHED },
  shared: { subject: 'self ratings score note', handler: FINISHED },
  acknowledged: { subject: 'self ratings score note reply', handler: `${FINISHED} reply` },
};

function marksIn(content) {
  const text = JSON.stringify(content ?? null);
  const holds = (mark) => (typeof mark === 'string' ? text.includes(mark) : mark.test(text));
  return Object.keys(MARKS).filter((part) => holds(MARKS[part]));
}

const unlessRefused = (call) =>
  call.catch((error) => ([403, 404].includes(error.status) ? null : Promise.reject(error)));

async function readChannels(shop, client, review) {
  const opened = await unlessRefused(client.get(review));
  const sheet = opened && (await client.get(`${review}/facts`));
  const listed = await client.all('/reviews');
  return {
    id: opened,
    list: [listed, await client.all('/me/reviews')],
    export: reviewsCsv(listed, String),
    pdf: opened && reviewDocument(opened, sheet, formatFor(shop.business, 'en')),
    inbox: await client.all('/notifications'),
    events: client.events,
  };
}

/** A cycle's review of a new employee in a role, with the steps that take it to each state. */
async function reviewOf(role, { shop, hr, manager, cashier, recruit, openCycle }) {
  const subject = await recruit('Subject', role, { managerId: manager.employeeId });
  const reviewer = await shop.hire('Accountant');
  const cycle = `/review-cycles/${(await openCycle()).id}`;
  const review = `/reviews/${(await subject.all('/me/reviews'))[0].id}`;
  await hr.post(`${review}/reassign`, { reviewerId: reviewer.userId });
  await subject.patch(`${review}/self`, { ratings: [5, 5], note: MARKS.self });

  const reach = {
    async drafted() {
      await reviewer.patch(review, {
        ratings: [1, 4],
        note: MARKS.note,
        privateNote: MARKS.private,
      });
      const { id } = await reviewer.post(`${review}/feedback`, { userId: cashier.userId });
      await cashier.post(`/review-feedback/${id}/answer`, { answer: MARKS.feedback });
    },
    selfSent: () => subject.post(`${review}/self/submit`),
    async finished() {
      await reviewer.post(`${review}/submit`);
      await hr.post(`${review}/adjust`, { weightedScore: 3.27, reason: MARKS.adjustment });
      await reviewer.post(`${review}/awards`, {
        kind: 'bonus',
        month: '2026-04',
        amount: 77,
        note: 'PROPOSAL',
      });
    },
    shared: () => hr.post(`${review}/share`),
    acknowledged: () => subject.post(`${review}/acknowledge`, { reply: MARKS.reply }),
  };
  return { subject, reviewer, cycle, review, reach };
}

export function visibilityTests() {
  test.for(['Cashier', 'HR officer', 'Owner'])(
    'each part shows only to whom it may, where the subject is a %s',
    async (role, team) => {
      const { shop, hr, manager, cashier: colleague } = team;
      const { subject, reviewer, review, reach } = await reviewOf(role, team);
      const hrElsewhere = await shop.hire('HR officer', [shop.harbour]);
      const viewers = Object.entries({ subject, reviewer, manager, hr, colleague, hrElsewhere });
      for (const [, client] of viewers) client.events = await client.listen();

      for (const [state, { subject, handler }] of Object.entries(SEEN)) {
        await reach[state]();
        const allowed = { subject, reviewer: `${handler} feedback`, manager: handler, hr: handler };
        for (const [viewer, client] of viewers) {
          const read = await readChannels(shop, client, review);
          for (const [channel, parts] of Object.entries(CHANNELS)) {
            const unsent = state === 'drafted' && channel === 'pdf' && 'self';
            const expected = parts.filter(
              (part) => part !== unsent && allowed[viewer]?.includes(part),
            );
            expect
              .soft(marksIn(read[channel]), `${state}: ${viewer} by ${channel}`)
              .toEqual(expected);
          }
        }
      }
    },
  );

  test('an HR officer learns nothing of their own review from boards, trends or events', async (team) => {
    const { subject, cycle, review, reach } = await reviewOf('HR officer', team);
    const own = `/employees/${subject.employeeId}/performance`;
    const paths = [
      review,
      cycle,
      `${cycle}/spread`,
      own,
      '/review-team',
      '/review-awards',
      '/reviews?status=submitted',
      '/me/reviews',
      '/notifications',
    ];
    const everything = () => Promise.all(paths.map((path) => subject.get(path)));
    const before = await everything();
    const events = await subject.listen();

    await reach.drafted();
    await reach.finished();
    await team.hr.post('/staff-notes', {
      employeeId: subject.employeeId,
      kind: 'concern',
      text: 'Late',
    });
    expect(await everything()).toEqual(before);
    await team.employ('Someone else');
    await expect.poll(() => events).toEqual([{ topic: 'catch-up' }, { topic: 'staff' }]);

    await subject.post(`${cycle}/share`);
    expect((await team.hr.get(review)).status).toBe('submitted');
    for (const attempt of [
      () => subject.post(`${review}/share`),
      () => subject.post(`${review}/adjust`, { weightedScore: 5, reason: 'Mine' }),
      () => subject.get('/staff-notes', { employeeId: subject.employeeId }),
    ]) {
      expect((await team.shop.refusal(attempt)).code).toBe('own_review');
    }
  });

  test('after reopening, the subject keeps the version shared and sees none of the new one', async (team) => {
    const { subject, reviewer, review, reach } = await reviewOf('HR officer', team);
    for (const step of Object.values(reach)) await step();
    const { revision } = await team.hr.post(`${review}/reopen`, { reason: 'Second look' });
    await reviewer.patch(review, { revision, ratings: [1, 1], note: 'UNSHARED' });
    await reviewer.post(`${review}/submit`);
    await team.hr.post(`${review}/reopen`, { reason: 'UNSHARED reason' });

    const read = await readChannels(team.shop, subject, review);
    expect(JSON.stringify(read)).not.toMatch(/UNSHARED|\b1\.00\b|\[1,1\]/);
    expect(marksIn(read.id.versions)).toEqual(['ratings', 'score', 'note', 'reply']);
    expect(marksIn({ ...read, id: { ...read.id, versions: [] } })).toEqual(['self']);
    expect((await reviewer.get(review)).versions).toHaveLength(2);
  });

  test('what people wrote stays text in the PDF and the export', async ({ shop, hr, employ }) => {
    const { id: employeeId } = await employ('=SUM(A1)');
    const { id } = await hr.post('/reviews', {
      employeeId,
      period: '2026',
      score: 3,
      note: '<b>Bold</b>',
    });
    const read = await readChannels(shop, hr, `/reviews/${id}`);
    expect(read.pdf.body.markup).toContain('&#60;b&#62;Bold');
    expect(read.export).toContain(`"'=SUM(A1)"`);
  });
}
