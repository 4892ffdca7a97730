import { shiftDay, startOfDayIn } from '@erp/core/calendar';
import { HISTORY_DAYS } from '@erp/core/rules/forecast';
import { stockDays, type DayMoves } from '@erp/core/rules/stock-days';
import type { Place } from '@erp/core/schemas/outlook';
import { gte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { LRUCache } from 'lru-cache';
import { stockLevels, stockMoves } from '../../db/schema';
import type { BusinessContext } from '../shared/context';
import { anyOf, groupBy, only, own, total } from '../shared/rows';
import { keyOfPlace } from './positions';

const PRESENT = -1;

/** The days of a history, of which today is the last. */
const historyDates = (today: string) =>
  Array.from({ length: HISTORY_DAYS + 1 }, (_, index) => shiftDay(today, index - HISTORY_DAYS));

const dayStarts = new LRUCache<string, string[], BusinessContext>({
  max: 100,
  memoMethod: (_key, _stale, { context: { today, business } }) =>
    historyDates(today).map((date) => startOfDayIn(business.timeZone, date).toISOString()),
});

/** Reads the places' moves, and returns the function that gives one place's days. */
export async function loadHistories(ctx: BusinessContext, places: readonly Place[]) {
  const starts = dayStarts.memo(ctx.today + ctx.business.timeZone, { context: ctx });
  const inPlaces = (table: Record<keyof Place, PgColumn>) =>
    (['itemId', 'branchId'] as const).map((field) =>
      anyOf(table[field], [...new Set(places.map((place) => place[field]))]),
    );
  const { itemId, branchId, qty, type, at } = stockMoves;

  // One statement, so that no sale falls between the moves and the level that they lead to.
  const rows = await ctx.db
    .select({
      itemId,
      branchId,
      day: sql<number>`width_bucket(${at}, ${sql.param(starts)}::timestamptz[]) - 1`.as('day'),
      used: total(sql`case when ${type} in ('sale', 'return', 'consume') then -${qty} end`),
      change: total(qty),
    })
    .from(stockMoves)
    .where(own(ctx, stockMoves, ...inPlaces(stockMoves), gte(at, only(starts))))
    .groupBy(itemId, branchId, sql`day`)
    .unionAll(
      ctx.db
        .select({
          itemId: stockLevels.itemId,
          branchId: stockLevels.branchId,
          day: sql<number>`${PRESENT}::int`.as('day'),
          used: sql<string>`0`,
          change: stockLevels.qty,
        })
        .from(stockLevels)
        .where(own(ctx, stockLevels, ...inPlaces(stockLevels))),
    );

  const rowsByPlace = groupBy(rows, keyOfPlace);
  return (place: Place) => {
    const byDay = new Map<number, DayMoves>(
      rowsByPlace.get(keyOfPlace(place))?.map((row) => [row.day, row]),
    );
    return stockDays(
      starts.map((_, day) => byDay.get(day)),
      byDay.get(PRESENT)?.change ?? 0,
    );
  };
}
