import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { inboxText } from '@/i18n/inbox';

export type Tapped = { memberId: string; link: string; id?: string };

const CHANNEL = 'inbox';
const POLL_TASK = 'poll-inbox';
const POLL_MINUTES = 15;

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export const mayNotify = async () => (await Notifications.getPermissionsAsync()).granted;

// Android asks for the permission only once there is a channel.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: inboxText.t('title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

let asked = false;

export async function askToNotify() {
  asked = true;
  await openChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The first one asks for the permission, at the moment when its use is plain. */
export async function showNotification({
  title,
  body,
  ...data
}: Tapped & { title: string; body: string }) {
  // Android's `status` is "denied" even before it has asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const mayAsk = !granted && canAskAgain && !asked && AppState.currentState === 'active';
  await (mayAsk ? askToNotify() : openChannel());
  if (!(await mayNotify())) return;
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data },
    trigger: { channelId: CHANNEL },
  });
}

/** Also hears of the tap that started the app. Returns the function that stops listening. */
export function onNotificationOpened(listener: (tapped: Tapped) => unknown) {
  function open(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data as Tapped);
  }
  open(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  return () => subscription.remove();
}

/** Says what a poll does. The system can start one with no screen, so call this as the app loads. */
export const definePoll = (poll: () => Promise<boolean>) =>
  defineTask(POLL_TASK, async () =>
    (await poll()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );

export function startPolling() {
  registerTaskAsync(POLL_TASK, { minimumInterval: POLL_MINUTES }).catch(console.warn);
}
