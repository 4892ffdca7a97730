import type { Place, PolicyChanges, PolicyFields } from '@erp/core/schemas/outlook';
import { items, stockLevels } from '../../db/schema';
import { reviewHeld } from '../alerts/review';
import { announceItems } from '../items/write';
import { requireOpenBranch } from '../shared/access';
import type { BusinessContext, Context } from '../shared/context';
import { findRow, only } from '../shared/rows';
import { holdStock, levelOf, type HeldLevel } from '../stock/hold';
import { trackedItem } from '../stock/shortages';
import { forecastFrom } from './forecasts';
import { loadHistories } from './history';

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
export const asTyped = (fields: PolicyFields): PolicyFields =>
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
