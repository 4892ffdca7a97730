import { dec, sum } from '@erp/core/money';
import type { Allocation } from '@erp/core/rules/debts';
import type { ReasonedAction } from '@erp/core/schemas/common';
import type { DebtPayment } from '@erp/core/schemas/debts';
import { eq } from 'drizzle-orm';
import { debtAllocations, debtPayments, saleLines, sales } from '../../db/schema';
import { refused } from '../../failure';
import { reverseJournal } from '../journals/post';
import { requireBranch } from '../shared/access';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { anyOf, findRow, own, total } from '../shared/rows';
import { openDrawer } from '../shifts/drawer';
import { oldestFirst } from './owed';
import { getPayment } from './read';
import { applyToSales, sourceOf, type SaleRow } from './settle';

/** The payment's sales, locked, each with the amount that undoes its share. */
async function holdUndoing(ctx: Context, paymentId: string): Promise<Allocation<SaleRow>[]> {
  const rows = await ctx.db
    .select({ sale: sales, amount: debtAllocations.amount })
    .from(debtAllocations)
    .innerJoin(sales, own(ctx, sales, eq(sales.id, debtAllocations.saleId)))
    .where(own(ctx, debtAllocations, eq(debtAllocations.paymentId, paymentId)))
    .orderBy(...oldestFirst)
    .for('no key update');
  return rows.map(({ sale, amount }) => ({ sale, amount: dec(amount).neg() }));
}

/** A return may since have refunded the money, or cancelled the debt that was written off. */
async function requireNotReturned(
  ctx: Context,
  method: DebtPayment['method'],
  undoing: readonly Allocation<SaleRow>[],
) {
  const saleIds = undoing.map(({ sale }) => sale.id);
  const rows = await ctx.db
    .select({ saleId: saleLines.saleId, refunded: total(saleLines.refunded) })
    .from(saleLines)
    .where(own(ctx, saleLines, anyOf(saleLines.saleId, saleIds)))
    .groupBy(saleLines.saleId);
  const refunded = new Map(rows.map((row) => [row.saleId, row.refunded]));

  const isSpent = ({ sale, amount }: Allocation<SaleRow>) =>
    method === 'write_off'
      ? amount.plus(sale.writtenOff).lt(0)
      : amount.plus(sale.paidAmount).lt(sum([sale.writtenOff, refunded.get(sale.id) ?? 0]));
  if (undoing.some(isSpent)) {
    throw refused('payment_returned', 'A later return relies on this: reverse the return first');
  }
}

/** Undoes a payment or write-off, so that its sales are owed again. */
export async function reversePayment(
  ctx: Context,
  paymentId: string,
  { id, reason }: ReasonedAction,
) {
  const payment = await findRow(ctx, debtPayments, paymentId, 'Payment', { lock: true });
  const { method, branchId, amount } = payment;
  requireBranch(ctx, branchId);
  const undoing = await holdUndoing(ctx, paymentId);
  for (const { sale } of undoing) requireBranch(ctx, sale.branchId);
  if (payment.reversedAt) throw refused('already_reversed', 'This has already been reversed');
  await requireNotReturned(ctx, method, undoing);

  applyToSales(ctx, method, undoing);
  // A drawer that is still open stops expecting the cash; a past cash-up stays as it was.
  const shiftId = (await openDrawer(ctx, payment.shiftId, branchId)) ? null : payment.shiftId;
  ctx.stage.upsert(debtPayments, [
    {
      ...payment,
      shiftId,
      reversedAt: ctx.now,
      reversedBy: ctx.member.userId,
      reversalReason: reason,
    },
  ]);
  await reverseJournal(ctx, paymentId, {
    id,
    source: sourceOf(method),
    sourceId: paymentId,
    memo: reason,
  });
  const reversed = await getPayment(ctx, paymentId);
  audit(ctx, {
    action: 'debt.payment_reversed',
    subjectId: paymentId,
    subject: reversed.customerName,
    branchId,
    details: { amount, reason },
  });
  return reversed;
}
