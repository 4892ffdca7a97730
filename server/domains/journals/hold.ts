import { eq } from 'drizzle-orm';
import { journals } from '../../db/schema';
import { forbidden } from '../../failure';
import { worksEverywhere, worksIn } from '../shared/access';
import type { Context } from '../shared/context';
import { findRow, own } from '../shared/rows';
import { lineTableOf, namedLine } from './entries';

/** Locks a journal and reads it whole, for a caller who works in the branches of all its lines. */
export async function holdJournal(ctx: Context, id: string) {
  ctx.lock(`journal ${id}`);
  const head = await findRow(ctx, journals, id, 'Journal');
  const table = lineTableOf(head);
  const lines = await ctx.db
    .select(namedLine(ctx, table))
    .from(table)
    .where(own(ctx, table, eq(table.journalId, id)))
    .orderBy(table.position);

  if (worksEverywhere(ctx) || lines.every(({ branchId }) => branchId && worksIn(ctx, branchId))) {
    return { ...head, lines };
  }
  throw forbidden('no_branch_access', 'You have no access to this branch');
}
