import type pg from 'pg';

/** A migrated database whose pooled connections cannot bypass row security. */
export interface Engine {
  kind: 'embedded' | 'postgres';
  pool: pg.Pool;
  /** Hears other servers. `onGap` follows a lost connection, when messages may have been missed. */
  listen(channel: string, onMessage: (payload: string) => void, onGap: () => void): Promise<void>;
  /** Upkeep that the database does not do by itself. To be called about once a minute. */
  maintain(): Promise<void>;
  /** Renews the planner's statistics now. A target is `table (column, ...)`. */
  analyze(targets: string[]): Promise<void>;
  close(): Promise<void>;
}
