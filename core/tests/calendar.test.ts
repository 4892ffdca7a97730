import { expect, test } from 'vitest';
import { dayIn, daysBetween, lastDayOf, shiftDay, shiftMonth, startOfDayIn } from '../calendar';

test('days belong to their zone, on both sides of UTC and across a clock change', () => {
  const instant = new Date('2027-03-01T02:00:00Z');
  expect([dayIn('America/Los_Angeles', instant), dayIn('Asia/Tokyo', instant)]).toEqual([
    '2027-02-28',
    '2027-03-01',
  ]);
  expect(startOfDayIn('Europe/London', '2027-03-29').toISOString()).toBe(
    '2027-03-28T23:00:00.000Z',
  );
});

test('days and months are counted on the calendar', () => {
  expect([
    shiftDay('2027-03-27', 2),
    lastDayOf('2028-02'),
    shiftMonth('2027-12', 1),
    daysBetween('2027-03-01', '2027-04-01'),
  ]).toEqual(['2027-03-29', '2028-02-29', '2028-01', 31]);
});
