import type pg from 'pg';
import { countAppliedMigrations } from '../db/engines/migrate';
import { storedTables, type StoredTable } from '../db/engines/tables';
import { OperatorError } from '../operator-error';
import { FORMAT, type Entry } from './archive';

async function* rowsOf(client: pg.Client, table: StoredTable, businessId?: string) {
  const filter = businessId ? `where business_id = ${client.escapeLiteral(businessId)}` : '';
  await client.query(
    `declare dump no scroll cursor for select (t.*)::text as row from ${table.name} t ${filter}`,
  );
  for (;;) {
    const { rows } = await client.query<{ row: string }>(
      `fetch ${table.holdsFiles ? 20 : 2000} dump`,
    );
    if (!rows.length) break;
    yield { table: table.name, rows: rows.map(({ row }) => row) };
  }
  await client.query('close dump');
}

/** Everything in the database as of one instant. */
export async function* dump(client: pg.Client): AsyncGenerator<Entry> {
  await client.query(`
    begin isolation level repeatable read read only;
    set local search_path = public; set local datestyle = iso; set local statement_timeout = 0`);
  const migrations = await countAppliedMigrations(client);
  if (!migrations) throw new OperatorError('The database holds nothing to back up.');
  yield { format: FORMAT, migrations };

  const tables = await storedTables(client);
  for (const table of tables) if (!table.scoped) yield* rowsOf(client, table);
  // Row security binds even the database's owner, so it reads a business at a time.
  for (const { id } of (await client.query<{ id: string }>('select id from businesses')).rows) {
    await client.query(`set local app.business_id = ${client.escapeLiteral(id)}`);
    for (const table of tables) if (table.scoped) yield* rowsOf(client, table, id);
  }

  const sequences = await client.query<{ sequence: string; value: string }>(`
    select quote_ident(sequencename) as sequence, last_value::text as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  yield* sequences.rows;
  await client.query('commit');
  yield { end: true };
}
