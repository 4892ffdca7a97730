import type { SQL } from 'drizzle-orm';
import { employees, reviews, type reviewCycles } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import type { Transaction } from '../../db/transaction';
import { own } from '../shared/rows';
import { withEmployee } from './standing';

export type CycleRow = RowOf<typeof reviewCycles>;

/** Who reviews whom and how far each has got, without what is written. */
export const selectRoster = (tx: Transaction, ...conditions: (SQL | undefined)[]) =>
  tx.db
    .select({
      id: reviews.id,
      cycleId: reviews.cycleId,
      period: reviews.period,
      branchId: reviews.branchId,
      status: reviews.status,
      revision: reviews.revision,
      weightedScore: reviews.weightedScore,
      reviewerId: reviews.reviewerId,
      reviewerChosen: reviews.reviewerChosen,
      selfReview: reviews.selfReview,
      selfSubmittedAt: reviews.selfSubmittedAt,
      employeeId: reviews.employeeId,
      employeeName: employees.name,
      userId: employees.userId,
    })
    .from(reviews)
    .innerJoin(employees, withEmployee(tx))
    .where(own(tx, reviews, ...conditions));

export type RosterEntry = Awaited<ReturnType<typeof selectRoster>>[number];
