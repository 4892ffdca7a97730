import { dec, sum, ZERO } from '@erp/core/money';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared } from '../../db/connection';
import { items, stockLevels } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import type { Transaction } from '../../db/transaction';
import { notFound } from '../../failure';

const ALL_STOCK = 'stock';

/** Waits for every move under way in the business, and keeps others out. */
export const lockAllStock = (tx: Transaction) => tx.lock(ALL_STOCK);

/** Waits for the moves under way in some branches, and keeps others out of them. */
export const lockStock = (tx: Transaction, branchIds: readonly string[]) =>
  tx.lock(
    branchIds.map((branchId) => `stock ${branchId}`),
    { sharing: ALL_STOCK },
  );

const { businessId: _businessId, ...levelColumns } = getTableColumns(stockLevels);

const itemsWithLevels = prepared((db) =>
  db
    .select({
      item: {
        id: items.id,
        name: items.name,
        price: items.price,
        priceAtTill: items.priceAtTill,
        cost: items.cost,
        taxRate: items.taxRate,
        reorderLevel: items.reorderLevel,
        tracked: items.tracked,
        archived: items.archived,
      },
      level: levelColumns,
    })
    .from(
      sql`unnest(${sql.placeholder('itemIds')}::uuid[], ${sql.placeholder('branchIds')}::uuid[]) as wanted(item, branch)`,
    )
    .innerJoin(
      items,
      and(eq(items.businessId, sql.placeholder('businessId')), eq(items.id, sql`wanted.item`)),
    )
    .leftJoin(
      stockLevels,
      and(
        eq(stockLevels.businessId, items.businessId),
        eq(stockLevels.itemId, items.id),
        sql`(${stockLevels.branchId} = wanted.branch) is not false`,
      ),
    )
    .prepare('items_with_levels'),
);

type ItemRow = Awaited<ReturnType<ReturnType<typeof itemsWithLevels>['execute']>>[number]['item'];
export type HeldLevel = RowOf<typeof stockLevels>;
export type HeldItem = ItemRow & { levels: Map<string, HeldLevel> };

/** Items and their levels, which no one else can change until the transaction ends. */
export interface HeldStock {
  everywhere: boolean;
  items: ReadonlyMap<string, HeldItem>;
  /** The item, or a 404 at the request's field. */
  item: (itemId: string, field?: string) => HeldItem;
}

/**
 * Locks stock and reads it: the step before any move. Hold only the branches concerned to move
 * stock at its present cost, so that other branches go on selling. Hold it `everywhere` to change
 * a cost, since that is an average over the whole business.
 */
export async function holdStock(
  tx: Transaction,
  where: readonly string[] | 'everywhere',
  wanted: readonly { itemId: string; onlyIn?: string }[],
): Promise<HeldStock> {
  const everywhere = where === 'everywhere';
  if (everywhere) lockAllStock(tx);
  else lockStock(tx, where);

  const places = wanted.flatMap(({ itemId, onlyIn }) =>
    (everywhere ? [null] : onlyIn ? [onlyIn] : where).map((branchId) => ({ itemId, branchId })),
  );
  const rows = await itemsWithLevels(tx.db).execute({
    businessId: tx.businessId,
    itemIds: places.map(({ itemId }) => itemId),
    branchIds: places.map(({ branchId }) => branchId),
  });
  const held = new Map<string, HeldItem>();
  for (const { item, level } of rows) {
    const entry = held.get(item.id) ?? { ...item, levels: new Map<string, HeldLevel>() };
    if (level) entry.levels.set(level.branchId, level);
    held.set(item.id, entry);
  }
  return {
    everywhere,
    items: held,
    item(itemId, field) {
      const item = held.get(itemId);
      if (!item) throw notFound('Item', field);
      return item;
    },
  };
}

export const emptyLevel = (
  place: { itemId: string; branchId: string },
  now: string,
): HeldLevel => ({
  ...place,
  qty: '0',
  lowAlerted: false,
  reorderLevel: null,
  targetLevel: null,
  alertsOff: false,
  followsSuggestion: false,
  version: 0,
  backdatedMoves: 0,
  changedAt: now,
});

/** The item's level in a held branch, begun if it has none yet. */
export function levelOf(item: HeldItem, branchId: string, now: string) {
  const level = item.levels.get(branchId) ?? emptyLevel({ itemId: item.id, branchId }, now);
  item.levels.set(branchId, level);
  return level;
}

export const qtyIn = (item: HeldItem, branchId: string) =>
  dec(item.levels.get(branchId)?.qty ?? ZERO);

/** The business's quantity, of stock that is held everywhere. */
export const qtyOverall = (item: HeldItem) => sum([...item.levels.values()].map(({ qty }) => qty));
