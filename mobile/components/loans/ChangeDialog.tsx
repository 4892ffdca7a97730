import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loanChangesApi } from '@erp/core/api/loans';
import { shiftMonth } from '@erp/core/calendar';
import { effectOf } from '@erp/core/rules/loans/changes';
import { loanChanges, type LoanChange, type LoanChangeKind } from '@erp/core/schemas/loan-requests';
import type { Loan } from '@erp/core/schemas/loans';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormDialog, useApiForm, type BodyEndpoint, type Field } from '@/components/form';
import { present } from '@/components/overlays';
import { cashOrBank } from '@/components/payroll/wording';
import { Chip, Notice } from '@/components/ui';
import { useApiQuery, useBusiness, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { loanEntriesText } from '@/i18n/loan-entries';
import { loanErrorsText } from '@/i18n/loan-errors';
import { loanFormsText } from '@/i18n/loan-forms';
import { EffectPreview } from './Schedule';
import { overrideField } from './term-fields';

/** A skip takes one tap, and so has no dialog. */
export type AskedChange = Exclude<LoanChangeKind, 'skip'>;

function formOf(
  kind: AskedChange,
  loan: Loan,
  { override, repayAll }: { override?: Field; repayAll: ReactNode },
): { initial?: Record<string, unknown>; fields: (Field | undefined)[] } {
  const { t } = loanFormsText;
  const { monthlyDeduction, owed } = loan;
  const next = loan.nextDeduction?.month ?? loan.startMonth;
  const amount = { name: 'amount', type: 'decimal', label: commonText.t('amount') } as const;
  const instalment = {
    name: 'monthlyDeduction',
    type: 'decimal',
    label: t('monthlyDeduction'),
    optional: false,
  } as const;
  const account = { type: 'choice', options: cashOrBank(), optional: false } as const;

  switch (kind) {
    case 'pause':
      return {
        initial: { from: next, until: shiftMonth(next, 1) },
        fields: [
          { name: 'from', type: 'month', label: t('pauseFrom'), min: next },
          { name: 'until', type: 'month', label: t('pauseUntil'), min: next },
        ],
      };
    case 'resume':
      return { fields: [] };
    case 'instalment':
      return {
        initial: { monthlyDeduction },
        fields: [{ ...instalment, autoFocus: true }, override],
      };
    case 'top_up':
      return {
        initial: { monthlyDeduction, paidFrom: 'cash' },
        fields: [
          { ...amount, half: true, autoFocus: true },
          { ...instalment, half: true },
          { ...account, name: 'paidFrom', label: t('paidFrom') },
          override,
        ],
      };
    case 'repayment':
      return {
        initial: { method: 'cash' },
        fields: [
          { ...amount, autoFocus: true, trailing: repayAll },
          { ...account, name: 'method', label: t('paidInto') },
        ],
      };
    case 'write_off':
      return {
        initial: { amount: owed },
        fields: [
          { ...amount, optional: false },
          { name: 'reason', label: commonText.t('reason') },
        ],
      };
  }
}

function ChangeDialog({
  kind,
  loan,
  onClose,
}: {
  kind: AskedChange;
  loan: Loan;
  onClose: () => void;
}) {
  const t = useText(loanEntriesText);
  const errors = useText(loanErrorsText);
  const places = useBusiness().decimals;
  const policy = useApiQuery(
    loanKindsApi.get,
    { params: { id: loan.kindId } },
    { enabled: useCan()('loans.override') },
  );
  const endpoint: Omit<BodyEndpoint, 'body'> & {
    body: z.ZodType<object, Record<string, unknown>>;
  } = loanChangesApi[kind];
  const form = useApiForm(endpoint, {
    ...formOf(kind, loan, {
      override: overrideField(policy.data),
      repayAll: <Chip label={t('repayAll')} onPress={(): void => form.set('amount', loan.owed)} />,
    }),
    params: { id: loan.id },
    onSaved: onClose,
  });

  // The outcome shows before the reason is typed, which has no bearing on it.
  const typed = loanChanges[kind]
    .strip()
    .safeParse({ ...form.values, id: loan.id, reason: kind }).data;
  const effect = typed
    ? effectOf({ ...typed, kind } as LoanChange, { loan, window: loan.payWindow, places })
    : {};

  return (
    <FormDialog
      title={t(`title.${kind}`)}
      submitLabel={t(`submit.${kind}`)}
      danger={kind === 'write_off'}
      submitDisabled={'fault' in effect}
      form={form}
      onClose={onClose}
    >
      {'fault' in effect ? (
        <Notice tone="warning" text={errors(`error.${effect.fault}`)} />
      ) : (
        <EffectPreview loan={loan} effect={effect} />
      )}
    </FormDialog>
  );
}

export const promptChange = (kind: AskedChange, loan: Loan) =>
  present<undefined>((close) => <ChangeDialog kind={kind} loan={loan} onClose={() => close()} />);
