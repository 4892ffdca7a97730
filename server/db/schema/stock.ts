import type { MoveType, StockReceipt, Transfer } from '@erp/core/schemas/stock';
import { boolean, index, integer, jsonb, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { items } from './items';

export const stockLevels = businessTable(
  'stock_levels',
  {
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    qty: numeric().notNull(),
    lowAlerted: boolean().notNull().default(false),
    // The branch's own settings are kept here, so that a sale needs no other row to judge its stock.
    reorderLevel: numeric(),
    targetLevel: numeric(),
    alertsOff: boolean().notNull().default(false),
    followsSuggestion: boolean().notNull().default(false),
    /** Rises with each change of the quantity. */
    version: integer().notNull(),
    /** Rises with each change that belongs to an earlier day, and so outdates the forecast. */
    backdatedMoves: integer().notNull().default(0),
    // Not indexed, so that a sale updates its levels without touching an index.
    changedAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.itemId, t.branchId),
    link(t, t.itemId, items).onDelete('cascade'),
    link(t, t.branchId, branches),
  ],
);

export const stockMoves = businessTable(
  'stock_moves',
  {
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    branchId: uuid().notNull(),
    qty: numeric().notNull(),
    qtyAfter: numeric().notNull(),
    type: text().$type<MoveType>().notNull(),
    refId: uuid().notNull(),
    reason: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.at, t.id),
    link(t, t.itemId, items),
    index('stock_moves_by_item').on(t.businessId, t.itemId, t.at, t.id),
  ],
);

export const stockReceipts = businessTable(
  'stock_receipts',
  {
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    paidFrom: text().$type<StockReceipt['paidFrom']>().notNull(),
    value: numeric().notNull(),
    tax: numeric().notNull(),
    note: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    index('stock_receipts_by_time').on(t.businessId, t.at, t.id),
  ],
);

export const stockReceiptLines = businessTable(
  'stock_receipt_lines',
  {
    receiptId: uuid().notNull(),
    id: uuid().notNull(),
    itemId: uuid().notNull(),
    name: text().notNull(),
    qty: numeric().notNull(),
    cost: numeric().notNull(),
    /** The item's average before this line, to go back to if a reversal leaves no other. */
    costBefore: numeric().notNull(),
    reversedQty: numeric().notNull(),
  },
  (t) => [keyOf(t, t.receiptId, t.id), link(t, t.receiptId, stockReceipts)],
);

export const transfers = businessTable(
  'transfers',
  {
    id: uuid().notNull(),
    fromBranchId: uuid().notNull(),
    toBranchId: uuid().notNull(),
    lines: jsonb().$type<Transfer['lines']>().notNull(),
    value: numeric().notNull(),
    note: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.fromBranchId, branches),
    link(t, t.toBranchId, branches),
    index('transfers_by_time').on(t.businessId, t.at, t.id),
  ],
);
