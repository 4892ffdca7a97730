import { rememberEach } from '../../db/remember';
import type { Services } from '../../services';
import { attempt, type Context, type Membership } from './context';
import { performOnce, recordReply, type RepeatableCall } from './once';

const MAX_GROUP = 32;

/** A use case in two halves, so that many calls can share the first. */
export interface Groupable<Body, Held, Result> {
  hold: (ctx: Context, bodies: Body[]) => Promise<Held>;
  book: (ctx: Context, held: Held, body: Body) => Promise<Result>;
}

/**
 * Makes a use case whose calls share a transaction, and so its locks, round trips and disk sync,
 * with those of their business that arrived while the last one was running. No call waits for
 * company, and none is answered before the commit. If a group fails, each call runs alone.
 */
export function together<Body extends RepeatableCall['body'], Held, Result>({
  hold,
  book,
}: Groupable<Body, Held, Result>) {
  interface Call extends RepeatableCall {
    body: Body;
    membership: Membership;
  }
  type Waiting = Call & { answer: (result: Result | Promise<Result>) => void };
  const queuesOf = rememberEach((_services: Services) => new Map<string, Waiting[]>());

  const bookAlone = (services: Services, call: Call) =>
    performOnce(services, call.membership, call, async (ctx) =>
      book(ctx, await hold(ctx, [call.body]), call.body),
    );

  async function bookGroup(shared: Context, group: Waiting[]) {
    const held = await hold(
      shared,
      group.map(({ body }) => body),
    );
    const results = new Map<Waiting, Result>();
    for (const call of group) {
      const ctx = { ...shared, ...call.membership };
      results.set(call, recordReply(ctx, call, await book(ctx, held, call.body)));
    }
    return results;
  }

  async function drain(services: Services, queue: Waiting[]) {
    for (let first = queue[0]; first; first = queue[0]) {
      const group = queue.splice(0, MAX_GROUP);
      try {
        const results = await attempt(services, first.membership, (ctx) => bookGroup(ctx, group));
        for (const [call, result] of results) call.answer(result);
      } catch {
        for (const call of group) {
          const result = bookAlone(services, call);
          call.answer(result);
          await result.catch(() => undefined);
        }
      }
      if (queue.length === 0) queuesOf(services).delete(first.membership.business.id);
    }
  }

  return (services: Services, call: Call) =>
    new Promise<Result>((answer) => {
      const queues = queuesOf(services);
      const { id } = call.membership.business;
      const running = queues.get(id);
      if (running) return void running.push({ ...call, answer });
      const queue = [{ ...call, answer }];
      queues.set(id, queue);
      void drain(services, queue);
    });
}
