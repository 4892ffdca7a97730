import type { StreamEvent } from '@erp/core/events';
import type { Response } from 'express';
import type { Audience } from '../adapters/events';
import { reloadSession } from '../domains/auth/sessions';
import { membershipOf } from '../domains/members/membership';
import { can, worksIn } from '../domains/shared/access';
import type { Membership } from '../domains/shared/context';
import type { Caller } from './route';

const HEARTBEAT_MS = 20_000;
// A device this far behind has stopped reading. It catches up when it connects again.
const MAX_UNREAD_BYTES = 256 * 1024;

const belongsTo = ({ userIds, exceptUserId, anyOf, branchId }: Audience, listener: Membership) =>
  (!userIds || userIds.includes(listener.member.userId)) &&
  exceptUserId !== listener.member.userId &&
  (!anyOf || can(listener, ...anyOf)) &&
  (!branchId || worksIn(listener, branchId));

/** Sends a member the changes they may know of, for as long as their session and access last. */
export function streamEvents(caller: Caller, response: Response) {
  const { services, session, business } = caller;
  if (response.closed) return;
  // Events queue behind a check of access, so that none slips out after it was withdrawn.
  let listener = Promise.resolve<Membership | undefined>(caller);

  function write(text: string) {
    if (response.writableLength > MAX_UNREAD_BYTES) response.destroy();
    else if (!response.writableEnded) response.write(text);
  }
  const send = (event: StreamEvent) => write(`data: ${JSON.stringify(event)}\n\n`);

  async function checkAccess() {
    const current = await reloadSession(services, session.id)
      .then((fresh) => membershipOf(services, fresh))
      .catch(() => undefined);
    if (current?.business.id === business.id) return current;
    response.end();
  }

  const unsubscribe = services.events.subscribe(business.id, ({ event, audience }) => {
    if (event.topic === 'access' || event.topic === 'catch-up')
      listener = listener.then(checkAccess);
    void listener.then((member) => member && belongsTo(audience, member) && send(event));
  });
  const heartbeat = setInterval(() => {
    listener = listener.then(checkAccess);
    write(':\n\n');
  }, HEARTBEAT_MS);
  response.on('close', () => {
    unsubscribe();
    clearInterval(heartbeat);
  });

  response.writeHead(200, {
    'Content-Type': 'text/event-stream',
    'Cache-Control': 'no-store, no-transform',
  });
  send({ topic: 'catch-up' });
}
