import { dec, type DecimalLike } from '@erp/core/money';
import { credit, debit } from '@erp/core/rules/postings';
import { seesSales } from '@erp/core/permissions';
import { shifts } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { refused } from '../../failure';
import { postJournal } from '../journals/post';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow, newId } from '../shared/rows';

type ShiftRow = RowOf<typeof shifts>;

export const announceShifts = (ctx: Context, branchId: string) =>
  ctx.announce({ topic: 'shifts' }, { anyOf: seesSales, branchId });

export function saveShift(ctx: Context, shift: ShiftRow) {
  ctx.stage.upsert(shifts, [shift]);
  announceShifts(ctx, shift.branchId);
}

/** Books cash that a drawer was over by, or short by if negative, on the day of its cash-up. */
export function postDifference(
  ctx: Context,
  { id, branchId, closedOn, note }: ShiftRow,
  over: DecimalLike,
) {
  postJournal(
    ctx,
    { id: newId(), source: 'shift', sourceId: id, memo: note ?? '', date: closedOn ?? ctx.today },
    [debit('cash', over, branchId), credit('cash_difference', over, branchId)],
  );
}

// Locked, so that a cash-up either counts this transaction's cash or is seen by it.
async function holdShiftOf(ctx: Context, shiftId: string, branchId: string) {
  const shift = await findRow(ctx, shifts, shiftId, 'Shift', { lock: true, field: 'shiftId' });
  if (shift.branchId === branchId) return shift;
  throw refused('shift_elsewhere', 'That shift belongs to another branch', { field: 'shiftId' });
}

/** The shift that cash handled now counts in: none, if another device has closed it. */
export async function openDrawer(
  ctx: Context,
  shiftId: string | null | undefined,
  branchId: string,
) {
  const shift = shiftId ? await holdShiftOf(ctx, shiftId, branchId) : undefined;
  return shift && !shift.closedAt ? shift.id : null;
}

/**
 * The shift that a sale counts in. One that arrives after the cash-up was in the drawer when it
 * was counted, and so explains that much of the difference.
 */
export async function drawerOfSale(
  ctx: Context,
  shiftId: string,
  sale: { branchId: string; at: string; cash: DecimalLike },
) {
  const shift = await holdShiftOf(ctx, shiftId, sale.branchId);
  if (!shift.closedAt) return shiftId;
  if (sale.at > shift.closedAt) return null;
  saveShift(ctx, { ...shift, difference: money(ctx, dec(shift.difference ?? 0).minus(sale.cash)) });
  postDifference(ctx, shift, dec(sale.cash).neg());
  return shiftId;
}
