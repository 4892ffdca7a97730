import type { PageQuery } from '@erp/core/schemas/common';
import type { EntryQuery } from '@erp/core/schemas/journals';
import { eq, sql, type SQL } from 'drizzle-orm';
import { accounts, costCenters, draftLines, journalLines, journals } from '../../db/schema';
import { inScope } from '../accounts/balances';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { own } from '../shared/rows';

export type LineTable = typeof journalLines | typeof draftLines;

export const lineTableOf = ({ status }: { status: string }): LineTable =>
  status === 'draft' ? draftLines : journalLines;

/** A line's columns, with the names of its account and cost center. */
export function namedLine(ctx: Context, lines: LineTable) {
  const { journalId, position, accountId, branchId, costCenterId, debit, credit } = lines;
  const account = sql`from ${accounts} where ${own(ctx, accounts, eq(accounts.id, accountId))}`;
  const center = sql`from ${costCenters} where ${own(ctx, costCenters, eq(costCenters.id, costCenterId))}`;
  return {
    journalId,
    position,
    accountId,
    branchId,
    costCenterId,
    debit,
    credit,
    accountCode: sql<string>`(select code ${account})`,
    accountName: sql<string>`(select name ${account})`,
    costCenterName: sql<string | null>`(select name ${center})`,
  };
}

/** Posted lines, newest first. */
export function pageOfEntries(ctx: Context, where: SQL, query: PageQuery) {
  const { date, at, journalId, position } = journalLines;
  const { memo, source, reversalOf } = journals;
  return listPage(
    ctx.db
      .select({ ...namedLine(ctx, journalLines), date, at, memo, source, reversalOf })
      .from(journalLines)
      .innerJoin(journals, own(ctx, journals, eq(journals.id, journalId))),
    {
      where,
      by: { date, at, journalId, position },
      descending: true,
    },
    query,
  );
}

export const listEntries = (ctx: Context, which: SQL, query: EntryQuery) =>
  pageOfEntries(ctx, inScope(ctx, journalLines, query, which), query);
