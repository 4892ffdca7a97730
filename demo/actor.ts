import { randomUUID } from 'node:crypto';
import http, { type IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { authApi } from '@erp/core/api/auth';
import { fillPath, type Endpoint, type ReplyOf, type RequestOf } from '@erp/core/api/endpoint';
import type { Tokens } from '@erp/core/schemas/auth';
import type { Clock } from '@erp/server/adapters/clock';
import { SIGN_IN_CODE } from './people';

const RENEW_AFTER_MS = 11 * 3_600_000;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

type WithoutId<Request> = {
  [Part in keyof Request]: Part extends 'body' ? Omit<Request[Part], 'id'> : Request[Part];
};

/** Calls the API as one person, and fills in the client id. A refusal is thrown. */
export type Actor = <E extends Endpoint>(
  endpoint: E,
  request: WithoutId<RequestOf<E>>,
) => Promise<ReplyOf<E>>;

async function send<E extends Endpoint>(url: string, endpoint: E, parts: Parts, token = '') {
  const { method } = endpoint;
  const path = fillPath(endpoint.path, parts.params);
  const takesId = method === 'POST' && !path.startsWith('/auth/');
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  // Node's own client takes a fraction of the time that fetch does.
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    http
      .request(
        `${url}/api${path}?${new URLSearchParams(parts.query)}`,
        { method, headers },
        resolve,
      )
      .on('error', reject)
      .end(JSON.stringify(takesId ? { id: randomUUID(), ...parts.body } : parts.body));
  });
  if (response.statusCode !== 200) throw new Error(`${method} ${path}: ${await text(response)}`);
  return (await json(response)) as ReplyOf<E>;
}

export async function signIn(url: string, clock: Clock, email: string): Promise<Actor> {
  await send(url, authApi.sendCode, { body: { email } });
  let tokens: Promise<Tokens> = send(url, authApi.verify, { body: { email, code: SIGN_IN_CODE } });
  let renewedAt = clock.now();
  await tokens;

  return async (endpoint, request) => {
    if (+clock.now() - +renewedAt > RENEW_AFTER_MS) {
      renewedAt = clock.now();
      tokens = tokens.then(({ refreshToken }) =>
        send(url, authApi.refresh, { body: { refreshToken } }),
      );
    }
    return send(url, endpoint, request as Parts, (await tokens).token);
  };
}
