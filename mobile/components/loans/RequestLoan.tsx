import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loansApi } from '@erp/core/api/loans';
import type { Borrower } from '@erp/core/schemas/loan-kinds';
import { Redirect, router } from 'expo-router';
import { useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { loanFormsText } from '@/i18n/loan-forms';
import { loansText } from '@/i18n/loans';
import { kindById, kindField, onOffer, termFields } from './term-fields';
import { TermsScreen } from './TermsScreen';

function Form({ title, borrower }: { title: string; borrower: Borrower }) {
  const t = useText(loanFormsText);
  const { kinds, firstOpenMonth } = borrower;
  const form = useApiForm(loansApi.request, {
    initial: { kindId: onOffer(kinds)[0]?.id, _by: 'months', startMonth: firstOpenMonth },
    fields: (values) => [
      kindField(kinds, values.kindId),
      ...termFields(values._by, firstOpenMonth),
      { name: 'purpose', label: t('purpose') },
    ],
    savedText: t('requestSent'),
    onSaved: (loan) => router.replace(`/loans/${loan.id}`),
  });
  return (
    <TermsScreen
      own
      title={title}
      submitLabel={t('sendRequest')}
      form={form}
      borrower={borrower}
      kind={kindById(kinds, form.values.kindId)}
    />
  );
}

export function RequestLoan() {
  const title = useText(loansText)('ask');
  const own = useApiQuery(loanKindsApi.ownBorrowing);
  return (
    <SalaryLock title={title}>
      <LoadedScreen title={title} query={own}>
        {({ borrower }) =>
          borrower ? <Form title={title} borrower={borrower} /> : <Redirect href="/my-pay" />
        }
      </LoadedScreen>
    </SalaryLock>
  );
}
