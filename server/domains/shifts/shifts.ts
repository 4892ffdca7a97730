import { credit, debit } from '@erp/core/rules/postings';
import {
  drawerReasons,
  type CashUp,
  type NewDrawerMove,
  type NewShift,
} from '@erp/core/schemas/shifts';
import { drawerMoves, shifts } from '../../db/schema';
import { refused } from '../../failure';
import { postJournal } from '../journals/post';
import { requireBranch, requireOpenBranch } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { findRow } from '../shared/rows';
import { announceShifts, postDifference, saveShift } from './drawer';
import { getShift } from './read';

export function openShift(ctx: Context, { id, branchId, openingFloat }: NewShift) {
  requireOpenBranch(ctx, branchId);
  saveShift(ctx, {
    id,
    branchId,
    openingFloat: money(ctx, readAmount(ctx, openingFloat, 'openingFloat')),
    openedAt: ctx.now,
    openedBy: ctx.member.userId,
    closedAt: null,
    closedOn: null,
    closedBy: null,
    counted: null,
    difference: null,
    note: null,
  });
  return getShift(ctx, id);
}

async function holdOpenShift(ctx: Context, id: string) {
  const shift = await findRow(ctx, shifts, id, 'Shift', { lock: true });
  requireBranch(ctx, shift.branchId);
  if (shift.closedAt) throw refused('shift_closed', 'This shift has been closed');
  return shift;
}

export async function moveCash(ctx: Context, shiftId: string, input: NewDrawerMove) {
  const shift = await holdOpenShift(ctx, shiftId);
  const { direction, account } = drawerReasons[input.reason];
  const amount = readAmount(ctx, input.amount, 'amount').times(direction === 'in' ? 1 : -1);

  ctx.stage.insert(drawerMoves, [
    { ...input, shiftId, amount: money(ctx, amount), at: ctx.now, by: ctx.member.userId },
  ]);
  if (account !== 'cash') {
    postJournal(ctx, { id: input.id, source: 'shift', sourceId: shiftId, memo: input.note ?? '' }, [
      debit('cash', amount, shift.branchId),
      credit(account, amount, shift.branchId),
    ]);
  }
  announceShifts(ctx, shift.branchId);
  return getShift(ctx, shiftId);
}

export async function closeShift(ctx: Context, shiftId: string, input: CashUp) {
  const shift = await holdOpenShift(ctx, shiftId);
  const counted = readAmount(ctx, input.counted, 'counted');
  const difference = counted.minus((await getShift(ctx, shiftId)).expected);
  const closed = {
    ...shift,
    closedAt: ctx.now,
    closedOn: ctx.today,
    closedBy: ctx.member.userId,
    counted: money(ctx, counted),
    difference: money(ctx, difference),
    note: input.note ?? null,
  };
  saveShift(ctx, closed);
  postDifference(ctx, closed, difference);
  return getShift(ctx, shiftId);
}
