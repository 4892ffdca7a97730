import { notificationsApi } from '@erp/core/api/notifications';
import { router } from 'expo-router';
import { IconButton } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';

export function InboxButton() {
  const t = useText(inboxText);
  const unread = useApiQuery(notificationsApi.unread).data?.count;
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? t('withUnread', { unread }) : t('title')}
      badge={unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
