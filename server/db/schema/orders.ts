import type { Order } from '@erp/core/schemas/orders';
import { date, index, integer, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { items } from './items';

export const orders = businessTable(
  'orders',
  {
    id: uuid().notNull(),
    number: integer().notNull(),
    branchId: uuid().notNull(),
    supplier: text(),
    status: text().$type<Order['status']>().notNull(),
    expectedDate: date(),
    /** The last expected date that the staff were told it had missed. */
    missedDate: date(),
    note: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    uniqueIndex('orders_by_number').on(t.businessId, t.number),
    index('orders_by_status').on(t.businessId, t.status, t.number),
  ],
);

export const orderLines = businessTable(
  'order_lines',
  {
    orderId: uuid().notNull(),
    itemId: uuid().notNull(),
    qty: numeric().notNull(),
    receivedQty: numeric().notNull(),
  },
  (t) => [
    keyOf(t, t.orderId, t.itemId),
    link(t, t.orderId, orders),
    link(t, t.itemId, items),
    index('order_lines_by_item').on(t.businessId, t.itemId),
  ],
);
