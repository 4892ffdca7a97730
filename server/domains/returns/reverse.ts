import { dec } from '@erp/core/money';
import { afterRefund } from '@erp/core/rules/refunds';
import type { TillReversal } from '@erp/core/schemas/returns';
import { returns, saleLines } from '../../db/schema';
import { refused } from '../../failure';
import { can, requireOpenBranch } from '../shared/access';
import { money } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { groupBy } from '../shared/rows';
import { openDrawer } from '../shifts/drawer';
import { holdStock, lockAllStock } from '../stock/hold';
import { requireEnough, trackedItem } from '../stock/shortages';
import { bookReturn, holdSale, type ReturnRow } from './book';
import { getReturn } from './read';

function negated(ctx: Context, taken: ReturnRow) {
  const less = (amount: string) => money(ctx, dec(amount).neg());
  return {
    ...taken,
    lines: taken.lines.map((line) => ({
      ...line,
      qty: dec(line.qty).neg().toFixed(),
      amount: less(line.amount),
      tax: less(line.tax),
    })),
    amount: less(taken.amount),
    tax: less(taken.tax),
    debtCancelled: less(taken.debtCancelled),
    writeOffCancelled: less(taken.writeOffCancelled),
    cashAmount: less(taken.cashAmount),
    cardAmount: less(taken.cardAmount),
  };
}

export async function reverseReturn(
  ctx: Context,
  returnId: string,
  { id, reason, shiftId }: TillReversal,
) {
  lockAllStock(ctx);
  const taken = await getReturn(ctx, returnId);
  const { id: branchId } = requireOpenBranch(ctx, taken.branchId);
  if (taken.kind !== 'return' || taken.reversalReason)
    throw refused('already_reversed', 'This has already been reversed');

  const sale = await holdSale(ctx, taken.saleId);
  const restocked = taken.lines.filter((line) => line.tracked && !line.damaged);
  const stock = await holdStock(ctx, 'everywhere', restocked);
  for (const { itemId } of restocked) trackedItem(stock, itemId, 'lines');
  if (!can(ctx, 'stock.adjust')) await requireEnough(ctx, stock, branchId, restocked);

  const reversal: ReturnRow = {
    ...negated(ctx, taken),
    id,
    kind: 'reversal',
    shiftId: await openDrawer(ctx, shiftId, branchId),
    reason,
    at: ctx.now,
    date: ctx.today,
    by: ctx.member.userId,
  };
  const undone = groupBy(reversal.lines, (line) => line.lineId);
  const reversed = { ...taken, reversalReason: reason };
  ctx.stage.upsert(
    saleLines,
    sale.lines.map((line) => (undone.get(line.id) ?? []).reduce(afterRefund, line)),
  );
  await bookReturn(ctx, stock, sale, reversal);
  ctx.stage.upsert(returns, [reversed]);
  audit(ctx, {
    action: 'return.reversed',
    subjectId: returnId,
    subject: `#${sale.number}`,
    branchId,
    details: { amount: taken.amount, reason },
  });
  return reversed;
}
