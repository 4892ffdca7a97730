import type { Profile, Tokens } from '@erp/core/schemas/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secureStore } from '@/platform/secure-store';
import { withTabLock } from '@/platform/tabs';
import { createApiClient, type ApiClient, type TokenVault } from './api/client';
import { checkConnection } from './connection';
import { serverAddress } from './preferences';
import { queryClient, refreshQueries } from './query-client';

interface Sessions {
  /** Everyone signed in on this device, by user id. Stored, so that the app opens offline. */
  profiles: Record<string, Profile>;
  activeUserId: string | null;
}

export const useSessions = create<Sessions>()(
  persist((): Sessions => ({ profiles: {}, activeUserId: null }), {
    name: 'sessions',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export const activeProfile = ({ profiles, activeUserId } = useSessions.getState()) =>
  activeUserId ? profiles[activeUserId] : undefined;

// What one member has read is never shown to the next.
useSessions.subscribe((now, before) => {
  if (activeProfile(now)?.member?.id !== activeProfile(before)?.member?.id) queryClient.clear();
});

export const activateUser = (userId: string | null) =>
  void useSessions.setState({ activeUserId: userId });

export const storeProfile = (profile: Profile) =>
  void useSessions.setState(({ profiles }) => ({
    profiles: { ...profiles, [profile.user.id]: profile },
  }));

const tokensKey = (userId: string) => `tokens.${userId}`;

export async function forgetUser(userId: string) {
  useSessions.setState(({ profiles, activeUserId }) => ({
    profiles: Object.fromEntries(Object.entries(profiles).filter(([id]) => id !== userId)),
    activeUserId: activeUserId === userId ? null : activeUserId,
  }));
  await secureStore.remove(tokensKey(userId));
}

export const vaultOf = (userId: string): TokenVault => ({
  read: async () =>
    JSON.parse((await secureStore.get(tokensKey(userId))) ?? 'null') as Tokens | null,
  write: (tokens) =>
    tokens ? secureStore.set(tokensKey(userId), JSON.stringify(tokens)) : forgetUser(userId),
});

const clients = new Map<string | null, ApiClient>();

/** Calls the API as one of the device's users, active or not. */
export function clientFor(userId: string | null): ApiClient {
  const client =
    clients.get(userId) ??
    createApiClient({
      address: serverAddress,
      vault: userId ? vaultOf(userId) : undefined,
      exclusively: (job) => withTabLock(`refresh.${userId}`, job),
      onWritten: refreshQueries,
      onUnreachable: checkConnection,
    });
  clients.set(userId, client);
  return client;
}

export const activeClient = () => clientFor(useSessions.getState().activeUserId);
