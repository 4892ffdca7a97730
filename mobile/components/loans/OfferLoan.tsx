import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loansApi } from '@erp/core/api/loans';
import type { Loan } from '@erp/core/schemas/loans';
import { useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { useApiQuery, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { loanFormsText } from '@/i18n/loan-forms';
import { interestFields, kindById, overrideField, termFields } from './term-fields';
import { TermsScreen } from './TermsScreen';

function Form({ loan }: { loan: Loan }) {
  const t = useText(loanFormsText);
  const can = useCan();
  const { data: borrower } = useApiQuery(loanKindsApi.borrower, {
    params: { id: loan.employeeId },
  });
  const kind = borrower && kindById(borrower.kinds, loan.kindId);
  const { amount, monthlyDeduction, startMonth, annualRate, method } = loan;

  const form = useApiForm(loansApi.approve, {
    params: { id: loan.id },
    initial: {
      amount,
      monthlyDeduction,
      startMonth,
      annualRate,
      method,
      months: loan.schedule.length,
      _by: 'months',
    },
    fields: (values) => [
      ...termFields(values._by),
      ...interestFields(values.annualRate),
      { name: 'reason', label: t('noteToEmployee') },
      can('loans.override') && overrideField(kind),
    ],
    savedText: t('offerSent'),
  });
  return (
    <TermsScreen
      title={t('changeTerms')}
      subtitle={loan.employeeName}
      submitLabel={t('sendOffer')}
      form={form}
      borrower={borrower}
      kind={kind}
      loanId={loan.id}
    />
  );
}

export function OfferLoan({ id }: { id: string }) {
  const title = useText(loanFormsText)('changeTerms');
  const query = useApiQuery(loansApi.get, { params: { id } });
  return (
    <SalaryLock title={title} access={loansApi.approve}>
      <LoadedScreen title={title} query={query}>
        {(loan) => <Form loan={loan} />}
      </LoadedScreen>
    </SalaryLock>
  );
}
