import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from '../calendar';
import { reviewStarters } from '../review-starters';
import { standingOf } from '../rules/goals';
import { lastReminderDay, periodToRepeat } from '../rules/review-cycles';
import { mediansOf } from '../rules/review-facts';
import {
  daysOfPeriod,
  periodAround,
  periodKinds,
  rangeBefore,
  readPeriod,
  shiftPeriod,
} from '../rules/review-periods';
import { weightedScoreOf, wholeScore } from '../rules/review-scores';
import { newReviewTemplate } from '../schemas/review-templates';

const weighted = (...weights) =>
  weights.map((weight, index) => ({ name: `Criterion ${index}`, weight }));
const template = newReviewTemplate.omit({ id: true });

test.each([
  [['30', '70'], [5, 3], '3.60', 4],
  [['30', '70'], [5, null], '5.00', 5],
  [['50', '50'], [3, 4], '3.50', 4],
  [['50.5', '49.5'], [3, 4], '3.50', 4],
  [['33.33', '33.33', '33.34'], [1, 2, 4], '2.33', 2],
])('weights %j and ratings %j score %s, rounded once', (weights, ratings, score, whole) => {
  expect(weightedScoreOf(weighted(...weights), ratings)).toBe(score);
  expect(wholeScore(score)).toBe(whole);
});

test('a review with no rating has no score', () => {
  expect(weightedScoreOf(weighted('100'), [null])).toBeNull();
});

test.each([
  [[0.75, 0.75, 98.5], true],
  [['٣٠', '70,0'], true],
  [[30, 69.99], false],
  [[100, 0], false],
  [['many', 100], false],
  [[undefined, 100], false],
])('weights add up to exactly 100: %j is accepted: %s', (weights, accepted) => {
  expect(template.safeParse({ name: 'Any', criteria: weighted(...weights) }).success).toBe(
    accepted,
  );
});

test('each starter is a valid template that says what 1, 3 and 5 look like', () => {
  for (const starter of [...reviewStarters('en'), ...reviewStarters('ar')]) {
    const { criteria } = template.parse(starter);
    expect(criteria.filter(({ low, middle, high }) => !low || !middle || !high)).toEqual([]);
  }
});

test.each([
  ['2026-3', '2026-03'],
  ['03/2026', '2026-03'],
  ['٢٠٢٦-٠٣', '2026-03'],
  ['q1 2026', '2026-Q1'],
  ['2026H2', '2026-H2'],
  [' 2026 ', '2026'],
  ['2026-13', undefined],
  ['2026-00', undefined],
  ['2026-Q5', undefined],
  ['2026-H3', undefined],
  ['2026-03-01', undefined],
  ['spring', undefined],
])('the period %j reads as %s', (typed, period) => {
  expect(readPeriod(typed)).toBe(period);
});

test('periods of one kind cover every day, without gap or overlap', () => {
  const property = fc.property(fc.nat(4000), fc.constantFrom(...periodKinds), (days, kind) => {
    const day = shiftDay('2020-01-01', days);
    const period = periodAround(day, kind);
    const range = daysOfPeriod(period);
    const before = daysOfPeriod(shiftPeriod(period, -1));
    expect(range.from <= day && day <= range.to).toBe(true);
    expect(shiftDay(before.to, 1)).toBe(range.from);
    expect(rangeBefore(range)).toEqual(before);
  });
  fc.assert(property, { seed: 6 });
});

test('a range that is not whole months is compared with as many days before it', () => {
  expect(rangeBefore({ from: '2026-03-01', to: '2026-03-10' })).toEqual({
    from: '2026-02-19',
    to: '2026-02-28',
  });
});

test('a median is taken over those to whom the measure applies, if there are two', () => {
  const people = [{ netSales: '9.00', latenessRate: '5.0' }, { netSales: '10.01' }, {}];
  expect(mediansOf(people, 2)).toEqual({ netSales: { median: '9.51', peers: 2 } });
});

test.each([
  ['2026-04-16', undefined],
  ['2026-04-19', '2026-04-17'],
  ['2026-04-26', '2026-04-20'],
  ['2026-05-05', '2026-05-04'],
])('on %s the latest reminder for 20 April is that of %s', (today, day) => {
  expect(lastReminderDay('2026-04-20', today)).toBe(day);
});

test('a cycle for an old period repeats from the present one', () => {
  expect(periodToRepeat('2026-Q1', '2026-03-25')).toBe('2026-Q2');
  expect(periodToRepeat('2024-01', '2026-04-10')).toBe('2026-04');
});

test.each([
  ['netSales', '100', '99.9', '2026-06-30', 'open', 99],
  ['netSales', '100', '-5', '2026-06-30', 'open', 0],
  ['netSales', '100', '100', '2026-06-01', 'reached', 100],
  ['latenessRate', '0', '0.0', '2026-06-01', 'on_track', 100],
  ['latenessRate', '5', '4.0', '2026-07-01', 'reached', 100],
  ['latenessRate', '5', '10.0', '2026-07-01', 'missed', 50],
  ['latenessRate', '5', null, '2026-06-01', 'open', 0],
])(
  'a goal for %s of %s, at %s on %s, is %s',
  (measure, target, current, today, status, percent) => {
    const goal = { measure, target, dueDate: '2026-06-30', dropped: false };
    expect(standingOf(goal, current, today)).toEqual({ status, percent });
  },
);
