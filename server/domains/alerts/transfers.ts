import { ZERO, type Decimal } from '@erp/core/money';
import { spareQty } from '@erp/core/rules/restocking';
import type { OfferedTransfer } from '@erp/core/schemas/alerts';
import { invalid, refused } from '../../failure';
import { loadPositions } from '../outlook/standing';
import { findBranch, findOpenBranch, requireOpenBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { lockStock } from '../stock/hold';
import { transferStock } from '../stock/transfer';
import { findAlert, getAlert } from './read';
import { lockUnresolved } from './respond';

export async function sourceOf(ctx: Context, itemId: string, branchId: string) {
  const position = (await loadPositions(ctx, itemId))(branchId);
  return { qty: position.qty, spare: spareQty(position) };
}

export function cannotSpare(ctx: Context, branchId: string, spare: Decimal = ZERO) {
  const details = { name: findBranch(ctx, branchId).name, spare: spare.toFixed() };
  return refused('cannot_spare', `${details.name} can now spare only ${details.spare}`, {
    details,
  });
}

/** Checks, with both branches' stock locked, that an offer still stands. */
export async function holdOffer(ctx: Context, alertId: string, offer: OfferedTransfer) {
  const { fromBranchId, qty } = offer;
  const alert = await findAlert(ctx, alertId);
  if (findOpenBranch(ctx, fromBranchId, 'fromBranchId').id === alert.branchId) {
    throw invalid('fromBranchId', 'same_branch', 'Choose a different branch');
  }
  lockStock(ctx, [fromBranchId, alert.branchId]);
  await lockUnresolved(ctx, alertId);
  const { spare } = await sourceOf(ctx, alert.itemId, fromBranchId);
  if (spare.lt(qty)) throw cannotSpare(ctx, fromBranchId, spare);
  return alert;
}

export async function transferForAlert(ctx: Context, alertId: string, offer: OfferedTransfer) {
  const { id, fromBranchId, qty } = offer;
  requireOpenBranch(ctx, fromBranchId, 'fromBranchId');
  const { itemId, branchId } = await holdOffer(ctx, alertId, offer);
  await transferStock(ctx, { id, fromBranchId, toBranchId: branchId, lines: [{ itemId, qty }] });
  return getAlert(ctx, alertId);
}
