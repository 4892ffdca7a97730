import type * as Phone from './device-lock';

export const deviceLock: typeof Phone.deviceLock = {
  isSet: () => Promise.resolve(false),
  ask: () => Promise.resolve(false),
};
