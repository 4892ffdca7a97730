import type { BranchPageQuery } from '@erp/core/schemas/stock';
import { getTableColumns, or } from 'drizzle-orm';
import { stockReceiptLines, stockReceipts, transfers } from '../../db/schema';
import { notFound } from '../../failure';
import { inBranches, requireBranch, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, byId, groupBy, idsOf, nameOfUser, only, own } from '../shared/rows';

const selectReceipts = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(stockReceipts), byName: nameOfUser(ctx, stockReceipts.by) })
    .from(stockReceipts);

async function withLines<Receipt extends { id: string }>(ctx: Context, receipts: Receipt[]) {
  const ids = idsOf(receipts);
  const lines = await ctx.db
    .select()
    .from(stockReceiptLines)
    .where(own(ctx, stockReceiptLines, anyOf(stockReceiptLines.receiptId, ids)))
    .orderBy(stockReceiptLines.id);
  const linesByReceipt = groupBy(lines, (line) => line.receiptId);
  return receipts.map((receipt) => ({ ...receipt, lines: linesByReceipt.get(receipt.id) ?? [] }));
}

export async function listReceipts(ctx: Context, query: BranchPageQuery) {
  const where = own(ctx, stockReceipts, inBranches(ctx, stockReceipts.branchId, query.branchId));
  const page = await listPage(
    selectReceipts(ctx),
    { where, by: { at: stockReceipts.at, id: stockReceipts.id }, descending: true },
    query,
  );
  return { ...page, items: await withLines(ctx, page.items) };
}

export async function getReceipt(ctx: Context, id: string) {
  const [receipt] = await selectReceipts(ctx).where(byId(ctx, stockReceipts, id));
  if (!receipt) throw notFound('Receipt');
  requireBranch(ctx, receipt.branchId);
  return only(await withLines(ctx, [receipt]));
}

const selectTransfers = (ctx: Context) =>
  ctx.db
    .select({ ...getTableColumns(transfers), byName: nameOfUser(ctx, transfers.by) })
    .from(transfers);

export function listTransfers(ctx: Context, query: BranchPageQuery) {
  const atEitherEnd = or(
    inBranches(ctx, transfers.fromBranchId, query.branchId),
    inBranches(ctx, transfers.toBranchId, query.branchId),
  );
  return listPage(
    selectTransfers(ctx),
    {
      where: own(ctx, transfers, atEitherEnd),
      by: { at: transfers.at, id: transfers.id },
      descending: true,
    },
    query,
  );
}

export async function getTransfer(ctx: Context, id: string) {
  const [transfer] = await selectTransfers(ctx).where(byId(ctx, transfers, id));
  if (!transfer) throw notFound('Transfer');
  if (!worksIn(ctx, transfer.toBranchId)) requireBranch(ctx, transfer.fromBranchId);
  return transfer;
}
