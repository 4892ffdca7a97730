import type { BulkPolicyChanges, PolicyChanges, PolicyFields } from '@erp/core/schemas/outlook';
import { and, eq, sql } from 'drizzle-orm';
import { items, stockLevels } from '../../db/schema';
import { invalid } from '../../failure';
import { reviewHeld, reviewItems } from '../alerts/review';
import { inOneMessage } from '../alerts/tell';
import { announceItems } from '../items/write';
import { requireOpenBranch, requirePermission } from '../shared/access';
import type { BusinessContext, Context, Stepper } from '../shared/context';
import { anyOf, findRow, ifGiven, only, own } from '../shared/rows';
import { holdStock, levelOf, lockAllStock, type HeldLevel } from '../stock/hold';
import { trackedItem } from '../stock/shortages';
import { forecastFrom } from './forecasts';
import { loadHistories } from './history';
import type { Place } from './positions';
import { itemsAStep, itemSlices } from './slices';

/** Changes branches' own settings for items, and applies the low-stock rule to them. */
export async function changeLevels<Chosen extends Place>(
  ctx: BusinessContext,
  places: readonly Chosen[],
  changesFor: (level: HeldLevel, place: Chosen) => PolicyFields,
) {
  if (places.length === 0) return [];
  const stock = await holdStock(ctx, [...new Set(places.map(({ branchId }) => branchId))], places);
  const levels = places.map((place) => {
    const level = levelOf(trackedItem(stock, place.itemId, 'itemId'), place.branchId, ctx.now);
    return Object.assign(level, changesFor(level, place));
  });
  ctx.stage.upsert(stockLevels, levels);
  await reviewHeld(ctx, stock);
  announceItems(ctx);
  return levels;
}

/** A level that someone types stops following the suggestion, which would overwrite it. */
const asTyped = (fields: PolicyFields): PolicyFields =>
  fields.reorderLevel === undefined ? fields : { followsSuggestion: false, ...fields };

async function suggestionFor(ctx: Context, place: Place): Promise<PolicyFields> {
  const { leadTimeDays } = await findRow(ctx, items, place.itemId, 'Item', { field: 'itemId' });
  const daysOf = await loadHistories(ctx, [place]);
  const { suggestedLevel } = forecastFrom(ctx, daysOf(place), leadTimeDays);
  return suggestedLevel ? { reorderLevel: suggestedLevel } : {};
}

export async function setPolicy(ctx: Context, { itemId, branchId, ...fields }: PolicyChanges) {
  requireOpenBranch(ctx, branchId);
  const place = { itemId, branchId };
  const suggestion = fields.followsSuggestion ? await suggestionFor(ctx, place) : {};
  return only(await changeLevels(ctx, [place], () => ({ ...asTyped(fields), ...suggestion })));
}

const hasValues = (fields: object) => Object.values(fields).some((value) => value !== undefined);

async function changeItems(
  ctx: Context,
  itemIds: string[],
  changes: Partial<typeof items.$inferInsert>,
) {
  lockAllStock(ctx);
  await ctx.db
    .update(items)
    .set(changes)
    .where(own(ctx, items, anyOf(items.id, itemIds)));
  if (changes.reorderLevel !== undefined) await reviewItems(ctx, itemIds);
  announceItems(ctx);
}

/** Only where the branch stocks the item: a level of its own would raise an alert for any other. */
async function changeStocked(ctx: Context, branchId: string, itemIds: string[], to: PolicyFields) {
  const { itemId, branchId: branch } = stockLevels;
  const places = await ctx.db
    .select({ itemId, branchId: branch })
    .from(stockLevels)
    .where(own(ctx, stockLevels, anyOf(itemId, itemIds), eq(branch, branchId)));
  return changeLevels(ctx, places, () => asTyped(to));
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
      count += await step(async (ctx) => {
        if (hasValues(ofItems)) await changeItems(ctx, itemIds, ofItems);
        const stocked =
          branchId && hasValues(levels) ? await changeStocked(ctx, branchId, itemIds, levels) : [];
        return (hasValues(ofItems) ? itemIds : stocked).length;
      });
    }
    return { count };
  });
}
