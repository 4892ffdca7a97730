import { dec, greatest, ZERO, type Decimal } from '@erp/core/money';
import type { Branch } from '@erp/core/schemas/business';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import type { Shortage } from '@erp/core/schemas/stock';
import type { Entry } from './entries';
import type { Levels } from './known-levels';

const placeOf = (itemId: string, branchId: string) => `${itemId} ${branchId}`;

function addTo<Key>(totals: Map<Key, Decimal>, key: Key, qty: string) {
  totals.set(key, (totals.get(key) ?? ZERO).plus(qty));
}

/** What the queue has sold of each item in each branch. */
export function queuedQuantities(entries: Entry[]) {
  const sold = new Map<string, Decimal>();
  for (const { kind, body } of entries) {
    if (kind !== 'sale') continue;
    for (const { itemId, qty } of body.lines) addTo(sold, placeOf(itemId, body.branchId), qty);
  }
  return sold;
}

/** The last known figures less the queue; undefined until the device has had any figures. */
export const stockOnHand = (levels: Levels, queued: Map<string, Decimal>) =>
  levels.whole
    ? (itemId: string, branchId: string) =>
        dec(levels.qty(itemId, branchId)).minus(queued.get(placeOf(itemId, branchId)) ?? ZERO)
    : undefined;

type StockOnHand = ReturnType<typeof stockOnHand>;

/** The items of which the branch has less than the lines take, with the branches that have them. */
export function shortagesIn(
  lines: { item: CatalogueItem; qty: string }[],
  onHand: StockOnHand,
  { branchId, branches }: { branchId: string; branches: Branch[] },
): Shortage[] {
  if (!onHand) return [];
  const wanted = new Map<CatalogueItem, Decimal>();
  for (const { item, qty } of lines) if (item.tracked) addTo(wanted, item, qty);

  return [...wanted].flatMap(([{ id: itemId, name }, qty]) => {
    const available = greatest(onHand(itemId, branchId), ZERO);
    if (qty.lte(available)) return [];
    const elsewhere = branches
      .filter(({ id }) => id !== branchId && onHand(itemId, id).gt(ZERO))
      .map(({ id, name }) => ({ branchId: id, name, qty: onHand(itemId, id).toFixed() }))
      .sort((a, b) => dec(b.qty).cmp(a.qty));
    return {
      itemId,
      name,
      available: available.toFixed(),
      missing: qty.minus(available).toFixed(),
      elsewhere,
    };
  });
}
