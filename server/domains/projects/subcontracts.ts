import { dec } from '@erp/core/money';
import { credit, debit } from '@erp/core/rules/postings';
import type { ReasonedAction } from '@erp/core/schemas/common';
import type {
  NewSubcontract,
  OfProjectQuery,
  Subcontract,
  SubcontractChanges,
  SubcontractPayment,
} from '@erp/core/schemas/projects';
import { desc, eq } from 'drizzle-orm';
import { subcontractPayments, subcontracts } from '../../db/schema';
import { refused } from '../../failure';
import { postJournal, reverseJournal } from '../journals/post';
import { money, readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { findRow, ifGiven, own } from '../shared/rows';
import { holdActiveProject, holdProject } from './projects';

export function listSubcontracts(ctx: Context, query: OfProjectQuery) {
  const where = own(ctx, subcontracts, ifGiven(subcontracts.projectId, query.projectId));
  return listPage(
    ctx.db.select().from(subcontracts),
    { where, by: { partyName: subcontracts.partyName, id: subcontracts.id } },
    query,
  );
}

export const getSubcontract = async (ctx: Context, id: string) => ({
  ...(await findRow(ctx, subcontracts, id, 'Subcontract')),
  payments: await ctx.db
    .select()
    .from(subcontractPayments)
    .where(own(ctx, subcontractPayments, eq(subcontractPayments.subcontractId, id)))
    .orderBy(desc(subcontractPayments.at)),
});

const holdSubcontract = (ctx: Context, id: string) =>
  findRow(ctx, subcontracts, id, 'Subcontract', { lock: true });

function saveSubcontract(ctx: Context, subcontract: Subcontract) {
  const value = readAmount(ctx, subcontract.value, 'value');
  const paid = money(ctx, subcontract.paid);
  if (value.lt(paid))
    throw refused('value_below_paid', `${paid} has already been paid`, {
      field: 'value',
      details: { paid },
    });
  ctx.stage.upsert(subcontracts, [{ ...subcontract, value: money(ctx, value), paid }]);
  return getSubcontract(ctx, subcontract.id);
}

export async function createSubcontract(ctx: Context, input: NewSubcontract) {
  await holdActiveProject(ctx, input.projectId);
  return saveSubcontract(ctx, { ...input, paid: '0' });
}

export async function updateSubcontract(ctx: Context, id: string, changes: SubcontractChanges) {
  const subcontract = await holdSubcontract(ctx, id);
  await holdActiveProject(ctx, subcontract.projectId);
  return saveSubcontract(ctx, { ...subcontract, ...changes });
}

export async function paySubcontractor(
  ctx: Context,
  subcontractId: string,
  input: SubcontractPayment,
) {
  const subcontract = await holdSubcontract(ctx, subcontractId);
  const { costCenterId } = await holdProject(ctx, subcontract.projectId);
  const amount = readAmount(ctx, input.amount, 'amount');
  const left = money(ctx, dec(subcontract.value).minus(subcontract.paid));
  if (amount.gt(left))
    throw refused('above_subcontract', `Only ${left} is left to pay`, {
      field: 'amount',
      details: { left },
    });

  ctx.stage.insert(subcontractPayments, [
    { ...input, subcontractId, amount: money(ctx, amount), at: ctx.now },
  ]);
  postJournal(
    ctx,
    { id: input.id, source: 'subcontract', sourceId: subcontractId, memo: subcontract.partyName },
    [debit('subcontract_cost', amount, null, costCenterId), credit(input.method, amount, null)],
  );
  return saveSubcontract(ctx, { ...subcontract, paid: money(ctx, amount.plus(subcontract.paid)) });
}

export async function reverseSubcontractPayment(
  ctx: Context,
  paymentId: string,
  { id, reason }: ReasonedAction,
) {
  const payment = await findRow(ctx, subcontractPayments, paymentId, 'Payment', { lock: true });
  if (payment.reversalReason) throw refused('already_reversed', 'This has already been reversed');
  const subcontract = await holdSubcontract(ctx, payment.subcontractId);
  await holdProject(ctx, subcontract.projectId);

  ctx.stage.upsert(subcontractPayments, [{ ...payment, reversalReason: reason }]);
  await reverseJournal(ctx, paymentId, {
    id,
    source: 'subcontract',
    sourceId: subcontract.id,
    memo: reason,
  });
  return saveSubcontract(ctx, {
    ...subcontract,
    paid: money(ctx, dec(subcontract.paid).minus(payment.amount)),
  });
}
