import { dec, ZERO } from '@erp/core/money';
import { adjustmentOf, countPostings, valueCount } from '@erp/core/rules/counts';
import type { NewCountLine, NewReconciliation } from '@erp/core/schemas/reconciliations';
import { countLines, reconciliations } from '../../db/schema';
import { announceItems } from '../items/write';
import { postJournal } from '../journals/post';
import { requireOpenBranch, requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { holdStock, type HeldStock } from '../stock/hold';
import { moveStock, saveCosts } from '../stock/move';
import { revalue } from '../stock/revalue';
import { trackedItem } from '../stock/shortages';
import { getReconciliation } from './read';
import { allowForUnseen } from './unseen';

/** Gives a cost to the items that still have none, so that their differences have a value. */
async function setFirstCosts(ctx: Context, stock: HeldStock, lines: readonly NewCountLine[]) {
  requirePermission(ctx, 'cost.view');
  const costed = lines.flatMap(({ itemId, cost }) => {
    const item = stock.item(itemId);
    if (!cost || ZERO.eq(cost) || !ZERO.eq(item.cost)) return [];
    revalue(ctx, item, dec(cost));
    audit(ctx, {
      action: 'item.cost_changed',
      subjectId: itemId,
      subject: item.name,
      details: { from: item.cost, to: cost },
    });
    item.cost = cost;
    return [item];
  });
  await saveCosts(ctx, costed);
  announceItems(ctx);
}

/** A time that has not come yet is a device's wrong clock. */
function timeCounted(ctx: Context, countedAt = ctx.now) {
  const instant = new Date(countedAt).toISOString();
  return instant < ctx.now ? instant : ctx.now;
}

export async function postReconciliation(ctx: Context, input: NewReconciliation) {
  const { id, branchId, note } = input;
  const branch = requireOpenBranch(ctx, branchId);
  const givesCosts = input.lines.some((line) => line.cost);
  const stock = await holdStock(ctx, givesCosts ? 'everywhere' : [branchId], input.lines);
  const counted = input.lines.map((line, index) => ({
    ...line,
    name: trackedItem(stock, line.itemId, `lines.${index}.itemId`).name,
    countedAt: timeCounted(ctx, line.countedAt),
  }));
  if (givesCosts) await setFirstCosts(ctx, stock, counted);

  const lines = (await allowForUnseen(ctx, stock, branchId, counted)).map((line) => ({
    ...line,
    reconciliationId: id,
    branchId,
    cost: stock.item(line.itemId).cost,
    postedAt: ctx.now,
  }));
  const moves = lines
    .map((line) => ({
      itemId: line.itemId,
      branchId,
      qty: adjustmentOf(line),
      reason: line.reason ?? undefined,
    }))
    .filter(({ qty }) => !qty.eq(ZERO));
  await moveStock(ctx, stock, { type: 'adjust', refId: id }, moves);

  const value = valueCount(lines, ctx.business.decimals);
  const journalId = postJournal(
    ctx,
    { id, source: 'reconciliation', sourceId: id, memo: note ?? branch.name },
    countPostings(branchId, value),
  );
  ctx.stage.insert(reconciliations, [
    {
      id,
      branchId,
      note,
      lineCount: lines.length,
      loss: money(ctx, value.loss),
      gain: money(ctx, value.gain),
      journalId,
      at: ctx.now,
      date: ctx.today,
      by: ctx.member.userId,
    },
  ]);
  ctx.stage.insert(countLines, lines);
  return getReconciliation(ctx, id);
}
