import type { JournalReversal } from '@erp/core/schemas/journals';
import { eq } from 'drizzle-orm';
import { journals } from '../../db/schema';
import { invalid, refused } from '../../failure';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { hasRow } from '../shared/rows';
import { holdJournal } from './hold';
import { reverseJournal } from './post';
import { getJournal } from './read';

export async function reverseManualJournal(
  ctx: Context,
  journalId: string,
  input: JournalReversal,
) {
  const journal = await holdJournal(ctx, journalId);
  if (journal.status === 'draft') {
    throw refused('journal_not_posted', 'This is still a draft: change or delete it instead');
  }
  if (journal.source !== 'manual') {
    throw refused('automatic_journal', 'An automatic journal is reversed through its document');
  }
  if (journal.reversalOf) throw refused('journal_is_reversal', 'A reversal cannot be reversed');
  if (await hasRow(ctx, journals, eq(journals.reversalOf, journalId))) {
    throw refused('already_reversed', 'This has already been reversed');
  }

  const { id, reason, date = journal.date > ctx.today ? journal.date : ctx.today } = input;
  if (date < journal.date) {
    throw invalid('date', 'reversal_too_early', "A reversal cannot be before its journal's date");
  }
  const memo = reason ?? journal.memo;
  await reverseJournal(ctx, journalId, { id, source: 'manual', sourceId: null, memo, date });
  audit(ctx, {
    action: 'journal.reversed',
    subjectId: journalId,
    subject: journal.memo,
    branchId: journal.lines[0]?.branchId ?? undefined,
    details: { reason },
  });
  return getJournal(ctx, id);
}
