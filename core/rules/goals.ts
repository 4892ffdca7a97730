import { dec, divide } from '../money';
import { measureKinds, type Measure } from './review-facts';

export const goalStatuses = ['open', 'on_track', 'reached', 'missed', 'dropped'] as const;
type GoalStatus = (typeof goalStatuses)[number];

interface Aim {
  measure: Measure | null;
  target: string;
  dueDate: string;
  dropped: boolean;
}

const COUNTED_BY_HAND = { better: 'higher', cumulative: true };

/** Where a goal stands. The target is a ceiling where less is better, as with lateness. */
export function standingOf(goal: Aim, current: string | null, today: string) {
  const { better, cumulative } = goal.measure ? measureKinds[goal.measure] : COUNTED_BY_HAND;
  const [have, need] = better === 'higher' ? [current, goal.target] : [goal.target, current];
  const known = have !== null && need !== null;
  const met = known && dec(have).gte(need);

  function status(): GoalStatus {
    if (goal.dropped) return 'dropped';
    if (today > goal.dueDate) return met ? 'reached' : 'missed';
    if (!met) return 'open';
    return cumulative ? 'reached' : 'on_track';
  }

  const share = known && !met && dec(have).gt(0) ? divide(dec(have).times(100), need, 0) : dec(0);
  return { status: status(), percent: met ? 100 : Math.min(share.toNumber(), 99) };
}
