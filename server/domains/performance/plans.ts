import { handles } from '@erp/core/rules/review-access';
import {
  MAX_CHECK_INS,
  type HeldCheckIn,
  type ImprovementPlan,
  type NewPlan,
  type PlanClosing,
} from '@erp/core/schemas/review-outcomes';
import { eq, gte, isNull } from 'drizzle-orm';
import { employees, goals, improvementPlans } from '../../db/schema';
import { invalid, refused } from '../../failure';
import { isActive } from '../employees/read';
import { notify } from '../notifications/notify';
import { beginStep, findReview, workerOf } from '../reviews/standing';
import type { BusinessContext, Context } from '../shared/context';
import { findRow, newId, own } from '../shared/rows';
import { checkGoal, withProgress } from './goals';
import { runningPlans } from './overview';
import { announceAbout, ownReview } from './people';

const linkTo = (id: string) => `/reviews/plans/${id}`;

/** A plan is open to whoever its review is open to. */
export async function getPlan(ctx: Context, id: string): Promise<ImprovementPlan> {
  const plan = await findRow(ctx, improvementPlans, id, 'Plan');
  const review = await findReview(ctx, plan.reviewId);
  const aims = await ctx.db
    .select()
    .from(goals)
    .where(own(ctx, goals, eq(goals.employeeId, plan.employeeId), eq(goals.planId, id)))
    .orderBy(goals.id);
  return {
    ...plan,
    employeeName: review.employeeName,
    own: review.own,
    goals: await Promise.all(aims.map((goal) => withProgress(ctx, workerOf(review), goal))),
  };
}

export async function startPlan(ctx: Context, reviewId: string, input: NewPlan) {
  const { id, summary } = input;
  const review = await beginStep(ctx, reviewId, 'startPlan');
  const { employeeId } = review;
  const dates = [...new Set(input.checkInDates)].sort();
  if (dates.some((date) => date < ctx.today)) {
    throw invalid('checkInDates', 'date_passed', 'This date has passed');
  }
  ctx.lock(`plan ${employeeId}`);
  if ((await runningPlans(ctx, [employeeId])).size > 0) {
    throw refused('plan_running', 'This person already has an improvement plan');
  }

  const checkIns = dates.map((date) => ({ date, note: null, heldAt: null }));
  const stamp = { remindedOn: ctx.today, at: ctx.now, by: ctx.member.userId };
  ctx.stage.insert(improvementPlans, [{ id, reviewId, employeeId, summary, checkIns, ...stamp }]);
  const aims = input.goals.map(({ startDate = ctx.today, ...terms }, index) =>
    checkGoal({ ...terms, startDate, id: newId(), employeeId, planId: id }, `goals.${index}.`),
  );
  ctx.stage.insert(goals, aims);
  announceAbout(ctx, review, 'open');
  await notify(ctx, [
    { kind: 'plan_started', to: { userIds: [review.userId] }, values: {}, link: linkTo(id) },
  ]);
  return getPlan(ctx, id);
}

async function beginPlanChange(ctx: Context, id: string) {
  const plan = await findRow(ctx, improvementPlans, id, 'Plan', { lock: true });
  const review = await findReview(ctx, plan.reviewId);
  if (!handles(review.standing)) throw ownReview();
  if (plan.result) throw refused('plan_over', 'This plan has ended');
  announceAbout(ctx, review, 'open');
  return plan;
}

export async function recordCheckIn(ctx: Context, id: string, { date, note }: HeldCheckIn) {
  const plan = await beginPlanChange(ctx, id);
  if (plan.checkIns.some((checkIn) => checkIn.date === date && checkIn.heldAt)) {
    throw refused('check_in_held', 'This check-in is already recorded', { field: 'date' });
  }
  const others = plan.checkIns.filter((checkIn) => checkIn.date !== date);
  if (others.length >= MAX_CHECK_INS)
    throw refused('plan_full', 'This plan takes no more check-ins');
  const checkIns = [...others, { date, note, heldAt: ctx.now }];
  checkIns.sort((a, b) => a.date.localeCompare(b.date));
  ctx.stage.upsert(improvementPlans, [{ ...plan, checkIns }]);
  return getPlan(ctx, id);
}

export async function closePlan(ctx: Context, id: string, { result, note }: PlanClosing) {
  const plan = await beginPlanChange(ctx, id);
  ctx.stage.upsert(improvementPlans, [{ ...plan, result, closingNote: note ?? null }]);
  if (result === 'cancelled') {
    await ctx.db
      .update(goals)
      .set({ dropped: true })
      .where(
        own(
          ctx,
          goals,
          eq(goals.employeeId, plan.employeeId),
          eq(goals.planId, id),
          gte(goals.dueDate, ctx.today),
        ),
      );
  }
  return getPlan(ctx, id);
}

export async function remindOfCheckIns(ctx: BusinessContext) {
  const running = await ctx.db
    .select({ plan: improvementPlans, name: employees.name, userId: employees.userId })
    .from(improvementPlans)
    .innerJoin(employees, own(ctx, employees, eq(employees.id, improvementPlans.employeeId)))
    .where(own(ctx, improvementPlans, isNull(improvementPlans.result), isActive(ctx.today)))
    .for('no key update', { of: improvementPlans });

  for (const { plan, name, userId } of running) {
    const due = plan.checkIns.findLast(({ date, heldAt }) => !heldAt && date <= ctx.today)?.date;
    if (!due || due <= plan.remindedOn) continue;
    ctx.stage.upsert(improvementPlans, [{ ...plan, remindedOn: ctx.today }]);
    const to = { userIds: [plan.by, userId] };
    await notify(ctx, [{ kind: 'check_in_due', to, values: { name, due }, link: linkTo(plan.id) }]);
  }
}
