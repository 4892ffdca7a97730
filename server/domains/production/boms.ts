import type { SearchQuery } from '@erp/core/schemas/common';
import type { Bom, NewBom } from '@erp/core/schemas/production';
import { eq, inArray, type SQL } from 'drizzle-orm';
import { bomLines, items, type workOrderLines } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, findRow, idsOf, matching, own } from '../shared/rows';

export const announceProduction = (ctx: Context, branchId?: string) =>
  ctx.announce({ topic: 'production' }, { anyOf: ['prod.manage'], branchId });

export const namedMaterials = (
  ctx: Context,
  lines: typeof bomLines | typeof workOrderLines,
  which: SQL,
) =>
  ctx.db
    .select({
      rawItemId: lines.rawItemId,
      position: lines.position,
      qtyPer: lines.qtyPer,
      name: items.name,
      unit: items.unit,
      tracked: items.tracked,
    })
    .from(lines)
    .innerJoin(items, own(ctx, items, eq(items.id, lines.rawItemId)))
    .where(own(ctx, lines, which))
    .orderBy(lines.position);

export const materialsFor = (ctx: Context, finishedItemId: string) =>
  namedMaterials(ctx, bomLines, eq(bomLines.finishedItemId, finishedItemId));

const selectFinished = (ctx: Context, which?: SQL) =>
  ctx.db
    .selectDistinct({ id: bomLines.finishedItemId })
    .from(bomLines)
    .where(own(ctx, bomLines, which));

export function listBoms(ctx: Context, query: SearchQuery) {
  const by = { searchText: items.searchText, finishedItemId: items.id };
  const where = own(
    ctx,
    items,
    inArray(items.id, selectFinished(ctx)),
    eq(items.archived, false),
    matching(items.searchText, query.q),
  );
  return listPage(
    ctx.db.select({ ...by, name: items.name, unit: items.unit }).from(items),
    { where, by },
    query,
  );
}

export async function getBom(ctx: Context, finishedItemId: string): Promise<Bom> {
  const { name, unit } = await findRow(ctx, items, finishedItemId, 'Item');
  const lines = (await materialsFor(ctx, finishedItemId)).map((line) => ({
    ...line,
    finishedItemId,
  }));
  return { finishedItemId, name, unit, lines };
}

/** The item, and all that is made from it at any depth. */
async function madeFrom(ctx: Context, itemId: string) {
  const found = new Set<string>();
  for (let fresh = [itemId]; fresh.length > 0;) {
    for (const id of fresh) found.add(id);
    const users = await selectFinished(ctx, anyOf(bomLines.rawItemId, fresh));
    fresh = idsOf(users).filter((id) => !found.has(id));
  }
  return found;
}

async function checkMaterials(ctx: Context, finishedItemId: string, rawItemIds: string[]) {
  const known = await ctx.db
    .select({ id: items.id, name: items.name })
    .from(items)
    .where(own(ctx, items, anyOf(items.id, rawItemIds)));
  const names = new Map(known.map(({ id, name }) => [id, name]));
  const circular = await madeFrom(ctx, finishedItemId);
  const seen = new Set<string>();
  for (const [index, id] of rawItemIds.entries()) {
    const field = `lines.${index}.rawItemId`;
    const name = names.get(id);
    if (!name) throw notFound('Item', field);
    if (seen.has(id)) throw invalid(field, 'repeated_line', 'This stands on two lines');
    if (circular.has(id))
      throw refused('bom_cycle', `${name} would be made from itself`, { field, details: { name } });
    seen.add(id);
  }
}

export async function setBom(ctx: Context, finishedItemId: string, { lines }: NewBom) {
  // One change at a time, or two could close a cycle between them.
  ctx.lock('bills of materials');
  await findRow(ctx, items, finishedItemId, 'Item');
  await checkMaterials(
    ctx,
    finishedItemId,
    lines.map(({ rawItemId }) => rawItemId),
  );

  await ctx.db
    .delete(bomLines)
    .where(own(ctx, bomLines, eq(bomLines.finishedItemId, finishedItemId)));
  ctx.stage.insert(
    bomLines,
    lines.map((line, position) => ({ ...line, finishedItemId, position })),
  );
  announceProduction(ctx);
  return getBom(ctx, finishedItemId);
}
