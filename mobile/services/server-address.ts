import { westernDigits } from '@erp/core/rules/typed-text';
import { CallFailure } from './api';
import { serverAnswers, watchConnection } from './connection';
import { serverAddress, usePreferences } from './preferences';
import { forgetUser, useSessions } from './sessions';

const LOCAL_HOST =
  /^(localhost|[^/:]+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})([:/]|$)/i;

/** Reads an address as people type it. Without a scheme, only a local host gets plain HTTP. */
export function readServerAddress(typed: string) {
  const address = westernDigits(typed)
    .trim()
    .replace(/(\/api)?\/*$/, '');
  if (/^https?:\/\//i.test(address)) return address;
  return `${LOCAL_HOST.test(address) ? 'http' : 'https'}://${address}`;
}

export async function changeServer(typed: string) {
  const address = readServerAddress(typed);
  if (!(await serverAnswers(address))) {
    const message = 'No server answers at this address';
    throw new CallFailure(0, { code: 'no_server', message, fields: { address: message } });
  }
  if (address === serverAddress()) return;
  // One server's tokens must never reach another.
  await Promise.all(Object.keys(useSessions.getState().profiles).map(forgetUser));
  usePreferences.setState({ serverAddress: address });
  watchConnection();
}
