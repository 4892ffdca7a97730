import type { WorkOrder } from '@erp/core/schemas/production';
import { integer, numeric, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';
import { items } from './items';

const materialColumns = () => ({
  rawItemId: uuid().notNull(),
  position: integer().notNull(),
  qtyPer: numeric().notNull(),
});

export const bomLines = businessTable(
  'bom_lines',
  { finishedItemId: uuid().notNull(), ...materialColumns() },
  (t) => [
    keyOf(t, t.finishedItemId, t.rawItemId),
    link(t, t.finishedItemId, items).onDelete('cascade'),
    link(t, t.rawItemId, items),
  ],
);

export const workOrders = businessTable(
  'work_orders',
  {
    id: uuid().notNull(),
    number: integer().notNull(),
    branchId: uuid().notNull(),
    finishedItemId: uuid().notNull(),
    qty: numeric().notNull(),
    status: text().$type<WorkOrder['status']>().notNull(),
    labourCost: numeric().notNull(),
    overheadCost: numeric().notNull(),
    materialCost: numeric().notNull(),
    unitCost: numeric().notNull(),
    completedAt: instant(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    link(t, t.finishedItemId, items),
    uniqueIndex('work_orders_by_number').on(t.businessId, t.number),
  ],
);

/** The bill of materials as it was when its order was released. */
export const workOrderLines = businessTable(
  'work_order_lines',
  { workOrderId: uuid().notNull(), ...materialColumns() },
  (t) => [
    keyOf(t, t.workOrderId, t.rawItemId),
    link(t, t.workOrderId, workOrders),
    link(t, t.rawItemId, items),
  ],
);
