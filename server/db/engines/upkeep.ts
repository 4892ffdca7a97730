import fs from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';

// Autovacuum's own thresholds.
const TABLES_DUE = `
  select relid::regclass::text as name,
    n_dead_tup > 50 + 0.2 * reltuples or n_ins_since_vacuum > 1000 + 0.2 * reltuples as vacuum,
    n_mod_since_analyze > 50 + 0.1 * reltuples as analyze
  from pg_stat_user_tables join pg_class on pg_class.oid = relid`;

const RECENT_MS = 120_000;

/** Syncs lately written tables in the background, which leaves a checkpoint little to wait for. */
export async function flushTables(cluster: string) {
  const folder = join(cluster, 'base');
  for (const name of await fs.readdir(folder, { recursive: true })) {
    const entry = await fs.stat(join(folder, name)).catch(() => undefined);
    if (!entry?.isFile() || entry.mtimeMs < Date.now() - RECENT_MS) continue;
    const file = await fs.open(join(folder, name), 'r+');
    await file.sync().finally(() => file.close());
  }
}

/** Does the work of PostgreSQL's background processes, freeing the connection between steps. */
export async function runUpkeep(pool: pg.Pool) {
  await pool.query('select pg_stat_force_next_flush()');
  const tables = await pool.query<{ name: string; vacuum: boolean; analyze: boolean }>(TABLES_DUE);
  for (const table of tables.rows) {
    if (table.vacuum) await pool.query(`vacuum ${table.name}`);
    if (table.analyze) await pool.query(`analyze ${table.name}`);
  }
  await pool.query('checkpoint');
}
