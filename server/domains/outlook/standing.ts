import { shiftDay } from '@erp/core/calendar';
import { sum } from '@erp/core/money';
import { judgeStock, levelInForce } from '@erp/core/rules/low-stock';
import { bestTransfer, orderQty, targetOf } from '@erp/core/rules/restocking';
import type { StockDay } from '@erp/core/rules/stock-days';
import type { Place, Standing } from '@erp/core/schemas/outlook';
import { eq } from 'drizzle-orm';
import { alerts, items, stockLevels, transferRequests } from '../../db/schema';
import { isUnresolved } from '../alerts/events';
import { linesToCome } from '../orders/read';
import { findBranch, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { findRow, own } from '../shared/rows';
import { emptyLevel } from '../stock/hold';
import { forecastFrom } from './forecasts';
import { loadHistories } from './history';
import { withCover } from './positions';

const CHART_DAYS = 28;

/** The last weeks' closing stock, from the day before the branch first had any. */
function chartDays(today: string, days: readonly StockDay[]) {
  const first = days.findIndex(({ opening, closing, used }) =>
    [opening, closing, used].some((qty) => !qty.eq(0)),
  );
  return days
    .slice(Math.max(first - 1, days.length - CHART_DAYS))
    .map(({ closing }, index, { length }) => ({
      date: shiftDay(today, index + 1 - length),
      qty: closing.toFixed(),
    }));
}

/** Reads an item in every branch, and returns the function that gives its position in one. */
export async function loadPositions(ctx: Context, itemId: string) {
  const item = await findRow(ctx, items, itemId, 'Item', { field: 'itemId' });
  const levels = await ctx.db
    .select()
    .from(stockLevels)
    .where(own(ctx, stockLevels, eq(stockLevels.itemId, itemId)));
  const daysOf = await loadHistories(ctx, levels);

  return (branchId: string) => {
    const place = { itemId, branchId };
    const level = levels.find((row) => row.branchId === branchId) ?? emptyLevel(place, ctx.now);
    const days = daysOf(place);
    return {
      ...item,
      ...level,
      ...forecastFrom(ctx, days, item.leadTimeDays),
      days,
      own: level,
      itemReorderLevel: item.reorderLevel,
      reorderLevel: levelInForce(item, level),
      targetLevel: level.targetLevel ?? item.targetLevel,
      verdict: judgeStock(item, findBranch(ctx, branchId), level),
    };
  };
}

async function unresolvedAlert(ctx: Context, { itemId, branchId }: Place) {
  const { id, fromBranchId, qty, alertId, status } = transferRequests;
  const [found = { alertId: null, request: null }] = await ctx.db
    .select({ alertId: alerts.id, request: { id, fromBranchId, qty } })
    .from(alerts)
    .leftJoin(
      transferRequests,
      own(ctx, transferRequests, eq(alertId, alerts.id), eq(status, 'pending')),
    )
    .where(
      own(ctx, alerts, isUnresolved, eq(alerts.itemId, itemId), eq(alerts.branchId, branchId)),
    );
  return found;
}

export async function getStanding(ctx: Context, place: Place): Promise<Standing> {
  const { itemId, branchId } = place;
  requireBranch(ctx, branchId, 'branchId');
  const positionIn = await loadPositions(ctx, itemId);
  const orders = await linesToCome(ctx, branchId, [itemId]);
  const onOrder = sum(orders.filter(({ placed }) => placed).map(({ qty }) => qty)).toFixed();
  const here = { ...positionIn(branchId), onOrder };
  const others = ctx.branches.filter(({ id, archived }) => id !== branchId && !archived);
  const offer = bestTransfer(
    here,
    others.map(({ id }) => positionIn(id)),
  );

  return {
    ...withCover(ctx.today, here),
    ...(await unresolvedAlert(ctx, place)),
    suggestedReorderLevel: here.suggestedLevel,
    targetLevel: targetOf(here).toFixed(),
    days: chartDays(ctx.today, here.days),
    orderQty: orderQty(here).toFixed(),
    orders,
    transfer: offer && {
      fromBranchId: offer.source.branchId,
      qty: offer.qty.toFixed(),
      leaves: offer.qty.neg().plus(offer.source.qty).toFixed(),
      resolves: offer.resolves,
    },
  };
}
