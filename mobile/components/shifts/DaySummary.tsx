import { shiftsApi } from '@erp/core/api/shifts';
import type { DaySummary as Day, Takings } from '@erp/core/schemas/shifts';
import { useState } from 'react';
import { BranchSwitch, Screen } from '@/components/layout';
import {
  Actions,
  Facts,
  Loaded,
  Row,
  Rows,
  Section,
  Summary,
  type RowProps,
} from '@/components/ui';
import { useApiQuery, useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { shiftsText } from '@/i18n/shifts';
import { DateInput } from '@/platform/DateInput';
import { printDocument, sharePdf } from '@/platform/print';
import { dayDocumentBody, dayFacts } from './day-document';

const Breakdown = ({ title, rows }: { title: string; rows: RowProps[] }) =>
  rows.length > 0 && (
    <Section title={title}>
      <Rows>
        {rows.map((row, index) => (
          <Row key={index} {...row} />
        ))}
      </Rows>
    </Section>
  );

function DayFigures({ day }: { day: Day }) {
  const t = useText(shiftsText);
  const common = useText(commonText);
  const format = useFormat();
  const business = useBusiness();
  const subtitle = dotted(useBranches().nameOf(day.branchId), format.day(day.date));
  const document = () => ({ title: t('day'), subtitle, business, body: dayDocumentBody(day) });
  const rowOf = (title: string, takings: Takings) => ({
    title,
    subtitle: t('soldAndRefunded', takings),
    value: format.money(takings.net),
  });
  return (
    <>
      <Summary title={subtitle} value={format.money(day.net)} valueLabel={t('net')} />
      <Actions
        actions={[
          {
            label: common('print'),
            icon: 'printer-outline',
            onPress: () => printDocument(document()),
          },
          {
            label: common('sharePdf'),
            icon: 'share-variant-outline',
            onPress: () => sharePdf(document()),
          },
        ]}
      />
      <Facts facts={dayFacts(day).map(([label, value]) => ({ label, value }))} />
      <Breakdown
        title={t('byPayment')}
        rows={day.byPayment.map((row) => rowOf(t(`payment.${row.payment}`), row))}
      />
      <Breakdown title={t('byCashier')} rows={day.byCashier.map((row) => rowOf(row.name, row))} />
      <Breakdown
        title={t('byTax')}
        rows={day.byTax.map((row) => ({
          title: format.percent(row.taxRate),
          subtitle: t('taxOn', row),
          value: format.money(row.tax),
        }))}
      />
    </>
  );
}

export function DaySummary() {
  const t = useText(shiftsText);
  const common = useText(commonText);
  const today = useFormat().today();
  const [date, setDate] = useState(today);
  const branchId = useBranches().working?.id ?? '';
  const query = useApiQuery(shiftsApi.daySummary, { query: { branchId, date: date || today } });
  return (
    <Screen title={t('day')} access={shiftsApi.daySummary} onRefresh={query.refetch}>
      <BranchSwitch single />
      <DateInput label={common('date')} value={date} max={today} onChange={setDate} />
      <Loaded query={query}>{(day) => <DayFigures day={day} />}</Loaded>
    </Screen>
  );
}
