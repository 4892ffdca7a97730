import type { Page, PageQuery } from '@erp/core/schemas/common';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalid } from '../../failure';

interface Select<Row> extends PromiseLike<Row[]> {
  where(condition: SQL | undefined): { orderBy(...keys: SQL[]): { limit(rows: number): unknown } };
}

interface Listing<Row> {
  where: SQL;
  /** The sort keys, each under its name in the row. Together they are unique, and never null. */
  by: { [Field in keyof Row]?: PgColumn | SQL };
  descending?: boolean;
}

export const writeCursor = (position: readonly unknown[]) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

export function readCursor(cursor: string, length: number) {
  try {
    const position = z.array(z.union([z.string(), z.number(), z.boolean()])).length(length);
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid('cursor', 'bad_cursor', 'This cursor is not from this list');
  }
}

/** One page of a select. The cursor is the last row's sort keys, so deep pages cost no more. */
export async function listPage<Row>(
  select: Select<Row>,
  { where, by, descending }: Listing<NoInfer<Row>>,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const fields = Object.keys(by) as (keyof Row)[];
  const keys = fields.flatMap((field): (PgColumn | SQL)[] => (by[field] ? [by[field]] : []));
  const after = cursor
    ? sql`${keys} ${sql.raw(descending ? '<' : '>')} ${readCursor(cursor, keys.length)}`
    : undefined;
  const rows = (await select
    .where(and(where, after))
    .orderBy(...keys.map(descending ? desc : asc))
    .limit(limit + 1)) as Row[];

  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? writeCursor(fields.map((field) => last[field])) : null,
  };
}

export const mapPage = <Row, Shown>(page: Page<Row>, show: (row: Row) => Shown): Page<Shown> => ({
  ...page,
  items: page.items.map(show),
});
