import { eq, type SQL } from 'drizzle-orm';
import { reviewCycles, reviews } from '../../db/schema';
import { isActive } from '../employees/read';
import { notify, someNames, type Notice } from '../notifications/notify';
import type { BusinessContext, Context } from '../shared/context';
import { findRow, groupBy, hasRow } from '../shared/rows';
import { selectRoster, type CycleRow, type RosterEntry } from './roster';
import type { FoundReview } from './standing';

type Addressed = Pick<RosterEntry, 'id' | 'period' | 'userId'>;

const toSubject =
  (kind: Notice['kind'], due: string | null = null) =>
  ({ id, period, userId }: Addressed): Notice => ({
    kind,
    to: { userIds: [userId] },
    values: { period, due },
    link: `/reviews/${id}`,
  });

export const selfReviewNotice = toSubject('self_review_asked');
export const sharedNotice = toSubject('review_shared');

/** One notice for each reviewer, however many people they review. */
export const toReviewers = (
  kind: 'reviews_assigned' | 'reviews_due',
  { period, dueDate }: CycleRow,
  entries: readonly Pick<RosterEntry, 'reviewerId' | 'employeeName'>[],
) =>
  [...groupBy(entries, (entry) => entry.reviewerId)].map(([reviewerId, theirs]): Notice => ({
    kind,
    to: { userIds: [reviewerId] },
    values: { period, due: dueDate, names: someNames(theirs.map((entry) => entry.employeeName)) },
    link: '/reviews',
  }));

/** Reminds everyone whose part is due: to write, to send a self review, or to acknowledge. */
export async function sendReminders(ctx: BusinessContext, cycle: CycleRow, among?: SQL) {
  const roster = await selectRoster(ctx, eq(reviews.cycleId, cycle.id), isActive(ctx.today), among);
  const at = (...statuses: string[]) => roster.filter(({ status }) => statuses.includes(status));
  await notify(ctx, [
    ...toReviewers('reviews_due', cycle, at('draft')),
    ...at('draft', 'submitted')
      .filter((entry) => entry.selfReview && !entry.selfSubmittedAt)
      .map(toSubject('self_review_due', cycle.dueDate)),
    ...at('shared').map(sharedNotice),
  ]);
}

/** Tells whoever opened the cycle when the last review that waits for them has been written. */
export async function tellIfAllWritten(ctx: Context, { cycleId, hrShares }: FoundReview) {
  if (!cycleId || !hrShares) return;
  const waiting = [
    eq(reviews.cycleId, cycleId),
    eq(reviews.status, 'draft'),
    eq(reviews.hrShares, true),
  ];
  if (await hasRow(ctx, reviews, ...waiting)) return;
  const { by, period } = await findRow(ctx, reviewCycles, cycleId, 'Cycle');
  await notify(ctx, [
    {
      kind: 'reviews_ready',
      to: { userIds: [by] },
      except: [ctx.member.userId],
      values: { period },
      link: `/reviews/cycles/${cycleId}`,
    },
  ]);
}
