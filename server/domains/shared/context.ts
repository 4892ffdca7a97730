import { dayIn } from '@erp/core/calendar';
import type { ChangeEvent } from '@erp/core/events';
import type { Branch, Business } from '@erp/core/schemas/business';
import type { Actor } from '@erp/core/schemas/members';
import { LRUCache } from 'lru-cache';
import type { Audience } from '../../adapters/events';
import { DEADLOCK, sqlState, UNIQUE_VIOLATION } from '../../db/errors';
import { transactIn, type Transaction } from '../../db/transaction';
import type { Services } from '../../services';

/** A business as work finds it on arrival. */
export interface Premises {
  business: Business;
  /** All of its branches, archived ones too. */
  branches: readonly Branch[];
}

export interface Membership extends Premises {
  member: Actor;
}

interface Moment extends Transaction {
  /** ISO 8601. */
  now: string;
  /** In the business's time zone. */
  today: string;
  /** Tells connected devices of a change, once it is committed. */
  announce: (event: ChangeEvent, audience?: Audience) => void;
  /** Runs once the work is committed. Its failure is logged, and never fails the call. */
  afterCommit: (effect: (services: Services) => Promise<unknown>) => void;
}

/** The first argument of a use case that needs no caller, such as a job's. */
export type BusinessContext = Premises & Moment;
/** The first argument of every other use case. */
export type Context = Membership & Moment;

/** Runs one short transaction of long work. */
export type Step<Ctx = BusinessContext> = <Result>(
  work: (ctx: Ctx) => Promise<Result>,
) => Promise<Result>;
/** The first argument of a use case that goes in steps. */
export type Stepper = Membership & { step: Step<Context> };

// Asking Intl for a zone's day is slow next to the rest of a sale, and it changes only on the minute.
const days = new LRUCache<string, string, { timeZone: string; now: Date }>({
  max: 1000,
  memoMethod: (_key, _stale, { context }) => dayIn(context.timeZone, context.now),
});

/** Runs a use case in one transaction, then its announcements and follow-up steps. */
export async function attempt<Scope extends Premises, Result>(
  services: Services,
  scope: Scope,
  work: (ctx: Scope & Moment) => Promise<Result>,
) {
  const { id: businessId, timeZone } = scope.business;
  const effects: (() => void)[] = [];
  const result = await transactIn(services.engine, businessId, (tx) => {
    const instant = services.clock.now();
    const now = instant.toISOString();
    return work({
      ...scope,
      ...tx,
      now,
      today: days.memo(timeZone + now.slice(0, 16), { context: { timeZone, now: instant } }),
      announce(event, audience = {}) {
        effects.push(() => services.events.publish({ businessId, event, audience }));
      },
      afterCommit(effect) {
        const warn = (err: unknown) => services.log.warn({ err }, 'A follow-up step failed');
        effects.push(() => void effect(services).catch(warn));
      },
    });
  });
  for (const effect of effects) effect();
  return result;
}

const MAX_TRIES = 3;

/**
 * Runs a use case in one transaction. One that loses a race runs again, so that its own checks
 * see the winner's rows and refuse in their own words.
 */
export async function perform<Scope extends Premises, Result>(
  services: Services,
  scope: Scope,
  work: (ctx: Scope & Moment) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt(services, scope, work);
    } catch (error) {
      const state = sqlState(error);
      if (tries === MAX_TRIES || (state !== DEADLOCK && state !== UNIQUE_VIOLATION)) throw error;
    }
  }
}
