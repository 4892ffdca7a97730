import { z } from 'zod';
import { westernDigits } from '../rules/typed-text';
import {
  decimal,
  flag,
  guarded,
  id,
  instant,
  optionalText,
  percentage,
  quantity,
  quantityOrZero,
  requiredText,
  searchQuery,
  text,
  unitCost,
  unitPrice,
} from './common';

const barcode = text(128)
  .transform((code) => westernDigits(code) || null)
  .nullish();

export const item = z.object({
  id,
  businessId: id,
  name: z.string(),
  sku: z.string(),
  barcode: z.string().nullable(),
  category: z.string().nullable(),
  price: decimal,
  /** The cashier types the price at each sale. */
  priceAtTill: z.boolean(),
  cost: guarded(decimal, 'cost.view'),
  taxRate: decimal,
  unit: z.string(),
  /** Null turns low-stock alerts off. */
  reorderLevel: decimal.nullable(),
  /** What an order fills up to. Null leaves it to be worked out from the reorder level. */
  targetLevel: decimal.nullable(),
  supplier: z.string().nullable(),
  leadTimeDays: z.int(),
  packSize: decimal,
  isRaw: z.boolean(),
  /** An untracked item, such as a service, sells and has no stock. */
  tracked: z.boolean(),
  /** Made at the till, and waiting for the stock staff to complete it. */
  incomplete: z.boolean(),
  photoUrl: z.string().nullable(),
  archived: z.boolean(),
});
export type Item = z.output<typeof item>;

export const stockedItem = item.extend({
  levels: z.array(z.object({ branchId: id, qty: decimal, lowAlerted: z.boolean() })),
});
export type StockedItem = z.output<typeof stockedItem>;

export const itemChanges = z
  .strictObject({
    name: requiredText(300),
    /** Made up when blank. */
    sku: optionalText(100),
    barcode,
    category: optionalText(),
    price: unitPrice,
    priceAtTill: z.boolean(),
    cost: unitCost,
    taxRate: percentage,
    unit: requiredText(30),
    reorderLevel: quantityOrZero.nullable(),
    targetLevel: quantityOrZero.nullable(),
    supplier: optionalText(),
    leadTimeDays: z.int().min(1).max(365),
    packSize: quantity,
    isRaw: z.boolean(),
    tracked: z.boolean(),
    archived: z.boolean(),
  })
  .partial();
export type ItemChanges = z.output<typeof itemChanges>;

export const newItem = itemChanges
  .omit({ archived: true })
  .extend({ id, name: requiredText(300), price: unitPrice });
export type NewItem = z.output<typeof newItem>;

export const quickItem = newItem
  .pick({ id: true, name: true, price: true, barcode: true })
  .extend({ queuedAt: instant.optional() });
export type QuickItem = z.output<typeof quickItem>;

export const itemQuery = searchQuery.extend({
  barcode,
  category: text().optional(),
  lowStock: flag.optional(),
  /** The branch in which `lowStock` looks; by default any of the caller's. */
  branchId: id.optional(),
  isRaw: flag.optional(),
  tracked: flag.optional(),
  incomplete: flag.optional(),
  archived: flag.default(false),
});
export type ItemQuery = z.output<typeof itemQuery>;
