import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { StreamEvent } from '@erp/core/events';
import type { Permission } from '@erp/core/permissions';
import type { Logger } from 'pino';
import type { Engine } from '../db/engines/engine';

/** Who may hear of a change. Every part that is given must hold. */
export interface Audience {
  userIds?: readonly string[];
  exceptUserId?: string | null;
  anyOf?: readonly Permission[];
  branchId?: string | null;
}

export interface Announcement {
  businessId: string;
  event: StreamEvent;
  audience: Audience;
}

export interface EventHub {
  /** Call only after the commit: a NOTIFY inside a transaction makes commits queue. */
  publish(announcement: Announcement): void;
  /** Returns the function that ends the subscription. */
  subscribe(businessId: string, listener: (announcement: Announcement) => void): () => void;
}

const CHANNEL = 'changes';
const RELAY_DELAY_MS = 25;
// A NOTIFY carries under 8,000 bytes.
const MAX_PAYLOAD = 7800;
const MAX_USERS_A_MESSAGE = 100;

function* inParts(announcement: Announcement): Generator<Announcement> {
  const { userIds } = announcement.audience;
  if (!userIds) yield announcement;
  for (let start = 0; userIds && start < userIds.length; start += MAX_USERS_A_MESSAGE) {
    const part = userIds.slice(start, start + MAX_USERS_A_MESSAGE);
    yield { ...announcement, audience: { ...announcement.audience, userIds: part } };
  }
}

/** Delivers changes to this server's streams at once, and to other servers' through the database. */
export async function openEventHub(engine: Engine, log: Logger): Promise<EventHub> {
  const streams = new EventEmitter().setMaxListeners(0);
  const deliver = (announcement: Announcement) =>
    streams.emit(announcement.businessId, announcement);

  // A payload is its server's id, then one announcement a line.
  const origin = randomUUID();
  let outgoing = '';

  function flush() {
    if (!outgoing || engine.pool.ending) return;
    engine.pool
      .query('select pg_notify($1, $2)', [CHANNEL, origin + outgoing])
      .catch((error: unknown) =>
        log.warn({ err: error }, 'Could not tell other servers of changes'),
      );
    outgoing = '';
  }

  function relay(announcement: Announcement) {
    const line = `\n${JSON.stringify(announcement)}`;
    if (outgoing.length + line.length > MAX_PAYLOAD) flush();
    if (!outgoing) setTimeout(flush, RELAY_DELAY_MS).unref();
    outgoing += line;
  }

  await engine.listen(
    CHANNEL,
    (payload) => {
      if (payload.startsWith(origin)) return;
      for (const line of payload.split('\n').slice(1)) deliver(JSON.parse(line) as Announcement);
    },
    () => {
      for (const name of streams.eventNames()) {
        deliver({ businessId: String(name), event: { topic: 'catch-up' }, audience: {} });
      }
    },
  );

  return {
    publish(announcement) {
      deliver(announcement);
      if (engine.kind === 'postgres') for (const part of inParts(announcement)) relay(part);
    },
    subscribe(businessId, listener) {
      streams.on(businessId, listener);
      return () => streams.off(businessId, listener);
    },
  };
}
