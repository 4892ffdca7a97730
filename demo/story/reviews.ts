import { goalsApi, staffNotesApi } from '@erp/core/api/performance';
import { reviewCyclesApi, reviewTemplatesApi } from '@erp/core/api/review-cycles';
import { awardsApi } from '@erp/core/api/review-outcomes';
import { reviewsApi } from '@erp/core/api/reviews';
import { firstDayOf, lastDayOf, monthOf, shiftDay, shiftMonth } from '@erp/core/calendar';
import { reviewStarters } from '@erp/core/review-starters';
import { staffKeys, type PersonKey, type StaffKey } from '../people';
import type { Day, Firm } from './firm';
import { named, on } from './lists';

const reviewers: Partial<Record<StaffKey, PersonKey>> = {
  employee: 'production',
  driver: 'storekeeper',
  hr: 'owner',
};
const verdicts = [
  'A steady month. Reliable when it is busy, and quick to help the others.',
  'Careful work with few mistakes. The next step is to take the lead more often.',
  'Clearly better than last month. Keep up the tidy hand-overs.',
];

const forAnyJob = {
  name: 'All staff',
  criteria: [
    { name: 'Quality of work', weight: 40 },
    { name: 'Teamwork', weight: 30 },
    { name: 'Reliability', weight: 30, measures: ['attendanceRate' as const] },
  ],
};

export async function addTemplates({ as }: Firm) {
  for (const body of [...reviewStarters('en'), forAnyJob])
    await as.hr(reviewTemplatesApi.create, { body });
}

/** Opens the cycle of the month that has just ended, and gives the steps of its reviews. */
async function openCycle({ as, branches, employees, dice }: Firm, { date }: Day, dueDate: string) {
  const period = shiftMonth(monthOf(date), -1);
  const templates = await as.hr(reviewTemplatesApi.list, {});
  const templateId = named(templates.items, forAnyJob.name).id;
  const cycle = await as.hr(reviewCyclesApi.create, {
    body: { period, branchIds: Object.values(branches), templateId, dueDate, matchJobs: true },
  });
  const { items } = await as.owner(reviewsApi.list, { query: { cycleId: cycle.id } });

  const reviewOf = (key: StaffKey) =>
    on({ id: items.find(({ employeeId }) => employeeId === employees[key])?.id ?? '' });
  async function rate(key: StaffKey) {
    const { criteria } = await as.owner(reviewsApi.get, { params: reviewOf(key).params });
    return criteria.map(() => dice.between(3, 5));
  }
  async function writeOwn(key: StaffKey) {
    const body = {
      ratings: await rate(key),
      note: 'A busy month. I would like to learn the ordering.',
    };
    await as[key](reviewsApi.updateSelf, { ...reviewOf(key), body });
    await as[key](reviewsApi.submitSelf, reviewOf(key));
  }
  async function write(key: StaffKey) {
    const reviewer = as[reviewers[key] ?? 'hr'];
    const body = { ratings: await rate(key), note: dice.draw(verdicts, 1).join() };
    await writeOwn(key);
    await reviewer(reviewsApi.update, { ...reviewOf(key), body });
    await reviewer(reviewsApi.submit, reviewOf(key));
  }
  return { cycle, reviewOf, writeOwn, write };
}

export async function reviewEveryone(firm: Firm, day: Day) {
  const { cycle, reviewOf, write } = await openCycle(firm, day, shiftDay(day.date, 10));
  for (const key of staffKeys) {
    await write(key);
    await firm.as.owner(reviewsApi.share, reviewOf(key));
    await firm.as[key](reviewsApi.acknowledge, reviewOf(key));
  }
  await firm.as.hr(reviewCyclesApi.close, on(cycle));
}

/** Leaves a cycle half done, with something in it for each role to do. */
export async function startReviewing(firm: Firm, day: Day) {
  const { as, employees } = firm;
  const month = monthOf(day.date);
  const { reviewOf, writeOwn, write } = await openCycle(firm, day, shiftDay(day.date, day.ago + 7));
  for (const key of ['cashier', 'storekeeper', 'production'] as const) await writeOwn(key);
  for (const key of ['harbour', 'hillside', 'accountant', 'driver', 'projects'] as const)
    await write(key);
  for (const key of ['harbour', 'driver'] as const) await as.hr(reviewsApi.share, reviewOf(key));
  await as.hr(awardsApi.propose, {
    ...reviewOf('harbour'),
    body: { kind: 'bonus', month, amount: 120, note: 'Covered the holiday weekends' },
  });

  const employeeId = employees.cashier;
  await as.hr(staffNotesApi.create, {
    body: { employeeId, kind: 'praise', text: 'Stayed late to finish the hotel’s order.' },
  });
  await as.hr(goalsApi.create, {
    body: {
      employeeId,
      title: 'Sell 28,000 this month',
      measure: 'netSales',
      target: 28_000,
      startDate: firstDayOf(month),
      dueDate: lastDayOf(month),
    },
  });
}
