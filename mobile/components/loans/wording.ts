import { dec } from '@erp/core/money';
import { startingLoanKinds } from '@erp/core/schemas/loan-kinds';
import type { Loan, LoanEntry, LoanSummary, LoanTerms } from '@erp/core/schemas/loans';
import type { PillProps } from '@/components/ui';
import { loanEntriesText } from '@/i18n/loan-entries';
import { loansText } from '@/i18n/loans';

const { t } = loansText;

/** The starting kinds are stored under their English names, and shown in the user's language. */
export function kindLabel(name: string) {
  const starting = startingLoanKinds.find((kind) => kind === name);
  return starting ? t(starting) : name;
}

export const loanName = ({ kindName, number }: Pick<Loan, 'kindName' | 'number'>) =>
  t('named', { kind: kindLabel(kindName), number });

const statusTones = {
  requested: 'warning',
  offered: 'warning',
  accepted: 'warning',
  open: 'brand',
  settled: 'good',
  written_off: 'neutral',
  declined: 'bad',
  cancelled: 'neutral',
} as const;

export function loanPill({ status, behind, leaver }: LoanSummary): PillProps {
  if (status === 'open' && leaver) return { label: t('leaver'), tone: 'bad' };
  if (status === 'open' && dec(behind).gt(0)) return { label: t('behind'), tone: 'warning' };
  return { label: t(`status.${status}`), tone: statusTones[status] };
}

export const interestLabel = ({ annualRate, method }: Pick<LoanTerms, 'annualRate' | 'method'>) =>
  dec(annualRate).eq(0) ? t('noInterest') : t(`rate.${method}`, { annualRate });

export function entryTitle(loan: Loan, entry: LoanEntry): string {
  const undone = loan.entries.find(({ id }) => id === entry.reversalOf);
  return loanEntriesText.t(`entry.${entry.kind}`, {
    ...entry,
    undone: undone && entryTitle(loan, undone),
  });
}

/** What an entry added to the debt or took off it, apart from interest falling due. */
export function entryAmount({ principal, interestCleared, kind }: LoanEntry) {
  const amount = dec(principal).minus(interestCleared);
  return kind === 'deduction' || !amount.eq(0) ? amount : undefined;
}
