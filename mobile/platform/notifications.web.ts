import type * as Phone from './notifications';

// Browsers on phones lack the API, or refuse its constructor. The inbox's badge serves there.
const supported = 'Notification' in window && !navigator.userAgent.includes('Android');
const listeners = new Set<(tapped: Phone.Tapped) => unknown>();

/** True also where there is nothing that the user could allow. */
export const mayNotify: typeof Phone.mayNotify = () =>
  Promise.resolve(!supported || Notification.permission === 'granted');

export const askToNotify: typeof Phone.askToNotify = async () =>
  (await Notification.requestPermission()) === 'granted';

export const showNotification: typeof Phone.showNotification = ({ title, body, ...tapped }) => {
  if (supported && Notification.permission === 'granted') {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      for (const listener of listeners) listener(tapped);
    };
  }
  return Promise.resolve();
};

export const onNotificationOpened: typeof Phone.onNotificationOpened = (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

// A tab in the background keeps its event stream, and a closed one can do nothing.
export const definePoll: typeof Phone.definePoll = () => {};
export const startPolling: typeof Phone.startPolling = () => {};
