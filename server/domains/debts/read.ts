import type { PageQuery } from '@erp/core/schemas/common';
import type { DebtPaymentQuery } from '@erp/core/schemas/debts';
import { eq, getTableColumns, inArray, isNull, type SQL } from 'drizzle-orm';
import { customers, debtAllocations, debtPayments, sales } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import {
  anyOf,
  byId,
  findRow,
  groupBy,
  idsOf,
  ifGiven,
  nameOfUser,
  only,
  own,
  total,
} from '../shared/rows';
import { oldestFirst } from './owed';

const selectPayments = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(debtPayments),
      customerName: customers.name,
      byName: nameOfUser(ctx, debtPayments.by),
    })
    .from(debtPayments)
    .innerJoin(customers, own(ctx, customers, eq(customers.id, debtPayments.customerId)));

async function withAllocations<Payment extends { id: string }>(ctx: Context, payments: Payment[]) {
  const ids = idsOf(payments);
  const rows = await ctx.db
    .select({ ...getTableColumns(debtAllocations), number: sales.number })
    .from(debtAllocations)
    .innerJoin(
      sales,
      own(ctx, sales, eq(sales.id, debtAllocations.saleId), inBranches(ctx, sales.branchId)),
    )
    .where(own(ctx, debtAllocations, anyOf(debtAllocations.paymentId, ids)))
    .orderBy(...oldestFirst);
  const byPayment = groupBy(rows, (row) => row.paymentId);
  return payments.map((payment) => ({ ...payment, allocations: byPayment.get(payment.id) ?? [] }));
}

async function pageOfPayments(ctx: Context, where: SQL, query: PageQuery) {
  const page = await listPage(
    selectPayments(ctx),
    { where, by: { at: debtPayments.at, id: debtPayments.id }, descending: true },
    query,
  );
  return { ...page, items: await withAllocations(ctx, page.items) };
}

export function listPayments(ctx: Context, query: DebtPaymentQuery) {
  const where = own(
    ctx,
    debtPayments,
    ifGiven(debtPayments.customerId, query.customerId),
    inBranches(ctx, debtPayments.branchId, query.branchId),
  );
  return pageOfPayments(ctx, where, query);
}

export async function listSalePayments(ctx: Context, saleId: string, query: PageQuery) {
  const { branchId, customerId } = await findRow(ctx, sales, saleId, 'Sale');
  requireBranch(ctx, branchId);
  if (!customerId) return { items: [], nextCursor: null };

  const itsPayments = ctx.db
    .select({ id: debtAllocations.paymentId })
    .from(debtAllocations)
    .where(own(ctx, debtAllocations, eq(debtAllocations.saleId, saleId)));
  const where = own(
    ctx,
    debtPayments,
    eq(debtPayments.customerId, customerId),
    inArray(debtPayments.id, itsPayments),
    inBranches(ctx, debtPayments.branchId),
  );
  return pageOfPayments(ctx, where, query);
}

export async function getPayment(ctx: Context, id: string) {
  const [payment] = await selectPayments(ctx).where(byId(ctx, debtPayments, id));
  if (!payment) throw notFound('Payment');
  requireBranch(ctx, payment.branchId);
  return only(await withAllocations(ctx, [payment]));
}

export async function collectedByCard(ctx: Context, customerId: string, saleId: string) {
  const { id, method, reversedAt } = debtPayments;
  const itsShare = [eq(debtAllocations.paymentId, id), eq(debtAllocations.saleId, saleId)];
  const byCard = [eq(debtPayments.customerId, customerId), eq(method, 'card'), isNull(reversedAt)];
  const rows = await ctx.db
    .select({ amount: total(debtAllocations.amount) })
    .from(debtPayments)
    .innerJoin(debtAllocations, own(ctx, debtAllocations, ...itsShare))
    .where(own(ctx, debtPayments, ...byCard));
  return money(ctx, only(rows).amount);
}
