import type { ImportProgress, ImportReport } from '@erp/core/schemas/imports';
import { integer, json, text, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

/** How far each recent import has come, so that any server can tell the device that started it. */
export const imports = businessTable(
  'imports',
  {
    id: uuid().notNull(),
    status: text().$type<ImportProgress['status']>().notNull(),
    done: integer().notNull().default(0),
    total: integer().notNull().default(0),
    report: json().$type<ImportReport>(),
    changedAt: instant().notNull(),
    by: uuid().notNull(),
  },
  (t) => [keyOf(t, t.id)],
);
