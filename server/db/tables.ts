import { is } from 'drizzle-orm';
import { PgTable, type PgColumn } from 'drizzle-orm/pg-core';
import * as schema from './schema';

export type BusinessTable = PgTable & { businessId: PgColumn };

const allTables = Object.values<unknown>(schema).filter((value) => is(value, PgTable));

export const businessTables = allTables.filter(
  (table): table is BusinessTable => 'businessId' in table,
);
