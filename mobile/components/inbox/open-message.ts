import { notificationsApi } from '@erp/core/api/notifications';
import { router } from 'expo-router';
import { write } from '@/services/api';

export function openMessage({ id, link }: { id?: string; link: string }) {
  router.navigate(link);
  // Offline it simply stays unread.
  if (id) write(notificationsApi.markRead, { params: { id } }).catch(() => {});
}
