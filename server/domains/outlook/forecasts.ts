import { QUANTITY_PLACES, round } from '@erp/core/money';
import { forecast } from '@erp/core/rules/forecast';
import { demandWhileStocked, type StockDay } from '@erp/core/rules/stock-days';
import { or, type SQL } from 'drizzle-orm';
import { forecasts, items, stockLevels } from '../../db/schema';
import type { BusinessContext, Premises, Step } from '../shared/context';
import { loadHistories } from './history';
import { isStale, keyOfPlace, selectPositions, type PositionRow } from './positions';

const MOVES_A_STEP = 4000;
/** What a level costs to forecast before any of its moves are counted. */
const LEVEL_IN_MOVES = 32;

export function forecastFrom(ctx: Premises, days: readonly StockDay[], leadTimeDays: number) {
  // Today is not over, and would pass for a slow day.
  const demand = demandWhileStocked(days.slice(0, -1));
  const expected = forecast(demand, { leadTimeDays, serviceLevel: ctx.business.serviceLevel });
  return {
    historyDays: demand.length,
    dailyDemand: expected && round(expected.dailyDemand, QUANTITY_PLACES).toFixed(),
    suggestedLevel: expected?.reorderLevel ? round(expected.reorderLevel, 0).toFixed() : null,
  };
}

/** Batches of about equal work. A level's version says roughly how many moves it has at most. */
function* inBatches(positions: readonly PositionRow[]) {
  let batch: PositionRow[] = [];
  let moves = 0;
  for (const position of positions) {
    batch.push(position);
    moves += position.version + LEVEL_IN_MOVES;
    if (moves < MOVES_A_STEP) continue;
    yield batch;
    [batch, moves] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function saveForecasts(ctx: BusinessContext, positions: readonly PositionRow[]) {
  const daysOf = await loadHistories(ctx, positions);
  const rows = positions.map(({ itemId, branchId, basis, leadTimeDays }) => ({
    itemId,
    branchId,
    basis,
    ...forecastFrom(ctx, daysOf({ itemId, branchId }), leadTimeDays),
  }));
  // In one order, so that two callers lock shared rows the same way round.
  rows.sort((a, b) => (keyOfPlace(a) < keyOfPlace(b) ? -1 : 1));
  ctx.stage.upsert(forecasts, rows);
}

export async function refreshForecasts(step: Step, positions: readonly PositionRow[]) {
  for (const batch of inBatches(positions)) await step((ctx) => saveForecasts(ctx, batch));
}

interface Selection {
  itemIds: readonly string[];
  /** Which of their levels. */
  among?: SQL;
  /** A condition on the forecast, judged once it is fresh. */
  having?: SQL;
}

/** Some items' positions in name order, with forecasts that hold now. */
export async function freshPositions(step: Step, { itemIds, among, having }: Selection) {
  const read = (ctx: BusinessContext, condition?: SQL) =>
    selectPositions(ctx, itemIds, among)
      .where(condition)
      .orderBy(items.searchText, items.id, stockLevels.branchId);

  const rows = await step(async (ctx) => read(ctx, having && or(having, isStale(ctx))));
  const stale = rows.filter((row) => row.stale);
  if (stale.length === 0) return { positions: rows, refreshed: false };
  await refreshForecasts(step, stale);
  return { positions: await step(async (ctx) => read(ctx, having)), refreshed: true };
}
