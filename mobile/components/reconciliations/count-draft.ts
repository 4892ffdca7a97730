import { dec, ZERO } from '@erp/core/money';
import { adjustmentOf } from '@erp/core/rules/counts';
import { quantityOrZero, unitCost } from '@erp/core/schemas/common';
import type { CountReason, CountSheetRow, NewCountLine } from '@erp/core/schemas/reconciliations';

/** A line as it is typed, with the item as it was shown when counting it began. */
export interface TypedCount {
  item: CountSheetRow;
  countedAt: string;
  stale: boolean;
  counted: string;
  reason?: CountReason;
  cost?: string;
}

export interface CountDraft {
  /** Kept with the lines, so that posting again after a lost reply or a restart posts once. */
  id: string;
  lines: Record<string, TypedCount>;
}

/** A blank is not a zero: the item has not been counted. */
export const isCounted = (line?: TypedCount): line is TypedCount => Boolean(line?.counted.trim());

/** What a typed line comes to, and what it still lacks. `ready` is the line to post. */
export function readCount({ item, counted, reason, countedAt, stale, ...typed }: TypedCount) {
  const { data: countedQty, error: qtyError } = quantityOrZero.safeParse(counted);
  const figures = { systemQty: item.qty, countedQty: countedQty ?? item.qty };
  const difference = adjustmentOf(figures);
  const differs = !difference.eq(ZERO);

  const asksCost = differs && item.cost !== undefined && dec(item.cost).eq(ZERO);
  const firstCost = asksCost && typed.cost?.trim() ? unitCost.safeParse(typed.cost) : undefined;
  const lacksReason = differs && !reason;
  const lacksCost = asksCost && !firstCost?.success;

  const line: NewCountLine = {
    ...figures,
    itemId: item.id,
    reason: differs ? reason : undefined,
    cost: firstCost?.data,
    countedAt,
    stale,
  };
  return {
    ...figures,
    cost: firstCost?.data ?? item.cost ?? '0',
    difference,
    differs,
    asksCost,
    lacksReason,
    lacksCost,
    qtyIssue: qtyError?.issues[0],
    costIssue: firstCost?.error?.issues[0],
    ready: qtyError || lacksReason || lacksCost ? undefined : line,
  };
}

/** The server's time now: that of the sheet's latest page, plus what has passed since it came. */
export function serverTime(sheet: { data?: CountSheetRow[]; dataUpdatedAt: number }) {
  const readAt = sheet.dataUpdatedAt && sheet.data?.at(-1)?.readAt;
  const ahead = readAt ? Date.parse(readAt) - sheet.dataUpdatedAt : 0;
  return new Date(Date.now() + ahead).toISOString();
}
