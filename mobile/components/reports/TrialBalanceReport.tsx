import { reportsApi } from '@erp/core/api/reports';
import type { TrialBalance } from '@erp/core/schemas/reports';
import { LongRows } from '@/components/layout';
import { Facts, Loaded, Notice } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { journalsText } from '@/i18n/journals';
import { reportsText } from '@/i18n/reports';
import { sideOf } from '../journals/wording';
import { ExportActions, type ReportTable } from './ExportActions';

const tableOf = ({ lines, debit, credit }: TrialBalance): ReportTable => ({
  columns: [
    { label: accountsText.t('code') },
    { label: accountsText.t('account') },
    { label: journalsText.t('debit'), figure: 'amount' },
    { label: journalsText.t('credit'), figure: 'amount' },
  ],
  rows: lines.map((line) => [line.code, accountLabel(line.name), line.debit, line.credit]),
  totals: [['', commonText.t('total'), debit, credit]],
});

export function TrialBalanceReport(scope: { to: string; branchId?: string }) {
  const t = useText(reportsText);
  const sides = useText(journalsText);
  const format = useFormat();
  return (
    <Loaded query={useApiQuery(reportsApi.trialBalance, { query: scope })}>
      {(report) => (
        <>
          <Facts
            facts={[
              { label: sides('debits'), value: format.money(report.debit), strong: true },
              { label: sides('credits'), value: format.money(report.credit), strong: true },
            ]}
          />
          {report.debit !== report.credit && <Notice text={t('betweenBranches')} />}
          <ExportActions title={t('trialBalance')} scope={scope} table={() => tableOf(report)} />
          <LongRows
            records={report.lines}
            emptyText={t('nothingPosted')}
            row={(line) => ({
              title: accountLabel(line.name),
              subtitle: line.code,
              ...sideOf(line),
              href: `/accounts/${line.accountId}?to=${scope.to}`,
            })}
          />
        </>
      )}
    </Loaded>
  );
}
