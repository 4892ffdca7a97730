import type { Cell } from '@erp/core/rules/imports/table';
import { eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { keyFields } from '../../db/bulk-write';
import { employees, reviews, staffNotes } from '../../db/schema';
import { businessTables, type BusinessTable } from '../../db/tables';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { own } from '../shared/rows';
import { figure, tableOf } from './list';

const serversOwn = ['requests', 'job_runs', 'imports', 'media'];
const membersOwn = ['notifications', 'inbox_preferences', 'digests'];

export const archivedTables = businessTables.filter(
  (table) => ![...serversOwn, ...membersOwn].includes(getTableName(table)),
);

/** What others wrote about a person is theirs to share, even where that person is an Owner. */
function notAboutCaller(ctx: Context, table: BusinessTable) {
  const { employeeId, reviewId } = getTableColumns(table);
  const self = sql`(select id from ${employees} where ${own(ctx, employees, eq(employees.userId, ctx.member.userId))})`;
  if (table === reviews || table === staffNotes) return sql`${employeeId} not in ${self}`;
  const ownReviews = sql`(select id from ${reviews} where ${own(ctx, reviews)} and employee_id in ${self})`;
  return reviewId && sql`(${reviewId} in ${ownReviews}) is not true`;
}

function cellOf(column: PgColumn, value: unknown): Cell | null {
  if (typeof value === 'number') return figure(value);
  if (typeof value === 'string') return column.getSQLType() === 'numeric' ? figure(value) : value;
  return value === null ? null : JSON.stringify(value);
}

type Row = Record<string, unknown>;

/** Every column of a table as it is stored, in the order of its key. */
export function wholeTable(table: BusinessTable) {
  const { businessId: _businessId, ...columns } = getTableColumns(table);
  const position = Object.fromEntries(
    keyFields(table).map((field) => {
      const column = columns[field];
      return [`by ${field}`, column?.notNull ? column : sql`coalesce(${column}::text, '')`];
    }),
  );
  return tableOf<Row>(
    (ctx, page) =>
      listPage<Row>(
        ctx.db.select({ ...columns, ...position }).from(table),
        { where: own(ctx, table, notAboutCaller(ctx, table)), by: position },
        page,
      ),
    Object.fromEntries(
      Object.entries(columns).map(([field, column]) => [
        field,
        (row: Row) => cellOf(column, row[field]),
      ]),
    ),
  );
}
