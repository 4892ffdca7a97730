import type { ExceptionKind, Sale } from '@erp/core/schemas/sales';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  numeric,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { customers } from './customers';
import { items } from './items';

export const sales = businessTable(
  'sales',
  {
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    number: integer(),
    reference: text().notNull(),
    customerId: uuid(),
    sellerId: uuid(),
    shiftId: uuid(),
    pricesIncludeTax: boolean().notNull(),
    discount: numeric().notNull(),
    tax: numeric().notNull(),
    total: numeric().notNull(),
    payment: text().$type<Sale['payment']>().notNull(),
    cashAmount: numeric().notNull(),
    cardAmount: numeric().notNull(),
    cardRefunded: numeric().notNull().default('0'),
    tendered: numeric(),
    dueDate: date(),
    paidAmount: numeric().notNull(),
    writtenOff: numeric().notNull(),
    status: text().$type<'paid' | 'open' | 'void'>().notNull(),
    at: instant().notNull(),
    date: date().notNull(),
    queuedAt: instant(),
    voidReason: text(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    link(t, t.customerId, customers),
    uniqueIndex('sales_by_number').on(t.businessId, t.branchId, t.number),
    index('sales_by_time').on(t.businessId, t.date, t.at, t.number),
    index('sales_by_reference').on(t.businessId, t.reference),
    index('sales_by_customer')
      .on(t.businessId, t.customerId, t.at)
      .where(sql`customer_id is not null`),
    index('sales_by_shift')
      .on(t.businessId, t.shiftId)
      .where(sql`shift_id is not null`),
    index('sales_owed')
      .on(t.businessId, t.customerId, t.dueDate)
      .where(sql`status = 'open'`),
    // Holds all that the dashboard's overdue figure needs, so that it reads no sale.
    index('sales_falling_due')
      .on(t.businessId, t.dueDate, t.branchId, t.total, t.paidAmount)
      .where(sql`status = 'open'`),
  ],
);

export const saleLines = businessTable(
  'sale_lines',
  {
    saleId: uuid().notNull(),
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    qty: numeric().notNull(),
    price: numeric().notNull(),
    discount: numeric().notNull(),
    taxRate: numeric().notNull(),
    tax: numeric().notNull(),
    total: numeric().notNull(),
    cost: numeric().notNull(),
    /** Whether the line took stock. */
    tracked: boolean().notNull(),
    returnedQty: numeric().notNull(),
    refunded: numeric().notNull(),
    refundedTax: numeric().notNull(),
  },
  (t) => [keyOf(t, t.saleId, t.id), link(t, t.saleId, sales), link(t, t.itemId, items)],
);

const tally = () => integer().notNull().default(0);
const runningSum = () => numeric().notNull().default('0');

/**
 * Each seller's trade by day, so that no figure has to read the sales themselves. Amounts include
 * tax. A return or void counts on the day it is made, against the sale's seller and branch.
 */
export const sellerDays = businessTable(
  'seller_days',
  {
    date: date().notNull(),
    branchId: uuid().notNull(),
    sellerId: uuid().notNull(),
    saleCount: tally(),
    sold: runningSum(),
    soldTax: runningSum(),
    discount: runningSum(),
    returnCount: tally(),
    returned: runningSum(),
    returnedTax: runningSum(),
    voidCount: tally(),
    voided: runningSum(),
    voidedTax: runningSum(),
  },
  (t) => [
    keyOf(t, t.date, t.branchId, t.sellerId),
    index('seller_days_by_seller').on(t.businessId, t.sellerId, t.date),
  ],
);

export const saleExceptions = businessTable(
  'sale_exceptions',
  {
    id: uuid().notNull(),
    kind: text().$type<ExceptionKind>().notNull(),
    saleId: uuid().notNull(),
    saleNumber: integer(),
    branchId: uuid().notNull(),
    itemId: uuid(),
    itemName: text(),
    qty: numeric(),
    value: numeric().notNull(),
    at: instant().notNull(),
    by: uuid().notNull(),
    seenAt: instant(),
  },
  (t) => [keyOf(t, t.id), link(t, t.saleId, sales)],
);
