import { dec, ZERO } from '@erp/core/money';
import { seesStock } from '@erp/core/permissions';
import { DONE } from '@erp/core/schemas/common';
import type { ItemChanges, NewItem, QuickItem } from '@erp/core/schemas/items';
import { FOREIGN_KEY_VIOLATION, sqlState } from '../../db/errors';
import { deletedItems, items } from '../../db/schema';
import { noAccess, refused } from '../../failure';
import { reviewItems } from '../alerts/review';
import { can, requirePermission } from '../shared/access';
import { audit } from '../shared/audit';
import type { BusinessContext, Context } from '../shared/context';
import { byId, findRow, only } from '../shared/rows';
import { holdStock, lockAllStock } from '../stock/hold';
import { revalue } from '../stock/revalue';
import { findClash, identityOf } from './identity';
import { getItem } from './read';

export const announceItems = (ctx: BusinessContext) =>
  ctx.announce({ topic: 'items' }, { anyOf: seesStock });

async function insertItem(ctx: Context, input: NewItem & { incomplete?: boolean }) {
  const identity = identityOf(input);
  const clash = await findClash(ctx, identity);
  if (clash) throw clash;
  const created = await ctx.db
    .insert(items)
    .values({ ...input, ...identity, businessId: ctx.businessId, changedAt: ctx.now })
    .returning();
  announceItems(ctx);
  return { ...only(created), levels: [] };
}

export async function createItemAtTill(ctx: Context, { queuedAt, ...input }: QuickItem) {
  // An item made offline has been sold already, so it gives up a barcode that was taken meanwhile.
  const barcode = queuedAt && (await findClash(ctx, identityOf(input))) ? null : input.barcode;
  return insertItem(ctx, { ...input, barcode, tracked: false, incomplete: true });
}

const sellersFields = ['id', 'name', 'sku', 'barcode', 'price'];

export function createItem(ctx: Context, input: NewItem) {
  if (can(ctx, 'items.manage')) return insertItem(ctx, input);
  if (Object.keys(input).some((field) => !sellersFields.includes(field))) throw noAccess();
  return createItemAtTill(ctx, input);
}

export async function updateItem(ctx: Context, id: string, changes: ItemChanges) {
  const held = (await holdStock(ctx, 'everywhere', [{ itemId: id }])).item(id);
  const before = await findRow(ctx, items, id, 'Item');
  const identity = identityOf({ ...before, ...changes });
  const clash = await findClash(ctx, identity);
  if (clash) throw clash;
  if (changes.tracked === false && [...held.levels.values()].some(({ qty }) => !ZERO.eq(qty))) {
    throw refused('item_has_stock', 'Count its stock down to zero first', { field: 'tracked' });
  }

  const subject = { subjectId: id, subject: identity.name };
  if (changes.price && !dec(changes.price).eq(before.price)) {
    audit(ctx, {
      action: 'item.price_changed',
      ...subject,
      details: { from: before.price, to: changes.price },
    });
  }
  if (changes.cost) requirePermission(ctx, 'cost.view');
  if (changes.cost && !dec(changes.cost).eq(before.cost)) {
    revalue(ctx, held, dec(changes.cost));
    audit(ctx, {
      action: 'item.cost_changed',
      ...subject,
      details: { from: before.cost, to: changes.cost },
    });
  }
  await ctx.db
    .update(items)
    .set({ ...changes, ...identity, incomplete: false, changedAt: ctx.now })
    .where(byId(ctx, items, id));
  await reviewItems(ctx, [id]);
  announceItems(ctx);
  return getItem(ctx, id);
}

export async function deleteItem(ctx: Context, id: string) {
  lockAllStock(ctx);
  await findRow(ctx, items, id, 'Item');
  try {
    await ctx.db.delete(items).where(byId(ctx, items, id));
  } catch (error) {
    if (sqlState(error) !== FOREIGN_KEY_VIOLATION) throw error;
    throw refused('item_in_use', 'This item has been used, so archive it instead');
  }
  ctx.stage.insert(deletedItems, [{ id, at: ctx.now }]);
  announceItems(ctx);
  return DONE;
}
