import type { PageQuery } from '@erp/core/schemas/common';
import {
  startingLoanKinds,
  type LoanKindChanges,
  type NewLoanKind,
} from '@erp/core/schemas/loan-kinds';
import { ne, not } from 'drizzle-orm';
import { loanKinds } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { requireFreeName } from '../shared/names';
import { listPage } from '../shared/paging';
import { findRow, hasRow, newId, only, own } from '../shared/rows';

export const createStartingLoanKinds = (tx: Transaction) =>
  tx.stage.insert(
    loanKinds,
    startingLoanKinds.map((name, position) => ({ id: newId(), name, position })),
  );

export const allKinds = (tx: Transaction) =>
  tx.db.select().from(loanKinds).where(own(tx, loanKinds)).orderBy(loanKinds.position);

export const listKinds = (ctx: Context, query: PageQuery) =>
  listPage(
    ctx.db.select().from(loanKinds),
    { where: own(ctx, loanKinds), by: { position: loanKinds.position } },
    query,
  );

export const getKind = (tx: Transaction, id: string, field?: string) =>
  findRow(tx, loanKinds, id, 'Kind of loan', { field });

/** The kind of a new loan: the one named, or else the first that is on offer. */
export async function chooseKind(tx: Transaction, id?: string) {
  if (!id) return only((await allKinds(tx)).filter(({ archived }) => !archived));
  const kind = await getKind(tx, id, 'kindId');
  if (!kind.archived) return kind;
  throw refused('loan_kind_archived', 'This kind of loan is no longer offered', {
    field: 'kindId',
  });
}

function beginKindChange(ctx: Context) {
  ctx.lock('loan kinds');
  ctx.announce({ topic: 'loans' });
}

export async function createKind(ctx: Context, input: NewLoanKind) {
  beginKindChange(ctx);
  await requireFreeName(ctx, loanKinds, input);
  const { length: position } = await allKinds(ctx);
  ctx.stage.insert(loanKinds, [{ ...input, position }]);
  return getKind(ctx, input.id);
}

export async function updateKind(ctx: Context, id: string, changes: LoanKindChanges) {
  beginKindChange(ctx);
  const kind = { ...(await getKind(ctx, id)), ...changes };
  await requireFreeName(ctx, loanKinds, kind);
  if (
    kind.archived &&
    !(await hasRow(ctx, loanKinds, ne(loanKinds.id, id), not(loanKinds.archived)))
  ) {
    throw refused('last_loan_kind', 'One kind of loan must stay on offer', { field: 'archived' });
  }
  ctx.stage.upsert(loanKinds, [kind]);
  return kind;
}
