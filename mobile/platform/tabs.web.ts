import type * as Phone from './tabs';

// Browsers offer locks only on HTTPS and localhost.
export const withTabLock: typeof Phone.withTabLock = async (name, job) =>
  isSecureContext ? await navigator.locks.request(name, job) : job();

export const onOtherTabWrite: typeof Phone.onOtherTabWrite = (prefix, listener) => {
  const hear = ({ key }: StorageEvent) => key?.startsWith(prefix) && listener();
  addEventListener('storage', hear);
  return () => removeEventListener('storage', hear);
};

export const askBeforeClosing: typeof Phone.askBeforeClosing = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};

export const undoBrowserBack: typeof Phone.undoBrowserBack = () => history.forward();
