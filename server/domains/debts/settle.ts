import { dec, sum, ZERO } from '@erp/core/money';
import { allocate, owedOn, settlementPostings, type Allocation } from '@erp/core/rules/debts';
import type { DebtPayment, NewDebtPayment, NewWriteOff } from '@erp/core/schemas/debts';
import { customers, debtAllocations, debtPayments, sales } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { refused } from '../../failure';
import { postJournal } from '../journals/post';
import { announceSales } from '../sales/record';
import { requireBranch, requireOpenBranch } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { findRow } from '../shared/rows';
import { openDrawer } from '../shifts/drawer';
import { selectDebtsOf } from './owed';
import { getPayment } from './read';

export type SaleRow = RowOf<typeof sales>;

/** Lowers what is owed on locked sales; an amount below zero raises it again. */
export function applyToSales(
  ctx: Context,
  method: DebtPayment['method'],
  allocations: readonly Allocation<SaleRow>[],
) {
  const changed = allocations.map(({ sale, amount }): SaleRow => {
    const paid = amount.plus(sale.paidAmount);
    return {
      ...sale,
      paidAmount: money(ctx, paid),
      writtenOff: money(ctx, dec(sale.writtenOff).plus(method === 'write_off' ? amount : ZERO)),
      status: paid.eq(sale.total) ? 'paid' : 'open',
    };
  });
  ctx.stage.upsert(sales, changed);
  for (const branchId of new Set(changed.map((sale) => sale.branchId)))
    announceSales(ctx, branchId);
}

interface Settlement {
  id: string;
  method: DebtPayment['method'];
  /** By default, all that is owed. */
  amount?: string;
  branchId?: string;
  shiftId?: string | null;
  reason?: string;
}

async function settle(ctx: Context, debts: readonly SaleRow[], input: Settlement) {
  const { id, method, reason } = input;
  if (input.branchId) requireOpenBranch(ctx, input.branchId);
  const owed = sum(debts.map(owedOn));
  const amount = input.amount ? readAmount(ctx, input.amount, 'amount') : owed;
  const [oldest] = debts;
  if (!oldest?.customerId) throw refused('nothing_owed', 'Nothing is owed');
  if (amount.gt(owed)) {
    const details = { owed: money(ctx, owed) };
    throw refused('exceeds_debt', `Only ${details.owed} is owed`, { field: 'amount', details });
  }

  const branchId = input.branchId ?? oldest.branchId;
  const shiftId = method === 'cash' ? await openDrawer(ctx, input.shiftId, branchId) : null;
  const allocations = allocate(amount, debts);
  applyToSales(ctx, method, allocations);
  ctx.stage.insert(debtPayments, [
    {
      id,
      customerId: oldest.customerId,
      saleId: allocations.length === 1 ? oldest.id : null,
      branchId,
      shiftId,
      method,
      amount: money(ctx, amount),
      reason,
      at: ctx.now,
      date: ctx.today,
      by: ctx.member.userId,
    },
  ]);
  ctx.stage.insert(
    debtAllocations,
    allocations.map((part) => ({
      paymentId: id,
      saleId: part.sale.id,
      amount: money(ctx, part.amount),
    })),
  );
  const payment = await getPayment(ctx, id);
  postJournal(
    ctx,
    { id, source: sourceOf(method), sourceId: id, memo: payment.customerName },
    settlementPostings(payment, allocations),
  );
  return payment;
}

export const sourceOf = (method: DebtPayment['method']) =>
  method === 'write_off' ? 'debt_write_off' : 'debt_payment';

async function holdDebt(ctx: Context, saleId: string) {
  const sale = await findRow(ctx, sales, saleId, 'Sale', { lock: true });
  requireBranch(ctx, sale.branchId);
  return sale.status === 'open' ? [sale] : [];
}

export async function paySale(ctx: Context, saleId: string, input: NewDebtPayment) {
  return settle(ctx, await holdDebt(ctx, saleId), input);
}

export async function payLumpSum(ctx: Context, customerId: string, input: NewDebtPayment) {
  await findRow(ctx, customers, customerId, 'Customer');
  return settle(ctx, await selectDebtsOf(ctx, customerId).for('no key update'), input);
}

export async function writeOffDebt(ctx: Context, saleId: string, input: NewWriteOff) {
  const writeOff = await settle(ctx, await holdDebt(ctx, saleId), {
    ...input,
    method: 'write_off',
  });
  audit(ctx, {
    action: 'debt.written_off',
    subjectId: saleId,
    subject: writeOff.customerName,
    branchId: writeOff.branchId,
    details: { amount: writeOff.amount, reason: input.reason },
  });
  return writeOff;
}
