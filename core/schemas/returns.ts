import { z } from 'zod';
import {
  decimal,
  id,
  instant,
  linesOf,
  optionalText,
  pageQuery,
  quantity,
  reasonedAction,
  requiredText,
} from './common';

/** The open shift whose drawer pays or takes the cash. */
const shiftId = id.nullish();

export const newReturn = z.strictObject({
  id,
  saleId: id,
  lines: linesOf(
    z.strictObject({
      itemId: id,
      qty: quantity,
      lineId: id.optional(),
      damaged: z.boolean().optional(),
    }),
  ),
  /** The branch that takes it; by default the sale's. */
  branchId: id.optional(),
  /** By default, the way the sale was paid. */
  method: z.enum(['cash', 'card']).optional(),
  reason: optionalText(500),
  shiftId,
});
export type NewReturn = z.output<typeof newReturn>;

export const tillReversal = reasonedAction.extend({ shiftId });
export type TillReversal = z.output<typeof tillReversal>;

export const saleReturn = z.object({
  id,
  /** A void returns a whole sale; a reversal undoes a return, with negative figures. */
  kind: z.enum(['return', 'void', 'reversal']),
  saleId: id,
  saleNumber: z.int().nullable(),
  branchId: id,
  lines: z.array(
    z.object({
      lineId: id,
      itemId: id,
      name: z.string(),
      qty: decimal,
      amount: decimal,
      tax: decimal,
      taxRate: decimal,
      damaged: z.boolean(),
    }),
  ),
  /** Tax included. It is the sum of the four amounts that say where it went. */
  amount: decimal,
  tax: decimal,
  debtCancelled: decimal,
  writeOffCancelled: decimal,
  cashAmount: decimal,
  cardAmount: decimal,
  reason: z.string().nullable(),
  reversalReason: z.string().nullable(),
  at: instant,
  by: id,
  byName: z.string().nullable(),
});
export type Return = z.output<typeof saleReturn>;

export const returnQuery = pageQuery.extend({ branchId: id.optional(), saleId: id.optional() });
export type ReturnQuery = z.output<typeof returnQuery>;

export const referenceQuery = z.strictObject({ reference: requiredText(40) });
