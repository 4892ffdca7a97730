/** The one source of business time. The database's clock is never asked. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
