import { connectionOf, type Connection, type Db } from './connection';
import type { Engine } from './engines/engine';
import type { Stage } from './stage';

export interface Transaction {
  businessId: string;
  db: Db;
  stage: Stage;
  /**
   * Takes named locks within the business, the shared one first, and holds them until the
   * transaction ends. Later queries wait for them, so there is nothing to await.
   */
  lock: (names: string | readonly string[], options?: { sharing: string }) => void;
}

async function withConnection<Result>(
  engine: Engine,
  work: (connection: Connection) => Promise<Result>,
) {
  const client = await engine.pool.connect();
  try {
    return await work(connectionOf(client));
  } finally {
    client.release();
  }
}

function inTransaction<Result>(
  engine: Engine,
  businessId: string | null,
  work: (connection: Connection) => Promise<Result>,
) {
  return withConnection(engine, async (connection) => {
    try {
      connection.begin(businessId);
      const result = await work(connection);
      await connection.commit();
      return result;
    } catch (error) {
      // A rollback fails only on a dead connection, which the pool then drops.
      await connection.rollBack().catch(() => undefined);
      throw error;
    }
  });
}

/** A single statement on the tables that belong to no business. */
export const queryGlobal = <Result>(engine: Engine, work: (db: Db) => Promise<Result>) =>
  withConnection(engine, ({ db }) => work(db));

/** A transaction on the tables that belong to no business. */
export const transactGlobal = <Result>(engine: Engine, work: (db: Db) => Promise<Result>) =>
  inTransaction(engine, null, ({ db }) => work(db));

/** A transaction in which row security shows one business's rows alone. */
export const transactIn = <Result>(
  engine: Engine,
  businessId: string,
  work: (tx: Transaction) => Promise<Result>,
) =>
  inTransaction(engine, businessId, (connection) =>
    work({
      businessId,
      db: connection.db,
      stage: connection.stage,
      lock(names, options) {
        const ordered = [...(options ? [options.sharing] : []), ...[names].flat().sort()];
        const calls = ordered.map((_, index) => {
          const kind = options && index === 0 ? '_shared' : '';
          return `pg_advisory_xact_lock${kind}(hashtextextended($${index + 1}, 0))`;
        });
        connection.send({
          name: `lock_${options ? 'sharing_' : ''}${calls.length}`,
          text: `select ${calls.join(', ')}`,
          values: ordered.map((name) => `${businessId} ${name}`),
        });
      },
    }),
  );
