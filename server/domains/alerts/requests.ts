import { least, ZERO } from '@erp/core/money';
import { movesStock } from '@erp/core/permissions';
import type { OfferedTransfer, RequestQuery, TransferRequest } from '@erp/core/schemas/alerts';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import { items, transferRequests } from '../../db/schema';
import { notFound, refused } from '../../failure';
import { notify } from '../notifications/notify';
import { findBranch, inBranches, requireBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, findRow, hasRow, nameOfUser, own } from '../shared/rows';
import { lockStock } from '../stock/hold';
import { transferStock } from '../stock/transfer';
import { announceAlerts, recordEvents } from './events';
import { cannotSpare, holdOffer, sourceOf } from './transfers';

const isPending = eq(transferRequests.status, 'pending');

const selectRequests = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(transferRequests),
      name: items.name,
      unit: items.unit,
      byName: nameOfUser(ctx, transferRequests.by),
    })
    .from(transferRequests)
    .innerJoin(items, own(ctx, items, eq(items.id, transferRequests.itemId)));

export function listRequests(ctx: Context, query: RequestQuery) {
  const { fromBranchId, toBranchId, at, id } = transferRequests;
  const atSource = inBranches(ctx, fromBranchId, query.branchId);
  const asked = query.toAnswer
    ? and(atSource, isPending)
    : or(atSource, inBranches(ctx, toBranchId, query.branchId));
  return listPage(
    selectRequests(ctx),
    { where: own(ctx, transferRequests, asked), by: { at, id }, descending: true },
    query,
  );
}

export async function getRequest(ctx: Context, id: string) {
  const [request] = await selectRequests(ctx).where(byId(ctx, transferRequests, id));
  if (!request) throw notFound('Request');
  if (!worksIn(ctx, request.toBranchId)) requireBranch(ctx, request.fromBranchId);
  const source = await sourceOf(ctx, request.itemId, request.fromBranchId);
  return { ...request, sourceQty: source.qty, canSend: least(request.qty, source.spare).toFixed() };
}

const valuesOf = (ctx: Context, { name, qty, fromBranchId, toBranchId }: TransferRequest) => ({
  name,
  qty,
  from: findBranch(ctx, fromBranchId).name,
  to: findBranch(ctx, toBranchId).name,
});

export async function requestTransfer(ctx: Context, alertId: string, offer: OfferedTransfer) {
  const { itemId, branchId } = await holdOffer(ctx, alertId, offer);
  if (await hasRow(ctx, transferRequests, eq(transferRequests.alertId, alertId), isPending)) {
    throw refused('already_requested', 'A request for this item is waiting for its answer');
  }
  const by = ctx.member.userId;
  ctx.stage.insert(transferRequests, [
    { ...offer, alertId, itemId, toBranchId: branchId, status: 'pending', at: ctx.now, by },
  ]);
  const request = await getRequest(ctx, offer.id);
  const values = valuesOf(ctx, request);

  recordEvents(ctx, [{ alertId, branchId, kind: 'requested', qty: offer.qty, note: values.from }]);
  announceAlerts(ctx, [offer.fromBranchId]);
  await notify(ctx, [
    {
      kind: 'transfer_requested',
      to: { anyOf: movesStock, branchId: offer.fromBranchId },
      except: [by],
      values,
      link: `/stock/requests/${offer.id}`,
    },
  ]);
  return request;
}

/** Every change to a request is made under its branches' stock locks, as resolving its alert is. */
async function holdPending(ctx: Context, id: string, side: 'fromBranchId' | 'toBranchId') {
  const ends = await findRow(ctx, transferRequests, id, 'Request');
  requireBranch(ctx, ends[side]);
  lockStock(ctx, [ends.fromBranchId, ends.toBranchId]);
  const request = await getRequest(ctx, id);
  if (request.status === 'pending') return request;
  throw refused('request_settled', 'This request is no longer waiting for an answer');
}

async function settle<Settled extends TransferRequest>(ctx: Context, request: Settled) {
  const { id, status, qty, fromBranchId, toBranchId } = request;
  await ctx.db
    .update(transferRequests)
    .set({ status, qty })
    .where(byId(ctx, transferRequests, id));
  announceAlerts(ctx, [fromBranchId, toBranchId]);
  return request;
}

export async function acceptRequest(ctx: Context, id: string, transferId: string) {
  const request = await holdPending(ctx, id, 'fromBranchId');
  const { itemId, fromBranchId, toBranchId, canSend: qty } = request;
  if (ZERO.eq(qty)) throw cannotSpare(ctx, fromBranchId);
  await settle(ctx, { ...request, status: 'accepted', qty });
  await transferStock(ctx, { id: transferId, fromBranchId, toBranchId, lines: [{ itemId, qty }] });
  return getRequest(ctx, id);
}

export async function declineRequest(ctx: Context, id: string) {
  const request = await holdPending(ctx, id, 'fromBranchId');
  const { alertId, toBranchId: branchId } = request;
  const values = valuesOf(ctx, request);
  recordEvents(ctx, [{ alertId, branchId, kind: 'declined', note: values.from }]);
  await notify(ctx, [
    {
      kind: 'transfer_declined',
      to: { anyOf: movesStock, branchId },
      except: [ctx.member.userId],
      values,
      link: `/alerts/${alertId}`,
    },
  ]);
  return settle(ctx, { ...request, status: 'declined' as const });
}

export async function withdrawRequest(ctx: Context, id: string) {
  const request = await holdPending(ctx, id, 'toBranchId');
  const { alertId, toBranchId: branchId } = request;
  recordEvents(ctx, [{ alertId, branchId, kind: 'withdrawn' }]);
  return settle(ctx, { ...request, status: 'withdrawn' as const });
}
