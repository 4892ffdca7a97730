import type { BulkPolicyChanges, PolicyFields } from '@erp/core/schemas/outlook';
import { and, eq, sql } from 'drizzle-orm';
import { items, stockLevels } from '../../db/schema';
import { invalid } from '../../failure';
import { reviewItems } from '../alerts/review';
import { inOneMessage } from '../alerts/tell';
import { announceItems } from '../items/write';
import { requireOpenBranch, requirePermission } from '../shared/access';
import type { Context, Step, Stepper } from '../shared/context';
import { anyOf, ifGiven, own } from '../shared/rows';
import { lockAllStock } from '../stock/hold';
import { freshPositions } from './forecasts';
import { asTyped, changeLevels } from './policies';
import { itemsAStep, itemSlices } from './slices';

const hasValues = (fields: object) => Object.values(fields).some((value) => value !== undefined);

async function changeItems(
  ctx: Context,
  itemIds: string[],
  to: Partial<typeof items.$inferInsert>,
) {
  lockAllStock(ctx);
  await ctx.db
    .update(items)
    .set(to)
    .where(own(ctx, items, anyOf(items.id, itemIds)));
  if (to.reorderLevel !== undefined) await reviewItems(ctx, itemIds);
  announceItems(ctx);
  return itemIds.length;
}

/** Only where the branch stocks the item: a level of its own would raise an alert for any other. */
async function changeStocked(step: Step, branchId: string, itemIds: string[], to: PolicyFields) {
  const among = eq(stockLevels.branchId, branchId);
  const { positions } = await freshPositions(step, { itemIds, among });
  await step((ctx) =>
    changeLevels(ctx, positions, (_, { suggestedReorderLevel: reorderLevel }) =>
      to.followsSuggestion && reorderLevel ? { ...to, reorderLevel } : asTyped(to),
    ),
  );
  return positions.length;
}

export function setPolicies(caller: Stepper, input: BulkPolicyChanges) {
  const { inCategory, fromSupplier, branchId, supplier, leadTimeDays, packSize, ...levels } = input;
  const ofItems = { supplier, leadTimeDays, packSize, ...(branchId ? {} : levels) };
  if (branchId) requireOpenBranch(caller, branchId);
  if (hasValues(ofItems)) requirePermission(caller, 'items.manage');
  else if (!hasValues(levels)) {
    throw invalid('reorderLevel', 'nothing_to_change', 'Fill in at least one thing to change');
  }
  const chosen = and(
    ifGiven(items.category, inCategory),
    fromSupplier === undefined ? undefined : sql`lower(${items.supplier}) = lower(${fromSupplier})`,
  );

  return inOneMessage(caller.step, async (step) => {
    let count = 0;
    for await (const itemIds of itemSlices(step, itemsAStep(caller, 'write'), chosen)) {
      count += Math.max(
        hasValues(ofItems) ? await step((ctx) => changeItems(ctx, itemIds, ofItems)) : 0,
        branchId && hasValues(levels) ? await changeStocked(step, branchId, itemIds, levels) : 0,
      );
    }
    return { count };
  });
}
