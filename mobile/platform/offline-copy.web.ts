import type * as Phone from './offline-copy';

export const keepOfflineCopy: typeof Phone.keepOfflineCopy = () => {
  // Browsers offer service workers only on HTTPS and localhost, and only a build has the file.
  if (isSecureContext && !__DEV__)
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
};
