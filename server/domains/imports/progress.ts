import type { ImportProgress } from '@erp/core/schemas/imports';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { lt } from 'drizzle-orm';
import { imports } from '../../db/schema';
import { notFound } from '../../failure';
import type { BusinessContext, Context } from '../shared/context';
import { idReused } from '../shared/once';
import { byId, findRow, hasRow, own } from '../shared/rows';

/** An import that has been silent for this long went down with its server. */
const SILENT_MINUTES = 3;

export async function beginProgress(ctx: Context, id: string) {
  if (await hasRow(ctx, imports, byId(ctx, imports, id))) throw idReused();
  ctx.stage.insert(imports, [{ id, status: 'running', changedAt: ctx.now, by: ctx.member.userId }]);
}

export async function noteProgress(ctx: Context, id: string, progress: Partial<ImportProgress>) {
  await ctx.db
    .update(imports)
    .set({ ...progress, changedAt: ctx.now })
    .where(byId(ctx, imports, id));
}

export async function getProgress(ctx: Context, id: string): Promise<ImportProgress> {
  const progress = await findRow(ctx, imports, id, 'Import');
  // A report can hold costs and salaries.
  if (progress.by !== ctx.member.userId) throw notFound('Import');
  const isSilent = progress.changedAt < subMinutes(ctx.now, SILENT_MINUTES).toISOString();
  return progress.status === 'running' && isSilent ? { ...progress, status: 'stopped' } : progress;
}

export async function forgetOldImports(ctx: BusinessContext) {
  const isOld = lt(imports.changedAt, subDays(ctx.now, 1).toISOString());
  await ctx.db.delete(imports).where(own(ctx, imports, isOld));
}
