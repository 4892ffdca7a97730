import { dec, least, sum, ZERO, type Decimal } from '@erp/core/money';
import { explainedLossPostings, unexplainedLoss } from '@erp/core/rules/counts';
import { EXPLAINED_BY_SALE } from '@erp/core/schemas/reconciliations';
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared } from '../../db/connection';
import { countLines, reconciliations } from '../../db/schema';
import { postJournal } from '../journals/post';
import { money, roundMoney } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, groupBy, newId, only, own, total } from '../shared/rows';
import type { HeldStock } from '../stock/hold';
import type { Move } from '../stock/move';

// Only the first count after a sale can have missed its goods.
const firstCountsAfter = prepared((db) =>
  db
    .selectDistinctOn([countLines.itemId])
    .from(countLines)
    .where(
      and(
        eq(countLines.businessId, sql.placeholder('businessId')),
        sql`${countLines.itemId} = any(${sql.placeholder('itemIds')})`,
        eq(countLines.branchId, sql.placeholder('branchId')),
        gt(countLines.countedAt, sql.placeholder('at')),
      ),
    )
    .orderBy(countLines.itemId, countLines.countedAt)
    .prepare('first_counts_after'),
);

interface LateSale {
  branchId: string;
  number: number;
  at: string;
}

/** Brings a count's loss down to what its lines still leave unexplained, on the count's own day. */
async function restateLoss(ctx: Context, countId: string, sale: LateSale, worth: Decimal) {
  const count = await findRow(ctx, reconciliations, countId, 'Reconciliation');
  const { systemQty, countedQty, explainedQty, cost } = countLines;
  const { left } = only(
    await ctx.db
      .select({
        left: total(sql`greatest(${systemQty} - ${countedQty} - ${explainedQty}, 0) * ${cost}`),
      })
      .from(countLines)
      .where(own(ctx, countLines, eq(countLines.reconciliationId, countId))),
  );
  const loss = money(ctx, left);
  ctx.stage.upsert(reconciliations, [{ ...count, loss }]);
  postJournal(
    ctx,
    {
      id: newId(),
      source: 'reconciliation',
      sourceId: countId,
      memo: `#${sale.number}`,
      date: count.date,
    },
    explainedLossPostings(sale.branchId, { loss: dec(count.loss).minus(loss), worth }),
  );
}

/**
 * A count that was posted before a queued sale arrived has taken the sold goods for a loss. This
 * takes that loss back, and returns the moves to book with the sale's so that stock falls once.
 */
export async function explainCountedLoss(
  ctx: Context,
  stock: HeldStock,
  sale: LateSale,
  sold: readonly Move[],
): Promise<Move[]> {
  const soldByItem = groupBy(sold, (move) => move.itemId);
  const counted = await firstCountsAfter(ctx.db).execute({
    ...sale,
    businessId: ctx.businessId,
    itemIds: [...soldByItem.keys()],
  });
  const explained = counted.flatMap((line) => {
    const soldQty = sum((soldByItem.get(line.itemId) ?? []).map((move) => move.qty)).neg();
    const qty = least(soldQty, unexplainedLoss(line));
    return qty.gt(ZERO)
      ? [{ ...line, qty, explainedQty: qty.plus(line.explainedQty).toFixed() }]
      : [];
  });

  ctx.stage.upsert(countLines, explained);
  for (const [countId, lines] of groupBy(explained, (line) => line.reconciliationId)) {
    const worth = sum(lines.map(({ itemId, qty }) => qty.times(stock.item(itemId).cost)));
    await restateLoss(ctx, countId, sale, roundMoney(ctx, worth));
  }
  return explained.map(({ itemId, branchId, qty, reconciliationId }) => ({
    itemId,
    branchId,
    qty,
    type: 'adjust',
    refId: reconciliationId,
    reason: EXPLAINED_BY_SALE,
  }));
}
