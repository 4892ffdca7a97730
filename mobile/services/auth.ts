import { authApi, meApi } from '@erp/core/api/auth';
import type { Tokens } from '@erp/core/schemas/auth';
import { replaceEqualDeep } from '@tanstack/react-query';
import { call } from './api';
import { createApiClient, memoryVault } from './api/client';
import { forgetPin } from './pins';
import { serverAddress } from './preferences';
import { refreshQueries } from './query-client';
import { activateUser, forgetUser, storeProfile, useSessions, vaultOf } from './sessions';

const clientWith = (tokens: Tokens | null) =>
  createApiClient({ address: serverAddress, vault: memoryVault(tokens) });

/** Adds the session that a code opened to the device's, and makes it the active one. */
export async function openSession({ token, refreshToken }: Tokens) {
  const profile = await clientWith({ token, refreshToken }).call(meApi.get);
  await vaultOf(profile.user.id).write({ token, refreshToken });
  // An emailed code is the way past a forgotten or blocked PIN.
  await forgetPin(profile.user.id);
  storeProfile(profile);
  activateUser(profile.user.id);
}

export async function refreshProfile() {
  const fresh = await call(meApi.get);
  const known = useSessions.getState().profiles[fresh.user.id];
  const profile = replaceEqualDeep(known, fresh);
  if (!known || profile === known) return;
  storeProfile(profile);
  // Other permissions or branches change what every read returns.
  if (profile.member !== known.member) refreshQueries();
}

export async function switchBusiness(businessId: string) {
  storeProfile(await call(authApi.switchBusiness, { body: { businessId } }));
}

export async function leaveBusiness() {
  await call(meApi.leave);
  await refreshProfile();
}

export async function signOut(userId: string) {
  const tokens = await vaultOf(userId).read();
  // Signing out works offline too: with its tokens gone, nobody can use the session.
  clientWith(tokens)
    .call(authApi.signOut)
    .catch(() => {});
  await forgetUser(userId);
}
