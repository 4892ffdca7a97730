import { coverOf, LOOK_AHEAD_DAYS } from '@erp/core/rules/low-stock';
import type { Place } from '@erp/core/schemas/outlook';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { forecasts, items, stockLevels } from '../../db/schema';
import type { BusinessContext } from '../shared/context';
import { own } from '../shared/rows';

export const keyOfPlace = ({ itemId, branchId }: Place) => itemId + branchId;

export const isStocked = and(eq(items.tracked, true), eq(items.archived, false));

export const levelInForce = sql<string | null>`(case when not ${stockLevels.alertsOff}
  then coalesce(${stockLevels.reorderLevel}, ${items.reorderLevel}) end)`;

// A forecast reads whole days only, so of today's moves just a back-dated one can change it.
const basisOf = ({ today, business }: BusinessContext) =>
  sql<string>`(${`${today} ${business.timeZone} ${business.serviceLevel} `}::text
    || ${items.leadTimeDays} || ' ' || ${stockLevels.backdatedMoves})`;

export const isStale = (ctx: BusinessContext) =>
  sql<boolean>`(${forecasts.basis} is distinct from ${basisOf(ctx)})`;

export const runsOutSoon = sql`(not ${stockLevels.lowAlerted} and ${levelInForce} is not null
  and ${stockLevels.qty} < ${forecasts.dailyDemand} * (${items.leadTimeDays} + ${LOOK_AHEAD_DAYS}))`;

export const isFarFromSuggestion = sql`(abs(${forecasts.suggestedLevel} - ${levelInForce}) * 5
  >= ${levelInForce})`;

export const salesAtRisk = ({ business }: BusinessContext) =>
  sql<string>`round(${items.price} * greatest(
    ${forecasts.dailyDemand} * ${items.leadTimeDays} - greatest(${stockLevels.qty}, 0), 0
  ), ${business.decimals}::int)`;

export const positionColumns = (ctx: BusinessContext) => ({
  itemId: stockLevels.itemId,
  branchId: stockLevels.branchId,
  qty: stockLevels.qty,
  version: stockLevels.version,
  reorderLevel: levelInForce,
  targetLevel: sql<string | null>`coalesce(${stockLevels.targetLevel}, ${items.targetLevel})`,
  followsSuggestion: stockLevels.followsSuggestion,
  name: items.name,
  searchText: items.searchText,
  sku: items.sku,
  unit: items.unit,
  supplier: items.supplier,
  leadTimeDays: items.leadTimeDays,
  packSize: items.packSize,
  historyDays: sql<number>`coalesce(${forecasts.historyDays}, 0)`,
  dailyDemand: forecasts.dailyDemand,
  suggestedReorderLevel: forecasts.suggestedLevel,
  basis: basisOf(ctx),
  stale: isStale(ctx),
});

// These stand in for their tables in lateral joins. The limit keeps each one a look-up by key: a
// plain join turns quadratic while a table fills faster than the planner's figures follow.
export const itemOf = (ctx: BusinessContext, itemId: PgColumn | SQL) =>
  ctx.db
    .select()
    .from(items)
    .where(own(ctx, items, eq(items.id, itemId)))
    .limit(1)
    .as('items');

export const levelsOfItem = (ctx: BusinessContext, among?: SQL) =>
  ctx.db
    .select()
    .from(stockLevels)
    .where(own(ctx, stockLevels, eq(stockLevels.itemId, items.id), among))
    .limit(ctx.branches.length)
    .as('stock_levels');

export const forecastOfLevel = (ctx: BusinessContext) =>
  ctx.db
    .select()
    .from(forecasts)
    .where(
      own(
        ctx,
        forecasts,
        eq(forecasts.itemId, items.id),
        eq(forecasts.branchId, stockLevels.branchId),
      ),
    )
    .limit(1)
    .as('forecasts');

/** Levels with their items' terms and their last forecasts, which may be stale. */
export const selectPositions = (ctx: BusinessContext, itemIds: readonly string[], among?: SQL) =>
  ctx.db
    .select(positionColumns(ctx))
    .from(sql`unnest(${sql.param(itemIds)}::uuid[]) as wanted(id)`)
    .crossJoinLateral(itemOf(ctx, sql`wanted.id`))
    .crossJoinLateral(levelsOfItem(ctx, among))
    .leftJoinLateral(forecastOfLevel(ctx), sql`true`);

export type PositionRow = Awaited<ReturnType<typeof selectPositions>>[number];

export const withCover = <Row extends Pick<PositionRow, 'qty' | 'dailyDemand'>>(
  today: string,
  row: Row,
) => ({ ...row, ...coverOf(row.qty, row.dailyDemand, today) });
