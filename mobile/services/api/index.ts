import type { Endpoint, ReplyOf, RequestOf } from '@erp/core/api/endpoint';
import { everyRow } from '@erp/core/paging';
import type { Page } from '@erp/core/schemas/common';
import { v4 as newId } from 'uuid';
import type { z } from 'zod';
import { activeClient } from '../sessions';
import type { AnyRequest, ApiClient, CallOptions, RequestArgs } from './client';

export { CallFailure, hasCode, hasStatus, isUnreachable } from './errors';

/** Calls the API as the active user. */
export const call: ApiClient['call'] = (endpoint, ...request) =>
  activeClient().call(endpoint, ...request);

export const send: ApiClient['send'] = (endpoint, request) =>
  activeClient().send(endpoint, request);

export const takesClientId = (endpoint: Endpoint) =>
  endpoint.method === 'POST' &&
  Boolean(endpoint.body?.safeParse({}).error?.issues.some(({ path }) => path[0] === 'id'));

type WithoutId<Body> = Body extends unknown ? Omit<Body, 'id'> & { id?: string } : never;

export type WriteRequest<E extends Endpoint> = CallOptions &
  (RequestOf<E> extends { body: infer Body }
    ? Omit<RequestOf<E>, 'body'> &
        (object extends WithoutId<Body> ? { body?: WithoutId<Body> } : { body: WithoutId<Body> })
    : RequestOf<E>);

const idsToRetry = new Map<string, string>();

/** `call`, with the client id filled in. Trying a failed write again sends the same id. */
export async function write<E extends Endpoint>(
  endpoint: E,
  ...[typed]: RequestArgs<WriteRequest<E>>
): Promise<ReplyOf<E>> {
  const request = (typed ?? {}) as AnyRequest & { body?: object };
  if (!takesClientId(endpoint)) return send(endpoint, request);

  const submission = JSON.stringify([endpoint.path, request.params, request.body]);
  const id = idsToRetry.get(submission) ?? newId();
  idsToRetry.set(submission, id);
  const reply = await send(endpoint, { ...request, body: { id, ...request.body } });
  idsToRetry.delete(submission);
  return reply;
}

/** Every row of a list, over all its pages. */
export function readAll<E extends Endpoint & { reply: z.ZodType<Page<unknown>> }>(
  endpoint: E,
  ...[typed]: RequestArgs<RequestOf<E>>
) {
  const request = (typed ?? {}) as AnyRequest;
  return everyRow<ReplyOf<E>['items'][number]>((page) =>
    send(endpoint, { ...request, query: { ...request.query, ...page } }),
  );
}
