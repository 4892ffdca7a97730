import type pg from 'pg';

export interface StoredTable {
  /** Quoted where SQL needs it. */
  name: string;
  /** Whether each row belongs to a business. */
  scoped: boolean;
  /** The columns that an insert may name, as SQL. */
  columns: string;
  holdsFiles: boolean;
}

/** The tables as the database itself lists them, whichever release made it. */
export async function storedTables(client: pg.ClientBase | pg.Pool) {
  const { rows } = await client.query<StoredTable>(`
    select quote_ident(relname) as name, bool_or(attname = 'business_id') as scoped,
      string_agg(quote_ident(attname), ', ') filter (where attgenerated = '') as columns,
      bool_or(atttypid = 'bytea'::regtype) as "holdsFiles"
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped
    where relnamespace = 'public'::regnamespace and relkind = 'r'
    group by relname order by relname`);
  return rows;
}
