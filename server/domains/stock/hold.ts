import { dec, sum, ZERO } from '@erp/core/money';
import { and, between, eq, getTableColumns, sql } from 'drizzle-orm';
import { MAX, NIL } from 'uuid';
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
const { id, name, price, priceAtTill, cost, taxRate, reorderLevel, tracked, archived } = items;
const itemColumns = {
  id,
  name,
  price,
  priceAtTill,
  cost,
  taxRate,
  reorderLevel,
  tracked,
  archived,
};

/** The same fields, read from a subquery that selects them. */
const through = <Fields extends object, Query extends Record<keyof Fields, unknown>>(
  query: Query,
  fields: Fields,
) =>
  Object.fromEntries(Object.keys(fields).map((key) => [key, query[key as keyof Fields]])) as Pick<
    Query,
    keyof Fields
  >;

// Written so that one plan, a look-up by key for each line, serves whatever the statistics say: the
// lists' lengths are hidden in subqueries, and an ORDER BY keeps a lateral join from being merged.
const itemsWithLevels = prepared((db) => {
  const businessId = sql.placeholder('businessId');
  const list = (parameter: string) => sql`(select ${sql.placeholder(parameter)}::uuid[])`;
  const item = db
    .select(itemColumns)
    .from(items)
    .where(and(eq(items.businessId, businessId), eq(items.id, sql`wanted.item`)))
    .orderBy(items.id)
    .as('item');
  const level = db
    .select(levelColumns)
    .from(stockLevels)
    .where(
      and(
        eq(stockLevels.businessId, businessId),
        eq(stockLevels.itemId, sql`wanted.item`),
        between(
          stockLevels.branchId,
          sql`coalesce(wanted.branch, ${NIL})`,
          sql`coalesce(wanted.branch, ${MAX})`,
        ),
      ),
    )
    .orderBy(stockLevels.branchId)
    .as('level');
  return db
    .select({ item: through(item, itemColumns), level: through(level, levelColumns) })
    .from(sql`unnest(${list('itemIds')}, ${list('branchIds')}) as wanted(item, branch)`)
    .crossJoinLateral(item)
    .leftJoinLateral(level, sql`true`)
    .prepare('items_with_levels');
});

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
