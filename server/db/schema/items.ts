import { sql } from 'drizzle-orm';
import { boolean, index, integer, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

export const items = businessTable(
  'items',
  {
    id: uuid().notNull(),
    name: text().notNull(),
    sku: text().notNull(),
    skuKey: text().notNull(),
    barcode: text(),
    barcodeKey: text(),
    searchText: text().notNull(),
    category: text(),
    price: numeric().notNull(),
    priceAtTill: boolean().notNull().default(false),
    cost: numeric().notNull().default('0'),
    taxRate: numeric().notNull().default('0'),
    unit: text().notNull().default('pcs'),
    reorderLevel: numeric().default('0'),
    targetLevel: numeric(),
    supplier: text(),
    leadTimeDays: integer().notNull().default(7),
    packSize: numeric().notNull().default('1'),
    isRaw: boolean().notNull().default(false),
    tracked: boolean().notNull().default(true),
    incomplete: boolean().notNull().default(false),
    photoUrl: text(),
    archived: boolean().notNull().default(false),
    changedAt: instant().notNull(),
  },
  (t) => [
    keyOf(t, t.id),
    uniqueIndex('items_by_sku').on(t.businessId, t.skuKey),
    uniqueIndex('items_by_barcode')
      .on(t.businessId, t.barcodeKey)
      .where(sql`barcode_key is not null`),
    index('items_by_name').on(t.businessId, t.searchText, t.id),
    index('items_by_change').on(t.businessId, t.changedAt),
  ],
);

/** Tells devices which items to drop from their copy of the catalogue. */
export const deletedItems = businessTable(
  'deleted_items',
  { id: uuid().notNull(), at: instant().notNull() },
  (t) => [keyOf(t, t.id)],
);
