import { z } from 'zod';
import { COST_PLACES } from '../money';
import {
  amountOrZero,
  decimal,
  decimalInput,
  guarded,
  id,
  instant,
  MAX_LINES,
  pageQuery,
  quantity,
} from './common';

const material = z.object({ rawItemId: id, name: z.string(), unit: z.string(), qtyPer: decimal });

export const bomHead = z.object({ finishedItemId: id, name: z.string(), unit: z.string() });

export const bom = bomHead.extend({ lines: z.array(material.extend({ finishedItemId: id })) });
export type Bom = z.output<typeof bom>;

/** With no lines, the item has no bill of materials any more. */
export const newBom = z.strictObject({
  lines: z
    .array(
      z.strictObject({
        rawItemId: id,
        qtyPer: decimalInput({ places: COST_PLACES, positive: true }),
      }),
    )
    .max(MAX_LINES),
});
export type NewBom = z.output<typeof newBom>;

export const workOrderStatuses = ['draft', 'released', 'completed', 'cancelled'] as const;

export const workOrder = z.object({
  id,
  number: z.int(),
  branchId: id,
  finishedItemId: id,
  name: z.string(),
  unit: z.string(),
  qty: decimal,
  status: z.enum(workOrderStatuses),
  labourCost: decimal,
  overheadCost: decimal,
  /** Both are 0 until the order is completed. */
  materialCost: guarded(decimal, 'cost.view'),
  unitCost: guarded(decimal, 'cost.view'),
  completedAt: instant.nullable(),
});
export type WorkOrder = z.output<typeof workOrder>;

export const workOrderDetail = workOrder.extend({
  /** `available` is the branch's stock, or null for an untracked item. */
  materials: z.array(material.extend({ needed: decimal, available: decimal.nullable() })),
});
export type WorkOrderDetail = z.output<typeof workOrderDetail>;

export const workOrderChanges = z
  .strictObject({ qty: quantity, labourCost: amountOrZero, overheadCost: amountOrZero })
  .partial();
export type WorkOrderChanges = z.output<typeof workOrderChanges>;

export const newWorkOrder = workOrderChanges.extend({
  id,
  branchId: id,
  finishedItemId: id,
  qty: quantity,
});
export type NewWorkOrder = z.output<typeof newWorkOrder>;

export const workOrderQuery = pageQuery.extend({
  branchId: id.optional(),
  status: z.enum(workOrderStatuses).optional(),
});
export type WorkOrderQuery = z.output<typeof workOrderQuery>;
