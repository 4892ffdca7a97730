import { loansApi } from '@erp/core/api/loans';
import { dec } from '@erp/core/money';
import { reversalOf } from '@erp/core/rules/loans/changes';
import type { Loan, LoanEntry } from '@erp/core/schemas/loans';
import { FormDialog, useApiForm } from '@/components/form';
import { LongRows } from '@/components/layout';
import { present } from '@/components/overlays';
import { IconButton } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { loanEntriesText } from '@/i18n/loan-entries';
import { EffectPreview } from './Schedule';
import { useMayHandle } from './useMayHandle';
import { entryAmount, entryTitle } from './wording';

function ReversalDialog({
  loan,
  entry,
  onClose,
}: {
  loan: Loan;
  entry: LoanEntry;
  onClose: () => void;
}) {
  const t = useText(loanEntriesText);
  const common = useText(commonText);
  const form = useApiForm(loansApi.reverseEntry, {
    params: { id: loan.id, entryId: entry.id },
    fields: [{ name: 'reason', label: common('reason') }],
    onSaved: onClose,
  });
  return (
    <FormDialog
      danger
      title={t('reverseTitle')}
      text={entryTitle(loan, entry)}
      submitLabel={t('reverse')}
      form={form}
      onClose={onClose}
    >
      <EffectPreview loan={loan} effect={reversalOf(entry)} />
    </FormDialog>
  );
}

/** A loan's ledger, newest first. */
export function LoanHistory({ loan }: { loan: Loan }) {
  const t = useText(loanEntriesText);
  const format = useFormat();
  const mayReverse = useMayHandle(loan)(loansApi.reverseEntry);

  return (
    <LongRows
      records={[...loan.entries].reverse()}
      row={(entry) => {
        const amount = entryAmount(entry);
        const title = entryTitle(loan, entry);
        const reverse = () =>
          present<undefined>((close) => (
            <ReversalDialog loan={loan} entry={entry} onClose={() => close()} />
          ));
        return {
          title,
          subtitle: dotted(
            format.day(entry.date),
            entry.kind !== 'deduction' && entry.byName,
            dec(entry.interestCharged).gt(0) && t('interestCharged', entry),
            entry.reason,
            entry.overrideReason && t('overridden', entry),
          ),
          value: amount && format.money(amount),
          note: amount && !entry.reversed ? t('owedAfter', entry) : null,
          pill: entry.reversed && { label: t('reversed') },
          trailing: mayReverse && entry.reversible && (
            <IconButton
              icon="undo"
              tone="muted"
              label={t('reverseNamed', { title })}
              onPress={reverse}
            />
          ),
        };
      }}
    />
  );
}
