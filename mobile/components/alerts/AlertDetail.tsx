import { alertsApi } from '@erp/core/api/alerts';
import { outlookApi } from '@erp/core/api/outlook';
import { shiftDay } from '@erp/core/calendar';
import type { Alert, AlertWithEvents } from '@erp/core/schemas/alerts';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { DetailScreen } from '@/components/layout';
import { OpenItem, StandingView } from '@/components/outlook/StandingView';
import { Actions, Button, Loaded, Notice } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { commonText } from '@/i18n/common';
import { write } from '@/services/api';
import { Timeline } from './Timeline';
import { alertPill, progressInWords } from './wording';

const USUAL_SNOOZE_DAYS = 7;

function Responses({ alert: { id, status } }: { alert: Alert }) {
  const t = useText(alertsText);
  const today = useFormat().today();
  const snooze = () =>
    promptForm(alertsApi.snooze, {
      title: t('snooze'),
      submitLabel: t('snooze'),
      savedText: false,
      params: { id },
      initial: { until: shiftDay(today, USUAL_SNOOZE_DAYS) },
      fields: [
        { name: 'until', type: 'date', label: t('snoozeUntil'), min: shiftDay(today, 1) },
        { name: 'note', label: commonText.t('note') },
      ],
    });
  return (
    <Actions
      actions={[
        (status === 'open' || status === 'snoozed') && {
          label: t(status === 'open' ? 'acknowledge' : 'endSnooze'),
          icon: 'check',
          access: alertsApi.acknowledge,
          onPress: () => write(alertsApi.acknowledge, { params: { id } }),
        },
        (status === 'open' || status === 'acknowledged') && {
          label: t('snooze'),
          icon: 'alarm-snooze',
          access: alertsApi.snooze,
          onPress: snooze,
        },
      ]}
    />
  );
}

function AlertBody({ alert }: { alert: AlertWithEvents }) {
  const t = useText(alertsText);
  const { itemId, branchId, resolvedAt } = alert;
  const query = useApiQuery(outlookApi.standing, { params: { id: itemId }, query: { branchId } });
  return (
    <Loaded query={query}>
      {(standing) => (
        <>
          <StandingView
            standing={standing}
            pill={alertPill(alert)}
            status={progressInWords(alert)}
            settled={resolvedAt !== null}
          >
            {resolvedAt ? (
              <Notice tone="good" text={t('resolvedOn', alert)} />
            ) : (
              <Responses alert={alert} />
            )}
            {!!standing.alertId && standing.alertId !== alert.id && (
              <Button
                small
                label={t('newerAlert')}
                onPress={() => router.push(`/alerts/${standing.alertId}`)}
              />
            )}
          </StandingView>
          <Timeline events={alert.events} />
        </>
      )}
    </Loaded>
  );
}

export function AlertDetail({ id }: { id: string }) {
  const t = useText(alertsText);
  const query = useApiQuery(alertsApi.get, { params: { id } });
  return (
    <DetailScreen
      title={t('alert')}
      query={query}
      actions={(alert) => <OpenItem itemId={alert.itemId} />}
    >
      {(alert) => <AlertBody alert={alert} />}
    </DetailScreen>
  );
}
