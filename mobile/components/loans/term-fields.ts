import { interestMethods, type LoanKind } from '@erp/core/schemas/loan-kinds';
import type { LoanProposal } from '@erp/core/schemas/loan-requests';
import type { Field, FieldList } from '@/components/form';
import { commonText } from '@/i18n/common';
import { loanFormsText } from '@/i18n/loan-forms';
import { limitsOf } from './Limits';
import { interestLabel, kindLabel } from './wording';

const { t } = loanFormsText;

/** The amount, and how it is repaid: `_by` holds which of the two ways is shown. */
export const termFields = (
  by: unknown,
  earliest?: string,
): FieldList<Omit<LoanProposal, 'annualRate' | 'method'>> => [
  { name: 'amount', type: 'decimal', label: commonText.t('amount'), half: true, optional: false },
  by === 'months'
    ? { name: 'months', type: 'integer', label: t('months'), half: true, optional: false }
    : {
        name: 'monthlyDeduction',
        type: 'decimal',
        label: t('monthlyDeduction'),
        half: true,
        optional: false,
      },
  {
    name: '_by',
    type: 'choice',
    label: t('repayBy'),
    options: (['instalment', 'months'] as const).map((value) => ({
      value,
      label: t(`by.${value}`),
    })),
  },
  { name: 'startMonth', type: 'month', label: t('startMonth'), min: earliest },
];

export const interestFields = (
  rate: unknown,
  usualRate = '0',
): FieldList<Pick<LoanProposal, 'annualRate' | 'method'>> => [
  {
    name: 'annualRate',
    type: 'decimal',
    label: t('annualRate'),
    placeholder: usualRate,
    whenBlank: usualRate,
  },
  Boolean(rate) &&
    rate !== '0' && {
      name: 'method',
      type: 'choice',
      label: t('method'),
      hint: t('methodHelp'),
      optional: false,
      options: interestMethods.map((value) => ({ value, label: t(`method.${value}`) })),
    },
];

export const onOffer = (kinds: LoanKind[]) => kinds.filter(({ archived }) => !archived);

export const kindById = (kinds: LoanKind[], kindId: unknown) =>
  kinds.find(({ id }) => id === kindId);

export function kindField(kinds: LoanKind[], chosenId: unknown): Field<'kindId'> {
  const chosen = kindById(kinds, chosenId);
  return {
    name: 'kindId',
    type: 'choice',
    label: t('kind'),
    hint: chosen && chosen.annualRate !== '0' ? interestLabel(chosen) : undefined,
    optional: false,
    options: onOffer(kinds).map(({ id, name }) => ({ value: id, label: kindLabel(name) })),
  };
}

/** For those who may override, where the kind has any limit. */
export const overrideField = (kind?: LoanKind): Field<'overrideReason'> | undefined =>
  kind && limitsOf(kind).length > 0
    ? { name: 'overrideReason', label: t('overrideReason'), hint: t('overrideHelp') }
    : undefined;
