import { ne, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { BusinessTable } from '../../db/tables';
import type { Transaction } from '../../db/transaction';
import { refused } from '../../failure';
import { hasRow } from './rows';

/** Refuses a name that another row of the table has, in any case. */
export async function requireFreeName(
  tx: Transaction,
  table: BusinessTable & { id: PgColumn; name: PgColumn },
  { id, name }: { id: string; name: string },
) {
  if (await hasRow(tx, table, ne(table.id, id), sql`lower(${table.name}) = lower(${name})`)) {
    throw refused('name_taken', 'This name is already in use', { field: 'name' });
  }
}
