import { dec, sum, ZERO } from '@erp/core/money';
import { seesReports } from '@erp/core/permissions';
import { debit, swapSides, type Posting } from '@erp/core/rules/postings';
import type { JournalSource } from '@erp/core/schemas/journals';
import { eq } from 'drizzle-orm';
import { accountDays, journalLines, journals, type draftLines } from '../../db/schema';
import type { RowOf } from '../../db/stage';
import { refused } from '../../failure';
import { accountIdOf } from '../accounts/system-accounts';
import { money, roundMoney } from '../shared/amounts';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';

export interface JournalHead {
  /** By custom the id of the document or request that posts it, which makes it easy to find. */
  id: string;
  source: JournalSource;
  /** The record that the journal opens in the app. */
  sourceId: string | null;
  /** For an automatic journal, a number, name or reason: the app words its source itself. */
  memo: string;
  /** By default today. */
  date?: string;
  reversalOf?: string;
}

export const announceBooks = (ctx: Context, branchId?: string | null) =>
  ctx.announce({ topic: 'books' }, { anyOf: seesReports, branchId });

/**
 * The one way into the books. Lines of zero are dropped, and with none left nothing is posted.
 * Returns the journal's id, or null in that case.
 */
export function postJournal(
  ctx: Context,
  head: JournalHead,
  postings: readonly Posting[],
): string | null {
  const kept = postings
    .map((posting) => ({ ...posting, amount: roundMoney(ctx, posting.amount) }))
    .filter(({ amount }) => !amount.eq(ZERO));
  if (kept.length === 0) return null;

  const difference = sum(kept.map(({ amount }) => amount));
  if (!difference.eq(ZERO)) {
    const details = { difference: money(ctx, difference.abs()) };
    throw refused('unbalanced', `Debits and credits differ by ${details.difference}`, { details });
  }

  const date = head.date ?? ctx.today;
  const nothing = money(ctx, ZERO);
  const lines = kept.map(({ account, amount, branchId, costCenterId }, position) => ({
    journalId: head.id,
    position,
    date,
    at: ctx.now,
    accountId: typeof account === 'string' ? accountIdOf(ctx, account) : account.id,
    branchId,
    costCenterId,
    debit: amount.gt(ZERO) ? money(ctx, amount) : nothing,
    credit: amount.lt(ZERO) ? money(ctx, amount.neg()) : nothing,
  }));
  ctx.stage.insert(journals, [
    { ...head, date, status: 'posted', at: ctx.now, by: ctx.member.userId },
  ]);
  ctx.stage.insert(journalLines, lines);
  ctx.stage.add(accountDays, lines);

  for (const branchId of new Set(lines.map((line) => line.branchId))) announceBooks(ctx, branchId);
  return head.id;
}

export const postingOf = (line: RowOf<typeof draftLines>) =>
  debit(
    { id: line.accountId },
    dec(line.debit).minus(line.credit),
    line.branchId,
    line.costCenterId,
  );

/** Posts the mirror image of a journal. A document that posted none has none to reverse. */
export async function reverseJournal(ctx: Context, journalId: string, head: JournalHead) {
  const lines = await ctx.db
    .select()
    .from(journalLines)
    .where(own(ctx, journalLines, eq(journalLines.journalId, journalId)))
    .orderBy(journalLines.position);
  return postJournal(ctx, { ...head, reversalOf: journalId }, swapSides(lines.map(postingOf)));
}
