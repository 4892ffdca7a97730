import { hash } from 'node:crypto';
import { requests } from '../../db/schema';
import { transactIn, type Transaction } from '../../db/transaction';
import { Failure, refused } from '../../failure';
import type { Services } from '../../services';
import { perform, type Context, type Membership } from './context';
import { byId } from './rows';

export interface RepeatableCall {
  path: string;
  body: { id: string; queuedAt?: string };
}

export const idReused = () =>
  refused('id_reused', 'This id was already used for a different request', { field: 'id' });

// A till that gave up waiting adds `queuedAt` to its retry.
const fingerprintOf = ({ path, body }: RepeatableCall) =>
  hash('sha256', path + JSON.stringify({ ...body, queuedAt: undefined }), 'base64url');

/** Uses up a call's id. The transaction fails if it was used before. */
export function recordReply<Result>(ctx: Context, call: RepeatableCall, result: Result) {
  const reply = JSON.stringify(result);
  ctx.stage.insert(requests, [
    { id: call.body.id, fingerprint: fingerprintOf(call), reply, by: ctx.member.userId },
  ]);
  return result;
}

/**
 * Performs a call once, however often it is sent. A repeat is rare, so none is looked for until
 * the work fails: at the latest, on recording its id a second time.
 */
export async function performOnce<Result>(
  services: Services,
  membership: Membership,
  call: RepeatableCall,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const { id } = call.body;
  const by = membership.member.userId;

  async function firstReply(tx: Transaction) {
    const [first] = await tx.db
      .select()
      .from(requests)
      .where(byId(tx, requests, id));
    if (first && first.fingerprint !== fingerprintOf(call)) throw idReused();
    return first && { by: first.by, result: JSON.parse(first.reply) as Result };
  }

  let tried = false;
  try {
    return await perform(services, membership, async (ctx) => {
      const first = tried ? await firstReply(ctx) : undefined;
      if (first) return first.result;
      tried = true;
      return recordReply(ctx, call, await work(ctx));
    });
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    const first = await transactIn(services.engine, membership.business.id, firstReply);
    // Someone who may not make the call is not shown another's result either.
    const barred = error.status === 403 || error.status === 404;
    if (!first || (barred && first.by !== by)) throw error;
    return first.result;
  }
}
