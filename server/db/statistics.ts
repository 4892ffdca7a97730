import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Engine } from './engines/engine';
import type { BusinessTable } from './tables';

const FIRST_LOOK = 500;
const GROWTH = 4;

function keysOf(table: BusinessTable) {
  const keys = Object.values(getTableColumns(table)).filter((it) => it.getSQLType() === 'uuid');
  return `${getTableName(table)} (${keys.map(({ name }) => `"${toSnakeCase(name)}"`).join()})`;
}

/**
 * Makes the function to call between the steps of a bulk load, with the rows written so far. A
 * planner that still takes the business for a small one reads all of its rows to find a few, in
 * every later step and in every sale.
 */
export function growthWatcher(engine: Engine, tables: BusinessTable[]) {
  let nextLook = FIRST_LOOK;
  return async (rows: number) => {
    if (rows < nextLook) return;
    nextLook = rows * GROWTH;
    await engine.analyze(tables.map(keysOf));
  };
}
