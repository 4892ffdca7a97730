import { shiftDay, startOfDayIn } from '@erp/core/calendar';
import type { AlertQuery, ShortageQuery } from '@erp/core/schemas/alerts';
import { count, eq, getTableColumns, gte, not, or, sql } from 'drizzle-orm';
import { alertEvents, alerts, items, stockLevels } from '../../db/schema';
import { notFound } from '../../failure';
import { itemOf, levelInForce, levelsOfItem } from '../outlook/positions';
import { inBranches, requireBranch } from '../shared/access';
import type { BusinessContext, Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, ifGiven, nameOfUser, only, own } from '../shared/rows';
import { isUnresolved } from './events';
import { secondsOut } from './rule';

export const selectAlerts = (ctx: BusinessContext) =>
  ctx.db
    .select({
      ...getTableColumns(alerts),
      name: items.name,
      unit: items.unit,
      qty: stockLevels.qty,
      reorderLevel: levelInForce,
    })
    .from(alerts)
    .crossJoinLateral(itemOf(ctx, alerts.itemId))
    .crossJoinLateral(levelsOfItem(ctx, eq(stockLevels.branchId, alerts.branchId)));

export function listAlerts(ctx: Context, query: AlertQuery) {
  const { active } = query;
  const where = own(
    ctx,
    alerts,
    inBranches(ctx, alerts.branchId, query.branchId),
    ifGiven(alerts.itemId, query.itemId),
    ifGiven(alerts.status, query.status),
    active === undefined ? undefined : active ? isUnresolved : not(isUnresolved),
  );
  return listPage(
    selectAlerts(ctx),
    { where, by: { raisedAt: alerts.raisedAt, id: alerts.id }, descending: true },
    query,
  );
}

export async function findAlert(ctx: Context, id: string) {
  const [alert] = await selectAlerts(ctx).where(byId(ctx, alerts, id));
  if (!alert) throw notFound('Alert');
  requireBranch(ctx, alert.branchId);
  return alert;
}

export async function getAlert(ctx: Context, id: string) {
  const alert = await findAlert(ctx, id);
  const events = await ctx.db
    .select({ ...getTableColumns(alertEvents), byName: nameOfUser(ctx, alertEvents.by) })
    .from(alertEvents)
    .where(own(ctx, alertEvents, eq(alertEvents.alertId, id)))
    .orderBy(alertEvents.id);
  return { ...alert, events };
}

export const countLowStock = async (ctx: Context, branchId?: string) =>
  only(
    await ctx.db
      .select({ count: count(), out: count(alerts.outSince) })
      .from(alerts)
      .where(own(ctx, alerts, isUnresolved, inBranches(ctx, alerts.branchId, branchId))),
  );

const SECONDS_A_DAY = 86_400;

/** Over the alerts that were unresolved at any time in the period, each counted whole. */
export function listShortages(ctx: Context, query: ShortageQuery) {
  const since = startOfDayIn(ctx.business.timeZone, shiftDay(ctx.today, -query.days)).toISOString();
  const { itemId, branchId, raisedAt, resolvedAt } = alerts;
  const secondsOpen = sql`extract(epoch from ${resolvedAt} - ${raisedAt})`;
  const totals = ctx.db
    .select({
      itemId,
      branchId,
      alerts: count().as('alert_count'),
      daysOut: sql<string>`round(sum(${secondsOut(ctx)}) / ${SECONDS_A_DAY}, 1)`.as('days_out'),
      daysToResolve: sql<string | null>`round(avg(${secondsOpen}) / ${SECONDS_A_DAY}, 1)`.as(
        'days_to_resolve',
      ),
    })
    .from(alerts)
    .where(
      own(
        ctx,
        alerts,
        inBranches(ctx, branchId, query.branchId),
        or(isUnresolved, gte(resolvedAt, since)),
      ),
    )
    .groupBy(itemId, branchId)
    .as('totals');

  const by = {
    daysOut: sql<string>`${totals.daysOut}`,
    alerts: sql`${totals.alerts}`.mapWith(Number),
    itemId: totals.itemId,
    branchId: totals.branchId,
  };
  const name = sql<string>`(select name from ${items} where ${own(ctx, items, eq(items.id, totals.itemId))})`;
  return listPage(
    ctx.db.select({ ...by, name, daysToResolve: totals.daysToResolve }).from(totals),
    { where: sql`true`, by, descending: true },
    query,
  );
}
