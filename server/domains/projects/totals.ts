import { sum } from '@erp/core/money';
import type { PageQuery } from '@erp/core/schemas/common';
import type { Project, ProjectDetail } from '@erp/core/schemas/projects';
import { eq, isNull, or, sql } from 'drizzle-orm';
import { accounts, boqLines, certificates, journalLines, projects } from '../../db/schema';
import { pageOfEntries } from '../journals/entries';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { anyOf, findRow, only, own, total } from '../shared/rows';

export async function billingOf(ctx: Context, projectId: string) {
  const all = await ctx.db
    .select({ id: certificates.id, status: certificates.status, amount: certificates.amount })
    .from(certificates)
    .where(own(ctx, certificates, eq(certificates.projectId, projectId)));
  const issued = all.filter(({ status }) => status !== 'draft');
  const worth = (some: typeof all) => money(ctx, sum(some.map(({ amount }) => amount)));
  return {
    issuedCount: issued.length,
    billed: worth(issued),
    collected: worth(issued.filter(({ status }) => status === 'paid')),
    draftCertificateId: all.find(({ status }) => status === 'draft')?.id ?? null,
  };
}

/** A project has no branch, so its own lines show to every project manager. */
const costLines = (ctx: Context, { costCenterId }: Project) =>
  own(
    ctx,
    journalLines,
    eq(journalLines.costCenterId, costCenterId),
    or(isNull(journalLines.branchId), anyOf(journalLines.branchId, ctx.member.branchIds)),
    sql`${journalLines.accountId} in (select id from ${accounts} where ${own(ctx, accounts, eq(accounts.type, 'expense'))})`,
  );

export async function withTotals(ctx: Context, project: Project): Promise<ProjectDetail> {
  const boq = await ctx.db
    .select({ total: total(sql`${boqLines.qty} * ${boqLines.rate}`) })
    .from(boqLines)
    .where(own(ctx, boqLines, eq(boqLines.projectId, project.id)));
  const costs = await ctx.db
    .select({ total: total(sql`${journalLines.debit} - ${journalLines.credit}`) })
    .from(journalLines)
    .where(costLines(ctx, project));
  return {
    ...project,
    ...(await billingOf(ctx, project.id)),
    boqTotal: money(ctx, only(boq).total),
    costs: money(ctx, only(costs).total),
  };
}

export const listCosts = async (ctx: Context, projectId: string, query: PageQuery) =>
  pageOfEntries(ctx, costLines(ctx, await findRow(ctx, projects, projectId, 'Project')), query);
