import { reportsApi } from '@erp/core/api/reports';
import { ZERO } from '@erp/core/money';
import type { PeriodQuery } from '@erp/core/schemas/reports';
import { Facts, Loaded, Notice } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { reportsText } from '@/i18n/reports';
import { ExportActions } from './ExportActions';

const PARTS = ['charged', 'refunded', 'paid'] as const;
const TOTALS = ['due', 'adjusted'] as const;

export function TaxReport(scope: PeriodQuery) {
  const t = useText(reportsText);
  const common = useText(commonText);
  const format = useFormat();
  return (
    <Loaded query={useApiQuery(reportsApi.tax, { query: scope })}>
      {(report) => (
        <>
          <Facts
            facts={[...PARTS, 'due' as const].map((name) => ({
              label: t(`tax.${name}`),
              value: format.money(report[name]),
              strong: name === 'due',
            }))}
          />
          {!ZERO.eq(report.adjusted) && <Notice text={t('taxAdjustedHelp', report)} />}
          <ExportActions
            title={t('tax')}
            scope={scope}
            table={() => ({
              columns: [{ label: t('tax') }, { label: common('amount'), figure: 'amount' }],
              rows: PARTS.map((name) => [t(`tax.${name}`), report[name]]),
              totals: TOTALS.map((name) => [t(`tax.${name}`), report[name]]),
            })}
          />
        </>
      )}
    </Loaded>
  );
}
