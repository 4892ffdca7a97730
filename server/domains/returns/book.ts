import { dec } from '@erp/core/money';
import { returnPostings } from '@erp/core/rules/return-postings';
import { eq } from 'drizzle-orm';
import { returns, sales, sellerDays } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { postJournal } from '../journals/post';
import { findSale, type StoredSale } from '../sales/read';
import { announceSales } from '../sales/record';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { byId, findRow } from '../shared/rows';
import { lockAllStock, type HeldStock } from '../stock/hold';
import { moveStock } from '../stock/move';

export type ReturnRow = RowOf<typeof returns>;

/** A sale that nothing else can refund or collect on until the transaction ends. */
export async function holdSale(ctx: Context, saleId: string, field?: string) {
  lockAllStock(ctx);
  await findRow(ctx, sales, saleId, 'Sale', { lock: true, field });
  return findSale(ctx, eq(sales.id, saleId));
}

async function settleSale(ctx: Context, sale: StoredSale, taken: ReturnRow) {
  const paid = dec(sale.paidAmount).plus(taken.debtCancelled);
  await ctx.db
    .update(sales)
    .set(
      taken.kind === 'void'
        ? { status: 'void', voidReason: taken.reason }
        : {
            status: paid.eq(sale.total) ? 'paid' : 'open',
            paidAmount: money(ctx, paid),
            writtenOff: money(ctx, dec(sale.writtenOff).minus(taken.writeOffCancelled)),
            cardRefunded: money(ctx, dec(sale.cardRefunded).plus(taken.cardAmount)),
          },
    )
    .where(byId(ctx, sales, sale.id));
}

function countAgainstSeller(
  ctx: Context,
  { branchId, sellerId }: StoredSale,
  { kind, date, amount, tax }: ReturnRow,
) {
  const figures =
    kind === 'void'
      ? { voidCount: 1, voided: amount, voidedTax: tax }
      : { returnCount: kind === 'return' ? 1 : -1, returned: amount, returnedTax: tax };
  if (sellerId) ctx.stage.add(sellerDays, [{ date, branchId, sellerId, ...figures }]);
}

/** Writes a return, a void or a reversal: its row, its sale's balance, its moves and its journal. */
export async function bookReturn(
  ctx: Context,
  stock: HeldStock,
  sale: StoredSale,
  taken: ReturnRow,
) {
  const { id, kind, branchId, reason } = taken;
  ctx.stage.insert(returns, [taken]);
  countAgainstSeller(ctx, sale, taken);
  await settleSale(ctx, sale, taken);

  const moves = taken.lines
    .filter((line) => line.tracked && !line.damaged)
    .map((line) => ({
      itemId: line.itemId,
      branchId,
      qty: dec(line.qty),
      cost: dec(line.cost),
      costIfEmptied: dec(line.costBefore),
      reason: reason ?? undefined,
    }));
  const corrections = await moveStock(ctx, stock, { type: 'return', refId: id }, moves);
  postJournal(
    ctx,
    {
      id,
      source: kind === 'void' ? 'void' : 'return',
      sourceId: kind === 'void' ? sale.id : id,
      memo: `#${sale.number}`,
    },
    [...returnPostings(taken, sale.branchId, ctx.business.decimals), ...corrections],
  );
  for (const branch of new Set([branchId, sale.branchId])) announceSales(ctx, branch);
}
