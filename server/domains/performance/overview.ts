import { finishedStatuses } from '@erp/core/rules/review-access';
import { rankCriteria } from '@erp/core/rules/review-scores';
import type { Performance, TeamQuery } from '@erp/core/schemas/performance';
import { desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import { employees, improvementPlans, reviews } from '../../db/schema';
import { findOwnEmployee, isActive } from '../employees/read';
import { readableByCaller, withEmployee } from '../reviews/standing';
import { requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, groupBy, hasRow, idsOf, matching, own } from '../shared/rows';
import { findPerson, followedByCaller } from './people';

const TREND_LENGTH = 12;
const REVIEWS_RANKED = 4;

/** The finished reviews of these people that the caller may read, latest first. */
const scoresOf = (ctx: Context, employeeIds: string[]) =>
  ctx.db
    .select({
      id: reviews.id,
      employeeId: reviews.employeeId,
      period: reviews.period,
      weightedScore: sql<string>`${reviews.weightedScore}`,
    })
    .from(reviews)
    .innerJoin(employees, withEmployee(ctx))
    .where(
      own(
        ctx,
        reviews,
        anyOf(reviews.employeeId, employeeIds),
        inArray(reviews.status, finishedStatuses),
        readableByCaller(ctx),
      ),
    )
    .orderBy(desc(reviews.periodEnd), reviews.period);

export async function runningPlans(ctx: Context, employeeIds: string[]) {
  const { id, employeeId, result } = improvementPlans;
  const plans = await ctx.db
    .select({ id, employeeId })
    .from(improvementPlans)
    .where(own(ctx, improvementPlans, anyOf(employeeId, employeeIds), isNull(result)));
  return new Map(plans.map((plan) => [plan.employeeId, plan.id]));
}

export async function listTeam(ctx: Context, query: TeamQuery) {
  const branch = query.branchId ? requireBranch(ctx, query.branchId, 'branchId') : undefined;
  const where = own(
    ctx,
    employees,
    followedByCaller(ctx),
    isActive(ctx.today),
    branch && eq(employees.branchId, branch.id),
    matching(employees.searchText, query.q),
  );
  const by = { searchText: employees.searchText, id: employees.id };
  const page = await listPage(ctx.db.select().from(employees), { where, by }, query);
  const ids = idsOf(page.items);
  const [scores, plans] = await Promise.all([scoresOf(ctx, ids), runningPlans(ctx, ids)]);
  const scoresByPerson = groupBy(scores, ({ employeeId }) => employeeId);
  return mapPage(page, (person) => ({
    ...person,
    scores: scoresByPerson.get(person.id)?.slice(0, 2) ?? [],
    onPlan: plans.has(person.id),
  }));
}

export async function getPerformance(ctx: Context, employeeId: string): Promise<Performance> {
  const person = await findPerson(ctx, employeeId);
  const scores = await scoresOf(ctx, [employeeId]).limit(TREND_LENGTH);
  const latestIds = scores.slice(0, REVIEWS_RANKED).map(({ id }) => id);
  const [latest, plans] = await Promise.all([
    ctx.db
      .select({ criteria: reviews.criteria, ratings: reviews.ratings })
      .from(reviews)
      .where(own(ctx, reviews, anyOf(reviews.id, latestIds))),
    runningPlans(ctx, [employeeId]),
  ]);
  return {
    ...person,
    trend: scores.toReversed(),
    criteria: rankCriteria(latest),
    planId: plans.get(employeeId) ?? null,
  };
}

export async function getPlace(ctx: Context) {
  const [employee, hasTeam] = await Promise.all([
    findOwnEmployee(ctx),
    hasRow(ctx, employees, followedByCaller(ctx)),
  ]);
  return { employeeId: employee?.id ?? null, hasTeam };
}
