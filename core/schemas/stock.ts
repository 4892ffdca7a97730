import { z } from 'zod';
import {
  amountOrZero,
  decimal,
  guarded,
  id,
  instant,
  linesOf,
  optionalText,
  pageQuery,
  problem,
  quantity,
  reason,
  unitCost,
} from './common';

export const stockLevel = z.object({
  itemId: id,
  branchId: id,
  qty: decimal,
  lowAlerted: z.boolean(),
});

export const moveTypes = [
  'sale',
  'return',
  'receive',
  'transfer',
  'adjust',
  'consume',
  'produce',
] as const;
export type MoveType = (typeof moveTypes)[number];

export const stockMove = z.object({
  id,
  itemId: id,
  branchId: id,
  qty: decimal,
  /** The branch's level once this move was booked. */
  qtyAfter: decimal,
  type: z.enum(moveTypes),
  refId: id,
  reason: z.string().nullable(),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});
export type StockMove = z.output<typeof stockMove>;

export const branchPageQuery = pageQuery.extend({ branchId: id.optional() });
export type BranchPageQuery = z.output<typeof branchPageQuery>;

export const stockQuery = branchPageQuery.extend({ itemId: id.optional() });
export type StockQuery = z.output<typeof stockQuery>;

export const receiptFunds = ['suppliers', 'cash', 'bank', 'opening'] as const;

export const newStockReceipt = z.strictObject({
  id,
  branchId: id,
  lines: linesOf(z.strictObject({ itemId: id, qty: quantity, cost: unitCost.optional() })),
  /** `suppliers` leaves it owed; `opening` is stock that the business already had. */
  paidFrom: z.enum(receiptFunds).default('suppliers'),
  tax: amountOrZero.optional(),
  note: optionalText(500),
});
export type NewStockReceipt = z.output<typeof newStockReceipt>;

const documentFields = {
  id,
  note: z.string().nullable(),
  at: instant,
  by: id,
  byName: z.string().nullable(),
};
const namedLine = z.object({ itemId: id, name: z.string(), qty: decimal });

export const stockReceipt = z.object({
  ...documentFields,
  branchId: id,
  paidFrom: z.enum(receiptFunds),
  value: guarded(decimal, 'cost.view'),
  tax: guarded(decimal, 'cost.view'),
  lines: z.array(
    namedLine.extend({ id, cost: guarded(decimal, 'cost.view'), reversedQty: decimal }),
  ),
});
export type StockReceipt = z.output<typeof stockReceipt>;

export const receiptReversal = z.strictObject({
  id,
  reason,
  /** By default, all that has not been reversed yet. */
  lines: linesOf(z.strictObject({ lineId: id, qty: quantity })).optional(),
});
export type ReceiptReversal = z.output<typeof receiptReversal>;

export const newTransfer = z
  .strictObject({
    id,
    fromBranchId: id,
    toBranchId: id,
    lines: linesOf(z.strictObject({ itemId: id, qty: quantity })),
    note: optionalText(500),
  })
  .refine((transfer) => transfer.fromBranchId !== transfer.toBranchId, {
    ...problem('same_branch', 'Choose a different branch'),
    path: ['toBranchId'],
  });
export type NewTransfer = z.output<typeof newTransfer>;

export const transfer = z.object({
  ...documentFields,
  fromBranchId: id,
  toBranchId: id,
  value: guarded(decimal, 'cost.view'),
  lines: z.array(namedLine),
});
export type Transfer = z.output<typeof transfer>;

/** One entry of `details.shortages` in an `insufficient_stock` error. */
export interface Shortage {
  itemId: string;
  name: string;
  available: string;
  missing: string;
  elsewhere: { branchId: string; name: string; qty: string }[];
}
