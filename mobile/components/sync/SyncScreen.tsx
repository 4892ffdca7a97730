import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useCan, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { syncText } from '@/i18n/sync';
import { checkConnection } from '@/services/connection';
import { Screen } from '../layout';
import { useTill } from '../till/useTill';
import { Button, Empty, Notice, Section, toast } from '../ui';
import { EntryCard } from './EntryCard';
import { useBacklog } from './SyncBanner';

export function SyncScreen() {
  const t = useText(syncText);
  const can = useCan();
  const { userId } = useMember();
  const { queue } = useTill();
  const { stuck, waiting, unreadable } = useBacklog();
  const ofOthers = stuck.filter(({ sellerId }) => sellerId !== userId);
  const sendAll = ofOthers.length > 1 &&
    can('pos.sell') &&
    can('pos.void') && {
      label: t('sendAllAsMe'),
      onPress: () => queue.resend(ofOthers.map((entry) => ({ ...entry, senderId: userId }))),
    };

  async function syncNow() {
    checkConnection();
    await queue.replay();
    if (queue.hasBacklog()) toast.info(t('stillWaiting'));
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={waiting.length > 0 && <Button icon="sync" label={t('syncNow')} onPress={syncNow} />}
    >
      {unreadable > 0 && <Notice banner tone="bad" text={t('unreadable', { count: unreadable })} />}
      <FlashList
        data={[...stuck, ...waiting]}
        keyExtractor={({ body }) => body.id}
        renderItem={({ item, index }) => (
          <View style={styles.entry}>
            {index === 0 && stuck.length > 0 && <Section title={t('parked')} action={sendAll} />}
            {index === stuck.length && <Section title={t('waiting')} hint={t('waitingHelp')} />}
            <EntryCard key={item.body.id} entry={item} stuck={index < stuck.length} />
          </View>
        )}
        ListEmptyComponent={
          unreadable > 0 ? null : (
            <Empty
              icon="cloud-check-outline"
              tone="good"
              title={t('synced')}
              text={t('syncedHelp')}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  entry: { gap: space.sm, paddingBottom: space.sm },
});
