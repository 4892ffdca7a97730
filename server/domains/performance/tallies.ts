import { measure, type Measured, type Tallies } from '@erp/core/rules/review-facts';
import type { DayRange } from '@erp/core/rules/review-periods';
import { between, count, sql, type SQLWrapper } from 'drizzle-orm';
import { attendance, members, sellerDays, shifts } from '../../db/schema';
import { selectMembers } from '../members/membership';
import type { BusinessContext } from '../shared/context';
import { anyOf, idsOf, own, total } from '../shared/rows';

export interface Worker {
  id: string;
  userId: string | null;
}

const tally = (value: SQLWrapper) => sql<number>`sum(${value})::int`;
const days = (status: string) =>
  sql<number>`(count(*) filter (where ${attendance.status} = ${status}))::int`;

const tradeOf = (ctx: BusinessContext, userIds: string[], { from, to }: DayRange) =>
  ctx.db
    .select({
      key: sellerDays.sellerId,
      daysSold: sql<number>`(count(distinct ${sellerDays.date}) filter (where ${sellerDays.saleCount} > 0))::int`,
      saleCount: tally(sellerDays.saleCount),
      voidCount: tally(sellerDays.voidCount),
      sold: total(sellerDays.sold),
      soldTax: total(sellerDays.soldTax),
      discount: total(sellerDays.discount),
      returned: total(sellerDays.returned),
      returnedTax: total(sellerDays.returnedTax),
      voided: total(sellerDays.voided),
      voidedTax: total(sellerDays.voidedTax),
    })
    .from(sellerDays)
    .where(
      own(ctx, sellerDays, anyOf(sellerDays.sellerId, userIds), between(sellerDays.date, from, to)),
    )
    .groupBy(sellerDays.sellerId);

const cashUpsOf = (ctx: BusinessContext, userIds: string[], { from, to }: DayRange) =>
  ctx.db
    .select({
      key: shifts.openedBy,
      count: count(),
      difference: total(sql`abs(${shifts.difference})`),
    })
    .from(shifts)
    .where(own(ctx, shifts, anyOf(shifts.openedBy, userIds), between(shifts.closedOn, from, to)))
    .groupBy(shifts.openedBy);

const attendanceOf = (ctx: BusinessContext, ids: string[], { from, to }: DayRange) =>
  ctx.db
    .select({
      key: attendance.employeeId,
      onTime: days('present'),
      late: days('late'),
      absent: days('absent'),
    })
    .from(attendance)
    .where(
      own(ctx, attendance, anyOf(attendance.employeeId, ids), between(attendance.date, from, to)),
    )
    .groupBy(attendance.employeeId);

const NO_TRADE: Tallies['trade'] = {
  daysSold: 0,
  saleCount: 0,
  voidCount: 0,
  sold: '0',
  soldTax: '0',
  discount: '0',
  returned: '0',
  returnedTax: '0',
  voided: '0',
  voidedTax: '0',
};

const userIdsOf = (people: readonly Worker[]) => people.flatMap(({ userId }) => userId ?? []);
const byKey = <Row extends { key: string }>(rows: Row[]) =>
  new Map<string | null, Row>(rows.map((row) => [row.key, row]));

/** Those whose job is to sell, so that selling nothing is a fact too. An Owner merely may sell. */
export async function findSellers(ctx: BusinessContext, people: readonly Worker[]) {
  const found = await selectMembers(ctx).where(
    own(ctx, members, anyOf(members.userId, userIdsOf(people))),
  );
  const sellers = found.filter((each) => !each.isOwner && each.permissions.includes('pos.sell'));
  return new Set<string | null>(sellers.map(({ userId }) => userId));
}

/** Each person's measures over a range, in whichever branches they worked, by employee id. */
export async function measurePeople(
  ctx: BusinessContext,
  people: readonly Worker[],
  range: DayRange,
  sellers?: Set<string | null>,
): Promise<Map<string, Measured>> {
  const [ids, userIds] = [idsOf(people), userIdsOf(people)];
  const [trade, cashUps, marks] = await Promise.all([
    tradeOf(ctx, userIds, range).then(byKey),
    cashUpsOf(ctx, userIds, range).then(byKey),
    attendanceOf(ctx, ids, range).then(byKey),
  ]);
  const talliesOf = ({ id, userId }: Worker): Tallies => ({
    trade: trade.get(userId) ?? (sellers?.has(userId) ? NO_TRADE : undefined),
    cashUps: cashUps.get(userId),
    attendance: marks.get(id),
  });
  return new Map(people.map((person) => [person.id, measure(talliesOf(person), ctx.business)]));
}
