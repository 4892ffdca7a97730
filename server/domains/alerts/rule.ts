import { ZERO } from '@erp/core/money';
import { isSeverity, judgeStock, levelInForce, type Severity } from '@erp/core/rules/low-stock';
import type { AlertCause } from '@erp/core/schemas/alerts';
import { eq, sql } from 'drizzle-orm';
import { alerts, transferRequests } from '../../db/schema';
import { findBranch } from '../shared/access';
import type { BusinessContext, Premises } from '../shared/context';
import { anyOf, groupBy, newId, only, own } from '../shared/rows';
import type { HeldItem, HeldLevel } from '../stock/hold';
import { announceAlerts, isUnresolved, recordEvents } from './events';
import { tellStockStaff, type AlertNews } from './tell';

/** A level whose alert must be raised (from null), resolved (to null) or change its severity. */
interface Crossing {
  item: HeldItem;
  level: HeldLevel;
  from: Severity | null;
  to: Severity | null;
}
type Recorded = Crossing & { alertId: string };

/** The low-stock rule. It needs nothing but the held level, so most sales end here. */
export function flagLevel(
  ctx: Premises,
  item: HeldItem,
  level: HeldLevel,
  qtyBefore: string,
): Crossing | undefined {
  const verdict = judgeStock(item, findBranch(ctx, level.branchId), level);
  const to = isSeverity(verdict) ? verdict : null;
  const from = level.lowAlerted ? (ZERO.lt(qtyBefore) ? 'low' : 'out') : null;
  level.lowAlerted = to !== null;
  return from === to ? undefined : { item, level, from, to };
}

function raise(ctx: BusinessContext, crossings: Crossing[], severity: Severity): Recorded[] {
  const raised = crossings.map((crossing) => ({ ...crossing, alertId: newId() }));
  ctx.stage.insert(
    alerts,
    raised.map(({ alertId, level: { itemId, branchId } }) => ({
      id: alertId,
      itemId,
      branchId,
      severity,
      status: 'open' as const,
      raisedAt: ctx.now,
      outSince: severity === 'out' ? ctx.now : null,
    })),
  );
  return raised;
}

/** How long an alert's item has been out of stock in all, by now. */
export const secondsOut = (ctx: BusinessContext) =>
  sql`(${alerts.secondsOut} + greatest(extract(epoch from ${ctx.now}::timestamptz - ${alerts.outSince}), 0))`;

async function amend(ctx: BusinessContext, crossings: Crossing[]): Promise<Recorded[]> {
  const { to, level } = only(crossings);
  const byItem = new Map(crossings.map((crossing) => [crossing.item.id, crossing]));
  const amended = await ctx.db
    .update(alerts)
    .set({
      ...(to ? { severity: to } : { status: 'resolved', resolvedAt: ctx.now, until: null }),
      secondsOut: secondsOut(ctx),
      outSince: to === 'out' ? ctx.now : null,
    })
    .where(
      own(
        ctx,
        alerts,
        isUnresolved,
        eq(alerts.branchId, level.branchId),
        anyOf(alerts.itemId, [...byItem.keys()]),
      ),
    )
    .returning({ alertId: alerts.id, itemId: alerts.itemId });
  if (!to) await withdrawRequests(ctx, amended);
  return amended.flatMap(({ alertId, itemId }) => {
    const crossing = byItem.get(itemId);
    return crossing ? { ...crossing, alertId } : [];
  });
}

async function withdrawRequests(ctx: BusinessContext, resolved: { alertId: string }[]) {
  const { alertId, status, fromBranchId } = transferRequests;
  const alertIds = resolved.map((alert) => alert.alertId);
  const withdrawn = await ctx.db
    .update(transferRequests)
    .set({ status: 'withdrawn' })
    .where(own(ctx, transferRequests, anyOf(alertId, alertIds), eq(status, 'pending')))
    .returning({ fromBranchId });
  announceAlerts(
    ctx,
    withdrawn.map((request) => request.fromBranchId),
  );
}

function eventKind({ from, to }: Crossing) {
  if (!from) return 'raised';
  if (!to) return 'resolved';
  return to === 'out' ? 'ran_out' : 'back_in_stock';
}

function newsOf({ alertId, item, level, from, to }: Recorded): AlertNews | [] {
  if (!to || from === 'out') return [];
  const { itemId, branchId, qty } = level;
  const kind = from ? 'out_of_stock' : 'low_stock';
  const values = { name: item.name, qty, level: levelInForce(item, level) };
  return { kind, alertId, itemId, branchId, severity: to, ...values };
}

/** Writes the alerts of levels that have crossed, and tells the stock staff. */
export async function recordCrossings(
  ctx: BusinessContext,
  crossings: readonly Crossing[],
  origin: { cause: AlertCause; by?: string },
) {
  const alike = groupBy(crossings, ({ level, from, to }) => `${level.branchId} ${!from} ${to}`);
  const groups: Recorded[][] = [];
  for (const group of alike.values()) {
    const { from, to } = only(group);
    groups.push(!from && to ? raise(ctx, group, to) : await amend(ctx, group));
  }
  const recorded = groups.flat();
  recordEvents(
    ctx,
    recorded.map((crossing) => ({
      ...origin,
      alertId: crossing.alertId,
      branchId: crossing.level.branchId,
      kind: eventKind(crossing),
      qty: crossing.level.qty,
      reorderLevel: levelInForce(crossing.item, crossing.level),
    })),
  );
  await tellStockStaff(ctx, recorded.flatMap(newsOf));
}
