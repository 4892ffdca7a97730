import type { LoanEntryKind } from '@erp/core/schemas/loans';
import { eq, getTableColumns } from 'drizzle-orm';
import { loanEntries } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { nameOfUser, own } from '../shared/rows';

// These only lower the balance, so undoing one holds whatever came after it.
const reversibleAnyTime: LoanEntryKind[] = ['repayment', 'write_off'];
const reversibleWhileLatest: LoanEntryKind[] = [
  'payout',
  'opening',
  'top_up',
  'skip',
  'pause',
  'resume',
  'instalment',
  'settlement',
];

/** A loan's entries that are neither reversed nor reversals. */
export function standing<Entry extends { id: string; reversalOf: string | null }>(
  entries: Entry[],
) {
  const reversed = new Set(entries.map(({ reversalOf }) => reversalOf));
  return entries.filter(({ id, reversalOf }) => !reversalOf && !reversed.has(id));
}

/** Oldest first. A deduction is never reversible here: it goes back with its payroll run. */
export async function entriesOf(tx: Transaction, loanId: string) {
  const entries = await tx.db
    .select({ ...getTableColumns(loanEntries), byName: nameOfUser(tx, loanEntries.by) })
    .from(loanEntries)
    .where(own(tx, loanEntries, eq(loanEntries.loanId, loanId)))
    .orderBy(loanEntries.position);
  const stands = standing(entries);
  return entries.map((entry) => {
    const reversed = !entry.reversalOf && !stands.includes(entry);
    const reversible = reversibleAnyTime.includes(entry.kind)
      ? !reversed
      : reversibleWhileLatest.includes(entry.kind) && entry === stands.at(-1);
    return { ...entry, reversed, reversible };
  });
}
