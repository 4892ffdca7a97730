import type { RiskQuery } from '@erp/core/schemas/alerts';
import { and, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import { alerts, items, stockLevels } from '../../db/schema';
import { refreshForecasts } from '../outlook/forecasts';
import {
  forecastOfLevel,
  isStale,
  itemOf,
  levelsOfItem,
  positionColumns,
  salesAtRisk,
  withCover,
} from '../outlook/positions';
import { inBranches } from '../shared/access';
import type { Context, Stepper } from '../shared/context';
import { pagesOf } from '../shared/in-steps';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, idsOf, matching, own } from '../shared/rows';
import { isUnresolved } from './events';

const ALERTS_A_STEP = 500;
const isWaiting = inArray(alerts.status, ['snoozed', 'ordered']);

function askedAlerts(caller: Stepper, { branchId, waiting }: RiskQuery) {
  const by = { branchId: alerts.branchId, itemId: alerts.itemId };
  const asked = and(
    isUnresolved,
    inBranches(caller, alerts.branchId, branchId),
    waiting === undefined ? undefined : waiting ? isWaiting : not(isWaiting),
  );
  return pagesOf(
    caller,
    (ctx, page) =>
      listPage(
        ctx.db.select({ ...by, id: alerts.id }).from(alerts),
        { where: own(ctx, alerts, asked), by },
        page,
      ),
    ALERTS_A_STEP,
  );
}

const selectWithRisk = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(alerts),
      ...positionColumns(ctx),
      salesAtRisk: salesAtRisk(ctx),
      anyStale: sql<boolean>`bool_or(${isStale(ctx)}) over ()`,
    })
    .from(alerts)
    .crossJoinLateral(itemOf(ctx, alerts.itemId))
    .crossJoinLateral(levelsOfItem(ctx, eq(stockLevels.branchId, alerts.branchId)))
    .leftJoinLateral(forecastOfLevel(ctx), sql`true`);

async function rank(caller: Stepper, entrants: { id: string }[], query: RiskQuery) {
  const among = and(anyOf(alerts.id, idsOf(entrants)), matching(items.searchText, query.q));
  async function read(ctx: Context) {
    // Where there is no history to go by, `out` comes before `low`, and then the newest.
    const by = { salesAtRisk: salesAtRisk(ctx), severity: alerts.severity, id: alerts.id };
    const where = own(ctx, alerts, among);
    const page = await listPage(selectWithRisk(ctx), { where, by, descending: true }, query);
    return mapPage(page, (row) => withCover(ctx.today, row));
  }

  const page = await caller.step(read);
  if (!page.items[0]?.anyStale) return page;
  const stale = await caller.step(async (ctx) =>
    selectWithRisk(ctx).where(own(ctx, alerts, among, isStale(ctx))),
  );
  await refreshForecasts(caller.step, stale);
  return caller.step(read);
}

/** The risk changes with each sale, so no index holds it. Each step's alerts meet the leaders so far. */
export async function listAtRisk(caller: Stepper, query: RiskQuery) {
  let entrants: { id: string }[] = [];
  for await (const next of askedAlerts(caller, query)) {
    if (entrants.length > 0)
      entrants = (await rank(caller, entrants, { ...query, limit: query.limit + 1 })).items;
    entrants.push(...next);
  }
  return rank(caller, entrants, query);
}
