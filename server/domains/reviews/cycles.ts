import { daysBetween, shiftDay } from '@erp/core/calendar';
import { lastReminderDay, openingDayOf, periodToRepeat } from '@erp/core/rules/review-cycles';
import { shiftPeriod } from '@erp/core/rules/review-periods';
import type { NewReviewCycle, ReviewCycleChanges } from '@erp/core/schemas/review-cycles';
import { eq, isNotNull, isNull, or } from 'drizzle-orm';
import { reviewCycles } from '../../db/schema';
import { invalid, refused } from '../../failure';
import { findBranch, requireBranch, requireOpenBranch } from '../shared/access';
import type { BusinessContext, Context } from '../shared/context';
import { newId, own } from '../shared/rows';
import { enrolStaff } from './enrol';
import { skipUnbegun, takeOverLapsed } from './lapsed';
import { findCycle, getCycle } from './read-cycles';
import { sendReminders } from './reminders';
import type { CycleRow } from './roster';
import { handledByCaller } from './standing';
import { findUsableTemplate } from './templates';

const LEAST_DAYS_TO_WRITE = 7;

const holdCycles = (ctx: BusinessContext) => ctx.lock('review cycles');

function saveCycle(ctx: BusinessContext, cycle: CycleRow) {
  ctx.stage.upsert(reviewCycles, [cycle]);
  ctx.announce({ topic: 'reviews' });
}

function requireAhead(ctx: Context, dueDate: string) {
  if (dueDate < ctx.today) throw invalid('dueDate', 'date_passed', 'This date has passed');
}

/** The branches that already have a cycle open for the period. */
async function branchesCovered(ctx: BusinessContext, period: string) {
  const cycles = await ctx.db
    .select({ branchIds: reviewCycles.branchIds })
    .from(reviewCycles)
    .where(own(ctx, reviewCycles, eq(reviewCycles.period, period), isNull(reviewCycles.closedAt)));
  return new Set(cycles.flatMap(({ branchIds }) => branchIds));
}

async function startCycle(
  ctx: BusinessContext,
  terms: Omit<CycleRow, 'openedOn' | 'remindedOn' | 'closedAt'>,
) {
  const cycle = { ...terms, openedOn: ctx.today, remindedOn: ctx.today, closedAt: null };
  saveCycle(ctx, cycle);
  await takeOverLapsed(ctx, cycle);
  await enrolStaff(ctx, cycle);
}

export async function openCycle(ctx: Context, { repeats, ...input }: NewReviewCycle) {
  const branchIds = [...new Set(input.branchIds)];
  const branches = branchIds.map((branchId) => requireOpenBranch(ctx, branchId, 'branchIds'));
  await findUsableTemplate(ctx, input.templateId);
  requireAhead(ctx, input.dueDate);
  holdCycles(ctx);
  const covered = await branchesCovered(ctx, input.period);
  const name = branches.find(({ id }) => covered.has(id))?.name;
  if (name) {
    throw refused('cycle_exists', `${name} already has a cycle for this period`, {
      field: 'period',
      details: { name },
    });
  }
  const nextPeriod = repeats ? periodToRepeat(input.period, ctx.today) : null;
  await startCycle(ctx, { ...input, branchIds, nextPeriod, by: ctx.member.userId });
  return getCycle(ctx, input.id);
}

async function beginCycleChange(ctx: Context, id: string) {
  holdCycles(ctx);
  const cycle = await findCycle(ctx, id);
  for (const branchId of cycle.branchIds) requireBranch(ctx, branchId);
  return cycle;
}

function requireOpen(cycle: CycleRow) {
  if (cycle.closedAt) throw refused('cycle_closed', 'This cycle is closed');
  return cycle;
}

export async function updateCycle(ctx: Context, id: string, changes: ReviewCycleChanges) {
  const cycle = await beginCycleChange(ctx, id);
  const { dueDate = cycle.dueDate, repeats = cycle.nextPeriod !== null } = changes;
  if (dueDate !== cycle.dueDate) {
    requireOpen(cycle);
    requireAhead(ctx, dueDate);
  }
  const nextPeriod = repeats ? (cycle.nextPeriod ?? periodToRepeat(cycle.period, ctx.today)) : null;
  saveCycle(ctx, { ...cycle, dueDate, nextPeriod });
  return getCycle(ctx, id);
}

export async function closeCycle(ctx: Context, id: string) {
  const cycle = requireOpen(await beginCycleChange(ctx, id));
  saveCycle(ctx, { ...cycle, closedAt: ctx.now });
  await skipUnbegun(ctx, cycle);
  return getCycle(ctx, id);
}

export async function remindCycle(ctx: Context, id: string) {
  await sendReminders(ctx, requireOpen(await findCycle(ctx, id)), handledByCaller(ctx));
  return getCycle(ctx, id);
}

/** The repeat allows as many days for writing as its forerunner had after the period's end. */
async function repeatCycle(ctx: BusinessContext, cycle: CycleRow, period: string) {
  const covered = await branchesCovered(ctx, period);
  const branchIds = cycle.branchIds.filter(
    (id) => !covered.has(id) && !findBranch(ctx, id).archived,
  );
  const nextPeriod = shiftPeriod(period, 1);
  if (branchIds.length === 0) return saveCycle(ctx, { ...cycle, nextPeriod });

  const allowed = Math.min(
    daysBetween(cycle.openedOn, cycle.dueDate),
    daysBetween(openingDayOf(cycle.period), cycle.dueDate),
  );
  const dueDate = shiftDay(ctx.today, Math.max(allowed, LEAST_DAYS_TO_WRITE));
  saveCycle(ctx, { ...cycle, nextPeriod: null });
  await startCycle(ctx, { ...cycle, id: newId(), period, nextPeriod, branchIds, dueDate });
}

/** Follows changes of staff, sends the reminders that are due, and opens repeats. */
export async function tendCycles(ctx: BusinessContext) {
  holdCycles(ctx);
  const live = or(isNull(reviewCycles.closedAt), isNotNull(reviewCycles.nextPeriod));
  for (const cycle of await ctx.db
    .select()
    .from(reviewCycles)
    .where(own(ctx, reviewCycles, live))) {
    if (!cycle.closedAt) await enrolStaff(ctx, cycle);
    const reminderDay = lastReminderDay(cycle.dueDate, ctx.today);
    if (!cycle.closedAt && reminderDay && reminderDay > cycle.remindedOn) {
      await sendReminders(ctx, cycle);
      cycle.remindedOn = ctx.today;
      ctx.stage.upsert(reviewCycles, [cycle]);
    }
    if (cycle.nextPeriod && openingDayOf(cycle.nextPeriod) <= ctx.today) {
      await repeatCycle(ctx, cycle, cycle.nextPeriod);
    }
  }
}
