import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loansApi } from '@erp/core/api/loans';
import type { LoanKind } from '@erp/core/schemas/loan-kinds';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { pickEmployee } from '@/components/employees/pick-employee';
import { useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { cashOrBank } from '@/components/payroll/wording';
import { SalaryLock } from '@/components/salary-lock';
import { useApiQuery, useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { employeesText } from '@/i18n/employees';
import { loanFormsText } from '@/i18n/loan-forms';
import { loansText } from '@/i18n/loans';
import {
  interestFields,
  kindById,
  kindField,
  onOffer,
  overrideField,
  termFields,
} from './term-fields';
import { TermsScreen } from './TermsScreen';

function Form({ title, kinds }: { title: string; kinds: LoanKind[] }) {
  const t = useText(loanFormsText);
  const employees = useText(employeesText);
  const format = useFormat();
  const can = useCan();
  const { employeeId } = useLocalSearchParams<{ employeeId?: string }>();
  const [id, setId] = useState(employeeId ?? '');
  const { data: borrower } = useApiQuery(
    loanKindsApi.borrower,
    { params: { id } },
    { enabled: Boolean(id) },
  );

  async function pick(label: string) {
    const picked = await pickEmployee(label);
    if (picked) setId(picked.value);
    return picked;
  }

  const form = useApiForm(loansApi.create, {
    initial: {
      employeeId,
      kindId: onOffer(kinds)[0]?.id,
      _by: 'instalment',
      paidFrom: 'cash',
      method: 'reducing',
    },
    fields(values) {
      const kind = kindById(kinds, values.kindId);
      const running = values.paidFrom === 'opening';
      return [
        {
          name: 'employeeId',
          type: 'picker',
          label: employees('employee'),
          pick,
          initialLabel: borrower?.name,
        },
        ...termFields(values._by),
        {
          name: 'paidFrom',
          type: 'choice',
          label: t('paidFrom'),
          hint: running ? t('runningHelp') : undefined,
          optional: false,
          options: [...cashOrBank(), { value: 'opening', label: t('running') }],
        },
        running && { name: 'remaining', type: 'decimal', label: t('remaining'), optional: false },
        running && { name: 'paidOutOn', type: 'date', label: t('paidOutOn'), max: format.today() },
        { ...kindField(kinds, values.kindId), section: t('details') },
        ...interestFields(values.annualRate, kind?.annualRate),
        { name: 'purpose', label: t('purpose') },
        !running && can('loans.override') && overrideField(kind),
      ];
    },
    onSaved: (loan) => router.replace(`/loans/${loan.id}`),
  });

  return (
    <TermsScreen
      title={title}
      submitLabel={t(form.values.paidFrom === 'opening' ? 'record' : 'recordAndPay')}
      form={form}
      borrower={borrower}
      kind={kindById(kinds, form.values.kindId)}
    />
  );
}

export function NewLoan() {
  const title = useText(loansText)('new');
  const kinds = useApiQuery(loanKindsApi.list, { query: { limit: 500 } });
  return (
    <SalaryLock title={title} access={loansApi.create}>
      <LoadedScreen title={title} query={kinds}>
        {({ items }) => <Form title={title} kinds={items} />}
      </LoadedScreen>
    </SalaryLock>
  );
}
