import { router, usePathname } from 'expo-router';
import { useBusiness, useCan, useOnline } from '@/hooks';
import { useText } from '@/i18n';
import { syncText } from '@/i18n/sync';
import { useSessions } from '@/services/sessions';
import { membersOnDevice } from '@/services/till/device';
import { senderOf, type Entry } from '@/services/till/entries';
import { useQueue } from '../till/useTill';
import { Notice } from '../ui';

/** The queue's entries: those that will go by themselves, and those that need someone to act. */
export function useBacklog() {
  const { entries, ...queue } = useQueue();
  const members = membersOnDevice(useBusiness().id, useSessions());
  const isStuck = (entry: Entry) => entry.state === 'parked' || !senderOf(entry, members);
  return {
    ...queue,
    stuck: entries.filter(isStuck),
    waiting: entries.filter((entry) => !isStuck(entry)),
  };
}

export function SyncBanner() {
  const t = useText(syncText);
  const online = useOnline();
  const sells = useCan()('pos.sell');
  const onSyncScreen = usePathname() === '/sync';
  const { stuck, waiting, flowing } = useBacklog();
  // A sale that the server is answering just now is no backlog.
  const count = waiting.filter(({ state }) => !online || state === 'waiting').length;
  const open = (label: string) => !onSyncScreen && { label, onPress: () => router.push('/sync') };

  return (
    <>
      {(count > 0 || (sells && !online)) && (
        <Notice
          banner
          tone={flowing ? 'brand' : 'warning'}
          icon={flowing ? 'cloud-sync-outline' : 'cloud-off-outline'}
          text={t(flowing ? 'syncing' : 'offline')}
          action={count > 0 && open(t('waitingCount', { count }))}
        />
      )}
      {stuck.length > 0 && !onSyncScreen && (
        <Notice
          banner
          tone="bad"
          text={t('parkedCount', { count: stuck.length })}
          action={open(t('review'))}
        />
      )}
    </>
  );
}
