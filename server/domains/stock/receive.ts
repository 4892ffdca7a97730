import { dec, divide, sum, ZERO, type Decimal } from '@erp/core/money';
import { credit, debit, swapSides } from '@erp/core/rules/postings';
import type { NewStockReceipt, ReceiptReversal, StockReceipt } from '@erp/core/schemas/stock';
import { stockReceiptLines, stockReceipts } from '../../db/schema';
import { notFound, refused } from '../../failure';
import { requireOpenBranch } from '../shared/access';
import { money, readAmount, roundMoney } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { indexBy, newId } from '../shared/rows';
import { postJournal } from '../journals/post';
import { getReceipt } from './documents';
import { holdStock, lockAllStock } from './hold';
import { moveStock } from './move';
import { requireEnough, trackedItem } from './shortages';

function receiptPostings(
  { branchId, paidFrom }: Pick<StockReceipt, 'branchId' | 'paidFrom'>,
  value: Decimal,
  tax: Decimal,
) {
  return [
    debit('inventory', value, branchId),
    debit('input_tax', tax, branchId),
    credit(paidFrom === 'opening' ? 'opening_equity' : paidFrom, value.plus(tax), branchId),
  ];
}

export async function receiveStock(ctx: Context, input: NewStockReceipt): Promise<StockReceipt> {
  const { id, branchId, paidFrom, note = null } = input;
  requireOpenBranch(ctx, branchId);
  const tax = readAmount(ctx, input.tax ?? '0', 'tax');
  const stock = await holdStock(ctx, 'everywhere', input.lines);

  const lines = input.lines.map(({ itemId, qty, cost }, index) => {
    const item = trackedItem(stock, itemId, `lines.${index}.itemId`);
    return {
      receiptId: id,
      id: newId(),
      itemId,
      name: item.name,
      qty,
      cost: cost ?? item.cost,
      costBefore: item.cost,
      reversedQty: '0',
    };
  });
  const moves = lines.map(({ itemId, qty, cost }) => ({
    itemId,
    branchId,
    qty: dec(qty),
    cost: dec(cost),
  }));
  const value = roundMoney(ctx, sum(moves.map(({ qty, cost }) => qty.times(cost))));
  const receipt = {
    id,
    branchId,
    paidFrom,
    note,
    value: money(ctx, value),
    tax: money(ctx, tax),
    at: ctx.now,
    by: ctx.member.userId,
  };

  ctx.stage.insert(stockReceipts, [receipt]);
  ctx.stage.insert(stockReceiptLines, lines);
  const corrections = await moveStock(ctx, stock, { type: 'receive', refId: id }, moves);
  postJournal(ctx, { id, source: 'stock_receipt', sourceId: id, memo: note ?? '' }, [
    ...receiptPostings(receipt, value, tax),
    ...corrections,
  ]);
  return { ...receipt, lines, byName: ctx.member.name };
}

type Receipt = Awaited<ReturnType<typeof getReceipt>>;

/** Rounded as a running total, so that partial reversals add up to the receipt exactly. */
function reversedSoFar(ctx: Context, { lines, tax }: Receipt) {
  const worth = sum(lines.map((line) => dec(line.qty).times(line.cost)));
  const reversed = sum(lines.map((line) => dec(line.reversedQty).times(line.cost)));
  // The tax on goods that cost nothing follows their quantity.
  const [part, whole] = worth.eq(ZERO)
    ? [sum(lines.map((line) => line.reversedQty)), sum(lines.map((line) => line.qty))]
    : [reversed, worth];
  return {
    value: roundMoney(ctx, reversed),
    tax: divide(part.times(tax), whole, ctx.business.decimals),
  };
}

/** Marks the quantities as reversed on the receipt's lines, and returns them with their lines. */
function markReversed(receipt: Receipt, asked: ReceiptReversal['lines']) {
  const leftOn = (line: Receipt['lines'][number]) => dec(line.qty).minus(line.reversedQty);
  const wanted =
    asked ??
    receipt.lines
      .map((line) => ({ lineId: line.id, qty: leftOn(line) }))
      .filter(({ qty }) => qty.gt(ZERO));
  if (wanted.length === 0) throw refused('already_reversed', 'This has already been reversed');

  const linesById = indexBy(receipt.lines, 'id');
  return wanted.map(({ lineId, qty }, index) => {
    const line = linesById.get(lineId);
    if (!line) throw notFound('Line', `lines.${index}.lineId`);
    const left = leftOn(line).toFixed();
    if (dec(qty).gt(left)) {
      throw refused(
        'reversal_exceeds_receipt',
        `Only ${left} of ${line.name} can still be reversed`,
        { field: `lines.${index}.qty`, details: { name: line.name, left } },
      );
    }
    line.reversedQty = dec(line.reversedQty).plus(qty).toFixed();
    return { ...line, qty: dec(qty) };
  });
}

export async function reverseReceipt(ctx: Context, receiptId: string, input: ReceiptReversal) {
  lockAllStock(ctx);
  const receipt = await getReceipt(ctx, receiptId);
  const { id: branchId, name: branchName } = requireOpenBranch(ctx, receipt.branchId);
  const { reason } = input;

  const before = reversedSoFar(ctx, receipt);
  const taken = markReversed(receipt, input.lines);
  const after = reversedSoFar(ctx, receipt);
  const value = after.value.minus(before.value);

  const stock = await holdStock(ctx, 'everywhere', taken);
  for (const { itemId } of taken) trackedItem(stock, itemId, 'lines');
  await requireEnough(ctx, stock, branchId, taken);

  ctx.stage.upsert(stockReceiptLines, receipt.lines);
  const moves = taken.map(({ itemId, qty, cost, costBefore }) => ({
    itemId,
    branchId,
    qty: qty.neg(),
    cost: dec(cost),
    costIfEmptied: dec(costBefore),
    reason,
  }));
  const corrections = await moveStock(ctx, stock, { type: 'receive', refId: receiptId }, moves);
  postJournal(ctx, { id: input.id, source: 'stock_receipt', sourceId: receiptId, memo: reason }, [
    ...swapSides(receiptPostings(receipt, value, after.tax.minus(before.tax))),
    ...corrections,
  ]);
  audit(ctx, {
    action: 'receipt.reversed',
    subjectId: receiptId,
    subject: branchName,
    branchId,
    details: { reason },
  });
  return receipt;
}
