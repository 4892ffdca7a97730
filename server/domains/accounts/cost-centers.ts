import type { NewCostCenter } from '@erp/core/schemas/accounts';
import type { SearchQuery } from '@erp/core/schemas/common';
import type { EntryQuery } from '@erp/core/schemas/journals';
import { eq } from 'drizzle-orm';
import { costCenters, journalLines } from '../../db/schema';
import { listEntries } from '../journals/entries';
import { announceBooks } from '../journals/post';
import type { Context } from '../shared/context';
import { requireFreeName } from '../shared/names';
import { listPage } from '../shared/paging';
import { containing, findRow, own } from '../shared/rows';

export function listCostCenters(ctx: Context, query: SearchQuery) {
  const named = containing(costCenters.name, query.q);
  return listPage(
    ctx.db.select().from(costCenters),
    { where: own(ctx, costCenters, named), by: { name: costCenters.name, id: costCenters.id } },
    query,
  );
}

export const getCostCenter = (ctx: Context, id: string) =>
  findRow(ctx, costCenters, id, 'Cost center');

export async function createCostCenter(ctx: Context, input: NewCostCenter) {
  await requireFreeName(ctx, costCenters, input);
  ctx.stage.insert(costCenters, [input]);
  announceBooks(ctx);
  return getCostCenter(ctx, input.id);
}

export async function renameCostCenter(ctx: Context, id: string, name: string) {
  const renamed = { ...(await getCostCenter(ctx, id)), name };
  await requireFreeName(ctx, costCenters, renamed);
  ctx.stage.upsert(costCenters, [renamed]);
  announceBooks(ctx);
  return renamed;
}

export async function listCostCenterEntries(ctx: Context, id: string, query: EntryQuery) {
  await getCostCenter(ctx, id);
  return listEntries(ctx, eq(journalLines.costCenterId, id), query);
}
