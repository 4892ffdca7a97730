import { backupsApi } from '@erp/core/api/backups';
import type { BackupStatus } from '@erp/core/schemas/backups';
import { DetailScreen } from '@/components/layout';
import { Facts, Summary, Text } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { backupsText } from '@/i18n/backups';

const tones = { working: 'good', waiting: 'neutral', failing: 'bad', off: 'warning' } as const;

function stateOf({ daily, failedAt, succeededAt }: BackupStatus) {
  if (!daily) return 'off';
  if (failedAt) return 'failing';
  return succeededAt ? 'working' : 'waiting';
}

function Status({ status }: { status: BackupStatus }) {
  const t = useText(backupsText);
  const format = useFormat();
  const state = stateOf(status);
  return (
    <>
      <Summary
        title={t('daily')}
        pill={{ label: t(`state.${state}`), tone: tones[state] }}
        valueLabel={t('last')}
        value={status.succeededAt ? format.instant(status.succeededAt) : undefined}
      >
        <Text tone={state === 'failing' ? 'bad' : 'muted'}>{t(`about.${state}`, status)}</Text>
      </Summary>
      <Facts
        facts={[
          { label: t('holds'), value: t('everything') },
          { label: t('keptFor'), value: t('days', { count: status.keepDays }) },
        ]}
      />
      <Text tone="muted">{t('restoreHelp')}</Text>
    </>
  );
}

export function Backups() {
  const t = useText(backupsText);
  return (
    <DetailScreen
      title={t('title')}
      access={backupsApi.status}
      query={useApiQuery(backupsApi.status)}
    >
      {(status) => <Status status={status} />}
    </DetailScreen>
  );
}
