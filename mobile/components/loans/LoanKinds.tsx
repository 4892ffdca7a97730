import { loanKindsApi } from '@erp/core/api/loan-kinds';
import type { LoanKind, LoanLimit, NewLoanKind } from '@erp/core/schemas/loan-kinds';
import { FormScreen, useApiForm, type FieldList } from '@/components/form';
import { ListScreen, LoadedScreen } from '@/components/layout';
import { useApiQuery, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { loanPolicyText } from '@/i18n/loan-policy';
import { limitRule, limitsOf } from './Limits';
import { interestFields } from './term-fields';
import { interestLabel, kindLabel } from './wording';

export function LoanKinds() {
  const t = useText(loanPolicyText);
  const mayEdit = useCan()(loanKindsApi.update);
  return (
    <ListScreen
      title={t('title')}
      endpoint={loanKindsApi.list}
      row={(kind) => {
        const rules = limitsOf(kind).map((limit) => limitRule(kind, limit));
        return {
          title: kindLabel(kind.name),
          subtitle: [interestLabel(kind), rules.join('\n') || t('noLimit')].join('\n'),
          pill: kind.archived && { label: t('archived') },
          href: mayEdit ? `/loans/kinds/${kind.id}` : undefined,
        };
      }}
      create={{ label: t('add'), href: '/loans/kinds/new', access: loanKindsApi.create }}
    />
  );
}

function kindFields({ annualRate }: { annualRate?: unknown }): FieldList<Omit<NewLoanKind, 'id'>> {
  const { t } = loanPolicyText;
  const limit = (name: LoanLimit, type: 'decimal' | 'integer') => ({
    name,
    type,
    label: t(`field.${name}`),
    placeholder: t('noLimit'),
  });
  return [
    { name: 'name', label: commonText.t('name') },
    ...interestFields(annualRate),
    { ...limit('maxSalaryMonths', 'decimal'), section: t('limits') },
    limit('maxMonths', 'integer'),
    limit('minServiceMonths', 'integer'),
    limit('maxOpenLoans', 'integer'),
    limit('maxPayShare', 'decimal'),
  ];
}

export function AddLoanKind() {
  const t = useText(loanPolicyText);
  const form = useApiForm(loanKindsApi.create, {
    initial: { method: 'reducing' },
    fields: kindFields,
  });
  return <FormScreen title={t('add')} form={form} />;
}

function Editor({ kind }: { kind: LoanKind }) {
  const t = useText(loanPolicyText);
  const form = useApiForm(loanKindsApi.update, {
    params: { id: kind.id },
    initial: { ...kind, name: kindLabel(kind.name) },
    fields: (values) => [
      ...kindFields(values),
      { name: 'archived', type: 'switch', label: t('archived'), hint: t('archivedHelp') },
    ],
  });
  return <FormScreen title={kindLabel(kind.name)} form={form} />;
}

export function EditLoanKind({ id }: { id: string }) {
  const t = useText(loanPolicyText);
  return (
    <LoadedScreen title={t('title')} query={useApiQuery(loanKindsApi.get, { params: { id } })}>
      {(kind) => <Editor kind={kind} />}
    </LoadedScreen>
  );
}
