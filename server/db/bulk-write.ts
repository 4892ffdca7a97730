import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, PgDialect } from 'drizzle-orm/pg-core';
import type { BusinessTable } from './tables';

export interface BulkWrite {
  table: BusinessTable;
  mode: 'insert' | 'upsert' | 'add';
}

const list = (parts: string[]) => sql.raw(parts.join(', '));
const stored = (field: string) => `"${toSnakeCase(field)}"`;

/** The fields that identify a row within its business. */
export function keyFields(table: BusinessTable): string[] {
  const { primaryKeys, uniqueConstraints } = getTableConfig(table);
  const columns = (primaryKeys[0] ?? uniqueConstraints[0])?.columns ?? [];
  return columns.slice(1).map((column) => column.name);
}

function writeFromJson({ table, mode }: BulkWrite, parameter: number): SQL {
  const columns = Object.values(getTableColumns(table)).filter(({ name }) => name !== 'businessId');
  const fields = columns.map((column) => column.name);
  const key = keyFields(table);
  const values = fields.filter((field) => !key.includes(field));
  const isSummed = (field: string) => mode === 'add' && values.includes(field);

  const statement = sql`insert into ${table} as kept (business_id, ${list(fields.map(stored))})
    select $1::uuid, ${list(fields.map((field) => (isSummed(field) ? `sum("${field}")` : `"${field}"`)))}
    from json_to_recordset(${sql.raw(`$${parameter}`)}::json)
    as given(${list(columns.map((column) => `"${column.name}" ${column.getSQLType()}`))})`;

  if (mode === 'add') {
    // In key order, so that two transactions lock shared rows the same way round.
    const byKey = list(key.map((field) => `"${field}"`));
    statement.append(sql` group by ${byKey} order by ${byKey}`);
  }
  if (mode !== 'insert') {
    const assign = (name: string) =>
      `${name} = excluded.${name}${mode === 'add' ? ` + kept.${name}` : ''}`;
    statement.append(sql` on conflict (business_id, ${list(key.map(stored))})
      do update set ${list(values.map(stored).map(assign))}`);
  }
  // Citus refuses INSERT … SELECT under row security without a RETURNING.
  return statement.append(sql` returning 1`);
}

/** One statement for several writes. It takes the business's id, then each write's rows as JSON. */
export function bulkWriteSql(writes: readonly BulkWrite[]): string {
  const parts = writes.map(
    (write, index) =>
      sql`${sql.identifier(`write_${index}`)} as (${writeFromJson(write, index + 2)})`,
  );
  return new PgDialect().sqlToQuery(sql`with ${sql.join(parts, sql`, `)} select 1`).sql;
}
