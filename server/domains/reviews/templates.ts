import type {
  NewReviewTemplate,
  ReviewTemplate,
  ReviewTemplateChanges,
  ReviewTemplateQuery,
} from '@erp/core/schemas/review-templates';
import { eq } from 'drizzle-orm';
import { reviewTemplates } from '../../db/schema';
import { refused } from '../../failure';
import type { Context } from '../shared/context';
import { requireFreeName } from '../shared/names';
import { listPage } from '../shared/paging';
import { findRow, own } from '../shared/rows';

export function listTemplates(ctx: Context, query: ReviewTemplateQuery) {
  const where = own(ctx, reviewTemplates, eq(reviewTemplates.archived, query.archived));
  const by = { name: reviewTemplates.name, id: reviewTemplates.id };
  return listPage(ctx.db.select().from(reviewTemplates), { where, by }, query);
}

export const getTemplate = (ctx: Context, id: string) =>
  findRow(ctx, reviewTemplates, id, 'Template');

export async function findUsableTemplate(ctx: Context, id: string) {
  const field = 'templateId';
  const template = await findRow(ctx, reviewTemplates, id, 'Template', { field });
  if (template.archived) throw refused('template_archived', 'This template is archived', { field });
  return template;
}

async function saveTemplate(ctx: Context, template: ReviewTemplate) {
  ctx.lock('review templates');
  await requireFreeName(ctx, reviewTemplates, template);
  ctx.stage.upsert(reviewTemplates, [template]);
  ctx.announce({ topic: 'reviews' });
  return template;
}

export const createTemplate = (ctx: Context, { jobTitle = null, ...input }: NewReviewTemplate) =>
  saveTemplate(ctx, { ...input, jobTitle, archived: false });

export async function updateTemplate(ctx: Context, id: string, changes: ReviewTemplateChanges) {
  const template = await findRow(ctx, reviewTemplates, id, 'Template', { lock: true });
  return saveTemplate(ctx, { ...template, ...changes });
}
