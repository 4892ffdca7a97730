import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loansApi } from '@erp/core/api/loans';
import type { Borrower } from '@erp/core/schemas/loan-kinds';
import { Redirect, router } from 'expo-router';
import { useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { useApiQuery, useBusiness } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { loanFormsText } from '@/i18n/loan-forms';
import { loansText } from '@/i18n/loans';
import { mostToBorrow } from './Limits';
import { kindById, kindField, onOffer, termFields } from './term-fields';
import { TermsScreen } from './TermsScreen';
import { interestLabel } from './wording';

function Form({ title, borrower }: { title: string; borrower: Borrower }) {
  const t = useText(loanFormsText);
  const { kinds, firstOpenMonth } = borrower;
  const places = useBusiness().decimals;

  function inBrief(kindId: unknown) {
    const kind = kindById(kinds, kindId);
    return kind && dotted(mostToBorrow({ kind, borrower, places }), interestLabel(kind));
  }

  const form = useApiForm(loansApi.request, {
    initial: { kindId: onOffer(kinds)[0]?.id, _by: 'months', startMonth: firstOpenMonth },
    fields: (values) => [
      { ...kindField(kinds, values.kindId), hint: inBrief(values.kindId) },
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
