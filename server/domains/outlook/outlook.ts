import { divide } from '@erp/core/money';
import type { OutlookQuery } from '@erp/core/schemas/outlook';
import { and, sql } from 'drizzle-orm';
import { items, stockLevels } from '../../db/schema';
import { inBranches } from '../shared/access';
import type { Stepper } from '../shared/context';
import { readCursor, writeCursor } from '../shared/paging';
import { anyOf, ifGiven, matching } from '../shared/rows';
import { freshPositions } from './forecasts';
import { isFarFromSuggestion, keyOfPlace, runsOutSoon, withCover } from './positions';
import type { PositionRow } from './positions';
import { itemsAStep, itemSlices } from './slices';

export function inOpenBranches(caller: Stepper, asked?: string) {
  const open = caller.branches.filter(({ archived }) => !archived).map(({ id }) => id);
  return and(inBranches(caller, stockLevels.branchId, asked), anyOf(stockLevels.branchId, open));
}

const askedItems = ({ q, itemId }: OutlookQuery) =>
  and(matching(items.searchText, q), ifGiven(items.id, itemId));

/** Stops as soon as it has more than a page. */
async function byName(caller: Stepper, query: OutlookQuery) {
  const { step } = caller;
  const keys = [items.searchText, items.id, stockLevels.branchId];
  const after = query.cursor ? readCursor(query.cursor, keys.length) : undefined;
  const among = and(inOpenBranches(caller, query.branchId), after && sql`${keys} > ${after}`);
  const having = query.only && isFarFromSuggestion;
  const size = Math.min(itemsAStep(caller, 'read'), having ? Infinity : query.limit + 20);
  const wanted = and(askedItems(query), after && sql`${keys.slice(0, 2)} >= ${after.slice(0, 2)}`);

  const rows: PositionRow[] = [];
  for await (const itemIds of itemSlices(step, size, wanted)) {
    rows.push(...(await freshPositions(step, { itemIds, among, having })).positions);
    if (rows.length > query.limit) break;
  }
  return rows.map((row) => ({ row, position: [row.searchText, row.itemId, row.branchId] }));
}

type Position = readonly unknown[];
const compare = ([cover, place]: Position, [otherCover, otherPlace]: Position) =>
  Number(cover) - Number(otherCover) || String(place).localeCompare(String(otherPlace));

/** Looks at every item, and keeps no more than a page and one. */
async function soonestFirst(caller: Stepper, query: OutlookQuery) {
  const { step } = caller;
  const after = query.cursor ? readCursor(query.cursor, 2) : undefined;
  const among = inOpenBranches(caller, query.branchId);

  let soonest: { row: PositionRow; position: Position }[] = [];
  for await (const itemIds of itemSlices(step, itemsAStep(caller, 'read'), askedItems(query))) {
    const { positions } = await freshPositions(step, { itemIds, among, having: runsOutSoon });
    soonest = positions
      .map((row) => {
        const cover = divide(row.qty, row.dailyDemand ?? 1, 1).toFixed();
        return { row, position: [cover, keyOfPlace(row)] as Position };
      })
      .filter(({ position }) => !after || compare(position, after) > 0)
      .concat(soonest)
      .sort((a, b) => compare(a.position, b.position))
      .slice(0, query.limit + 1);
  }
  return soonest;
}

export async function listOutlook(caller: Stepper, query: OutlookQuery) {
  const found = await (query.only === 'soon' ? soonestFirst : byName)(caller, query);
  const today = await caller.step((ctx) => Promise.resolve(ctx.today));
  const last = found.length > query.limit ? found[query.limit - 1] : undefined;
  return {
    items: found.slice(0, query.limit).map(({ row }) => withCover(today, row)),
    nextCursor: last ? writeCursor(last.position) : null,
  };
}
