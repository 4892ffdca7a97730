import type { AccountPurpose } from '@erp/core/chart-of-accounts';
import { dec, ZERO } from '@erp/core/money';
import { withEffect, type Effect } from '@erp/core/rules/loans/changes';
import { loanPostings } from '@erp/core/rules/loans/postings';
import { owedOn, STILL } from '@erp/core/rules/loans/schedule';
import { loanTerms, type LoanEntryKind, type LoanStatus } from '@erp/core/schemas/loans';
import { loanEntries, loans } from '../../db/schema';
import { postJournal, type JournalHead } from '../journals/post';
import { money } from '../shared/amounts';
import { audit } from '../shared/audit';
import type { Context } from '../shared/context';
import { tellOf } from './notices';
import type { LoanRow } from './rows';

interface NewEntry extends Effect {
  id: string;
  kind: LoanEntryKind;
  /** By default it follows from the balance. */
  status?: LoanStatus;
  /** By default today. */
  date?: string;
  reason?: string | null;
  overrideReason?: string | null;
  journalId?: string | null;
  reversalOf?: string;
}

/** The one way in which a loan changes. Returns the loan as the entry leaves it. */
export function addEntry(ctx: Context, before: LoanRow, entry: NewEntry): LoanRow {
  const { terms, movement = STILL, status, amount, date = ctx.today } = entry;
  const after = withEffect(before, entry, ctx.business.decimals);
  const owed = owedOn(after);
  const closed = entry.kind === 'write_off' ? 'written_off' : 'settled';
  after.status = status ?? (owed.gt(ZERO) ? 'open' : closed);
  after.entryCount++;

  ctx.stage.upsert(loans, [after]);
  ctx.stage.insert(loanEntries, [
    {
      loanId: before.id,
      position: before.entryCount,
      id: entry.id,
      kind: entry.kind,
      date,
      month: entry.month,
      amount: amount && money(ctx, amount),
      principal: money(ctx, movement.principal),
      interestCharged: money(ctx, movement.interestCharged),
      interestCleared: money(ctx, movement.interestCleared),
      writtenOff: money(ctx, movement.writtenOff),
      shortfall: money(ctx, dec(after.behind).minus(before.behind)),
      owedAfter: money(ctx, owed),
      termsBefore: terms && loanTerms.parse(before),
      reason: entry.reason,
      overrideReason: entry.overrideReason,
      journalId: entry.journalId,
      reversalOf: entry.reversalOf,
      at: ctx.now,
      by: ctx.member.userId,
    },
  ]);
  return after;
}

export const journalHead = (loan: LoanRow, id: string): JournalHead => ({
  id,
  source: 'loan',
  sourceId: loan.id,
  // Not the borrower's name: those who read the books need not see who has a loan.
  memo: `#${loan.number}`,
});

const auditLoan = (
  ctx: Context,
  loan: LoanRow,
  action: 'policy_overridden' | 'written_off' | 'entry_reversed',
  amount?: string,
  reason?: string | null,
) =>
  audit(ctx, {
    action: `loan.${action}`,
    subjectId: loan.id,
    subject: loan.employeeName,
    branchId: loan.branchId,
    details: { amount: amount && money(ctx, amount), reason: reason ?? undefined },
  });

/** Adds an entry with its journal, whose other side is `against`, and tells whom it concerns. */
export async function recordEntry(
  ctx: Context,
  loan: LoanRow,
  entry: NewEntry,
  against?: AccountPurpose,
) {
  const { id, movement, amount, reason, overrideReason } = entry;
  const journalId =
    against && movement
      ? postJournal(ctx, journalHead(loan, id), loanPostings(movement, loan.branchId, against))
      : entry.journalId;
  const after = addEntry(ctx, loan, { ...entry, journalId });

  if (overrideReason) auditLoan(ctx, loan, 'policy_overridden', amount, overrideReason);
  if (entry.kind === 'write_off') auditLoan(ctx, loan, 'written_off', amount, reason);
  if (entry.kind === 'reversal') auditLoan(ctx, loan, 'entry_reversed', amount, reason);
  await tellOf(ctx, after, entry);
}
