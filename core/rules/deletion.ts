export const GRACE_DAYS = 30;

/** The name under which the books keep the work of someone who has deleted their account. */
export const FORMER_MEMBER = 'Former member';

const DAY_MS = 24 * 60 * 60 * 1000;

export const purgeTime = (requestedAt: string) =>
  new Date(Date.parse(requestedAt) + GRACE_DAYS * DAY_MS).toISOString();

/** A day that has begun counts, so this is 0 only once the purge is due. */
export const daysUntilPurge = (requestedAt: string, now: Date) =>
  Math.min(
    GRACE_DAYS,
    Math.max(0, Math.ceil((Date.parse(purgeTime(requestedAt)) - now.getTime()) / DAY_MS)),
  );
