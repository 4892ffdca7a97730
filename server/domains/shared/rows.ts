import { searchWords } from '@erp/core/rules/typed-text';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';
import { members } from '../../db/schema';
import type { BusinessTable } from '../../db/tables';
import type { Transaction } from '../../db/transaction';
import { notFound } from '../../failure';

type RecordTable = BusinessTable & { id: PgColumn };

/** An id for a row that the server makes. They sort in the order in which they were made. */
export const newId = (): string => v7();

/** The condition of every query and join: the business, then whatever else must hold. */
export const own = (
  tx: Transaction,
  table: { businessId: PgColumn },
  ...conditions: (SQL | undefined)[]
) => sql`${and(eq(table.businessId, tx.businessId), ...conditions)}`;

export const byId = (tx: Transaction, table: RecordTable, id: string) =>
  own(tx, table, eq(table.id, id));

/** An equality filter that is left out when its value is not given. */
export const ifGiven = (column: PgColumn, value: unknown) =>
  value === undefined ? undefined : eq(column, value);

/** Like `inArray`, but one parameter however long the list. */
export const anyOf = (column: SQLWrapper, values: readonly unknown[]) =>
  sql`${column} = any(${sql.param(values)})`;

/** Matches rows whose column, stored through `foldForSearch`, holds every word of the query. */
export const matching = (column: SQLWrapper, query = '') =>
  and(...searchWords(query).map((word) => sql`strpos(${column}, ${word}) > 0`));

/** A plain search in any case, for text that is not stored folded. */
export const containing = (text: SQLWrapper, query?: string) =>
  query ? sql`strpos(lower(${text}), lower(${query})) > 0` : undefined;

/** The row with this id, or a 404 that names `what`. With `lock`, no one else changes it meanwhile. */
export async function findRow<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  id: string,
  what: string,
  { lock, field }: { lock?: boolean; field?: string } = {},
): Promise<Table['$inferSelect']> {
  const query = tx.db
    .select()
    .from(table as PgTable)
    .where(byId(tx, table, id));
  const [row] = await (lock ? query.for('no key update') : query);
  if (!row) throw notFound(what, field);
  return row;
}

export async function hasRow(
  tx: Transaction,
  table: BusinessTable,
  ...conditions: (SQL | undefined)[]
) {
  const rows = await tx.db
    .select({ found: sql`1` })
    .from(table)
    .where(own(tx, table, ...conditions))
    .limit(1);
  return rows.length > 0;
}

/** The one row of an aggregate or of a write that cannot miss. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}

/** A sum that is 0, not null, over no rows. */
export const total = (value: SQLWrapper) => sql<string>`coalesce(sum(${value}), 0)`;

/** A column for the name of the member whose user id stands in `userId`. */
export const nameOfUser = (tx: Transaction, userId: PgColumn) =>
  sql<
    string | null
  >`(select name from ${members} where ${own(tx, members, eq(members.userId, userId))})`;

export const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

export const indexBy = <Row, Field extends keyof Row>(rows: readonly Row[], field: Field) =>
  new Map(rows.map((row) => [row[field], row]));

export function groupBy<Row, Key>(rows: Iterable<Row>, keyOf: (row: Row) => Key) {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
