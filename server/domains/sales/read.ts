import { readSaleReference, saleStatus } from '@erp/core/rules/sales';
import { westernDigits } from '@erp/core/rules/typed-text';
import type { SaleQuery } from '@erp/core/schemas/sales';
import { and, eq, getTableColumns, gte, isNotNull, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { customers, saleLines, sales } from '../../db/schema';
import { Failure, notFound } from '../../failure';
import { collectedByCard } from '../debts/read';
import { inBranches, requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, groupBy, idsOf, ifGiven, matching, nameOfUser, only, own } from '../shared/rows';

const selectSales = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(sales),
      sellerName: nameOfUser(ctx, sales.sellerId),
      customerName: sql<
        string | null
      >`(select name from ${customers} where ${own(ctx, customers, eq(customers.id, sales.customerId))})`,
    })
    .from(sales);

async function withLines(ctx: Context, found: Awaited<ReturnType<typeof selectSales>>) {
  const ids = idsOf(found);
  const lines = await ctx.db
    .select()
    .from(saleLines)
    .where(own(ctx, saleLines, anyOf(saleLines.saleId, ids)))
    .orderBy(saleLines.id);
  const linesBySale = groupBy(lines, (line) => line.saleId);
  return found.map((sale) => ({
    ...sale,
    status: saleStatus(sale, ctx.today),
    lines: linesBySale.get(sale.id) ?? [],
  }));
}

export type StoredSale = Awaited<ReturnType<typeof withLines>>[number] & { cardCollected?: string };

/** A sale of any branch: the caller decides who may see it. */
export async function findSale(
  ctx: Context,
  which: SQL,
  missing = () => notFound('Sale'),
): Promise<StoredSale> {
  const found = await selectSales(ctx).where(own(ctx, sales, which));
  if (found.length === 0) throw missing();
  const latestFirst = found.sort((a, b) => b.at.localeCompare(a.at));
  const sale = only(await withLines(ctx, latestFirst));
  if (sale.payment !== 'credit' || !sale.customerId) return sale;
  return { ...sale, cardCollected: await collectedByCard(ctx, sale.customerId, sale.id) };
}

const unknownReceipt = () =>
  new Failure(404, { code: 'unknown_receipt', message: 'No sale has this code' });

export const findSaleByReference = (ctx: Context, reference: string) =>
  findSale(ctx, eq(sales.reference, readSaleReference(reference)), unknownReceipt);

export async function getSale(ctx: Context, id: string) {
  const sale = await findSale(ctx, eq(sales.id, id));
  requireBranch(ctx, sale.branchId);
  return sale;
}

async function answering(ctx: Context, q: string) {
  const number = /^#?(\d{1,9})$/.exec(westernDigits(q))?.[1];
  // Read first, so that each alternative can use its index.
  const named = await ctx.db
    .select({ id: customers.id })
    .from(customers)
    .where(own(ctx, customers, matching(customers.searchText, q)));
  return or(
    eq(sales.reference, readSaleReference(q)),
    number
      ? and(anyOf(sales.branchId, ctx.member.branchIds), eq(sales.number, Number(number)))
      : undefined,
    named.length > 0
      ? and(isNotNull(sales.customerId), anyOf(sales.customerId, idsOf(named)))
      : undefined,
  );
}

function inStatus(ctx: Context, status: SaleQuery['status']) {
  if (status !== 'open' && status !== 'overdue') return ifGiven(sales.status, status);
  return and(eq(sales.status, 'open'), (status === 'open' ? gte : lt)(sales.dueDate, ctx.today));
}

export async function listSales(ctx: Context, query: SaleQuery) {
  const where = own(
    ctx,
    sales,
    // A debt that the business brought with it is no sale.
    isNotNull(sales.number),
    inBranches(ctx, sales.branchId, query.branchId),
    ifGiven(sales.customerId, query.customerId),
    ifGiven(sales.shiftId, query.shiftId),
    inStatus(ctx, query.status),
    query.from ? gte(sales.date, query.from) : undefined,
    query.to ? lte(sales.date, query.to) : undefined,
    query.q ? await answering(ctx, query.q) : undefined,
  );
  const by = { date: sales.date, at: sales.at, number: sales.number, id: sales.id };
  const page = await listPage(selectSales(ctx), { where, by, descending: true }, query);
  return { ...page, items: await withLines(ctx, page.items) };
}
