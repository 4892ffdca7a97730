import { saleStatus } from '@erp/core/rules/sales';
import { eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { customers, items, saleLines, sales } from '../../db/schema';
import { can, inBranches } from '../shared/access';
import { listPage, mapPage } from '../shared/paging';
import { anyOf, groupBy, idsOf, nameOfUser, own } from '../shared/rows';
import type { PageQuery } from '@erp/core/schemas/common';
import type { ExportQuery } from '@erp/core/schemas/exports';
import type { Context } from '../shared/context';
import { branchName, figure, inPeriod, localTime, tableOf, type List } from './list';

// Fewer than other lists' rows, since each brings its lines.
const SALES_A_STEP = 200;

/** An opening debt has no number, and is no sale. */
async function pageOfSales(ctx: Context, query: ExportQuery, page: PageQuery) {
  const stored = await listPage(
    ctx.db
      .select({
        ...getTableColumns(sales),
        seller: nameOfUser(ctx, sales.sellerId),
        customer: customers.name,
      })
      .from(sales)
      .leftJoin(customers, own(ctx, customers, eq(customers.id, sales.customerId))),
    {
      where: own(
        ctx,
        sales,
        isNotNull(sales.number),
        inBranches(ctx, sales.branchId, query.branchId),
        inPeriod(sales.date, query),
      ),
      by: { date: sales.date, at: sales.at, number: sales.number, id: sales.id },
    },
    page,
  );
  return mapPage(stored, (sale) => ({ ...sale, status: saleStatus(sale, ctx.today) }));
}

export const saleList: List = (caller, query) =>
  tableOf((ctx, page) => pageOfSales(ctx, query, page), {
    Time: (sale) => localTime(caller, sale.at),
    Branch: (sale) => branchName(caller, sale.branchId),
    Number: (sale) => figure(sale.number),
    Reference: (sale) => sale.reference,
    Seller: (sale) => sale.seller,
    Customer: (sale) => sale.customer,
    Payment: (sale) => sale.payment,
    Status: (sale) => sale.status,
    Discount: (sale) => figure(sale.discount),
    Tax: (sale) => figure(sale.tax),
    Total: (sale) => figure(sale.total),
    Paid: (sale) => figure(sale.paidAmount),
    'Due date': (sale) => sale.dueDate,
  });

async function pageOfLines(ctx: Context, query: ExportQuery, { cursor }: PageQuery) {
  const page = await pageOfSales(ctx, query, { cursor, limit: SALES_A_STEP });
  const sku = sql<string>`(select sku from ${items} where ${own(ctx, items, eq(items.id, saleLines.itemId))})`;
  const lines = await ctx.db
    .select({ ...getTableColumns(saleLines), sku })
    .from(saleLines)
    .where(own(ctx, saleLines, anyOf(saleLines.saleId, idsOf(page.items))))
    .orderBy(saleLines.id);
  const bySale = groupBy(lines, (line) => line.saleId);
  return {
    ...page,
    items: page.items.flatMap((sale) => bySale.get(sale.id)?.map((line) => ({ sale, line })) ?? []),
  };
}

export const saleLineList: List = (caller, query) =>
  tableOf((ctx, page) => pageOfLines(ctx, query, page), {
    Time: ({ sale }) => localTime(caller, sale.at),
    Branch: ({ sale }) => branchName(caller, sale.branchId),
    Number: ({ sale }) => figure(sale.number),
    Status: ({ sale }) => sale.status,
    SKU: ({ line }) => line.sku,
    Item: ({ line }) => line.name,
    Quantity: ({ line }) => figure(line.qty),
    Price: ({ line }) => figure(line.price),
    Discount: ({ line }) => figure(line.discount),
    Tax: ({ line }) => figure(line.tax),
    Total: ({ line }) => figure(line.total),
    'Unit cost': can(caller, 'cost.view') && (({ line }) => figure(line.cost)),
    Returned: ({ line }) => figure(line.returnedQty),
    Refunded: ({ line }) => figure(line.refunded),
  });
