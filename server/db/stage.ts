import { getTableColumns, getTableName } from 'drizzle-orm';
import type { QueryConfig } from 'pg';
import { bulkWriteSql, keyFields, type BulkWrite } from './bulk-write';
import { rememberEach } from './remember';
import type { BusinessTable } from './tables';

export type RowOf<Table extends BusinessTable> = Omit<Table['$inferSelect'], 'businessId'>;
export type NewRowOf<Table extends BusinessTable> = Omit<Table['$inferInsert'], 'businessId'>;
type Row = Record<string, unknown>;

const statements = new Map<string, { name: string; text: string }>();

const shapeOf = rememberEach((table: BusinessTable) => ({
  key: keyFields(table),
  defaulted: Object.values(getTableColumns(table)).filter((column) => column.hasDefault),
}));

/**
 * Rows waiting to be written. They all go out in one prepared statement, just before the
 * transaction's next query or its commit, so a use case can write many tables in one round trip.
 */
export class Stage {
  #writes = new Map<string, BulkWrite & { rows: Map<unknown, Row> }>();

  insert<Table extends BusinessTable>(table: Table, rows: readonly NewRowOf<Table>[]) {
    this.#hold({ table, mode: 'insert' }, rows);
  }

  /** Inserts whole rows, replacing any with the same key. */
  upsert<Table extends BusinessTable>(table: Table, rows: readonly RowOf<Table>[]) {
    this.#hold({ table, mode: 'upsert' }, rows);
  }

  /** Adds each row's figures to those of the row with the same key. */
  add<Table extends BusinessTable>(table: Table, rows: readonly NewRowOf<Table>[]) {
    this.#hold({ table, mode: 'add' }, rows);
  }

  #hold(write: BulkWrite, rows: readonly Row[]) {
    if (rows.length === 0) return;
    const name = `${write.mode} ${getTableName(write.table)}`;
    const held = this.#writes.get(name) ?? { ...write, rows: new Map<unknown, Row>() };
    this.#writes.set(name, held);

    const { key, defaulted } = shapeOf(write.table);
    for (const given of rows) {
      const row = { ...given };
      for (const column of defaulted) {
        if (row[column.name] === undefined) row[column.name] = column.default;
      }
      const slot = write.mode === 'upsert' ? key.map((field) => row[field]).join() : held.rows.size;
      held.rows.set(slot, row);
    }
  }

  /** Empties the stage into the query that writes it. */
  drain(businessId: string | null): QueryConfig | undefined {
    if (this.#writes.size === 0) return undefined;
    const signature = [...this.#writes.keys()].join();
    const writes = [...this.#writes.values()];
    this.#writes.clear();

    const statement = statements.get(signature) ?? {
      name: `staged_${statements.size}`,
      text: bulkWriteSql(writes),
    };
    statements.set(signature, statement);
    const rows = writes.map((write) => JSON.stringify([...write.rows.values()]));
    return { ...statement, values: [businessId, ...rows] };
  }
}
