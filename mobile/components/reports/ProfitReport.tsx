import { reportsApi } from '@erp/core/api/reports';
import { dec } from '@erp/core/money';
import type { PeriodQuery, ProfitAndLoss } from '@erp/core/schemas/reports';
import { BarPlot } from '@/components/charts';
import { LongRows } from '@/components/layout';
import { Card, Column, Fact, Loaded, Section } from '@/components/ui';
import { chartColors } from '@/constants/tokens';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import type { Format } from '@/i18n/format';
import { reportsText } from '@/i18n/reports';
import { ExportActions, type ReportTable } from './ExportActions';

const ACCOUNT_TYPES = { income: 'income', expenses: 'expense' } as const;
const COLORS = { income: chartColors[0], expenses: chartColors[2] };

/** Those of the figures that the member may see. */
const known = <Name extends 'income' | 'expenses' | 'profit'>(
  report: ProfitAndLoss,
  names: Name[],
) => names.flatMap((name) => (report[name] ? [{ name, amount: report[name] }] : []));

const sidesOf = (report: ProfitAndLoss) =>
  known(report, ['income', 'expenses']).map((side) => ({
    ...side,
    lines: report.lines.filter(({ type }) => type === ACCOUNT_TYPES[side.name]),
  }));

function periodLabel(format: Format, period: string) {
  const [, month, day] = period.split('-');
  if (day) return format.shortDay(period);
  return month ? format.shortMonth(period) : period;
}

function tableOf(report: ProfitAndLoss): ReportTable {
  const { t } = accountsText;
  return {
    columns: [
      { label: t('code') },
      { label: t('account') },
      { label: t('type') },
      { label: commonText.t('amount'), figure: 'amount' },
    ],
    rows: sidesOf(report)
      .flatMap(({ lines }) => lines)
      .map(({ code, name, type, amount }) => [code, accountLabel(name), t(`type.${type}`), amount]),
    totals: known(report, ['income', 'expenses', 'profit']).map(({ name, amount }) => [
      '',
      reportsText.t(name),
      '',
      amount,
    ]),
  };
}

export function ProfitReport(scope: PeriodQuery) {
  const t = useText(reportsText);
  const format = useFormat();
  const query = useApiQuery(reportsApi.profitAndLoss, { query: scope });
  return (
    <Loaded query={query}>
      {(report) => (
        <>
          <Card>
            <Column gap="xs">
              {sidesOf(report).map(({ name, amount }) => (
                <Fact key={name} label={t(name)} value={format.money(amount)} />
              ))}
              {!!report.profit && (
                <Fact
                  strong
                  label={t('profit')}
                  value={format.money(report.profit)}
                  tone={dec(report.profit).lt(0) ? 'bad' : 'good'}
                />
              )}
            </Column>
            {report.lines.length > 0 && (
              <BarPlot
                label={t('profitAndLoss')}
                labels={report.series.map(({ period }) => periodLabel(format, period))}
                series={sidesOf(report).map(({ name }) => ({
                  name: t(name),
                  color: COLORS[name],
                  values: report.series.map((point) => point[name] ?? null),
                }))}
              />
            )}
          </Card>
          <ExportActions title={t('profitAndLoss')} scope={scope} table={() => tableOf(report)} />
          {sidesOf(report).map(({ name, lines }) => (
            <Section key={name} title={t(name)}>
              <LongRows
                records={lines}
                emptyText={t('nothingPosted')}
                row={(line) => ({
                  title: accountLabel(line.name),
                  value: format.money(line.amount),
                  href: `/accounts/${line.accountId}?from=${scope.from}&to=${scope.to}`,
                })}
              />
            </Section>
          ))}
        </>
      )}
    </Loaded>
  );
}
