import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { OperatorError } from '../../operator-error';
import { migrationsFolder } from '../../paths';
import { enforceRowSecurity } from './row-security';

export const MIGRATION_LOCK = `hashtext('cloud-retail-erp migrations')`;

export const knownMigrations = () => readMigrationFiles({ migrationsFolder });

export async function countAppliedMigrations(client: pg.ClientBase) {
  const log = await client.query(
    `select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (!log.rowCount) return 0;
  return (await client.query('select from drizzle.__drizzle_migrations')).rows.length;
}

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(client: pg.Client) {
  await client.query(`set search_path = public; select pg_advisory_lock(${MIGRATION_LOCK})`);
  try {
    if ((await countAppliedMigrations(client)) > knownMigrations().length) {
      throw new OperatorError(
        'This database was written by a newer release of Cloud Retail ERP. Install that release or a later one.',
      );
    }
    await applyMigrations(drizzle(client), { migrationsFolder });
    await enforceRowSecurity(client);
  } finally {
    await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
  }
}
