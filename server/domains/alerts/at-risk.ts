import type { RiskQuery } from '@erp/core/schemas/alerts';
import { eq, getTableColumns, inArray, not } from 'drizzle-orm';
import { alerts, forecasts, items, stockLevels } from '../../db/schema';
import { refreshForecasts } from '../outlook/forecasts';
import { atLevel, isStale, positionColumns, salesAtRisk, withCover } from '../outlook/positions';
import { inBranches } from '../shared/access';
import type { Context, Stepper } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { matching, own } from '../shared/rows';
import { isUnresolved } from './events';

const STALE_A_STEP = 1000;
const isWaiting = inArray(alerts.status, ['snoozed', 'ordered']);

const selectWithRisk = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(alerts), ...positionColumns(ctx), salesAtRisk: salesAtRisk(ctx) })
    .from(alerts)
    .innerJoin(stockLevels, own(ctx, stockLevels, atLevel(alerts)))
    .innerJoin(items, own(ctx, items, eq(items.id, alerts.itemId)))
    .leftJoin(forecasts, own(ctx, forecasts, atLevel(forecasts)));

export async function listAtRisk(caller: Stepper, query: RiskQuery) {
  const { waiting } = query;
  const asked = [
    isUnresolved,
    inBranches(caller, alerts.branchId, query.branchId),
    matching(items.searchText, query.q),
    waiting === undefined ? undefined : waiting ? isWaiting : not(isWaiting),
  ];

  let stale;
  do {
    stale = await caller.step(async (ctx) =>
      selectWithRisk(ctx)
        .where(own(ctx, alerts, ...asked, isStale(ctx)))
        .limit(STALE_A_STEP),
    );
    await refreshForecasts(caller.step, stale);
  } while (stale.length === STALE_A_STEP);

  return caller.step(async (ctx) => {
    // Where there is no history to go by, `out` comes before `low`, and then the newest.
    const by = { salesAtRisk: salesAtRisk(ctx), severity: alerts.severity, id: alerts.id };
    const where = own(ctx, alerts, ...asked);
    const page = await listPage(selectWithRisk(ctx), { where, by, descending: true }, query);
    return mapPage(page, (row) => withCover(ctx.today, row));
  });
}
