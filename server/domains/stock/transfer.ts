import { dec, sum } from '@erp/core/money';
import { credit, debit } from '@erp/core/rules/postings';
import { movesStock } from '@erp/core/permissions';
import type { NewTransfer, Transfer } from '@erp/core/schemas/stock';
import { transfers } from '../../db/schema';
import { postJournal } from '../journals/post';
import { notify, someNames } from '../notifications/notify';
import { findOpenBranch, requireOpenBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { holdStock } from './hold';
import { moveStock } from './move';
import { requireEnough, trackedItem } from './shortages';

export async function transferStock(ctx: Context, input: NewTransfer): Promise<Transfer> {
  const { id, fromBranchId, toBranchId, note = null } = input;
  const source = requireOpenBranch(ctx, fromBranchId, 'fromBranchId');
  const destination = findOpenBranch(ctx, toBranchId, 'toBranchId');
  const stock = await holdStock(ctx, [fromBranchId, toBranchId], input.lines);
  const lines = input.lines.map((line, index) => ({
    ...line,
    name: trackedItem(stock, line.itemId, `lines.${index}.itemId`).name,
  }));
  await requireEnough(ctx, stock, fromBranchId, lines);

  const value = money(
    ctx,
    sum(lines.map(({ itemId, qty }) => dec(qty).times(stock.item(itemId).cost))),
  );
  const transfer = {
    id,
    fromBranchId,
    toBranchId,
    lines,
    value,
    note,
    at: ctx.now,
    by: ctx.member.userId,
  };
  ctx.stage.insert(transfers, [transfer]);
  await moveStock(
    ctx,
    stock,
    { type: 'transfer', refId: id },
    lines.flatMap(({ itemId, qty }) => [
      { itemId, branchId: fromBranchId, qty: dec(qty).neg() },
      { itemId, branchId: toBranchId, qty: dec(qty) },
    ]),
  );
  postJournal(
    ctx,
    { id, source: 'transfer', sourceId: id, memo: `${source.name} – ${destination.name}` },
    [debit('inventory', value, toBranchId), credit('inventory', value, fromBranchId)],
  );
  await notify(ctx, [
    {
      kind: 'transfer_received',
      to: { anyOf: movesStock, branchId: toBranchId },
      except: [ctx.member.userId],
      values: {
        from: source.name,
        to: destination.name,
        items: someNames(lines.map(({ name, qty }) => `${name} × ${qty}`)),
      },
      link: `/stock/transfers/${id}`,
    },
  ]);
  return { ...transfer, byName: ctx.member.name };
}
