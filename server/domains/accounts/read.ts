import { seesProfit } from '@erp/core/permissions';
import type { AccountQuery } from '@erp/core/schemas/accounts';
import type { EntryQuery } from '@erp/core/schemas/journals';
import { eq } from 'drizzle-orm';
import { accountDays, accounts, journalLines } from '../../db/schema';
import { listEntries } from '../journals/entries';
import { requirePermission } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { findRow, own } from '../shared/rows';
import { readBalances, type Scope } from './balances';

export const readChart = (ctx: Context) =>
  ctx.db.select().from(accounts).where(own(ctx, accounts)).orderBy(accounts.code);

export async function listAccounts(ctx: Context, query: AccountQuery) {
  const balances = await readBalances(ctx, query);
  const page = await listPage(
    ctx.db.select().from(accounts),
    { where: own(ctx, accounts), by: { code: accounts.code } },
    query,
  );
  return mapPage(page, (account) => ({
    ...account,
    balance: money(ctx, balances.get(account.id) ?? 0),
  }));
}

/** Someone who only reads reports opens just the accounts that their profit and loss shows. */
async function findVisibleAccount(ctx: Context, id: string) {
  const account = await findRow(ctx, accounts, id, 'Account');
  if (account.type === 'expense') requirePermission(ctx, ...seesProfit);
  else if (account.type !== 'income') requirePermission(ctx, 'acct.post');
  return account;
}

export async function getAccount(ctx: Context, id: string, scope: Scope = {}) {
  const account = await findVisibleAccount(ctx, id);
  const balances = await readBalances(ctx, scope, eq(accountDays.accountId, id));
  return { ...account, balance: money(ctx, balances.get(id) ?? 0) };
}

export async function listAccountEntries(ctx: Context, id: string, query: EntryQuery) {
  await findVisibleAccount(ctx, id);
  return listEntries(ctx, eq(journalLines.accountId, id), query);
}
