import { standingOf } from '@erp/core/rules/goals';
import { dec } from '@erp/core/money';
import { measureKinds } from '@erp/core/rules/review-facts';
import type { PageQuery } from '@erp/core/schemas/common';
import type { Goal, GoalChanges, NewGoal, PersonQuery } from '@erp/core/schemas/performance';
import { eq } from 'drizzle-orm';
import { goals } from '../../db/schema';
import type { NewRowOf } from '../../db/stage';
import { invalid, noAccess, refused } from '../../failure';
import { findOwnEmployee } from '../employees/read';
import { notify } from '../notifications/notify';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { findRow, own } from '../shared/rows';
import { announceAbout, findFollowed, findPerson } from './people';
import { measurePeople, type Worker } from './tallies';

export async function withProgress(
  ctx: Context,
  person: Worker,
  goal: typeof goals.$inferSelect,
): Promise<Goal> {
  let current: string | null = goal.current;
  if (goal.measure) {
    const range = { from: goal.startDate, to: goal.dueDate };
    const measured = await measurePeople(ctx, [person], range, new Set([person.userId]));
    current = measured.get(person.id)?.[goal.measure] ?? null;
  }
  return { ...goal, current, ...standingOf(goal, current, ctx.today) };
}

async function pageOfGoals(ctx: Context, person: Worker, query: PageQuery) {
  const where = own(ctx, goals, eq(goals.employeeId, person.id));
  const by = { dueDate: goals.dueDate, id: goals.id };
  const page = await listPage(ctx.db.select().from(goals), { where, by, descending: true }, query);
  const items = await Promise.all(page.items.map((goal) => withProgress(ctx, person, goal)));
  return { ...page, items };
}

export const listGoals = async (ctx: Context, query: PersonQuery) =>
  pageOfGoals(ctx, await findPerson(ctx, query.employeeId, 'employeeId'), query);

export async function listOwnGoals(ctx: Context, query: PageQuery) {
  const person = await findOwnEmployee(ctx);
  return person ? pageOfGoals(ctx, person, query) : { items: [], nextCursor: null };
}

export async function getGoal(ctx: Context, id: string) {
  const goal = await findRow(ctx, goals, id, 'Goal');
  return withProgress(ctx, await findPerson(ctx, goal.employeeId), goal);
}

/** `path` leads to the goal within the request. */
export function checkGoal<Row extends NewRowOf<typeof goals>>(goal: Row, path = '') {
  if (goal.dueDate < goal.startDate) {
    throw invalid(`${path}dueDate`, 'ends_before_start', 'The end cannot be before the start');
  }
  const kind = goal.measure && measureKinds[goal.measure];
  if (kind?.unit === 'percent' && dec(goal.target).gt(100)) {
    throw invalid(`${path}target`, 'too_large', 'Cannot be above 100', { max: '100' });
  }
  if (kind?.better !== 'lower' && dec(goal.target).eq(0)) {
    throw invalid(`${path}target`, 'not_positive', 'Must be more than 0');
  }
  return goal;
}

export async function createGoal(ctx: Context, input: NewGoal) {
  const person = await findFollowed(ctx, input.employeeId, 'employeeId');
  ctx.stage.insert(goals, [checkGoal({ ...input, startDate: input.startDate ?? ctx.today })]);
  announceAbout(ctx, person, 'open');
  const values = { title: input.title, due: input.dueDate };
  await notify(ctx, [
    {
      kind: 'goal_set',
      to: { userIds: [person.userId] },
      values,
      link: `/reviews/people/${person.id}`,
    },
  ]);
  return getGoal(ctx, input.id);
}

/** The person may record their own progress; the terms are their manager's. */
export async function updateGoal(ctx: Context, id: string, changes: GoalChanges) {
  const goal = await findRow(ctx, goals, id, 'Goal', { lock: true });
  const person = await findPerson(ctx, goal.employeeId);
  const { current, ...terms } = changes;
  if (person.own && Object.keys(terms).length > 0) throw noAccess();
  if (person.own && (goal.dropped || goal.dueDate < ctx.today)) {
    throw refused('goal_over', 'This goal is over');
  }
  if (goal.measure && current !== undefined) {
    throw refused('goal_is_measured', 'This goal fills itself in', { field: 'current' });
  }
  const changed = checkGoal({ ...goal, ...changes });
  ctx.stage.upsert(goals, [changed]);
  announceAbout(ctx, person, 'open');
  return withProgress(ctx, person, changed);
}
