import { systemApi } from '@erp/core/api/system';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { createApiClient } from './api/client';
import { serverAddress } from './preferences';
import { refreshQueries } from './query-client';

const PROBE_TIMEOUT_MS = 5000;
const OFFLINE_PROBE_MS = 2000;

/** Online means that our own API answers, whatever the rest of the network does. */
export const useConnection = create(() => ({ online: true }));
export const isOnline = () => useConnection.getState().online;

export const serverAnswers = (address: string) =>
  createApiClient({ address: () => address })
    .call(systemApi.health, { timeoutMs: PROBE_TIMEOUT_MS })
    .then(
      (reply) => reply.ok === true,
      () => false,
    );

let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function checkConnection() {
  if (probing) return;
  probing = true;
  clearTimeout(nextProbe);
  void serverAnswers(serverAddress()).then((online) => {
    probing = false;
    if (!online) nextProbe = setTimeout(checkConnection, OFFLINE_PROBE_MS);
    if (online === isOnline()) return;
    useConnection.setState({ online });
    if (online) refreshQueries();
  });
}

/** Points NetInfo at our API in place of its default host. Configuring drops earlier listeners. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/api${systemApi.health.path}`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  NetInfo.addEventListener(checkConnection);
}
