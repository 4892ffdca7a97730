import { dec, divide, greatest, least, sum, ZERO, type Decimal } from '../money';
import type { Sale, SaleLine } from '../schemas/sales';

type SoldLine = Pick<
  SaleLine,
  'id' | 'itemId' | 'qty' | 'total' | 'tax' | 'returnedQty' | 'refunded' | 'refundedTax'
>;

export interface WantedBack {
  itemId: string;
  qty: string;
  /** Without it, the item's lines are taken in their order. */
  lineId?: string | undefined;
  damaged?: boolean | undefined;
}

export const returnableQty = (line: SoldLine) => dec(line.qty).minus(line.returnedQty);

export const canBeReturned = (sale: Sale) =>
  sale.status !== 'void' && sale.lines.some((line) => returnableQty(line).gt(ZERO));

/** Why a sale cannot be voided, if it cannot. */
export function voidObstacle(sale: Sale) {
  if (sale.status === 'void') return 'sale_void';
  if (sale.number === null) return 'not_a_sale';
  if (sale.lines.some((line) => ZERO.lt(line.returnedQty))) return 'sale_has_returns';
  if (!dec(sale.cashAmount).plus(sale.cardAmount).eq(sale.paidAmount)) return 'sale_has_payments';
}

/** A share of what the line cost the customer. Its last unit takes whatever rounding has left. */
function refundOf(line: SoldLine, qty: Decimal, places: number) {
  const left = dec(line.total).minus(line.refunded);
  const taxLeft = dec(line.tax).minus(line.refundedTax);
  if (qty.eq(returnableQty(line))) return { amount: left, tax: taxLeft };

  const share = (whole: string) => divide(qty.times(whole), line.qty, places);
  const amount = least(share(line.total), left);
  const netLeft = left.minus(taxLeft);
  return { amount, tax: greatest(least(share(line.tax), taxLeft, amount), amount.minus(netLeft)) };
}

/** The line once a refund is counted on it. Negative figures take one off again. */
export const afterRefund = <Line extends SoldLine>(
  line: Line,
  refund: Record<'qty' | 'amount' | 'tax', Decimal | string>,
): Line => ({
  ...line,
  returnedQty: dec(line.returnedQty).plus(refund.qty).toFixed(),
  refunded: dec(line.refunded).plus(refund.amount).toFixed(),
  refundedTax: dec(line.refundedTax).plus(refund.tax).toFixed(),
});

/**
 * What a return refunds, for the screen and the server alike. `excess` is the first wanted line
 * that asks for more than is left to return.
 */
export function planRefund<Line extends SoldLine>(
  sold: readonly Line[],
  wanted: readonly WantedBack[],
  places: number,
) {
  const byItem = new Map<string, Map<string, Line>>();
  for (const line of sold)
    byItem.set(
      line.itemId,
      (byItem.get(line.itemId) ?? new Map<string, Line>()).set(line.id, line),
    );

  const refunds = [];
  let excess: { index: number; left: string } | undefined;
  for (const [index, want] of wanted.entries()) {
    const lines = byItem.get(want.itemId);
    let unplaced = dec(want.qty);
    for (const line of want.lineId ? [lines?.get(want.lineId)] : (lines?.values() ?? [])) {
      if (!line || unplaced.eq(ZERO)) break;
      const qty = least(unplaced, returnableQty(line));
      if (qty.eq(ZERO)) continue;
      const refund = { qty, ...refundOf(line, qty, places) };
      const after = afterRefund(line, refund);
      lines?.set(line.id, after);
      refunds.push({ ...refund, line: after, damaged: want.damaged ?? false });
      unplaced = unplaced.minus(qty);
    }
    if (unplaced.gt(ZERO)) excess ??= { index, left: dec(want.qty).minus(unplaced).toFixed() };
  }
  return {
    refunds,
    excess,
    amount: sum(refunds.map(({ amount }) => amount)),
    tax: sum(refunds.map(({ tax }) => tax)),
  };
}

type Settled = Pick<
  Sale,
  'total' | 'paidAmount' | 'writtenOff' | 'cardAmount' | 'cardCollected' | 'cardRefunded'
>;

/**
 * Where a refund goes: first against what is still owed, then against what was written off, and
 * only then to the customer. Unless a method is chosen, the card gets back what the card paid.
 */
export function settleRefund(
  sale: Settled,
  amount: Decimal,
  places: number,
  method?: 'cash' | 'card',
) {
  const debtCancelled = least(amount, dec(sale.total).minus(sale.paidAmount));
  const writeOffCancelled = least(amount.minus(debtCancelled), sale.writtenOff);
  const paidOut = amount.minus(debtCancelled).minus(writeOffCancelled);
  const paidByCard = sum([sale.cardAmount, sale.cardCollected ?? ZERO]);
  const onCard = greatest(paidByCard.minus(sale.cardRefunded), ZERO);
  const card = method ? (method === 'card' ? paidOut : ZERO) : least(paidOut, onCard);
  return {
    debtCancelled: debtCancelled.toFixed(places),
    writeOffCancelled: writeOffCancelled.toFixed(places),
    cashAmount: paidOut.minus(card).toFixed(places),
    cardAmount: card.toFixed(places),
  };
}
