import type * as Phone from './device-lock';

export const deviceLock: typeof Phone.deviceLock = {
  isSet: async () => false,
  ask: async () => false,
};
