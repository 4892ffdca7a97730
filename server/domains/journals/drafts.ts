import { isControlAccount } from '@erp/core/rules/journals';
import { DONE } from '@erp/core/schemas/common';
import type { JournalChanges, NewJournal } from '@erp/core/schemas/journals';
import { costCenters, draftLines, journals } from '../../db/schema';
import { invalid, notFound, refused } from '../../failure';
import { readChart } from '../accounts/read';
import { requireBranch, worksEverywhere } from '../shared/access';
import { money, readAmount } from '../shared/amounts';
import type { Context } from '../shared/context';
import { anyOf, byId, idsOf, indexBy, own } from '../shared/rows';
import { holdJournal } from './hold';
import { announceBooks, postingOf, postJournal } from './post';
import { getJournal } from './read';

/** A line of no branch is the whole business's, so only those who work in all branches write one. */
function branchOfLine(ctx: Context, asked: string | null | undefined) {
  if (asked) return requireBranch(ctx, asked, 'branchId').id;
  const [first, ...others] = ctx.member.branchIds;
  if (first && others.length === 0) return first;
  if (worksEverywhere(ctx)) return null;
  throw invalid('branchId', 'journal_needs_branch', 'Choose the branch of this journal');
}

async function checkLines(ctx: Context, { id: journalId, branchId, lines }: NewJournal) {
  const chart = indexBy(await readChart(ctx), 'id');
  const named = lines.flatMap((line) => line.costCenterId ?? []);
  const centers = await ctx.db
    .select({ id: costCenters.id })
    .from(costCenters)
    .where(own(ctx, costCenters, anyOf(costCenters.id, named)));
  const centerIds = new Set(idsOf(centers));

  return lines.map((line, position) => {
    const field = (name: string) => `lines.${position}.${name}`;
    const account = chart.get(line.accountId);
    if (!account) throw notFound('Account', field('accountId'));
    if (line.costCenterId && !centerIds.has(line.costCenterId)) {
      throw notFound('Cost center', field('costCenterId'));
    }
    if (isControlAccount(account)) {
      throw refused('control_account', `${account.name} changes only through its own documents`, {
        field: field('accountId'),
        details: { name: account.name },
      });
    }
    return {
      ...line,
      journalId,
      position,
      branchId: branchOfLine(ctx, line.branchId ?? branchId),
      debit: money(ctx, readAmount(ctx, line.debit, field('debit'))),
      credit: money(ctx, readAmount(ctx, line.credit, field('credit'))),
    };
  });
}

export async function draftJournal(ctx: Context, input: NewJournal) {
  const { id, date, memo } = input;
  const lines = await checkLines(ctx, input);
  ctx.stage.insert(journals, [
    { id, date, memo, source: 'manual', status: 'draft', at: ctx.now, by: ctx.member.userId },
  ]);
  ctx.stage.insert(draftLines, lines);
  announceBooks(ctx);
  return getJournal(ctx, id);
}

/** Removes a draft and returns it, to be dropped, written again or posted under the same id. */
async function takeDraft(ctx: Context, id: string) {
  const draft = await holdJournal(ctx, id);
  if (draft.status !== 'draft') {
    throw refused('journal_posted', 'This journal is posted: reverse it to undo it');
  }
  await ctx.db.delete(journals).where(byId(ctx, journals, id));
  announceBooks(ctx);
  return draft;
}

export async function updateDraft(ctx: Context, id: string, changes: JournalChanges) {
  const draft = await takeDraft(ctx, id);
  const { branchId } = changes;
  const lines = draft.lines.map((line) => (branchId === undefined ? line : { ...line, branchId }));
  return draftJournal(ctx, { ...draft, lines, ...changes });
}

export async function deleteDraft(ctx: Context, id: string) {
  await takeDraft(ctx, id);
  return DONE;
}

export async function postDraft(ctx: Context, id: string) {
  const { date, memo, lines } = await takeDraft(ctx, id);
  const postings = lines.map(postingOf);
  if (!postJournal(ctx, { id, source: 'manual', sourceId: null, memo, date }, postings)) {
    throw refused('journal_empty', 'A journal must be for more than 0');
  }
  return getJournal(ctx, id);
}
