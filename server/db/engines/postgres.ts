import type pg from 'pg';
import { OperatorError } from '../../operator-error';
import { connect, createPool, withConnection } from './driver';
import type { Engine } from './engine';
import { keepListening } from './listener';
import { migrate } from './migrate';

const OLDEST_VERSION = 15;
export const APPLICATION_NAME = 'cloud-retail-erp';

const configFor = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: APPLICATION_NAME,
  connectionTimeoutMillis: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
});

/** Connects with all the rights of the login, or says plainly why that cannot be done. */
export async function reachPostgres(url: string) {
  const client = await connect(configFor(url)).catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new OperatorError(`The database in DATABASE_URL cannot be reached: ${reason}.`);
  });
  const { rowCount: recent } = await client.query(
    `select where current_setting('server_version_num')::int >= ${OLDEST_VERSION * 10_000}`,
  );
  if (recent) return client;
  await client.end();
  throw new OperatorError(`DATABASE_URL must name PostgreSQL ${OLDEST_VERSION} or later.`);
}

export async function openPostgres(url: string, poolSize = 10): Promise<Engine> {
  const owner = await reachPostgres(url);
  await migrate(owner).finally(() => owner.end());

  // Idle connections stay open, since each holds its prepared statements.
  const pool = createPool({ ...configFor(url), max: poolSize, idleTimeoutMillis: 0 });
  const listeners: (() => Promise<void>)[] = [];
  return {
    kind: 'postgres',
    pool,
    async listen(channel, onMessage, onGap) {
      listeners.push(await keepListening(configFor(url), channel, onMessage, onGap));
    },
    maintain: async () => {},
    async analyze(targets) {
      // The role of pooled connections may not.
      await withConnection(configFor(url), (owner) =>
        owner.query(`analyze (skip_locked) ${targets.join()}`),
      );
    },
    async close() {
      await Promise.all([...listeners.map((stop) => stop()), pool.end()]);
    },
  };
}
