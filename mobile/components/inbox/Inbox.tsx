import { notificationsApi } from '@erp/core/api/notifications';
import type { Notification } from '@erp/core/schemas/notifications';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ListScreen } from '@/components/layout';
import { Card, Column, IconButton, Inline, RoundIcon, Text } from '@/components/ui';
import { modules } from '@/constants/modules';
import { colors, radius, space } from '@/constants/tokens';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { inboxText } from '@/i18n/inbox';
import { write } from '@/services/api';
import { wordMessage } from '@/services/inbox';
import { openMessage } from './open-message';
import { PermissionNotice } from './PermissionNotice';

function Message({ message }: { message: Notification }) {
  const t = useText(inboxText);
  const format = useFormat();
  const { title, body } = wordMessage(message);
  const unread = !message.readAt;
  const icon = modules.find(({ href }) => message.link.startsWith(href))?.icon ?? 'bell-outline';
  return (
    <Card onPress={() => openMessage(unread ? message : { link: message.link })}>
      <Inline gap="md" style={styles.message}>
        <RoundIcon name={icon} tone={unread ? 'brand' : 'neutral'} />
        <Column grow gap="none">
          <Text variant={unread ? 'row' : 'input'}>{title}</Text>
          {!!body && <Text tone="muted">{body}</Text>}
          <Text variant="caption" tone="muted">
            {format.instant(message.at)}
          </Text>
        </Column>
        {unread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      </Inline>
    </Card>
  );
}

export function Inbox() {
  const t = useText(inboxText);
  const unread = useApiQuery(notificationsApi.unread).data?.count;
  const wantsNotifying = useApiQuery(notificationsApi.preferences).data?.phone;
  return (
    <ListScreen
      title={t('title')}
      endpoint={notificationsApi.list}
      filters={[
        { label: commonText.t('all') },
        {
          label: t('unread'),
          query: { unread: true },
          empty: { icon: 'check', tone: 'good', title: t('allRead') },
        },
      ]}
      actions={
        <>
          {!!unread && (
            <IconButton
              icon="check-all"
              label={t('markAllRead')}
              onPress={() => write(notificationsApi.markAllRead)}
            />
          )}
          <IconButton
            icon="cog-outline"
            label={t('settings')}
            onPress={() => router.push('/inbox/settings')}
          />
        </>
      }
      header={wantsNotifying && <PermissionNotice />}
      row={(message) => <Message message={message} />}
      empty={{ icon: 'bell-outline', title: t('none'), text: t('noneHelp') }}
    />
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start' },
  dot: {
    width: 10,
    height: 10,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
});
