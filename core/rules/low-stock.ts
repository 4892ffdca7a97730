import { shiftDay } from '../calendar';
import { dec, divide, greatest, least, sum, ZERO, type DecimalLike } from '../money';

/** Why an item has an alert in a branch, or why it has none. */
export const verdicts = [
  'out',
  'low',
  'enough',
  'off',
  'never_stocked',
  'untracked',
  'archived',
] as const;
export type Verdict = (typeof verdicts)[number];
export type Severity = Extract<Verdict, 'low' | 'out'>;

interface WatchedItem {
  reorderLevel: string | null;
  tracked: boolean;
  archived: boolean;
}

interface WatchedLevel {
  qty: string;
  /** The branch's own, or null for the item's. */
  reorderLevel: string | null;
  alertsOff: boolean;
  /** 0 until the first move. */
  version: number;
}

/** The reorder level that applies in a branch, or null where alerts are off. */
export const levelInForce = (item: WatchedItem, level?: WatchedLevel) =>
  level?.alertsOff ? null : (level?.reorderLevel ?? item.reorderLevel);

export function judgeStock(
  item: WatchedItem,
  branch: { archived: boolean },
  level?: WatchedLevel,
): Verdict {
  if (item.archived || branch.archived) return 'archived';
  if (!item.tracked) return 'untracked';
  const reorderLevel = levelInForce(item, level);
  if (reorderLevel === null) return 'off';
  if (!level || (level.version === 0 && level.reorderLevel === null)) return 'never_stocked';
  const qty = dec(level.qty);
  if (qty.gt(reorderLevel)) return 'enough';
  return qty.gt(ZERO) ? 'low' : 'out';
}

export const isSeverity = (verdict: Verdict) => verdict === 'low' || verdict === 'out';

/** Stock that lasts less than its lead time and this many days more is running out soon. */
export const LOOK_AHEAD_DAYS = 7;
const FURTHEST_DATE_DAYS = 3650;

/** How long the stock lasts at a daily demand. */
export function coverOf(qty: DecimalLike, dailyDemand: string | null, today: string) {
  if (dailyDemand === null || ZERO.eq(dailyDemand)) return { daysOfCover: null, runsOutOn: null };
  const days = divide(greatest(qty, ZERO), dailyDemand, 1);
  return {
    daysOfCover: days.toFixed(),
    runsOutOn: days.gt(FURTHEST_DATE_DAYS) ? null : shiftDay(today, Math.floor(days.toNumber())),
  };
}

const PROJECTED_DAYS = 14;

interface Prospects {
  qty: string;
  dailyDemand: string | null;
  orders: readonly { qty: string; placed: boolean; expectedDate: string | null }[];
}

/** The stock from today on, as demand takes it and orders arrive. Empty without a forecast. */
export function projectStock({ qty, dailyDemand, orders }: Prospects, today: string) {
  if (dailyDemand === null) return [];
  const days = [{ date: today, qty }];
  let left = dec(qty);
  for (let day = 1; day <= PROJECTED_DAYS; day++) {
    // An order is on the shelf by the day after the one on which it is expected.
    const dayBefore = shiftDay(today, day - 1);
    const arrived = orders.filter(
      ({ placed, expectedDate }) => placed && expectedDate === dayBefore,
    );
    const stocked = sum([left, ...arrived.map((order) => order.qty)]);
    left = greatest(stocked.minus(dailyDemand), least(stocked, ZERO));
    days.push({ date: shiftDay(today, day), qty: left.toFixed() });
  }
  return days;
}
