import { watchesStock } from '@erp/core/permissions';
import { isNull } from 'drizzle-orm';
import { alertEvents, alerts } from '../../db/schema';
import type { NewRowOf } from '../../db/stage';
import type { BusinessContext, Context } from '../shared/context';
import { newId } from '../shared/rows';

export const isUnresolved = isNull(alerts.resolvedAt);

export function announceAlerts(ctx: BusinessContext, branchIds: readonly string[]) {
  for (const branchId of new Set(branchIds)) {
    ctx.announce({ topic: 'alerts' }, { anyOf: watchesStock, branchId });
  }
}

type Happening = Omit<NewRowOf<typeof alertEvents>, 'id' | 'at'> & { branchId: string };

/** Adds to the alerts' record of who did what, and has their branches' devices read them again. */
export function recordEvents(ctx: BusinessContext | Context, happenings: readonly Happening[]) {
  const caller = 'member' in ctx ? ctx.member.userId : null;
  ctx.stage.insert(
    alertEvents,
    happenings.map(({ by = caller, ...event }) => ({ ...event, id: newId(), at: ctx.now, by })),
  );
  announceAlerts(
    ctx,
    happenings.map(({ branchId }) => branchId),
  );
}
