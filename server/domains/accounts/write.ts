import type { AccountChanges, NewAccount } from '@erp/core/schemas/accounts';
import { DONE } from '@erp/core/schemas/common';
import { eq } from 'drizzle-orm';
import { FOREIGN_KEY_VIOLATION, sqlState } from '../../db/errors';
import { accounts, journalLines } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { notFound, refused } from '../../failure';
import { announceBooks } from '../journals/post';
import type { Context } from '../shared/context';
import { idReused } from '../shared/once';
import { byId, findRow, hasRow, own } from '../shared/rows';
import { getAccount, readChart } from './read';

type AccountRow = RowOf<typeof accounts>;

const MAX_ACCOUNTS = 5000;

/** One change at a time, since two moves that are each sound can make a cycle together. */
const lockChart = (ctx: Context) => ctx.lock('accounts');

function requireSoundParent(account: AccountRow, chart: readonly AccountRow[]) {
  if (!account.parentId) return;
  const accountsById = new Map<string | null, AccountRow>(chart.map((row) => [row.id, row]));
  const parent = accountsById.get(account.parentId);
  if (!parent) throw notFound('Account', 'parentId');

  let ancestor: AccountRow | undefined = parent;
  while (ancestor && ancestor.id !== account.id) ancestor = accountsById.get(ancestor.parentId);
  if (ancestor) {
    throw refused('account_cycle', 'An account cannot stand under itself', { field: 'parentId' });
  }
  if (parent.type !== account.type) {
    throw refused('account_type_differs', "An account has its parent's type", { field: 'type' });
  }
}

async function saveAccount(ctx: Context, account: AccountRow) {
  const chart = await readChart(ctx);
  requireSoundParent(account, chart);
  const code = account.code.toLowerCase();
  if (chart.some((other) => other.id !== account.id && other.code.toLowerCase() === code)) {
    throw refused('account_code_taken', 'Another account has this code', { field: 'code' });
  }
  ctx.stage.upsert(accounts, [account]);
  announceBooks(ctx);
  return getAccount(ctx, account.id);
}

export async function createAccount(ctx: Context, { parentId = null, ...input }: NewAccount) {
  lockChart(ctx);
  // The default accounts came from no request, so nothing else guards their ids.
  if (await hasRow(ctx, accounts, eq(accounts.id, input.id))) throw idReused();
  if ((await ctx.db.$count(accounts, own(ctx, accounts))) >= MAX_ACCOUNTS) {
    throw refused('too_many_accounts', `A chart holds at most ${MAX_ACCOUNTS} accounts`, {
      details: { max: MAX_ACCOUNTS },
    });
  }
  return saveAccount(ctx, { ...input, parentId, purpose: null });
}

const systemAccount = (field?: string) =>
  refused(
    'system_account',
    'The system posts to this account, so it cannot be deleted or retyped',
    {
      field,
    },
  );

const accountInUse = (field?: string) =>
  refused('account_in_use', 'This account has entries, or accounts under it', { field });

export async function updateAccount(ctx: Context, id: string, changes: AccountChanges) {
  lockChart(ctx);
  const before = await findRow(ctx, accounts, id, 'Account');
  if (changes.type && changes.type !== before.type) {
    if (before.purpose) throw systemAccount('type');
    const used =
      (await hasRow(ctx, accounts, eq(accounts.parentId, id))) ||
      (await hasRow(ctx, journalLines, eq(journalLines.accountId, id)));
    if (used) throw accountInUse('type');
  }
  return saveAccount(ctx, { ...before, ...changes });
}

export async function deleteAccount(ctx: Context, id: string) {
  lockChart(ctx);
  const account = await findRow(ctx, accounts, id, 'Account');
  if (account.purpose) throw systemAccount();
  try {
    await ctx.db.delete(accounts).where(byId(ctx, accounts, id));
  } catch (error) {
    throw sqlState(error) === FOREIGN_KEY_VIOLATION ? accountInUse() : error;
  }
  announceBooks(ctx);
  return DONE;
}
