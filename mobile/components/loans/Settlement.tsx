import { loansApi } from '@erp/core/api/loans';
import { dec } from '@erp/core/money';
import { DetailScreen } from '@/components/layout';
import { deducted } from '@/components/payroll/wording';
import { SalaryLock } from '@/components/salary-lock';
import { Button, Facts, Notice, Progress, Row, Rows, Summary, Text } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { loanStepsText } from '@/i18n/loan-steps';
import { payrollText } from '@/i18n/payroll';
import { write } from '@/services/api';
import { loanName } from './wording';

export function Settlement({ id }: { id: string }) {
  const t = useText(loanStepsText);
  const payroll = useText(payrollText);
  const format = useFormat();
  const query = useApiQuery(loansApi.settlement, { params: { id } });

  return (
    <SalaryLock title={t('settlement')} access={loansApi.settlement}>
      <DetailScreen
        title={t('settlement')}
        query={query}
        footer={(settlement) =>
          !settlement.accepted &&
          dec(settlement.offered).gt(0) && (
            <Button
              label={t('takeFromPay', settlement)}
              onPress={() => write(loansApi.settle, { params: { id } })}
            />
          )
        }
      >
        {(settlement) => (
          <>
            <Summary
              title={settlement.employeeName}
              subtitle={t('finalMonth', settlement)}
              valueLabel={t('fromFinalPay')}
              value={format.money(settlement.offered)}
            >
              <Progress label={t('fromFinalPay')} value={settlement.offered} of={settlement.owed} />
              <Text>
                {t(dec(settlement.left).gt(0) ? 'partCovered' : 'allCovered', settlement)}
              </Text>
            </Summary>
            {settlement.accepted && (
              <Notice tone="good" text={t('settlementAccepted', settlement)} />
            )}
            <Facts
              facts={[
                { label: t('finalPay'), value: format.money(settlement.finalPay) },
                { label: payroll('loans'), value: deducted(settlement.offered) },
                {
                  label: payroll('net'),
                  value: format.money(dec(settlement.finalPay).minus(settlement.offered)),
                  strong: true,
                },
              ]}
            />
            <Rows>
              {settlement.loans.map((loan) => (
                <Row
                  key={loan.id}
                  title={loanName(loan)}
                  value={format.money(loan.offered)}
                  note={t('ofOwed', loan)}
                  href={`/loans/${loan.id}`}
                />
              ))}
            </Rows>
          </>
        )}
      </DetailScreen>
    </SalaryLock>
  );
}
