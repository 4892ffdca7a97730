import { z } from 'zod';
import {
  day,
  decimal,
  guarded,
  id,
  instant,
  linesOf,
  optionalText,
  quantity,
  quantityOrZero,
  unitCost,
} from './common';
import { branchPageQuery, newStockReceipt } from './stock';

/** `closed` is an order of which the rest is no longer expected. */
export const orderStatuses = ['draft', 'ordered', 'received', 'closed'] as const;

export const orderSummary = z.object({
  id,
  number: z.int(),
  branchId: id,
  supplier: z.string().nullable(),
  status: z.enum(orderStatuses),
  expectedDate: day.nullable(),
  note: z.string().nullable(),
  lineCount: z.int(),
  at: instant,
  byName: z.string().nullable(),
});
export type OrderSummary = z.output<typeof orderSummary>;

export const order = orderSummary.extend({
  /** At the items' present costs. */
  value: guarded(decimal, 'cost.view'),
  /** The longest among its items. */
  leadTimeDays: z.int(),
  lines: z.array(
    z.object({
      itemId: id,
      name: z.string(),
      sku: z.string(),
      barcode: z.string().nullable(),
      unit: z.string(),
      packSize: decimal,
      qty: decimal,
      receivedQty: decimal,
      cost: guarded(decimal, 'cost.view'),
    }),
  ),
});
export type Order = z.output<typeof order>;

export const orderQuery = branchPageQuery.extend({ status: z.enum(orderStatuses).optional() });
export type OrderQuery = z.output<typeof orderQuery>;

const orderLine = z.strictObject({ itemId: id, qty: quantity });
export type OrderLine = z.output<typeof orderLine>;

export const newOrder = z.strictObject({
  id,
  branchId: id,
  supplier: optionalText(),
  lines: linesOf(orderLine),
  note: optionalText(500),
});
export type NewOrder = z.output<typeof newOrder>;

export const orderChanges = newOrder
  .omit({ id: true, branchId: true })
  .extend({ expectedDate: day })
  .partial();
export type OrderChanges = z.output<typeof orderChanges>;

export const listedItem = orderLine.extend({ id, branchId: id });
export type ListedItem = z.output<typeof listedItem>;

export const draftScope = z.strictObject({ branchId: id.optional() });

export const placement = z.strictObject({
  id,
  /** By default, after the longest lead time among its items. */
  expectedDate: day.optional(),
});
export type Placement = z.output<typeof placement>;

export const delivery = newStockReceipt.pick({ id: true, paidFrom: true, tax: true }).extend({
  /** By default, all that is still to come. */
  lines: linesOf(
    z.strictObject({ itemId: id, qty: quantityOrZero, cost: unitCost.optional() }),
  ).optional(),
});
export type Delivery = z.output<typeof delivery>;
