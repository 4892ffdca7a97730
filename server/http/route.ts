import type { Endpoint, InputOf, ReplyOf } from '@erp/core/api/endpoint';
import type { Permission } from '@erp/core/permissions';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { findSession, type Session } from '../domains/auth/sessions';
import { membershipOf } from '../domains/members/membership';
import { requirePermission } from '../domains/shared/access';
import { perform, type Context, type Membership } from '../domains/shared/context';
import { performOnce, type RepeatableCall } from '../domains/shared/once';
import { together, type Groupable } from '../domains/shared/together';
import type { Services } from '../services';
import { admit } from './in-flight';
import { inputReader } from './input';
import { replyTrimmer } from './reply';

export interface Exchange {
  request: Request;
  response: Response;
}

export interface Route {
  endpoint: Endpoint;
  serve: (services: Services, exchange: Exchange) => Promise<unknown>;
}

/** A member's call that runs its own transactions. */
export interface Caller extends Membership {
  services: Services;
  session: Session;
  /** One transaction. With `once`, a repeat of that call gets the first result. */
  step: <Result>(work: (ctx: Context) => Promise<Result>, once?: RepeatableCall) => Promise<Result>;
}

type For<Access extends Endpoint['access']> = Endpoint & { access: Access };
type ForMembers = For<'member' | readonly Permission[]>;
type Answer<E extends Endpoint> = ReplyOf<E> | Promise<ReplyOf<E>>;

const sessionOf = (services: Services, request: Request) =>
  findSession(services, /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);

export function publicRoute<E extends For<'public'>>(
  endpoint: E,
  handle: (services: Services, input: InputOf<E>, exchange: Exchange) => Answer<E>,
): Route {
  const read = inputReader(endpoint);
  const trim = replyTrimmer(endpoint.reply);
  return {
    endpoint,
    serve: async (services, exchange) =>
      trim(await handle(services, read(exchange.request), exchange), []),
  };
}

/** For someone signed in, who may have no business yet. */
export function userRoute<E extends For<'user'>>(
  endpoint: E,
  handle: (services: Services, session: Session, input: InputOf<E>) => Answer<E>,
): Route {
  const read = inputReader(endpoint);
  const trim = replyTrimmer(endpoint.reply);
  return {
    endpoint,
    async serve(services, { request }) {
      const session = await sessionOf(services, request);
      const input = read(request);
      return trim(
        await admit(session.userId, (takeTurn) => takeTurn(() => handle(services, session, input))),
        [],
      );
    },
  };
}

/** For uploads, downloads, streams and long work, which goes in short steps so that tills never wait. */
export function steppedRoute<E extends ForMembers>(
  endpoint: E,
  handle: (caller: Caller, input: InputOf<E>, exchange: Exchange) => Answer<E>,
): Route {
  const { access } = endpoint as ForMembers;
  const read = inputReader(endpoint);
  const trim = replyTrimmer(endpoint.reply);
  return {
    endpoint,
    async serve(services, exchange) {
      const session = await sessionOf(services, exchange.request);
      const membership = await membershipOf(services, session);
      if (access !== 'member') requirePermission(membership, ...access);
      const input = read(exchange.request);
      const reply = await admit(membership.business.id, async (takeTurn) => {
        const step: Caller['step'] = (work, once) =>
          takeTurn(() =>
            once
              ? performOnce(services, membership, once, work)
              : perform(services, membership, work),
          );
        return handle({ ...membership, services, session, step }, input, exchange);
      });
      return trim(reply, membership.member.permissions);
    },
  };
}

/** The usual route: one use case in one transaction, and a POST once for its client id. */
export const route = <E extends ForMembers>(
  endpoint: E,
  handle: (ctx: Context, input: InputOf<E>) => Answer<E>,
) =>
  steppedRoute(endpoint, (caller, input, { request }) => {
    const writes = endpoint.method === 'POST' && !endpoint.preview;
    const { body } = input as Pick<RepeatableCall, 'body'>;
    return caller.step(
      async (ctx) => handle(ctx, input),
      writes ? { path: request.path, body } : undefined,
    );
  });

/** For a POST so frequent that calls which arrive together should share a transaction. */
export function groupedRoute<E extends ForMembers, Body extends RepeatableCall['body'], Held>(
  endpoint: E & { body: z.ZodType<Body> },
  useCase: Groupable<Body, Held, ReplyOf<E>>,
) {
  const performInGroup = together(useCase);
  return steppedRoute<E>(endpoint, ({ services, business, branches, member }, input, { request }) =>
    performInGroup(services, {
      membership: { business, branches, member },
      path: request.path,
      body: (input as { body: Body }).body,
    }),
  );
}
