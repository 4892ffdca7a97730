import { loanKindsApi } from '@erp/core/api/loan-kinds';
import { loansApi } from '@erp/core/api/loans';
import { payrollApi } from '@erp/core/api/payroll';
import { isWaiting } from '@erp/core/schemas/loans';
import { router } from 'expo-router';
import { DetailScreen, PagedRows } from '@/components/layout';
import { useLoanRow } from '@/components/loans/useLoanRow';
import { SalaryLock } from '@/components/salary-lock';
import { Button, Empty, Section } from '@/components/ui';
import { useApiQuery, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { loansText } from '@/i18n/loans';
import { payrollText } from '@/i18n/payroll';
import { NextPay } from './NextPay';
import { useMonthlySlipRow } from './wording';

export function MyPay() {
  const t = useText(payrollText);
  const loanWords = useText(loansText);
  const own = useApiQuery(loanKindsApi.ownBorrowing);
  const loans = usePagedQuery(loansApi.own);
  const slips = usePagedQuery(payrollApi.ownSlips, { query: { limit: 6 } });
  const loanRow = useLoanRow({ named: false });
  const slipRow = useMonthlySlipRow();

  const live = loans.data?.filter(({ status }) => status === 'open' || isWaiting(status));
  const past = loans.data?.filter((loan) => !live?.includes(loan));
  const mayAsk = live && !live.some(({ status }) => isWaiting(status));

  return (
    <SalaryLock title={t('myPay')}>
      <DetailScreen title={t('myPay')} query={own}>
        {({ borrower }) =>
          borrower ? (
            <>
              <NextPay borrower={borrower} loans={live ?? []} />
              <Section title={loanWords('title')}>
                <PagedRows
                  query={{ ...loans, data: live, hasNextPage: false }}
                  row={loanRow}
                  emptyText={t('oweNothing')}
                />
                {mayAsk && (
                  <Button
                    kind="secondary"
                    icon="hand-coin-outline"
                    label={loanWords('ask')}
                    onPress={() => router.push('/loans/request')}
                  />
                )}
              </Section>
              <Section title={t('payslips')}>
                <PagedRows query={slips} row={slipRow} emptyText={t('noOwnSlips')} />
              </Section>
              {!!past?.length && (
                <Section title={t('pastLoans')}>
                  <PagedRows query={{ ...loans, data: past }} row={loanRow} />
                </Section>
              )}
            </>
          ) : (
            <Empty icon="link-variant-off" title={t('notLinked')} text={t('notLinkedHelp')} />
          )
        }
      </DetailScreen>
    </SalaryLock>
  );
}
