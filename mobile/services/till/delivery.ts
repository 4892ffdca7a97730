import { meApi } from '@erp/core/api/auth';
import { CallFailure } from '../api/errors';
import { kinds, type Entry } from './entries';
import type { Surroundings } from './surroundings';

type Outcome =
  | { is: 'posted'; reply: unknown }
  | { is: 'refused'; error: CallFailure }
  | { is: 'signedOut' }
  | { is: 'unanswered' };

function outcomeOf(error: unknown): Outcome {
  // A proxy's or a hotspot's page is not the server's word on the entry.
  if (!(error instanceof CallFailure) || error.code === 'bad_reply') return { is: 'unanswered' };
  if (error.status === 401) return { is: 'signedOut' };
  const passing = [0, 408, 429].includes(error.status) || error.status >= 500;
  return passing ? { is: 'unanswered' } : { is: 'refused', error };
}

/** Sends one entry once, as the given user. */
export async function deliver(
  { businessId, clientFor }: Surroundings,
  entry: Entry,
  userId: string,
): Promise<Outcome> {
  const { endpoint, dated } = kinds[entry.kind];
  const queuedAt = dated && entry.state !== 'trying' ? entry.queuedAt : undefined;
  const client = clientFor(userId);
  try {
    // What names no branch would be accepted by any business that the session has moved to.
    if (!('branchId' in entry.body) && entry.state !== 'trying') {
      const { business } = await client.call(meApi.get);
      if (business?.id !== businessId) return { is: 'signedOut' };
    }
    const reply = await client.send(endpoint, { body: { ...entry.body, queuedAt } });
    return reply.id === entry.body.id ? { is: 'posted', reply } : { is: 'unanswered' };
  } catch (error) {
    return outcomeOf(error);
  }
}
