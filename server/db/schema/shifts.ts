import type { DrawerReason } from '@erp/core/schemas/shifts';
import { date, index, numeric, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf, link } from '../columns';
import { branches } from './business';

export const shifts = businessTable(
  'shifts',
  {
    id: uuid().notNull(),
    branchId: uuid().notNull(),
    openingFloat: numeric().notNull(),
    openedAt: instant().notNull(),
    openedBy: uuid().notNull(),
    closedAt: instant(),
    closedOn: date(),
    closedBy: uuid(),
    counted: numeric(),
    difference: numeric(),
    note: text(),
  },
  (t) => [
    keyOf(t, t.id),
    link(t, t.branchId, branches),
    index('shifts_by_opening').on(t.businessId, t.openedAt),
    index('shifts_by_closing').on(t.businessId, t.closedOn),
  ],
);

export const drawerMoves = businessTable(
  'drawer_moves',
  {
    shiftId: uuid().notNull(),
    id: uuid().notNull(),
    reason: text().$type<DrawerReason>().notNull(),
    amount: numeric().notNull(),
    note: text(),
    at: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.shiftId, t.id), link(t, t.shiftId, shifts)],
);
