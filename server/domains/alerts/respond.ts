import type { Snooze } from '@erp/core/schemas/alerts';
import { eq, lte } from 'drizzle-orm';
import { alerts } from '../../db/schema';
import { invalid, refused } from '../../failure';
import { requireBranch } from '../shared/access';
import type { BusinessContext, Context } from '../shared/context';
import { anyOf, byId, findRow, own } from '../shared/rows';
import { isUnresolved, recordEvents } from './events';
import { getAlert, selectAlerts } from './read';
import { tellStockStaff } from './tell';

export async function lockUnresolved(ctx: Context, id: string) {
  const alert = await findRow(ctx, alerts, id, 'Alert', { lock: true });
  requireBranch(ctx, alert.branchId);
  if (alert.resolvedAt) throw refused('alert_resolved', 'This alert is already resolved');
  return alert;
}

/** Also ends a snooze. */
export async function acknowledgeAlert(ctx: Context, id: string) {
  const { branchId, status } = await lockUnresolved(ctx, id);
  if (status === 'open' || status === 'snoozed') {
    await ctx.db
      .update(alerts)
      .set({ status: 'acknowledged', until: null })
      .where(byId(ctx, alerts, id));
    recordEvents(ctx, [{ alertId: id, branchId, kind: 'acknowledged' }]);
  }
  return getAlert(ctx, id);
}

export async function snoozeAlert(ctx: Context, id: string, { until, note }: Snooze) {
  const { branchId } = await lockUnresolved(ctx, id);
  if (until <= ctx.today) throw invalid('until', 'snooze_past', 'Choose a day after today');
  await ctx.db
    .update(alerts)
    .set({ status: 'snoozed', until })
    .where(byId(ctx, alerts, id));
  recordEvents(ctx, [{ alertId: id, branchId, kind: 'snoozed', until, note }]);
  return getAlert(ctx, id);
}

export async function endSnoozes(ctx: BusinessContext) {
  const ended = await ctx.db
    .update(alerts)
    .set({ status: 'open', until: null })
    .where(
      own(ctx, alerts, isUnresolved, eq(alerts.status, 'snoozed'), lte(alerts.until, ctx.today)),
    )
    .returning({ alertId: alerts.id, branchId: alerts.branchId });
  recordEvents(
    ctx,
    ended.map((alert) => ({ ...alert, kind: 'reopened', cause: 'snooze_ended' })),
  );

  const ids = ended.map(({ alertId }) => alertId);
  const woken = await selectAlerts(ctx).where(own(ctx, alerts, anyOf(alerts.id, ids)));
  await tellStockStaff(
    ctx,
    woken.map(({ id, itemId, branchId, name, severity }) => ({
      kind: 'snooze_ended',
      alertId: id,
      itemId,
      branchId,
      name,
      severity,
    })),
  );
}
