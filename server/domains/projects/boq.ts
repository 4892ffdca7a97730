import { ZERO } from '@erp/core/money';
import { DONE, type PageQuery } from '@erp/core/schemas/common';
import { MAX_BOQ_LINES, type BoqLineChanges, type NewBoqLine } from '@erp/core/schemas/projects';
import { eq, max } from 'drizzle-orm';
import { boqLines, projects } from '../../db/schema';
import { notFound } from '../../failure';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { byId, findRow, only, own } from '../shared/rows';
import { refreshDraft } from './certificates';
import { holdActiveProject } from './projects';

const linesOf = (ctx: Context, projectId: string) =>
  own(ctx, boqLines, eq(boqLines.projectId, projectId));

export async function listBoq(ctx: Context, projectId: string, query: PageQuery) {
  await findRow(ctx, projects, projectId, 'Project');
  return listPage(
    ctx.db.select().from(boqLines),
    { where: linesOf(ctx, projectId), by: { position: boqLines.position } },
    query,
  );
}

export async function addBoqLine(ctx: Context, projectId: string, input: NewBoqLine) {
  await holdActiveProject(ctx, projectId);
  const { last } = only(
    await ctx.db
      .select({ last: max(boqLines.position) })
      .from(boqLines)
      .where(linesOf(ctx, projectId)),
  );
  const line = { ...input, projectId, position: (last ?? 0) + 1, certifiedPercent: '0' };
  if (line.position > MAX_BOQ_LINES) {
    throw refused('boq_full', `A BOQ takes at most ${MAX_BOQ_LINES} lines`, {
      details: { most: MAX_BOQ_LINES },
    });
  }
  ctx.stage.insert(boqLines, [line]);
  return line;
}

export async function getBoqLine(ctx: Context, projectId: string, id: string) {
  const line = await findRow(ctx, boqLines, id, 'BOQ line');
  if (line.projectId !== projectId) throw notFound('BOQ line');
  return line;
}

async function holdUncertifiedLine(ctx: Context, projectId: string, id: string) {
  await holdActiveProject(ctx, projectId);
  const line = await getBoqLine(ctx, projectId, id);
  if (!ZERO.eq(line.certifiedPercent))
    throw refused('line_certified', 'A certified line cannot be changed');
  return line;
}

export async function updateBoqLine(
  ctx: Context,
  projectId: string,
  id: string,
  changes: BoqLineChanges,
) {
  const line = { ...(await holdUncertifiedLine(ctx, projectId, id)), ...changes };
  ctx.stage.upsert(boqLines, [line]);
  await refreshDraft(ctx, projectId);
  return line;
}

export async function deleteBoqLine(ctx: Context, projectId: string, id: string) {
  await holdUncertifiedLine(ctx, projectId, id);
  await ctx.db.delete(boqLines).where(byId(ctx, boqLines, id));
  await refreshDraft(ctx, projectId, id);
  return DONE;
}
