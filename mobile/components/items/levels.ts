import { dec, sum } from '@erp/core/money';
import type { StockedItem } from '@erp/core/schemas/items';

/** An item's stock over some branches. It is low if it is low in any of them. */
export function stockIn({ levels = [] }: Partial<StockedItem>, branchIds: string[]) {
  const held = levels.filter(({ branchId }) => branchIds.includes(branchId));
  const qty = sum(held.map((level) => level.qty)).toFixed();
  const low = held.some((level) => level.lowAlerted);
  return { qty, low, out: low && dec(qty).lte(0) };
}
