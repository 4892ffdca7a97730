import { useEffect } from 'react';
import { useMember } from '@/hooks';
import { onNotificationOpened, startPolling } from '@/platform/notifications';
import { onServerEvent } from '@/services/events';
import { raiseNewMessages } from '@/services/inbox';
import { openMessage } from './open-message';

/** Turns new messages into the device's notifications, and opens the one that is tapped. */
export function PhoneNotifier() {
  const { id: memberId } = useMember();

  useEffect(() => {
    startPolling();
    return onServerEvent(({ topic }) => {
      if (topic === 'notifications' || topic === 'catch-up') void raiseNewMessages();
    });
  }, [memberId]);

  useEffect(
    () => onNotificationOpened((tapped) => tapped.memberId === memberId && openMessage(tapped)),
    [memberId],
  );
  return null;
}
