import { dec } from '@erp/core/money';
import { planRefund, settleRefund, voidObstacle } from '@erp/core/rules/refunds';
import type { NewReturn, Return, TillReversal } from '@erp/core/schemas/returns';
import { saleLines } from '../../db/schema';
import { refused } from '../../failure';
import { recordExceptions } from '../sales/exceptions';
import { getSale, type StoredSale } from '../sales/read';
import { requireOpenBranch } from '../shared/access';
import { money } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { openDrawer } from '../shifts/drawer';
import { holdStock } from '../stock/hold';
import { bookReturn, holdSale, type ReturnRow } from './book';

const obstacles = {
  sale_void: 'This sale has been voided',
  not_a_sale: 'An opening debt is written off, not voided',
  sale_has_returns: 'Part of this sale has been returned: return the rest instead',
  sale_has_payments: 'This sale has a debt payment or write-off: reverse that first',
};

async function takeBack(
  ctx: Context,
  kind: 'return' | 'void',
  sale: StoredSale,
  input: Omit<NewReturn, 'saleId'>,
) {
  const { branchId = sale.branchId } = input;
  const stock = await holdStock(ctx, 'everywhere', input.lines);
  input.lines.forEach(({ itemId }, index) => stock.item(itemId, `lines.${index}.itemId`));
  const { refunds, excess, amount, tax } = planRefund(
    sale.lines,
    input.lines,
    ctx.business.decimals,
  );
  if (excess) {
    throw refused('return_exceeds_sold', `Only ${excess.left} of this item can still be returned`, {
      field: `lines.${excess.index}.qty`,
      details: { left: excess.left },
    });
  }

  const taken: ReturnRow = {
    id: input.id,
    kind,
    saleId: sale.id,
    saleNumber: sale.number,
    branchId,
    shiftId: await openDrawer(ctx, input.shiftId, branchId),
    lines: refunds.map(({ line: { id, itemId, name, taxRate, cost, tracked }, ...refund }) => ({
      lineId: id,
      itemId,
      name,
      taxRate,
      cost,
      qty: refund.qty.toFixed(),
      amount: money(ctx, refund.amount),
      tax: money(ctx, refund.tax),
      damaged: refund.damaged,
      costBefore: stock.item(itemId).cost,
      tracked: tracked && stock.item(itemId).tracked,
    })),
    amount: money(ctx, amount),
    tax: money(ctx, tax),
    ...settleRefund(sale, amount, ctx.business.decimals, input.method),
    reason: input.reason ?? null,
    reversalReason: null,
    at: ctx.now,
    date: ctx.today,
    by: ctx.member.userId,
  };
  if (kind === 'return')
    ctx.stage.upsert(
      saleLines,
      refunds.map(({ line }) => line),
    );
  await bookReturn(ctx, stock, sale, taken);
  return taken;
}

export async function takeReturn(ctx: Context, input: NewReturn): Promise<Return> {
  const sale = await holdSale(ctx, input.saleId, 'saleId');
  requireOpenBranch(ctx, input.branchId ?? sale.branchId);
  if (sale.status === 'void') throw refused('sale_void', obstacles.sale_void);
  const taken = await takeBack(ctx, 'return', sale, input);

  const damaged = taken.lines.filter((line) => line.damaged);
  const { saleId, saleNumber, branchId, at, by } = taken;
  recordExceptions(
    ctx,
    { saleId, saleNumber, branchId, at, by },
    damaged.map(({ itemId, name, qty, amount }) => ({
      kind: 'damaged_return',
      item: { id: itemId, name },
      qty,
      value: dec(amount),
    })),
  );
  return { ...taken, byName: ctx.member.name };
}

export async function voidSale(ctx: Context, saleId: string, input: TillReversal) {
  const sale = await holdSale(ctx, saleId);
  const { id: branchId } = requireOpenBranch(ctx, sale.branchId);
  const obstacle = voidObstacle(sale);
  if (obstacle) throw refused(obstacle, obstacles[obstacle]);

  const lines = sale.lines.map(({ id, itemId, qty }) => ({ lineId: id, itemId, qty }));
  await takeBack(ctx, 'void', sale, { ...input, lines });
  audit(ctx, {
    action: 'sale.voided',
    subjectId: saleId,
    subject: `#${sale.number}`,
    branchId,
    details: { amount: sale.total, reason: input.reason },
  });
  return getSale(ctx, saleId);
}
