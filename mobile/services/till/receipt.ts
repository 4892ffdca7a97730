import { dec, sum, ZERO } from '@erp/core/money';
import { priceCart, splitPayment } from '@erp/core/rules/cart';
import { saleReference } from '@erp/core/rules/sales';
import type { Sale, SaleLine } from '@erp/core/schemas/sales';
import type { SaleEntry } from './entries';

/** What a receipt says: the part of a sale that a till knows without the server. */
export type Receipt = Pick<
  Sale,
  | 'id'
  | 'branchId'
  | 'number'
  | 'reference'
  | 'at'
  | 'status'
  | 'sellerName'
  | 'customerName'
  | 'pricesIncludeTax'
  | 'discount'
  | 'tax'
  | 'total'
  | 'cashAmount'
  | 'cardAmount'
  | 'tendered'
  | 'dueDate'
> & {
  lines: Pick<SaleLine, 'name' | 'qty' | 'price' | 'discount' | 'taxRate' | 'tax' | 'total'>[];
};

/** A sale made at this till, with the server's record of it once there is one. */
export interface Sold {
  entry: SaleEntry;
  sale?: Sale;
}

export function receiptOf({ entry, sale }: Sold, places: number): Receipt {
  if (sale) return sale;
  const { body } = entry;
  const priced = priceCart(body, places);
  const paid = splitPayment(priced.total, body);
  const amounts = ({
    discount,
    tax,
    total,
  }: Pick<typeof priced, 'discount' | 'tax' | 'total'>) => ({
    discount: discount.toFixed(places),
    tax: tax.toFixed(places),
    total: total.toFixed(places),
  });
  return {
    id: body.id,
    branchId: body.branchId,
    number: null,
    reference: saleReference(body.id),
    at: entry.queuedAt,
    status: paid?.credit.gt(ZERO) ? 'open' : 'paid',
    sellerName: entry.sellerName,
    customerName: entry.customerName,
    pricesIncludeTax: body.pricesIncludeTax,
    ...amounts(priced),
    cashAmount: (paid?.cash ?? ZERO).toFixed(places),
    cardAmount: (paid?.card ?? ZERO).toFixed(places),
    tendered: body.tendered ? dec(body.tendered).toFixed(places) : null,
    dueDate: body.dueDate ?? null,
    lines: priced.lines.map(({ line: { qty, price, taxRate }, ...line }, index) => ({
      name: entry.itemNames[index] ?? '',
      qty,
      price,
      taxRate,
      ...amounts(line),
    })),
  };
}

export const changeDue = ({ tendered, cashAmount }: Receipt) =>
  dec(tendered ?? cashAmount).minus(cashAmount);

export const leftOnCredit = ({ total, cashAmount, cardAmount }: Receipt) =>
  dec(total).minus(cashAmount).minus(cardAmount);

/** The net and the tax at each rate, highest first. Empty for a sale without tax. */
export function taxSummary({ lines }: Receipt) {
  const rates = [...new Set(lines.map(({ taxRate }) => dec(taxRate).toFixed()))];
  if (rates.every((rate) => rate === '0')) return [];
  return rates
    .sort((a, b) => dec(b).cmp(a))
    .map((rate) => {
      const taxed = lines.filter(({ taxRate }) => dec(taxRate).eq(rate));
      const tax = sum(taxed.map((line) => line.tax));
      return { rate, tax, net: sum(taxed.map(({ total }) => total)).minus(tax) };
    });
}
