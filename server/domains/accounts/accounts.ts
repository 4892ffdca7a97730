import type { PageQuery } from '@erp/core/schemas/common';
import { sql } from 'drizzle-orm';
import { accountDays, accounts } from '../../db/schema';
import { inBranches } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage, mapPage } from '../shared/paging';
import { own, total } from '../shared/rows';

async function balancesByAccount(ctx: Context) {
  const rows = await ctx.db
    .select({
      id: accountDays.accountId,
      balance: total(sql`${accountDays.debit} - ${accountDays.credit}`),
    })
    .from(accountDays)
    .where(own(ctx, accountDays, inBranches(ctx, accountDays.branchId)))
    .groupBy(accountDays.accountId);
  return new Map(rows.map(({ id, balance }) => [id, balance]));
}

export async function listAccounts(ctx: Context, query: PageQuery) {
  const page = await listPage(
    ctx.db.select().from(accounts),
    { where: own(ctx, accounts), by: { code: accounts.code } },
    query,
  );
  const balances = await balancesByAccount(ctx);
  return mapPage(page, (account) => ({
    ...account,
    balance: money(ctx, balances.get(account.id) ?? 0),
  }));
}
