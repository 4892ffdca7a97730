import { dec, ZERO } from '@erp/core/money';
import { movesStock } from '@erp/core/permissions';
import type { ItemValues } from '@erp/core/rules/imports/items';
import type { PlannedRow } from '@erp/core/rules/imports/plan';
import { eq, exists } from 'drizzle-orm';
import { items, stockLevels, stockMoves } from '../../db/schema';
import { reviewItems } from '../alerts/review';
import { identityOf } from '../items/identity';
import { announceItems } from '../items/write';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, groupBy, idsOf, indexBy, newId, own } from '../shared/rows';
import { holdStock, lockAllStock } from '../stock/hold';
import { receiveStock } from '../stock/receive';
import { revalue } from '../stock/revalue';
import { describe, differences, type Importer, type RowOutcome } from './importer';

type Item = typeof items.$inferSelect;
type Level = { branchId: string; qty: string };

/** The levels, by item, of the branches in which these items have ever moved. */
async function movedLevels(ctx: Context, itemIds: string[]) {
  const { itemId, branchId, qty } = stockLevels;
  const itsMoves = ctx.db
    .select({ id: stockMoves.id })
    .from(stockMoves)
    .where(own(ctx, stockMoves, eq(stockMoves.itemId, itemId), eq(stockMoves.branchId, branchId)));
  const levels = await ctx.db
    .select({ itemId, branchId, qty })
    .from(stockLevels)
    .where(own(ctx, stockLevels, anyOf(itemId, itemIds), exists(itsMoves)));
  return groupBy(levels, (level) => level.itemId);
}

/** A file gives stock and cost their first figures. Once they have moved, the moves are the truth. */
function compareItem(
  { row, id, values: { qty = '0', cost, ...given } }: PlannedRow<ItemValues>,
  before: Item | undefined,
  moved: Level[],
  branchId: string | undefined,
) {
  const changes = differences(before, { ...given, cost });
  const leftOut: RowOutcome['leftOut'] = [];
  if (before?.skuKey === changes.sku?.toLowerCase()) delete changes.sku;
  if (changes.tracked === false && moved.some((level) => !ZERO.eq(level.qty))) {
    delete changes.tracked;
    leftOut.push(['partial', 'has_stock', 'tracked']);
  }

  const here = moved.find((level) => level.branchId === branchId);
  const tracked = changes.tracked ?? before?.tracked ?? true;
  const opening = qty !== '0' && tracked && !here ? { itemId: id, qty, cost } : undefined;
  if (qty !== '0' && !tracked) leftOut.push(['note', 'untracked_stock', 'qty']);
  else if (qty !== '0' && here && !dec(qty).eq(here.qty)) {
    leftOut.push(['note', 'stock_kept', 'qty', { kept: here.qty }]);
  }
  if (before && changes.cost && moved.length > 0 && !ZERO.eq(before.cost)) {
    delete changes.cost;
    if (!opening) leftOut.push(['note', 'cost_kept', 'cost', { kept: before.cost }]);
  }

  const name = changes.name ?? before?.name ?? given.sku ?? '';
  const fields = describe(before, { ...changes, qty: opening?.qty });
  return { row, id, name, isNew: !before, fields, leftOut, before, changes, opening };
}

type Compared = ReturnType<typeof compareItem>;

async function updateItems(ctx: Context, compared: Compared[]) {
  const changed = compared.flatMap(({ before, changes }) =>
    before && Object.keys(changes).length > 0 ? { itemId: before.id, before, changes } : [],
  );
  if (changed.length === 0) return;
  const stock = await holdStock(ctx, 'everywhere', changed);
  for (const { before, changes } of changed) {
    const after = { ...before, ...changes, changedAt: ctx.now };
    if (changes.cost) revalue(ctx, stock.item(before.id), dec(changes.cost));
    for (const field of ['price', 'cost'] as const) {
      if (!changes[field]) continue;
      audit(ctx, {
        action: `item.${field}_changed`,
        subjectId: before.id,
        subject: after.name,
        details: { from: before[field], to: changes[field] },
      });
    }
    ctx.stage.upsert(items, [{ ...after, ...identityOf(after) }]);
  }
}

const decidesAlerts = ['reorderLevel', 'tracked', 'archived'] as const;

async function saveItems(ctx: Context, compared: Compared[], branchId: string | undefined) {
  await updateItems(ctx, compared);
  const created = compared
    .filter(({ isNew }) => isNew)
    .map(({ id, name, changes }) => ({
      price: '0',
      ...changes,
      ...identityOf({ ...changes, id, name }),
      changedAt: ctx.now,
    }));
  ctx.stage.insert(items, created);

  const lines = compared.flatMap(({ opening }) => opening ?? []);
  if (branchId && lines.length > 0) {
    await receiveStock(ctx, { id: newId(), branchId, lines, paidFrom: 'opening' });
  }
  // After the opening stock, so that a new level is not held against the empty shelf before it.
  const rewatched = compared.filter(
    ({ isNew, changes }) => !isNew && decidesAlerts.some((field) => field in changes),
  );
  if (rewatched.length > 0) await reviewItems(ctx, idsOf(rewatched));
  if (compared.some(({ fields }) => fields.length > 0)) announceItems(ctx);
}

export const itemImporter: Importer<ItemValues> = {
  kind: 'items',
  guards: { cost: ['cost.view'], qty: movesStock },
  opening: 'qty',
  tables: [items, stockLevels, stockMoves],

  stored(ctx, page) {
    const { id, name, sku, barcode } = items;
    const select = ctx.db.select({ id, name, sku, barcode }).from(items);
    return listPage(select, { where: own(ctx, items), by: { id } }, page);
  },

  async compare(ctx, rows, branchId) {
    lockAllStock(ctx);
    const stored = await ctx.db
      .select()
      .from(items)
      .where(own(ctx, items, anyOf(items.id, idsOf(rows))))
      .for('no key update');
    const moved = stored.length > 0 ? await movedLevels(ctx, idsOf(stored)) : undefined;
    const byId = indexBy(stored, 'id');
    const outcomes = rows.map((row) =>
      compareItem(row, byId.get(row.id), moved?.get(row.id) ?? [], branchId),
    );
    return { outcomes, save: () => saveItems(ctx, outcomes, branchId) };
  },
};
