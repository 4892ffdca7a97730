import { sql, type BuildExtraConfigColumns } from 'drizzle-orm';
import {
  customType,
  foreignKey,
  pgPolicy,
  pgTable,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type PgColumnBuilderBase,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

/** An instant, held in code as ISO 8601 text so that a row can go out as it is. */
export const instant = customType<{ data: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (value) => new Date(String(value)).toISOString(),
});

export const currentBusiness = sql`nullif(current_setting('app.business_id', true), '')::uuid`;

const businessColumn = () => ({ businessId: uuid().notNull() });

/** A table whose rows belong to one business, and which row security hides from every other. */
export function businessTable<
  Name extends string,
  Columns extends Record<string, PgColumnBuilderBase>,
>(
  name: Name,
  columns: Columns,
  constraints: (
    table: BuildExtraConfigColumns<Name, ReturnType<typeof businessColumn> & Columns, 'pg'>,
  ) => PgTableExtraConfigValue[],
) {
  return pgTable(name, { ...businessColumn(), ...columns }, (table) => [
    ...constraints(table),
    pgPolicy('own_business', { using: sql`business_id = ${currentBusiness}` }),
  ]);
}

interface Owned {
  businessId: AnyPgColumn;
}

/** A primary key that begins with the business. */
export const keyOf = (table: Owned, ...columns: AnyPgColumn[]) =>
  primaryKey({ columns: [table.businessId, ...columns] });

/** A foreign key that cannot point into another business. */
export const link = (table: Owned, column: AnyPgColumn, parent: Owned & { id: AnyPgColumn }) =>
  foreignKey({
    columns: [table.businessId, column],
    foreignColumns: [parent.businessId, parent.id],
  });
