import { alertsApi } from '@erp/core/api/alerts';
import { dec } from '@erp/core/money';
import { useState } from 'react';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { standingPath } from '@/components/outlook/wording';
import { Chips, Segments } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { dotted } from '@/i18n/format';
import { alertPill } from './wording';

const views = ['byItem', 'everyAlert'] as const;
const periods = [30, 90, 365];

export function AlertHistory() {
  const t = useText(alertsText);
  const format = useFormat();
  const { selectedId: branchId, nameOf } = useBranches();
  const [view, setView] = useState<(typeof views)[number]>('byItem');
  const [days, setDays] = useState(90);
  const branchOf = (row: { branchId: string }) => !branchId && nameOf(row.branchId);

  const screen = {
    title: t('history'),
    header: (
      <>
        <Segments
          options={views.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
        <BranchSwitch />
        {view === 'byItem' && (
          <Chips
            scroll
            options={periods.map((value) => ({ value, label: t('lastDays', { days: value }) }))}
            value={days}
            onChange={setDays}
          />
        )}
      </>
    ),
    empty: { icon: 'history', title: t('noHistory'), text: t('noHistoryHelp') },
  } as const;

  return view === 'byItem' ? (
    <ListScreen
      {...screen}
      key={view}
      endpoint={alertsApi.history}
      request={{ query: { branchId, days } }}
      row={(record) => ({
        title: record.name,
        subtitle: dotted(
          t('alertCount', { count: record.alerts }),
          record.daysToResolve && t('daysToResolve', record),
          branchOf(record),
        ),
        value: format.quantity(record.daysOut),
        valueTone: dec(record.daysOut).gt(0) ? 'bad' : 'muted',
        note: t('daysOut'),
        href: standingPath(record),
      })}
    />
  ) : (
    <ListScreen
      {...screen}
      key={view}
      endpoint={alertsApi.list}
      request={{ query: { branchId } }}
      row={(alert) => ({
        title: alert.name,
        subtitle: dotted(format.instant(alert.raisedAt), branchOf(alert)),
        pill: alertPill(alert),
        href: `/alerts/${alert.id}`,
      })}
    />
  );
}
