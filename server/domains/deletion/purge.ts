import { daysUntilPurge } from '@erp/core/rules/deletion';
import { and, eq, isNotNull, notExists, sql } from 'drizzle-orm';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';
import { businesses, sessions, userBusinesses, users } from '../../db/schema';
import { businessTables, type BusinessTable } from '../../db/tables';
import { queryGlobal, transactIn, type Transaction } from '../../db/transaction';
import type { Services } from '../../services';
import { anyOf, own } from '../shared/rows';

const STEP_MS = 40;
const SMALLEST_STEP = 10;
// A large business takes several rounds. Between them other jobs run, and so does the vacuum.
const ROUND_MS = 30_000;

const refersTo = (child: PgTable, parent: PgTable) =>
  getTableConfig(child).foreignKeys.some((key) => key.reference().foreignTable === parent);

function childrenFirst(tables: BusinessTable[]): BusinessTable[] {
  const parents = tables.filter((table) =>
    tables.some((other) => other !== table && refersTo(other, table)),
  );
  const leaves = tables.filter((table) => !parents.includes(table));
  return leaves.length ? [...leaves, ...childrenFirst(parents)] : parents;
}

/** Shuts everyone out for good, unless the request has just been cancelled. */
async function close(tx: Transaction, requestedAt: string) {
  const { db, businessId } = tx;
  const { rowCount } = await db
    .update(businesses)
    .set({ purging: true })
    .where(and(eq(businesses.id, businessId), eq(businesses.deletionRequestedAt, requestedAt)));
  if (!rowCount) return false;

  await db.delete(sessions).where(eq(sessions.currentBusinessId, businessId));
  const staff = await db
    .delete(userBusinesses)
    .where(eq(userBusinesses.memberOf, businessId))
    .returning();
  const staffIds = staff.map(({ userId }) => userId);
  const otherBusinesses = db
    .select()
    .from(userBusinesses)
    .where(eq(userBusinesses.userId, users.id));
  await db.delete(users).where(and(anyOf(users.id, staffIds), notExists(otherBusinesses)));
  return true;
}

/** Deletes up to `limit` rows, or all of them, and says whether there may be more. */
async function deleteRows(tx: Transaction, table: BusinessTable, limit?: number) {
  tx.lock('purge');
  const some = sql`ctid = any(array(select ctid from ${table} where ${own(tx, table)} limit ${limit}))`;
  const { rowCount } = await tx.db.delete(table).where(own(tx, table, limit ? some : undefined));
  return rowCount === limit;
}

async function erase({ engine }: Services, businessId: string, deadline: number) {
  const tables = childrenFirst(businessTables);
  for (const table of tables) {
    // Rows that refer to each other have to go together.
    let limit = refersTo(table, table) ? undefined : SMALLEST_STEP;
    let started = performance.now();
    while (await transactIn(engine, businessId, (tx) => deleteRows(tx, table, limit))) {
      const took = performance.now() - started;
      limit &&= Math.max(SMALLEST_STEP, Math.round(limit * Math.min(2, STEP_MS / took)));
      started += took;
      if (started > deadline) return;
    }
  }
  // Whatever a call in progress wrote meanwhile goes with the business's own row.
  await transactIn(engine, businessId, async (tx) => {
    for (const table of tables) await deleteRows(tx, table);
    await tx.db.delete(businesses).where(eq(businesses.id, businessId));
  });
}

export async function purgeDueBusinesses(services: Services) {
  const { engine, clock, events, log } = services;
  const deadline = performance.now() + ROUND_MS;
  const marked = await queryGlobal(engine, (db) =>
    db.select().from(businesses).where(isNotNull(businesses.deletionRequestedAt)),
  );
  for (const { id: businessId, deletionRequestedAt: requestedAt } of marked) {
    if (!requestedAt || daysUntilPurge(requestedAt, clock.now()) > 0) continue;
    if (!(await transactIn(engine, businessId, (tx) => close(tx, requestedAt)))) continue;
    log.info({ businessId }, 'Purging a deleted business');
    events.publish({ businessId, event: { topic: 'access' }, audience: {} });
    await erase(services, businessId, deadline);
  }
}
