import { coverOf, LOOK_AHEAD_DAYS } from '@erp/core/rules/low-stock';
import type { Place } from '@erp/core/schemas/outlook';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { forecasts, items, stockLevels } from '../../db/schema';
import type { BusinessContext } from '../shared/context';
import { own } from '../shared/rows';

export const keyOfPlace = ({ itemId, branchId }: Place) => itemId + branchId;

export const atLevel = (table: { itemId: PgColumn; branchId: PgColumn }) =>
  and(eq(table.itemId, stockLevels.itemId), eq(table.branchId, stockLevels.branchId));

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

/** Levels with their items' terms and their last forecasts, which may be stale. */
export const selectPositions = (ctx: BusinessContext) =>
  ctx.db
    .select(positionColumns(ctx))
    .from(stockLevels)
    .innerJoin(items, own(ctx, items, eq(items.id, stockLevels.itemId)))
    .leftJoin(forecasts, own(ctx, forecasts, atLevel(forecasts)));

export type PositionRow = Awaited<ReturnType<typeof selectPositions>>[number];

export const withCover = <Row extends Pick<PositionRow, 'qty' | 'dailyDemand'>>(
  today: string,
  row: Row,
) => ({ ...row, ...coverOf(row.qty, row.dailyDemand, today) });
