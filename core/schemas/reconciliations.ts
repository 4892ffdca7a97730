import { z } from 'zod';
import { dec, QUANTITY_PLACES } from '../money';
import {
  decimal,
  decimalInput,
  guarded,
  id,
  instant,
  linesOf,
  optionalText,
  problem,
  quantityOrZero,
  searchQuery,
  text,
  unitCost,
} from './common';

export const countReasons = ['damage', 'shortage', 'other'] as const;
export type CountReason = (typeof countReasons)[number];

/** The reason on a move that gives back what a count took for a loss. */
export const EXPLAINED_BY_SALE = 'queued_sale';

export const newCountLine = z
  .strictObject({
    itemId: id,
    /** The figure that was shown when the line was counted. */
    systemQty: decimalInput({ places: QUANTITY_PLACES, signed: true }),
    countedQty: quantityOrZero,
    reason: z.enum(countReasons).nullish(),
    /** By default now. */
    countedAt: instant.optional(),
    /** The device was offline, so `systemQty` lacks what was booked up to `countedAt`. */
    stale: z.boolean().optional(),
    /** The first cost of an item that has none. */
    cost: unitCost.optional(),
  })
  .refine((line) => line.reason ?? dec(line.countedQty).eq(line.systemQty), {
    ...problem('count_reason_required', 'Give a reason for the difference'),
    path: ['reason'],
  });
export type NewCountLine = z.output<typeof newCountLine>;

export const newReconciliation = z.strictObject({
  id,
  branchId: id,
  lines: linesOf(newCountLine).refine(
    (lines) => new Set(lines.map(({ itemId }) => itemId)).size === lines.length,
    problem('counted_twice', 'An item can stand on one line only'),
  ),
  note: optionalText(500),
});
export type NewReconciliation = z.output<typeof newReconciliation>;

export const reconciliationSummary = z.object({
  id,
  branchId: id,
  note: z.string().nullable(),
  lineCount: z.int(),
  loss: guarded(decimal, 'cost.view'),
  gain: guarded(decimal, 'cost.view'),
  /** Null where no difference had a value. */
  journalId: id.nullable(),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});

export const reconciliation = reconciliationSummary.extend({
  lines: z.array(
    z.object({
      itemId: id,
      name: z.string(),
      systemQty: decimal,
      countedQty: decimal,
      /** The part of the loss that turned out to be sales queued on a till. */
      explainedQty: decimal,
      reason: z.enum(countReasons).nullable(),
      cost: guarded(decimal, 'cost.view'),
      countedAt: instant,
    }),
  ),
});
export type Reconciliation = z.output<typeof reconciliation>;

export const countSheetQuery = searchQuery.extend({ branchId: id, barcode: text(128).optional() });
export type CountSheetQuery = z.output<typeof countSheetQuery>;

export const countSheetRow = z.object({
  id,
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  cost: guarded(decimal, 'cost.view'),
  qty: decimal,
  /** The server's time, from which a device with a wrong clock can still tell `countedAt`. */
  readAt: instant,
});
export type CountSheetRow = z.output<typeof countSheetRow>;
