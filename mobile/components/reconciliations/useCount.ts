import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { dec } from '@erp/core/money';
import { MAX_LINES, quantityOrZero } from '@erp/core/schemas/common';
import type { CountSheetRow } from '@erp/core/schemas/reconciliations';
import { useState } from 'react';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { countsText } from '@/i18n/reconciliations';
import { CallFailure, call, hasCode } from '@/services/api';
import { isOnline } from '@/services/connection';
import { isCounted, readCount, type TypedCount } from './count-draft';
import { useCountDraft } from './useCountDraft';

/** The server's refusal, by the items whose lines it names. */
function refusalsOf(error: unknown, sent: readonly TypedCount[]): Record<string, string> {
  if (!(error instanceof CallFailure)) return {};
  if (error.code === 'count_overtaken') {
    const itemIds = error.details.itemIds as string[];
    return Object.fromEntries(itemIds.map((id) => [id, countsText.t('overtaken')]));
  }
  const named = Object.keys(error.fields).flatMap((path) => sent[Number(path.split('.')[1])] ?? []);
  return Object.fromEntries(named.map(({ item }) => [item.id, describeError(error)]));
}

/** Counting a branch: typing, scanning and posting. */
export function useCount(branchId: string) {
  const { draft, changeLine, restart } = useCountDraft(branchId);
  const [refusals, setRefusals] = useState<Record<string, string | undefined>>({});
  const counted = Object.values(draft?.lines ?? {}).filter(isCounted);

  /** `now` is the server's time, by which sales and other counts are dated. */
  const change = (
    item: CountSheetRow,
    now: string,
    changes: (line?: TypedCount) => Partial<TypedCount>,
  ) =>
    changeLine(item.id, (line) => {
      if (isCounted(line)) return { ...line, ...changes(line) };
      return { item, countedAt: now, stale: !isOnline(), counted: '', ...changes() };
    });

  async function addScanned(barcode: string) {
    const [item] = (await call(reconciliationsApi.sheet, { query: { branchId, barcode } })).items;
    if (!item) return { text: commonText.t('itemNotFound'), failed: true };
    const line = change(item, item.readAt, (before) => ({
      counted: dec(quantityOrZero.safeParse(before?.counted).data ?? 0)
        .plus(1)
        .toFixed(),
    }));
    return { itemId: item.id, text: `${item.name}: ${line?.counted}` };
  }

  /** Posts as many lines as one count holds. Any others stay, to be posted next. */
  async function post() {
    const sent = counted.slice(0, MAX_LINES);
    try {
      const lines = sent.flatMap((line) => readCount(line).ready ?? []);
      const body = { id: draft?.id ?? '', branchId, lines };
      const posted = await call(reconciliationsApi.create, { body });
      restart((line) => isCounted(line) && !sent.includes(line));
      return { id: posted.id, left: counted.length - sent.length };
    } catch (error) {
      // An earlier try was posted after all. Under a new id, its lines are refused as overtaken.
      if (hasCode(error, 'id_reused')) restart(isCounted);
      setRefusals(refusalsOf(error, sent));
      throw error;
    }
  }

  return {
    draft,
    counted,
    refusals,
    change,
    addScanned,
    post,
    discard: () => restart(() => false),
    /** Edits a line in place: it stays a count of the figure that was shown at the time. */
    correct: (itemId: string, changes: Partial<TypedCount>) =>
      changeLine(itemId, (line) => line && { ...line, ...changes }),
    clear(itemId: string) {
      changeLine(itemId, () => undefined);
      setRefusals({ ...refusals, [itemId]: undefined });
    },
  };
}
