import type pg from 'pg';
import { knownMigrations, MIGRATION_LOCK } from '../db/engines/migrate';
import { storedTables } from '../db/engines/tables';
import { OperatorError } from '../operator-error';
import { FORMAT, readArchive, readHeader } from './archive';

/** Drizzle's migrator can neither stop part-way nor join a transaction, so its log is kept here. */
async function rebuildSchema(client: pg.Client, migrations: number) {
  await client.query(`
    drop schema if exists public, drizzle cascade;
    create schema public; create schema drizzle;
    create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)`);
  for (const { sql, hash, folderMillis } of knownMigrations().slice(0, migrations)) {
    for (const statement of sql) await client.query(statement);
    await client.query(
      'insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)',
      [hash, folderMillis],
    );
  }
}

/** Lets rows arrive in any order. Putting the keys back checks them all. */
async function withoutForeignKeys(client: pg.Client, work: () => Promise<void>) {
  const keys = await client.query<{ drop: string; add: string }>(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys.rows) await client.query(key.drop);
  await work();
  await client.query('analyze');
  for (const key of keys.rows) await client.query(key.add);
}

async function insertRows(client: pg.Client, file: string) {
  const tables = await storedTables(client);
  for await (const entry of readArchive(file)) {
    if ('sequence' in entry)
      await client.query('select setval($1, $2)', [entry.sequence, entry.value]);
    if (!('table' in entry)) continue;
    const table = tables.find(({ name }) => name === entry.table);
    if (!table) throw new OperatorError(`${file} holds an unknown table, ${entry.table}.`);
    await client.query(
      `insert into ${table.name} (${table.columns}) overriding system value
       select ${table.columns} from unnest($1::${table.name}[])`,
      [entry.rows],
    );
  }
}

/**
 * Replaces all that the database holds with the backup, in one transaction. The schema is left as
 * it was when the backup was made, for the later migrations to carry forward.
 */
export async function load(client: pg.Client, file: string) {
  const { format, migrations } = await readHeader(file);
  if (format > FORMAT || migrations > knownMigrations().length) {
    throw new OperatorError(
      `${file} was made by a newer release. Install that release or a later one.`,
    );
  }
  await client.query('begin; set local search_path = public; set local statement_timeout = 0');
  await client.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await rebuildSchema(client, migrations);
  await withoutForeignKeys(client, () => insertRows(client, file));
  await client.query('commit');
}
