import { customType, uuid } from 'drizzle-orm/pg-core';
import { businessTable, instant, keyOf } from '../columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Photos live in the database, so that backups, purges and several servers need nothing more. */
export const media = businessTable(
  'media',
  { id: uuid().notNull(), bytes: bytea().notNull(), at: instant().notNull() },
  (t) => [keyOf(t, t.id)],
);
