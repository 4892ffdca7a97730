import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** The phone's own lock: a face, a fingerprint or its passcode. */
export const deviceLock = {
  isSet: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  ask: async (promptMessage: string) => (await authenticateAsync({ promptMessage })).success,
};
