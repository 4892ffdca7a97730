import { payrollApi } from '@erp/core/api/payroll';
import { useLocalSearchParams } from 'expo-router';
import { DetailScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { Actions, Row, Rows, Section, Summary } from '@/components/ui';
import { useApiQuery, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { payrollText } from '@/i18n/payroll';
import { printDocument, sharePdf } from '@/platform/print';
import { payslipDocument, payslipLines } from './payslip-lines';
import { runPill } from './wording';

export function Payslip() {
  const t = useText(payrollText);
  const common = useText(commonText);
  const format = useFormat();
  const business = useBusiness();
  const { month, employeeId } = useLocalSearchParams<{ month: string; employeeId: string }>();
  const query = useApiQuery(payrollApi.slip, { params: { month, employeeId } });

  return (
    <SalaryLock title={t('payslip')}>
      <DetailScreen title={t('payslip')} query={query}>
        {(slip) => {
          const lines = payslipLines(slip);
          return (
            <>
              <Summary
                title={slip.name}
                subtitle={dotted(format.month(slip.month), slip.jobTitle)}
                pill={runPill(slip.status)}
                valueLabel={t('net')}
                value={format.money(slip.net)}
              />
              <Actions
                actions={[
                  {
                    label: common('sharePdf'),
                    icon: 'file-pdf-box',
                    onPress: () => sharePdf(payslipDocument(slip, business)),
                  },
                  {
                    label: common('print'),
                    icon: 'printer-outline',
                    onPress: () => printDocument(payslipDocument(slip, business)),
                  },
                ]}
              />
              {(['earnings', 'deductions'] as const)
                .filter((part) => lines[part].length > 0)
                .map((part) => (
                  <Section key={part} title={t(part)}>
                    <Rows>
                      {lines[part].map((line) => (
                        <Row key={line.title} {...line} />
                      ))}
                    </Rows>
                  </Section>
                ))}
            </>
          );
        }}
      </DetailScreen>
    </SalaryLock>
  );
}
