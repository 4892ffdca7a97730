import { firstDayOf, monthOf } from '@erp/core/calendar';
import {
  factsOf,
  mediansOf,
  withoutTellingMedians,
  type Medians,
} from '@erp/core/rules/review-facts';
import { rangeBefore, type DayRange } from '@erp/core/rules/review-periods';
import type { MetricsQuery } from '@erp/core/schemas/performance';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { employees } from '../../db/schema';
import { invalid } from '../../failure';
import { employedBetween } from '../employees/read';
import type { BusinessContext, Context } from '../shared/context';
import { own } from '../shared/rows';
import { findPerson } from './people';
import { findSellers, measurePeople, type Worker } from './tallies';

// A large branch's medians read every colleague's days, and no one sale moves them much.
const LARGE_BRANCH = 30;
const recentMedians = new LRUCache<string, Medians>({ max: 500 });

/** Changes each minute while the range runs, and each hour once it is over. */
function keyForNow(ctx: BusinessContext, branchId: string, { from, to }: DayRange) {
  const [hour, minute] = ctx.now.split(':');
  return [ctx.businessId, branchId, from, to, hour, to >= ctx.today && minute].join();
}

export async function readMedians(ctx: BusinessContext, branchId: string, range: DayRange) {
  const staff = await ctx.db
    .select({ id: employees.id, userId: employees.userId })
    .from(employees)
    .where(
      own(ctx, employees, eq(employees.branchId, branchId), employedBetween(range.from, range.to)),
    );
  const measured = await measurePeople(ctx, staff, range);
  const medians = mediansOf([...measured.values()], ctx.business.decimals);
  if (staff.length > LARGE_BRANCH) recentMedians.set(keyForNow(ctx, branchId, range), medians);
  return medians;
}

/** Reads the measures of several people, and returns the function that gives each one's facts. */
export async function readFacts(ctx: BusinessContext, people: readonly Worker[], range: DayRange) {
  const [current, previous] = await Promise.all([
    findSellers(ctx, people).then((sellers) => measurePeople(ctx, people, range, sellers)),
    measurePeople(ctx, people, rangeBefore(range)),
  ]);
  return (id: string, medians: Medians) =>
    factsOf(current.get(id) ?? {}, previous.get(id) ?? {}, medians);
}

export async function liveFacts(ctx: Context, person: Worker, branchId: string, range: DayRange) {
  const [factsFor, medians] = await Promise.all([
    readFacts(ctx, [person], range),
    recentMedians.get(keyForNow(ctx, branchId, range)) ?? readMedians(ctx, branchId, range),
  ]);
  return factsFor(person.id, medians);
}

export async function getMetrics(ctx: Context, employeeId: string, query: MetricsQuery) {
  const { to = ctx.today, from = firstDayOf(monthOf(to)) } = query;
  const person = await findPerson(ctx, employeeId);
  if (to < from) throw invalid('to', 'ends_before_start', 'The end cannot be before the start');
  const facts = await liveFacts(ctx, person, person.branchId, { from, to });
  const values = Object.fromEntries(facts.map(({ measure, value }) => [measure, value]));
  return {
    ...values,
    saleCount: values.saleCount === undefined ? undefined : Number(values.saleCount),
    from,
    to,
    facts: person.own ? withoutTellingMedians(facts) : facts,
  };
}
