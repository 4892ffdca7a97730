import { dec, ZERO } from '@erp/core/money';
import { seesSales } from '@erp/core/permissions';
import { salePostings } from '@erp/core/rules/sale-postings';
import { saleReference, saleStatus } from '@erp/core/rules/sales';
import type { NewSale, Sale } from '@erp/core/schemas/sales';
import { customers, saleLines, sales, sellerDays } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { invalid } from '../../failure';
import { postJournal } from '../journals/post';
import { explainCountedLoss } from '../reconciliations/late-sales';
import { requireOpenBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, newId } from '../shared/rows';
import { drawerOfSale } from '../shifts/drawer';
import { moveStock } from '../stock/move';
import type { Counter } from './counter';
import { judgeSale } from './departures';
import { recordExceptions } from './exceptions';
import { originOf } from './origin';
import { priceSale, type PricedSale } from './pricing';

export const announceSales = (ctx: Context, branchId: string) =>
  ctx.announce({ topic: 'sales' }, { anyOf: seesSales, branchId });

const lineRows = (ctx: Context, saleId: string, priced: PricedSale): RowOf<typeof saleLines>[] =>
  priced.lines.map(({ line: { item, qty, price, taxRate }, discount, tax, total }) => ({
    saleId,
    id: newId(),
    itemId: item.id,
    name: item.name,
    qty,
    price,
    discount: money(ctx, discount),
    taxRate,
    tax: money(ctx, tax),
    total: money(ctx, total),
    cost: item.cost,
    tracked: item.tracked,
    returnedQty: '0',
    refunded: '0',
    refundedTax: '0',
  }));

const amountColumns = (ctx: Context, { paid, ...priced }: PricedSale) => ({
  pricesIncludeTax: priced.pricesIncludeTax,
  discount: money(ctx, priced.discount),
  tax: money(ctx, priced.tax),
  total: money(ctx, priced.total),
  cashAmount: money(ctx, paid.cash),
  cardAmount: money(ctx, paid.card),
  paidAmount: money(ctx, paid.cash.plus(paid.card)),
  cardRefunded: money(ctx, ZERO),
  writtenOff: money(ctx, ZERO),
  status: paid.credit.gt(ZERO) ? ('open' as const) : ('paid' as const),
});

export async function recordSale(ctx: Context, counter: Counter, input: NewSale): Promise<Sale> {
  const { id, branchId, payment, customerId = null } = input;
  requireOpenBranch(ctx, branchId);
  const { seller, at, date, queuedAt } = await originOf(ctx, input);
  const by = seller.userId;
  const dueDate = (payment === 'credit' && input.dueDate) || null;
  if (dueDate && dueDate < date)
    throw invalid('dueDate', 'due_date_past', 'The due date cannot be before the sale');
  const customer = customerId
    ? await findRow(ctx, customers, customerId, 'Customer', { field: 'customerId' })
    : undefined;

  const { stock } = counter;
  const number = counter.takeNumber(branchId);
  const priced = priceSale(ctx, stock, input);
  const departures = await judgeSale(ctx, seller, stock, input, priced);

  const cash = priced.paid.cash;
  const shiftId = input.shiftId
    ? await drawerOfSale(ctx, input.shiftId, { branchId, at, cash })
    : null;

  const lines = lineRows(ctx, id, priced);
  const sale: RowOf<typeof sales> = {
    id,
    branchId,
    number,
    reference: saleReference(id),
    customerId,
    sellerId: by,
    shiftId,
    payment,
    tendered: input.tendered ? money(ctx, input.tendered) : null,
    dueDate,
    at,
    date,
    queuedAt,
    voidReason: null,
    ...amountColumns(ctx, priced),
  };
  ctx.stage.insert(sales, [sale]);
  ctx.stage.insert(saleLines, lines);
  ctx.stage.add(sellerDays, [
    {
      date,
      branchId,
      sellerId: by,
      saleCount: 1,
      sold: sale.total,
      soldTax: sale.tax,
      discount: sale.discount,
    },
  ]);
  recordExceptions(ctx, { saleId: id, saleNumber: number, branchId, at, by }, departures);

  const moves = lines
    .filter((line) => line.tracked)
    .map(({ itemId, qty }) => ({ itemId, branchId, qty: dec(qty).neg() }));
  const givenBack =
    at === queuedAt ? await explainCountedLoss(ctx, stock, { branchId, number, at }, moves) : [];
  await moveStock(ctx, stock, { type: 'sale', refId: id, at, by }, [...givenBack, ...moves]);
  postJournal(
    ctx,
    { id, source: 'sale', sourceId: id, memo: `#${number}`, date },
    salePostings({ ...priced, branchId, lines }, ctx.business.decimals),
  );
  announceSales(ctx, branchId);
  return {
    ...sale,
    status: saleStatus(sale, ctx.today),
    lines,
    customerName: customer?.name ?? null,
    sellerName: seller.name,
  };
}
