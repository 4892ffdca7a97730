import { dec, sum } from '@erp/core/money';
import { withEffect, type Effect } from '@erp/core/rules/loans/changes';
import { owedOn, scheduleOf } from '@erp/core/rules/loans/schedule';
import type { Instalment, Loan } from '@erp/core/schemas/loans';
import { Column, Fact } from '@/components/ui';
import { useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { loansText } from '@/i18n/loans';
import { currentFormat } from '@/services/current-format';
import { Table } from './Table';

const NOTHING = '–';

export const briefMonth = (month?: string) =>
  month ? `${currentFormat().shortMonth(month)} ${month.slice(0, 4)}` : NOTHING;

const totalOf = (schedule: Instalment[], part: 'payment' | 'interest') =>
  sum(schedule.map((row) => row[part]));

/** A schedule's headings and cells, the same on screen and on paper. */
export function scheduleCells(schedule: Instalment[]) {
  const parts = totalOf(schedule, 'interest').gt(0)
    ? (['payment', 'interest', 'balance'] as const)
    : (['payment', 'balance'] as const);
  return {
    headings: [commonText.t('month'), ...parts.map((part) => loansText.t(`column.${part}`))],
    rows: schedule.map((row) => [
      briefMonth(row.month),
      ...parts.map((part) => currentFormat().amount(row[part])),
    ]),
  };
}

export function Schedule({ schedule }: { schedule: Instalment[] }) {
  const t = useText(loansText);
  const format = useFormat();
  const { headings, rows } = scheduleCells(schedule);
  const interest = totalOf(schedule, 'interest');
  return (
    <>
      <Table headings={headings} rows={rows.map((cells) => ({ cells }))} />
      {interest.gt(0) && <Fact label={t('totalInterest')} value={format.money(interest)} />}
      <Fact strong label={t('totalToPay')} value={format.money(totalOf(schedule, 'payment'))} />
    </>
  );
}

interface Outlook {
  owed: string;
  schedule: Instalment[];
}

/** A loan before and after a change: its outcome first, then month by month. */
export function ScheduleChange({ before, after }: Record<'before' | 'after', Outlook>) {
  const t = useText(loansText);
  const common = useText(commonText);
  const format = useFormat();

  function compare(label: string, show: (side: Outlook) => string) {
    const cells = [label, show(before), show(after)];
    return { cells, tone: cells[1] === cells[2] ? undefined : ('brand' as const) };
  }
  const months = [
    ...new Set([...before.schedule, ...after.schedule].map(({ month }) => month)),
  ].sort();
  const paymentIn = (month: string) => (side: Outlook) => {
    const row = side.schedule.find((each) => each.month === month);
    return row ? format.amount(row.payment) : NOTHING;
  };
  const interest = compare(t('column.interest'), (side) =>
    format.amount(totalOf(side.schedule, 'interest')),
  );

  return (
    <Column>
      <Table
        headings={['', t('before'), t('after')]}
        rows={[
          compare(t('stillOwed'), (side) => format.amount(side.owed)),
          compare(t('lastMonth'), (side) => briefMonth(side.schedule.at(-1)?.month)),
          ...(before.schedule.some((row) => dec(row.interest).gt(0)) ? [interest] : []),
        ]}
      />
      {months.length > 0 && (
        <Table
          atFirst={3}
          headings={[common('month'), t('before'), t('after')]}
          rows={months.map((month) => compare(briefMonth(month), paymentIn(month)))}
        />
      )}
    </Column>
  );
}

/** What an entry would do, before it is made. */
export function EffectPreview({ loan, effect }: { loan: Loan; effect: Effect }) {
  const places = useBusiness().decimals;
  const after = withEffect(loan, effect, places);
  const schedule = scheduleOf(after, places, loan.payWindow);
  return <ScheduleChange before={loan} after={{ owed: owedOn(after).toFixed(), schedule }} />;
}
