import { greatest, least, sum, ZERO, type Decimal } from '@erp/core/money';
import { unexplainedLoss } from '@erp/core/rules/counts';
import { EXPLAINED_BY_SALE } from '@erp/core/schemas/reconciliations';
import { sql } from 'drizzle-orm';
import { refused } from '../../failure';
import { someNames } from '../notifications/notify';
import type { Context } from '../shared/context';
import { groupBy, indexBy } from '../shared/rows';
import { qtyIn, type HeldStock } from '../stock/hold';

interface Line {
  itemId: string;
  name: string;
  systemQty: string;
  countedQty: string;
  countedAt: string;
  stale?: boolean;
}

type EarlierMove = { itemId: string; qty: string; queued: boolean; counted: boolean };

/** How far back a level's moves are searched for the figure that the counter was shown. */
const MOST_UNSEEN_MOVES = 500;

const asRows = (lines: readonly Line[]) => sql`unnest(
  ${sql.param(lines.map((line) => line.itemId))}::uuid[],
  ${sql.param(lines.map((line) => line.countedAt))}::timestamptz[]) as line(item_id, counted_at)`;

const ofLine = (ctx: Context, branchId: string) =>
  sql`business_id = ${ctx.businessId} and item_id = line.item_id and branch_id = ${branchId}`;

async function readSinceCounted(ctx: Context, branchId: string, lines: readonly Line[]) {
  const { rows } = await ctx.db.execute<{ itemId: string; moved: string; recounted: boolean }>(sql`
    select line.item_id as "itemId",
      (select coalesce(sum(qty), 0) from stock_moves
        where ${ofLine(ctx, branchId)} and at > line.counted_at) as moved,
      exists (select from count_lines
        where ${ofLine(ctx, branchId)} and posted_at > line.counted_at) as recounted
    from ${asRows(lines)}`);
  return indexBy(rows, 'itemId');
}

/** The moves dated before each line was counted, the one that arrived last first. */
async function readEarlierMoves(ctx: Context, branchId: string, lines: readonly Line[]) {
  const { rows } = await ctx.db.execute<EarlierMove>(sql`
    select line.item_id as "itemId", move.qty,
      move.type = 'adjust' and not move.explains as counted,
      move.explains or move.type = 'sale' and exists (select from sales
        where business_id = ${ctx.businessId} and id = move.ref_id and at = queued_at offset 0) as queued
    from ${asRows(lines)}, lateral (
      select id, qty, type, ref_id, type = 'adjust' and reason is not distinct from ${EXPLAINED_BY_SALE} as explains
      from stock_moves where ${ofLine(ctx, branchId)} and at <= line.counted_at
      order by id desc limit ${MOST_UNSEEN_MOVES}
    ) move
    order by move.id desc`);
  return groupBy(rows, (row) => row.itemId);
}

/** The latest moves that add up to the gap: before they arrived, the level was as shown. */
function movesBehind(gap: Decimal, latestFirst: readonly EarlierMove[] = []) {
  let left = gap;
  const last = latestFirst.findIndex((move) => (left = left.minus(move.qty)).eq(ZERO));
  return latestFirst.slice(0, last + 1);
}

/**
 * Looks at what was booked after each line's `systemQty` was shown. Another count refuses the line,
 * and queued sales made before it was counted explain that much of its loss.
 */
export async function allowForUnseen<Counted extends Line>(
  ctx: Context,
  stock: HeldStock,
  branchId: string,
  lines: readonly Counted[],
) {
  const since = await readSinceCounted(ctx, branchId, lines);
  const gapOf = ({ itemId, systemQty }: Line) =>
    qtyIn(stock.item(itemId), branchId)
      .minus(since.get(itemId)?.moved ?? ZERO)
      .minus(systemQty);
  const stale = lines.filter((line) => !gapOf(line).eq(ZERO));
  const earlier = await readEarlierMoves(ctx, branchId, stale);
  const unseenBy = (line: Line) => movesBehind(gapOf(line), earlier.get(line.itemId));

  const overtaken = lines.filter(
    (line) => since.get(line.itemId)?.recounted || unseenBy(line).some((move) => move.counted),
  );
  if (overtaken[0]) {
    const names = someNames(overtaken.map(({ name }) => name));
    throw refused('count_overtaken', `Another count has been posted since: count ${names} again`, {
      field: `lines.${lines.indexOf(overtaken[0])}.countedQty`,
      details: { names, itemIds: overtaken.map(({ itemId }) => itemId) },
    });
  }

  return lines.map((line) => {
    const unseen = unseenBy(line);
    const moved = (queued: boolean) =>
      sum(unseen.filter((move) => move.queued === queued).map(({ qty }) => qty));
    const systemQty = line.stale ? moved(false).plus(line.systemQty).toFixed() : line.systemQty;
    const sold = greatest(ZERO, moved(true).neg());
    const explained = least(sold, unexplainedLoss({ ...line, systemQty }));
    return { ...line, systemQty, explainedQty: explained.toFixed() };
  });
}
