import { randomUUID } from 'node:crypto';
import { authApi } from '@erp/core/api/auth';
import type { Endpoint, ReplyOf, RequestOf } from '@erp/core/api/endpoint';
import type { Tokens } from '@erp/core/schemas/auth';
import type { Clock } from '@erp/server/adapters/clock';
import { Client } from '../bench/harness/client';
import { SIGN_IN_CODE } from './people';

const RENEW_AFTER_MS = 11 * 3_600_000;

type WithoutId<Request> = {
  [Part in keyof Request]: Part extends 'body' ? Omit<Request[Part], 'id'> : Request[Part];
};

/** Calls the API as one person, and fills in the client id. A refusal is thrown. */
export type Actor = <E extends Endpoint>(
  endpoint: E,
  request: WithoutId<RequestOf<E>>,
) => Promise<ReplyOf<E>>;

function withId<E extends Endpoint>({ method, path }: E, request: { body?: object }) {
  const takesId = method === 'POST' && !path.startsWith('/auth/');
  const body = takesId ? { id: randomUUID(), ...request.body } : request.body;
  return { ...request, body } as object as RequestOf<E>;
}

export async function signIn(url: string, clock: Clock, email: string): Promise<Actor> {
  const visitor = new Client(url);
  await visitor.call(authApi.sendCode, { body: { email } });
  let tokens: Promise<Tokens> = visitor.call(authApi.verify, {
    body: { email, code: SIGN_IN_CODE },
  });
  let renewedAt = clock.now();
  await tokens;

  return async (endpoint, request) => {
    if (+clock.now() - +renewedAt > RENEW_AFTER_MS) {
      renewedAt = clock.now();
      tokens = tokens.then(({ refreshToken }) =>
        visitor.call(authApi.refresh, { body: { refreshToken } }),
      );
    }
    return new Client(url, (await tokens).token).call(
      endpoint,
      withId(endpoint, request as object),
    );
  };
}
