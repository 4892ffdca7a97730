import { DONE } from '@erp/core/schemas/common';
import type { ExceptionQuery } from '@erp/core/schemas/sales';
import { getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { saleExceptions } from '../../db/schema';
import { inBranches, requireBranch } from '../shared/access';
import { money } from '../shared/amounts';
import type { Context } from '../shared/context';
import { listPage } from '../shared/paging';
import { findRow, nameOfUser, newId, own } from '../shared/rows';
import type { Departure } from './departures';

interface Occasion {
  saleId: string;
  saleNumber: number | null;
  branchId: string;
  at: string;
  by: string;
}

export function recordExceptions(
  ctx: Context,
  occasion: Occasion,
  departures: readonly Departure[],
) {
  ctx.stage.insert(
    saleExceptions,
    departures.map(({ kind, item, qty, value }) => ({
      ...occasion,
      id: newId(),
      kind,
      itemId: item?.id,
      itemName: item?.name,
      qty,
      value: money(ctx, value),
    })),
  );
}

export function listExceptions(ctx: Context, query: ExceptionQuery) {
  const bySeen =
    query.seen === undefined ? undefined : (query.seen ? isNotNull : isNull)(saleExceptions.seenAt);
  return listPage(
    ctx.db
      .select({ ...getTableColumns(saleExceptions), byName: nameOfUser(ctx, saleExceptions.by) })
      .from(saleExceptions),
    {
      where: own(
        ctx,
        saleExceptions,
        inBranches(ctx, saleExceptions.branchId, query.branchId),
        bySeen,
      ),
      by: { id: saleExceptions.id },
      descending: true,
    },
    query,
  );
}

export async function markExceptionSeen(ctx: Context, id: string) {
  const exception = await findRow(ctx, saleExceptions, id, 'Exception');
  requireBranch(ctx, exception.branchId);
  ctx.stage.upsert(saleExceptions, [{ ...exception, seenAt: exception.seenAt ?? ctx.now }]);
  return DONE;
}
