import type { BranchChanges, BranchQuery, NewBranch } from '@erp/core/schemas/business';
import { eq, ne, sql } from 'drizzle-orm';
import { branches, members, stockLevels } from '../../db/schema';
import { refused } from '../../failure';
import { reviewBranch } from '../alerts/review';
import { requireBranch } from '../shared/access';
import type { Context } from '../shared/context';
import { requireFreeName } from '../shared/names';
import { listPage } from '../shared/paging';
import { byId, hasRow, ifGiven, only, own } from '../shared/rows';
import { lockAllStock } from '../stock/hold';
import { beginAccessChange } from './premises';

export const listBranches = (ctx: Context, query: BranchQuery) =>
  listPage(
    ctx.db.select().from(branches),
    {
      where: own(ctx, branches, ifGiven(branches.archived, query.archived)),
      by: { position: branches.position },
    },
    query,
  );

export async function createBranch(ctx: Context, input: NewBranch) {
  await beginAccessChange(ctx);
  await requireFreeName(ctx, branches, input);
  const position = (await ctx.db.$count(branches, own(ctx, branches))) + 1;
  const branch = { ...input, businessId: ctx.businessId, position, archived: false };
  ctx.stage.insert(branches, [branch]);
  await ctx.db
    .update(members)
    .set({ branchIds: sql`array_append(${members.branchIds}, ${input.id})` })
    .where(byId(ctx, members, ctx.member.id));
  return branch;
}

export async function updateBranch(ctx: Context, id: string, changes: BranchChanges) {
  const { name } = { ...requireBranch(ctx, id), ...changes };
  await beginAccessChange(ctx);
  await requireFreeName(ctx, branches, { id, name });
  if (changes.archived) await requireClosable(ctx, id);
  const branch = only(
    await ctx.db
      .update(branches)
      .set({ ...changes, name })
      .where(byId(ctx, branches, id))
      .returning(),
  );
  if (changes.archived !== undefined) await reviewBranch(ctx, branch);
  return branch;
}

async function requireClosable(ctx: Context, id: string) {
  lockAllStock(ctx);
  if (await hasRow(ctx, stockLevels, eq(stockLevels.branchId, id), ne(stockLevels.qty, '0'))) {
    throw refused('branch_has_stock', "Move or count out this branch's stock before archiving it");
  }
  if (!(await hasRow(ctx, branches, ne(branches.id, id), eq(branches.archived, false)))) {
    throw refused('last_branch', 'A business needs at least one open branch');
  }
}
