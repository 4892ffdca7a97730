// A forecast is an estimate, so it alone is worked out in floating point.

export const HISTORY_DAYS = 84;
export const MIN_HISTORY_DAYS = 7;
const HALF_LIFE_DAYS = 14;
/** A day more than this many times the next busiest is a one-off, and counts only that far. */
const ONE_OFF = 3;
/** Demand drifts, so the days ahead swing more widely than those behind. */
const DRIFT = 1.5;

interface Forecast {
  dailyDemand: number;
  /** The whole units that last through the lead time as often as the service level asks. */
  reorderLevel: number;
}

interface Terms {
  leadTimeDays: number;
  /** A percentage, such as 95. */
  serviceLevel: number;
}

const mean = (days: readonly number[]) => days.reduce((sum, day) => sum + day, 0) / days.length;

/** A mean in which a day counts half as much as one that is a half-life later. */
function recentMean(days: readonly number[]) {
  const fade = 0.5 ** (1 / HALF_LIFE_DAYS);
  const weighted = days.reduce((sum, day) => sum * fade + day, 0);
  return (weighted * (1 - fade)) / (1 - fade ** days.length);
}

const cappedAt = (days: readonly number[], cap: number) => days.map((day) => Math.min(day, cap));

function withoutOneOff(days: readonly number[]) {
  const [, nextBusiest] = [...days].sort((a, b) => b - a);
  return nextBusiest ? cappedAt(days, ONE_OFF * nextBusiest) : days;
}

/** Recent demand as a multiple of the whole history's. One large order does not make a trend. */
function paceOf(days: readonly number[]) {
  const usualSellingDay = recentMean(days) / recentMean(days.map(Math.sign));
  const usual = cappedAt(days, usualSellingDay);
  return recentMean(usual) / mean(usual);
}

// Tukey's approximation, within 1% from the 80th to the 99th percentile.
const normalQuantile = (share: number) => 4.91 * (share ** 0.14 - (1 - share) ** 0.14);

/** From the demand of each day that had stock, oldest first. Null if there are too few of them. */
export function forecast(history: readonly number[], terms: Terms): Forecast | null {
  if (history.length < MIN_HISTORY_DAYS) return null;
  const days = withoutOneOff(history.slice(-HISTORY_DAYS));
  const average = mean(days);
  if (average === 0) return { dailyDemand: 0, reorderLevel: 0 };

  const dailyDemand = average * paceOf(days);
  // Demand over the lead time is taken as log-normal: never below zero, with a long upper tail.
  const swing = mean(days.map((day) => (DRIFT * (day / average - 1)) ** 2));
  const variance = Math.log1p(swing / terms.leadTimeDays);
  const margin = Math.exp(
    normalQuantile(terms.serviceLevel / 100) * Math.sqrt(variance) - variance / 2,
  );
  const level = dailyDemand * terms.leadTimeDays * Math.max(margin, 1);
  return { dailyDemand, reorderLevel: Math.ceil(Number(level.toFixed(6))) };
}
