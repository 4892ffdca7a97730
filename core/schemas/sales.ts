import { z } from 'zod';
import {
  amountOrZero,
  day,
  decimal,
  flag,
  guarded,
  id,
  instant,
  linesOf,
  pageQuery,
  percentage,
  problem,
  quantity,
  searchQuery,
  unitPrice,
} from './common';

const payments = ['cash', 'card', 'credit'] as const;
const saleStatuses = ['paid', 'open', 'overdue', 'void'] as const;

const newSaleLine = z.strictObject({
  itemId: id,
  qty: quantity,
  price: unitPrice.optional(),
  discount: amountOrZero.optional(),
  taxRate: percentage.optional(),
});

export const newSale = z
  .strictObject({
    id,
    branchId: id,
    lines: linesOf(newSaleLine),
    discount: amountOrZero.optional(),
    pricesIncludeTax: z.boolean().optional(),
    /** Meets whatever `cashAmount` and `cardAmount`, a split or a down payment, leave. */
    payment: z.enum(payments),
    cashAmount: amountOrZero.optional(),
    cardAmount: amountOrZero.optional(),
    /** The cash handed over, from which the receipt shows the change. */
    tendered: amountOrZero.optional(),
    customerId: id.nullish(),
    dueDate: day.nullish(),
    /** The user who sold it; by default the caller. */
    sellerId: id.optional(),
    shiftId: id.nullish(),
    /** When a till completed the sale without the server. */
    queuedAt: instant.optional(),
  })
  .refine((sale) => sale.payment !== 'credit' || sale.customerId, {
    ...problem('customer_required', 'A credit sale needs a customer'),
    path: ['customerId'],
  })
  .refine((sale) => sale.payment !== 'credit' || sale.dueDate, {
    ...problem('due_date_required', 'A credit sale needs a due date'),
    path: ['dueDate'],
  });
export type NewSale = z.output<typeof newSale>;

export const saleLine = z.object({
  id,
  itemId: id,
  name: z.string(),
  qty: decimal,
  price: decimal,
  /** The line's own discount plus its share of the sale's. */
  discount: decimal,
  taxRate: decimal,
  tax: decimal,
  /** What the line cost the customer, tax included. */
  total: decimal,
  cost: guarded(decimal, 'cost.view'),
  returnedQty: decimal,
  refunded: decimal,
  refundedTax: decimal,
});
export type SaleLine = z.output<typeof saleLine>;

export const sale = z.object({
  id,
  branchId: id,
  /** Null on a debt that the business brought with it. */
  number: z.int().nullable(),
  reference: z.string(),
  customerId: id.nullable(),
  customerName: z.string().nullable(),
  sellerId: id.nullable(),
  sellerName: z.string().nullable(),
  shiftId: id.nullable(),
  lines: z.array(saleLine),
  pricesIncludeTax: z.boolean(),
  discount: decimal,
  tax: decimal,
  total: decimal,
  payment: z.enum(payments),
  cashAmount: decimal,
  cardAmount: decimal,
  /** Debt payments by card. Only on a credit sale that is read on its own. */
  cardCollected: decimal.optional(),
  cardRefunded: decimal,
  tendered: decimal.nullable(),
  dueDate: day.nullable(),
  /** All that is no longer owed: paid, cancelled by a return, or written off. */
  paidAmount: decimal,
  writtenOff: decimal,
  status: z.enum(saleStatuses),
  at: instant,
  date: day,
  queuedAt: instant.nullable(),
  voidReason: z.string().nullable(),
});
export type Sale = z.output<typeof sale>;

/** `q` finds a sale by its number, the code on its receipt, or its customer. */
export const saleQuery = searchQuery.extend({
  branchId: id.optional(),
  customerId: id.optional(),
  shiftId: id.optional(),
  status: z.enum(saleStatuses).optional(),
  from: day.optional(),
  to: day.optional(),
});
export type SaleQuery = z.output<typeof saleQuery>;

export const exceptionKinds = [
  'short_stock',
  'archived_item',
  'price',
  'discount',
  'tax',
  'damaged_return',
] as const;
export type ExceptionKind = (typeof exceptionKinds)[number];

/** Something that was booked because it had already happened, listed for the Owner to look at. */
export const saleException = z.object({
  id,
  kind: z.enum(exceptionKinds),
  saleId: id,
  saleNumber: z.int().nullable(),
  branchId: id,
  itemId: id.nullable(),
  itemName: z.string().nullable(),
  qty: decimal.nullable(),
  /** What it was worth at selling prices. */
  value: decimal,
  at: instant,
  by: id,
  byName: z.string().nullable(),
  seenAt: instant.nullable(),
});

export const exceptionQuery = pageQuery.extend({ branchId: id.optional(), seen: flag.optional() });
export type ExceptionQuery = z.output<typeof exceptionQuery>;
