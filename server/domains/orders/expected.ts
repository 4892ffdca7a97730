import { movesStock } from '@erp/core/permissions';
import { eq, lt, sql } from 'drizzle-orm';
import { alerts, orderLines, orders } from '../../db/schema';
import { isUnresolved, recordEvents } from '../alerts/events';
import { notify } from '../notifications/notify';
import { findBranch } from '../shared/access';
import type { BusinessContext } from '../shared/context';
import { anyOf, groupBy, own } from '../shared/rows';
import { linesToCome } from './read';

interface Ordered {
  branchId: string;
  lines: readonly { itemId: string }[];
}

/** An alert is `ordered` for as long as a placed order for its item is neither late nor done. */
export async function matchAlertsToOrders(
  ctx: BusinessContext,
  { branchId, lines }: Ordered,
  ifReopened: 'order_late' | 'order_ended' = 'order_ended',
) {
  const itemIds = lines.map(({ itemId }) => itemId);
  const unresolved = await ctx.db
    .select()
    .from(alerts)
    .where(
      own(ctx, alerts, isUnresolved, eq(alerts.branchId, branchId), anyOf(alerts.itemId, itemIds)),
    )
    .for('no key update');
  const onTime = (await linesToCome(ctx, branchId, itemIds)).filter(
    ({ placed, expectedDate }) => placed && expectedDate && expectedDate >= ctx.today,
  );
  const expected = groupBy(onTime, ({ itemId }) => itemId);

  const changed = unresolved.flatMap((alert) => {
    const until = expected.get(alert.itemId)?.[0]?.expectedDate ?? null;
    if (until === (alert.status === 'ordered' ? alert.until : null)) return [];
    return { ...alert, until, status: until ? ('ordered' as const) : ('open' as const) };
  });
  ctx.stage.upsert(alerts, changed);
  recordEvents(
    ctx,
    changed.map(({ id: alertId, until }) =>
      until
        ? { alertId, branchId, kind: 'ordered', until }
        : { alertId, branchId, kind: 'reopened', cause: ifReopened },
    ),
  );
}

/** Tells once of each date that an order has missed, and brings its alerts back. */
export async function chaseLateOrders(ctx: BusinessContext) {
  const { status, expectedDate, missedDate } = orders;
  const untold = sql`${missedDate} is distinct from ${expectedDate}`;
  const late = await ctx.db
    .update(orders)
    .set({ missedDate: expectedDate })
    .where(own(ctx, orders, eq(status, 'ordered'), lt(expectedDate, ctx.today), untold))
    .returning();

  for (const { id, branchId } of late) {
    const lines = await ctx.db
      .select()
      .from(orderLines)
      .where(own(ctx, orderLines, eq(orderLines.orderId, id)));
    await matchAlertsToOrders(ctx, { branchId, lines }, 'order_late');
  }
  await notify(
    ctx,
    late.map(({ id, branchId, number, expectedDate: date }) => ({
      kind: 'order_late',
      to: { anyOf: movesStock, branchId },
      values: { number, date, branch: findBranch(ctx, branchId).name },
      link: `/orders/${id}`,
    })),
  );
}
