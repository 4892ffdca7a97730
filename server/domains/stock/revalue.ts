import { ZERO, type Decimal } from '@erp/core/money';
import { credit, debit } from '@erp/core/rules/postings';
import { postJournal } from '../journals/post';
import { roundMoney } from '../shared/amounts';
import type { Context } from '../shared/context';
import { newId } from '../shared/rows';
import type { HeldItem } from './hold';

/** Posts what a new cost does to the value of an item that is held everywhere. */
export function revalue(ctx: Context, item: HeldItem, cost: Decimal) {
  // A first cost is value that the business brought with it, not a profit.
  const against = ZERO.eq(item.cost) ? 'opening_equity' : 'stock_revaluation';
  const rise = cost.minus(item.cost);

  // Rounded as a running total, so that the journal as a whole is rounded once.
  let running = ZERO;
  const postings = [...item.levels.values()].flatMap(({ branchId, qty }) => {
    const before = roundMoney(ctx, running);
    running = running.plus(rise.times(qty));
    const gain = roundMoney(ctx, running).minus(before);
    return [debit('inventory', gain, branchId), credit(against, gain, branchId)];
  });
  postJournal(
    ctx,
    { id: newId(), source: 'revaluation', sourceId: item.id, memo: item.name },
    postings,
  );
}
