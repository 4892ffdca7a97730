import { dec, divide } from '@erp/core/money';
import { seesSalaries } from '@erp/core/permissions';
import { sharedStatuses } from '@erp/core/rules/review-access';
import type { Award, AwardQuery } from '@erp/core/schemas/review-outcomes';
import { eq, getTableColumns, inArray, not, or, sql } from 'drizzle-orm';
import { bonuses, employees, reviewAwards, reviews } from '../../db/schema';
import { notFound } from '../../failure';
import { salaryIn } from '../employees/read';
import { isCaller } from '../performance/people';
import { can, inBranches, worksIn } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { nameOfUser, own } from '../shared/rows';
import { withEmployee } from './standing';

const statusNow = (ctx: Context) => sql<Award['status']>`(case
  when ${reviewAwards.status} = 'approved' and ${reviewAwards.kind} = 'bonus'
    and not exists (select from ${bonuses} where ${own(ctx, bonuses, eq(bonuses.id, reviewAwards.id))})
  then 'revoked' else ${reviewAwards.status} end)`;

const selectAwards = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(reviewAwards),
      status: statusNow(ctx),
      period: reviews.period,
      employeeId: employees.id,
      employeeName: employees.name,
      branchId: employees.branchId,
      userId: employees.userId,
      salary: salaryIn(ctx, reviewAwards.month),
      proposerName: nameOfUser(ctx, reviewAwards.proposedBy),
      deciderName: nameOfUser(ctx, reviewAwards.decidedBy),
    })
    .from(reviewAwards)
    .innerJoin(reviews, own(ctx, reviews, eq(reviews.id, reviewAwards.reviewId)))
    .innerJoin(employees, withEmployee(ctx));

type AwardRow = Awaited<ReturnType<typeof selectAwards>>[number];

export const amountOf = (ctx: Context, { amount, percent, salary }: AwardRow) =>
  amount ?? money(ctx, divide(dec(salary).times(percent ?? 0), 100, ctx.business.decimals));

export function showAward(ctx: Context, award: AwardRow): Award {
  const seesSalary =
    award.userId === ctx.member.userId ||
    (can(ctx, ...seesSalaries) && worksIn(ctx, award.branchId));
  return { ...award, amount: seesSalary || !award.percent ? amountOf(ctx, award) : undefined };
}

/** Proposals about the caller are kept from them. An Owner decides theirs once the review is shared. */
const notSecret = (ctx: Context) =>
  or(not(isCaller(ctx)), ctx.member.isOwner ? inArray(reviews.status, sharedStatuses) : undefined);

export async function findAward(ctx: Context, id: string) {
  const [award] = await selectAwards(ctx).where(
    own(ctx, reviewAwards, eq(reviewAwards.id, id), notSecret(ctx)),
  );
  if (!award) throw notFound('Proposal');
  return award;
}

export async function awardsOf(ctx: Context, reviewId: string) {
  const awards = await selectAwards(ctx)
    .where(own(ctx, reviewAwards, eq(reviewAwards.reviewId, reviewId)))
    .orderBy(reviewAwards.proposedAt);
  return awards.map((award) => showAward(ctx, award));
}

export async function listAwards(ctx: Context, query: AwardQuery) {
  const where = own(
    ctx,
    reviewAwards,
    notSecret(ctx),
    inBranches(ctx, employees.branchId),
    query.status && eq(statusNow(ctx), query.status),
  );
  const by = { proposedAt: reviewAwards.proposedAt, id: reviewAwards.id };
  const page = await listPage(selectAwards(ctx), { where, by, descending: true }, query);
  return mapPage(page, (award) => showAward(ctx, award));
}
