import { notificationsApi } from '@erp/core/api/notifications';
import { wordNotice } from '@erp/core/notices/kinds';
import type { Notification, NotificationPreferences } from '@erp/core/schemas/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentLanguage } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { showNotification } from '@/platform/notifications';
import { withTabLock } from '@/platform/tabs';
import { call } from './api';
import { currentFormat } from './current-format';
import { activeProfile } from './sessions';

const MOST_SEPARATE = 3;

export function wordMessage(message: Notification) {
  const { money, quantity: qty, day, month } = currentFormat();
  return wordNotice(message, currentLanguage(), { money, qty, day, month });
}

function isQuiet({ quietHours }: NotificationPreferences) {
  if (!quietHours) return false;
  const sinceStart = (hour: number) => (hour - quietHours.from + 24) % 24;
  return sinceStart(new Date().getHours()) < sinceStart(quietHours.to);
}

function asNotifications(messages: Notification[]) {
  const each = messages.map((message) => ({
    ...wordMessage(message),
    id: message.id,
    link: message.link,
  }));
  if (each.length <= MOST_SEPARATE) return each.reverse();
  const titles = each.slice(0, MOST_SEPARATE).map(({ title }) => title);
  return [
    {
      title: inboxText.t('newMessages', { count: each.length }),
      body: titles.join('\n'),
      link: '/inbox',
    },
  ];
}

async function raise() {
  const memberId = activeProfile()?.member?.id;
  if (!memberId) return;
  const key = `inbox.seen.${memberId}`;
  const { items } = await call(notificationsApi.list);
  const seen = await AsyncStorage.getItem(key);
  // What was there before this device first looked is no news.
  const fresh = items.filter(({ id, readAt }) => seen && !readAt && !seen.includes(id));

  if (fresh.length > 0) {
    const preferences = await call(notificationsApi.preferences);
    if (isQuiet(preferences) || activeProfile()?.member?.id !== memberId) return;
    for (const notification of preferences.phone ? asNotifications(fresh) : []) {
      await showNotification({ ...notification, memberId });
    }
  }
  await AsyncStorage.setItem(key, JSON.stringify(items.map(({ id }) => id)));
}

let lastTurn = Promise.resolve(true);

/** Notifies of each unread message once. Resolves false if it could not, leaving them for next time. */
export const raiseNewMessages = () =>
  (lastTurn = lastTurn
    .then(() => withTabLock('inbox', raise))
    .then(
      () => true,
      () => false,
    ));
