import { dec } from '@erp/core/money';
import type { LoanSummary } from '@erp/core/schemas/loans';
import { Column, Inline, Progress, Text, type RowProps } from '@/components/ui';
import { space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loansText } from '@/i18n/loans';
import { loanName, loanPill } from './wording';

export function LoanProgress({ loan }: { loan: LoanSummary }) {
  const t = useText(loansText);
  const cleared = dec(loan.amount).minus(loan.remaining);
  const repaid = t('repaidOf', {
    repaid: cleared.minus(loan.writtenOff).toFixed(),
    amount: loan.amount,
  });
  return (
    <Column gap="xs">
      <Progress
        label={repaid}
        value={cleared}
        of={loan.amount}
        tone={loan.status === 'settled' ? 'good' : undefined}
      />
      <Inline spread wrap gap="none" style={{ columnGap: space.lg }}>
        <Text variant="caption" tone="muted" numeric>
          {repaid}
        </Text>
        {!!loan.lastMonth && !loan.leaver && (
          <Text variant="caption" tone="muted">
            {t('until', loan)}
          </Text>
        )}
      </Inline>
    </Column>
  );
}

/** Without `named`, for a list of one person's loans. */
export function useLoanRow({ named = true } = {}) {
  const t = useText(loansText);
  const format = useFormat();
  return (loan: LoanSummary): RowProps => {
    const open = loan.status === 'open';
    const pill = loanPill(loan);
    const yourTurn = loan.isOwn && loan.status === 'offered';
    return {
      title: named ? loan.employeeName : loanName(loan),
      subtitle: named ? loanName(loan) : t(yourTurn ? 'readAndAccept' : 'aMonth', loan),
      value: format.money(open ? loan.owed : loan.amount),
      ...(pill.tone === 'brand' ? { note: t('stillOwed') } : { pill }),
      children: open && <LoanProgress loan={loan} />,
      href: `/loans/${loan.id}`,
    };
  };
}
