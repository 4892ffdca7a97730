import type { AccountPurpose } from '@erp/core/chart-of-accounts';
import { effectOf, reversalOf, withEffect } from '@erp/core/rules/loans/changes';
import type { ReasonedAction } from '@erp/core/schemas/common';
import type { LoanChange } from '@erp/core/schemas/loan-requests';
import { eq } from 'drizzle-orm';
import { journalLines } from '../../db/schema';
import { notFound, refused } from '../../failure';
import { reverseJournal } from '../journals/post';
import { lastApprovedMonth } from '../payroll/months';
import type { Context } from '../shared/context';
import { own } from '../shared/rows';
import { entriesOf } from './entries';
import { followReversal } from './follow-employee';
import { journalHead, recordEntry } from './ledger';
import { requireStillEmployed } from './lend';
import { requireWithinPolicy } from './policy';
import { getLoan } from './read';
import { holdLoan, payWindowOf, requireCoins, requireStatus, unlessFault } from './rows';

function otherSideOf(change: LoanChange): AccountPurpose | undefined {
  if (change.kind === 'top_up') return change.paidFrom;
  if (change.kind === 'repayment') return change.method;
  return change.kind === 'write_off' ? 'bad_debts' : undefined;
}

export async function changeLoan(ctx: Context, loanId: string, change: LoanChange) {
  const { id, kind, reason } = change;
  const loan = await holdLoan(ctx, loanId);
  requireCoins(ctx, change);
  requireStatus(loan, 'open');
  if (kind === 'top_up') requireStillEmployed(ctx, loan);

  const places = ctx.business.decimals;
  const window = payWindowOf(loan, await lastApprovedMonth(ctx));
  const effect = unlessFault(effectOf(change, { loan, window, places }));
  const overrideReason =
    kind === 'top_up' || kind === 'instalment'
      ? await requireWithinPolicy(
          ctx,
          loan,
          withEffect(loan, effect, places),
          change.overrideReason,
        )
      : null;
  await recordEntry(
    ctx,
    loan,
    { ...effect, id, kind, reason, overrideReason },
    otherSideOf(change),
  );
  return getLoan(ctx, loanId);
}

async function branchOfJournal(ctx: Context, journalId: string) {
  const [line] = await ctx.db
    .select({ branchId: journalLines.branchId })
    .from(journalLines)
    .where(own(ctx, journalLines, eq(journalLines.journalId, journalId)));
  return line?.branchId ?? undefined;
}

export async function reverseEntry(
  ctx: Context,
  loanId: string,
  entryId: string,
  input: ReasonedAction,
) {
  const loan = await holdLoan(ctx, loanId);
  const entry = (await entriesOf(ctx, loanId)).find(({ id }) => id === entryId);
  if (!entry) throw notFound('Entry');
  if (!entry.reversible) {
    throw refused(
      'entry_stands',
      'This entry cannot be reversed: reverse later ones first, and a deduction with its payroll run',
    );
  }
  await recordEntry(ctx, loan, {
    ...input,
    ...reversalOf(entry),
    kind: 'reversal',
    reversalOf: entry.id,
    status: entry.kind === 'payout' || entry.kind === 'opening' ? 'cancelled' : undefined,
    journalId:
      entry.journalId && (await reverseJournal(ctx, entry.journalId, journalHead(loan, input.id))),
  });
  if (entry.journalId)
    followReversal(ctx, loan, entry, await branchOfJournal(ctx, entry.journalId));
  return getLoan(ctx, loanId);
}
