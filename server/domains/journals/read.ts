import type { JournalQuery } from '@erp/core/schemas/journals';
import { eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { draftLines, journalLines, journals } from '../../db/schema';
import { forbidden, notFound } from '../../failure';
import { inPeriod } from '../accounts/balances';
import { inBranches } from '../shared/access';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { anyOf, byId, groupBy, idsOf, ifGiven, nameOfUser, only, own } from '../shared/rows';
import { lineTableOf, namedLine, type LineTable } from './entries';

const LINE_TABLES: LineTable[] = [journalLines, draftLines];
const reversals = alias(journals, 'reversals');

const selectJournals = (ctx: Context) =>
  ctx.db
    .select({
      ...getTableColumns(journals),
      byName: nameOfUser(ctx, journals.by),
      reversedBy: sql<string | null>`(select id from ${journals} as ${reversals}
        where ${own(ctx, reversals, eq(reversals.reversalOf, journals.id))})`,
    })
    .from(journals);

async function withLines<Head extends { id: string; status: string }>(ctx: Context, heads: Head[]) {
  const ids = idsOf(heads);
  const tables = new Set(heads.map(lineTableOf));
  const lines = await Promise.all(
    [...tables].map((table) =>
      ctx.db
        .select(namedLine(ctx, table))
        .from(table)
        .where(own(ctx, table, anyOf(table.journalId, ids), inBranches(ctx, table.branchId)))
        .orderBy(table.position),
    ),
  );
  const linesByJournal = groupBy(lines.flat(), (line) => line.journalId);
  return heads.map((head) => ({ ...head, lines: linesByJournal.get(head.id) ?? [] }));
}

function hasLineIn(ctx: Context, table: LineTable, branchId?: string) {
  const branches = inBranches(ctx, table.branchId, branchId);
  // The OFFSET keeps this a look-up for each journal, where the planner would hash all the lines.
  return (
    branches &&
    sql`exists (select from ${table} where ${own(ctx, table, eq(table.journalId, journals.id), branches)} offset 0)`
  );
}

export async function listJournals(ctx: Context, query: JournalQuery) {
  const where = own(
    ctx,
    journals,
    // Only manual journals have drafts, and they have an index of their own.
    query.manual || query.status === 'draft' ? sql`${journals.source} = 'manual'` : undefined,
    query.manual === false ? ne(journals.source, 'manual') : undefined,
    ifGiven(journals.status, query.status),
    inPeriod(journals.date, query),
    or(...LINE_TABLES.map((table) => hasLineIn(ctx, table, query.branchId))),
  );
  const by = { date: journals.date, at: journals.at, id: journals.id };
  const page = await listPage(selectJournals(ctx), { where, by, descending: true }, query);
  return { ...page, items: await withLines(ctx, page.items) };
}

export async function getJournal(ctx: Context, id: string) {
  const [head] = await selectJournals(ctx).where(byId(ctx, journals, id));
  if (!head) throw notFound('Journal');
  const journal = only(await withLines(ctx, [head]));
  if (journal.lines.length > 0) return journal;
  throw forbidden('no_branch_access', 'You have no access to this branch');
}
