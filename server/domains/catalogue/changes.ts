import type { ChangesQuery } from '@erp/core/schemas/catalogue';
import { subMinutes } from 'date-fns/subMinutes';
import { gte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { customers, deletedItems, items, stockLevels } from '../../db/schema';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { idsOf, own } from '../shared/rows';

const PAGE_ROWS = 2000;
// A row is stamped when its transaction begins and seen when it commits, so pulls overlap by more
// than a transaction lasts or the servers' clocks differ.
const OVERLAP_MINUTES = 2;

const nextSince = (ctx: Context) => subMinutes(ctx.now, OVERLAP_MINUTES).toISOString();
const pageAt = ({ cursor }: ChangesQuery) => ({ cursor, limit: PAGE_ROWS });
const changed = (
  ctx: Context,
  table: { businessId: PgColumn; changedAt: PgColumn },
  { since }: ChangesQuery,
) => own(ctx, table, since ? gte(table.changedAt, since) : undefined);

export async function changedItems(ctx: Context, query: ChangesQuery) {
  const page = await listPage(
    ctx.db.select().from(items),
    { where: changed(ctx, items, query), by: { id: items.id } },
    pageAt(query),
  );
  const deleted =
    query.since && !query.cursor
      ? await ctx.db
          .select()
          .from(deletedItems)
          .where(own(ctx, deletedItems, gte(deletedItems.at, query.since)))
      : [];
  return { ...page, deletedIds: idsOf(deleted), nextSince: nextSince(ctx) };
}

export async function changedLevels(ctx: Context, query: ChangesQuery) {
  const by = { itemId: stockLevels.itemId, branchId: stockLevels.branchId };
  const page = await listPage(
    ctx.db.select({ ...by, qty: stockLevels.qty, version: stockLevels.version }).from(stockLevels),
    { where: changed(ctx, stockLevels, query), by },
    pageAt(query),
  );
  return { ...page, nextSince: nextSince(ctx) };
}

export async function changedCustomers(ctx: Context, query: ChangesQuery) {
  const page = await listPage(
    ctx.db.select().from(customers),
    { where: changed(ctx, customers, query), by: { id: customers.id } },
    pageAt(query),
  );
  return { ...page, nextSince: nextSince(ctx) };
}
