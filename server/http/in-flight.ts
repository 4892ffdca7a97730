import pLimit, { type LimitFunction } from 'p-limit';
import { tooMany } from '../failure';

export const MAX_IN_FLIGHT = 500;
// Fewer than the pool's connections, so that one busy business leaves some for the others.
const MAX_AT_WORK = 8;

const lanes = new Map<string, { calls: number; takeTurn: LimitFunction }>();

/** Admits a business's call, and hands it the queue in which its transactions take turns. */
export async function admit<Result>(
  businessId: string,
  call: (takeTurn: LimitFunction) => Promise<Result>,
) {
  const lane = lanes.get(businessId) ?? { calls: 0, takeTurn: pLimit(MAX_AT_WORK) };
  if (lane.calls >= MAX_IN_FLIGHT)
    throw tooMany('too_many_calls', 'Too many calls at once: try again shortly');
  lanes.set(businessId, lane);
  lane.calls++;
  try {
    return await call(lane.takeTurn);
  } finally {
    if (--lane.calls === 0) lanes.delete(businessId);
  }
}
