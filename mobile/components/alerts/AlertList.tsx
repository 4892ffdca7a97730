import { alertsApi } from '@erp/core/api/alerts';
import { ordersApi } from '@erp/core/api/orders';
import { outlookApi } from '@erp/core/api/outlook';
import { dec } from '@erp/core/money';
import type { AlertAtRisk } from '@erp/core/schemas/alerts';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { BULK_TIMEOUT_MS } from '@/components/outlook/bulk';
import { StandingScreen } from '@/components/outlook/StandingScreen';
import { useOutlookRow } from '@/components/outlook/useOutlookRow';
import { coverInWords } from '@/components/outlook/wording';
import { Button, IconButton, Inline, Progress, Segments, Text, toast } from '@/components/ui';
import { useApiQuery, useBranches, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { dotted } from '@/i18n/format';
import { outlookText } from '@/i18n/outlook';
import { write } from '@/services/api';
import { AlertDetail } from './AlertDetail';
import { RequestsToAnswer } from './Requests';
import { alertPill, progressInWords } from './wording';

const views = ['todo', 'waiting', 'soon'] as const;

function Gauge({ alert }: { alert: AlertAtRisk }) {
  const t = useText(alertsText);
  const left = t('ofLevel', alert);
  return (
    <>
      {alert.severity === 'low' && (
        <Progress label={left} value={alert.qty} of={alert.reorderLevel ?? 0} tone="warning" />
      )}
      <Inline spread wrap>
        <Text variant="caption" tone="muted" numeric>
          {left}
        </Text>
        {dec(alert.salesAtRisk).gt(0) && (
          <Text variant="caption" weight="semibold" numeric>
            {t('atRisk', alert)}
          </Text>
        )}
      </Inline>
    </>
  );
}

function DraftAll({ branchId }: { branchId?: string }) {
  const t = useText(alertsText);
  const enabled = useCan()(ordersApi.draftAll);
  const { data } = useApiQuery(
    alertsApi.list,
    { query: { branchId, active: true, limit: 2 } },
    { enabled },
  );
  if (data?.items.length !== 2) return null;

  async function draft() {
    const { count } = await write(ordersApi.draftAll, {
      body: { branchId },
      timeoutMs: BULK_TIMEOUT_MS,
    });
    toast.info(count > 0 ? t('drafted', { count }) : t('nothingToDraft'));
    router.push('/orders');
  }
  return <Button kind="secondary" small icon="cart-plus" label={t('orderAll')} onPress={draft} />;
}

/** A message about another branch widens the view. Choosing that branch would also move the till. */
function useLinkedBranch() {
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const { selectedId, select } = useBranches();
  useEffect(() => {
    if (!branchId) return;
    if (selectedId && selectedId !== branchId) select(undefined);
    router.setParams({ branchId: undefined });
  }, [branchId, selectedId, select]);
}

export function AlertList() {
  const t = useText(alertsText);
  const { selectedId: branchId, nameOf } = useBranches();
  const outlookRow = useOutlookRow();
  const [view, setView] = useState<(typeof views)[number]>('todo');
  useLinkedBranch();

  const screen = {
    title: t('title'),
    actions: (
      <>
        <IconButton
          icon="tune-variant"
          label={outlookText.t('levels')}
          onPress={() => router.push('/stock/levels')}
        />
        <IconButton
          icon="history"
          label={t('history')}
          onPress={() => router.push('/alerts/history')}
        />
      </>
    ),
    header: (
      <>
        <Segments
          options={views.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <BranchSwitch />
        {view === 'todo' && <RequestsToAnswer branchId={branchId} />}
        {view === 'todo' && <DraftAll branchId={branchId} />}
      </>
    ),
    empty: { icon: 'check', tone: 'good', title: t(`empty.${view}`), text: t(`emptyHelp.${view}`) },
  } as const;

  return view === 'soon' ? (
    <ListScreen
      {...screen}
      key="outlook"
      endpoint={outlookApi.list}
      request={{ query: { branchId, only: 'soon' } }}
      row={outlookRow}
      pane={(outlook) => <StandingScreen {...outlook} />}
    />
  ) : (
    <ListScreen
      {...screen}
      key="alerts"
      endpoint={alertsApi.atRisk}
      request={{ query: { branchId, waiting: view === 'waiting' } }}
      row={(alert) => ({
        title: alert.name,
        subtitle: dotted(
          progressInWords(alert),
          alert.daysOfCover && coverInWords(alert),
          !branchId && nameOf(alert.branchId),
        ),
        pill: alertPill(alert),
        href: `/alerts/${alert.id}`,
        children: <Gauge alert={alert} />,
      })}
      pane={(alert) => <AlertDetail id={alert.id} />}
    />
  );
}
