import { daysOfPeriod } from '@erp/core/rules/review-periods';
import { foldForSearch } from '@erp/core/rules/typed-text';
import { eq, getTableColumns, ne } from 'drizzle-orm';
import { employees, members, reviews, reviewTemplates } from '../../db/schema';
import { employedBetween, isActive } from '../employees/read';
import { selectMembers, withOwnerRights } from '../members/membership';
import { notify } from '../notifications/notify';
import type { BusinessContext } from '../shared/context';
import { anyOf, indexBy, newId, own } from '../shared/rows';
import { selfReviewNotice, toReviewers } from './reminders';
import { selectRoster, type CycleRow, type RosterEntry } from './roster';
import { blankReview } from './write';

async function loadStaff(ctx: BusinessContext, cycle: CycleRow) {
  const { from, to } = daysOfPeriod(cycle.period);
  const [people, accounts] = await Promise.all([
    ctx.db
      .select({
        ...getTableColumns(employees),
        active: isActive(ctx.today),
        worked: employedBetween(from, to),
      })
      .from(employees)
      .where(own(ctx, employees))
      .orderBy(employees.searchText),
    selectMembers(ctx).where(own(ctx, members, ne(members.status, 'removed'))),
  ]);
  const byId = indexBy(people, 'id');
  const rights = new Map(accounts.map((each) => [each.userId, withOwnerRights(ctx, each)]));
  const opener = rights.get(cycle.by)?.permissions.includes('hr.review') ? cycle.by : null;

  type Person = (typeof people)[number];
  const canReview = (userId: string | null, person: Person, branchId: string) =>
    userId !== null && userId !== person.userId && rights.get(userId)?.branchIds.includes(branchId);

  /** The manager, else whoever opened the cycle, else the Owner. */
  function reviewerOf(person: Person, branchId: string) {
    const manager = byId.get(person.managerId ?? '')?.userId ?? null;
    const candidates = [manager, opener, ctx.business.ownerId];
    return candidates.find((userId) => canReview(userId, person, branchId)) ?? null;
  }
  return { people, periodEnd: to, canReview, reviewerOf };
}

type Staff = Awaited<ReturnType<typeof loadStaff>>;
type Person = Staff['people'][number];

/** How an unfinished review changes because its subject or reviewer has left or moved, if at all. */
function followUp(ctx: BusinessContext, staff: Staff, person: Person, entry: RosterEntry) {
  const untouched = entry.revision === 0;
  if (untouched && !person.active) return { status: 'skipped' as const };

  // After the period, a move changes nothing: the old branch saw the work.
  const movedSince = person.branchId !== entry.branchId && ctx.today > staff.periodEnd;
  const follows = untouched && !entry.reviewerChosen && !movedSince;
  if (!follows && staff.canReview(entry.reviewerId, person, entry.branchId)) return undefined;
  const branchId = follows ? person.branchId : entry.branchId;
  const reviewerId = staff.reviewerOf(person, branchId);
  const same = branchId === entry.branchId && reviewerId === entry.reviewerId;
  return same ? undefined : { branchId, reviewerId };
}

async function addReviews(ctx: BusinessContext, cycle: CycleRow, staff: Staff, joiners: Person[]) {
  const templates = await ctx.db
    .select()
    .from(reviewTemplates)
    .where(own(ctx, reviewTemplates))
    .orderBy(reviewTemplates.name);
  const chosen = templates.find(({ id }) => id === cycle.templateId);
  // Where two templates name one job, the cycle's own comes last and so wins.
  const forJob = new Map(
    [...templates.filter(({ archived }) => cycle.matchJobs && !archived), chosen].flatMap((each) =>
      each?.jobTitle ? [[foldForSearch(each.jobTitle), each] as const] : [],
    ),
  );

  const added = joiners.map((person) => ({
    ...blankReview(person, forJob.get(foldForSearch(person.jobTitle ?? '')) ?? chosen),
    id: newId(),
    cycleId: cycle.id,
    period: cycle.period,
    periodEnd: staff.periodEnd,
    reviewerId: staff.reviewerOf(person, person.branchId),
    selfReview: cycle.selfReview && person.userId !== null,
    // Nobody shares their own review, and the opener may be the only one in HR.
    hrShares: cycle.hrShares && person.userId !== cycle.by,
    employeeName: person.name,
    userId: person.userId,
  }));
  ctx.stage.insert(reviews, added);
  return added;
}

/** Brings a cycle's reviews in line with the staff: on opening, and as people join, leave or move. */
export async function enrolStaff(ctx: BusinessContext, cycle: CycleRow) {
  const [staff, roster] = await Promise.all([
    loadStaff(ctx, cycle),
    selectRoster(
      ctx,
      eq(reviews.periodEnd, daysOfPeriod(cycle.period).to),
      eq(reviews.period, cycle.period),
    ),
  ]);
  const entries = indexBy(roster, 'employeeId');
  const covered = staff.people.filter(
    ({ active, worked, branchId }) => active && worked && cycle.branchIds.includes(branchId),
  );

  // A review already written for the period counts as the person's review in this cycle.
  const adopted = covered
    .flatMap(({ id }) => entries.get(id) ?? [])
    .flatMap(({ id, cycleId }) => (cycleId ? [] : id));
  if (adopted.length > 0) {
    await ctx.db
      .update(reviews)
      .set({ cycleId: cycle.id })
      .where(own(ctx, reviews, anyOf(reviews.id, adopted)));
  }

  const changed = [];
  for (const person of staff.people) {
    const entry = entries.get(person.id);
    if (entry?.cycleId !== cycle.id || entry.status !== 'draft') continue;
    const change = followUp(ctx, staff, person, entry);
    if (!change) continue;
    const asRead = [
      eq(reviews.revision, entry.revision),
      eq(reviews.reviewerChosen, entry.reviewerChosen),
    ];
    await ctx.db
      .update(reviews)
      .set(change)
      .where(own(ctx, reviews, eq(reviews.id, entry.id), ...asRead));
    const newReviewer = change.reviewerId === entry.reviewerId ? null : change.reviewerId;
    changed.push({ reviewerId: newReviewer ?? null, employeeName: person.name });
  }

  const joiners = covered.filter(
    (person) => !entries.has(person.id) && staff.reviewerOf(person, person.branchId),
  );
  if (adopted.length + changed.length + joiners.length === 0) return;
  const added = await addReviews(ctx, cycle, staff, joiners);
  ctx.announce({ topic: 'reviews' });
  await notify(ctx, [
    ...toReviewers('reviews_assigned', cycle, [...added, ...changed]),
    ...added.filter(({ selfReview }) => selfReview).map(selfReviewNotice),
  ]);
}
