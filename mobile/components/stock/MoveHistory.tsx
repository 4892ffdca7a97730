import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { salesApi } from '@erp/core/api/sales';
import { stockApi } from '@erp/core/api/stock';
import { dec } from '@erp/core/money';
import { countReasons, EXPLAINED_BY_SALE } from '@erp/core/schemas/reconciliations';
import type { StockMove } from '@erp/core/schemas/stock';
import { PagedRows } from '@/components/layout';
import { Section, type RowProps } from '@/components/ui';
import { useBranches, useCan, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { countsText } from '@/i18n/reconciliations';
import { stockText } from '@/i18n/stock';

const wordedReasons = [...countReasons, EXPLAINED_BY_SALE] as const;

function kindOf({ type, qty }: StockMove) {
  if (type === 'receive' && dec(qty).lt(0)) return 'reversal';
  return type === 'transfer' && dec(qty).lt(0) ? 'sent' : type;
}

export function MoveHistory({ itemId }: { itemId: string }) {
  const t = useText(stockText);
  const format = useFormat();
  const can = useCan();
  const { nameOf } = useBranches();
  const moves = usePagedQuery(stockApi.moves, { query: { itemId, limit: 20 } });

  function documentOf({ type, refId }: StockMove) {
    if (type === 'receive') return `/stock/receipts/${refId}`;
    if (type === 'transfer') return `/stock/transfers/${refId}`;
    if (type === 'adjust' && can(reconciliationsApi.get)) return `/reconciliations/${refId}`;
    if (type === 'sale' && can(salesApi.get)) return `/sales/${refId}`;
  }

  function row(move: StockMove): RowProps {
    const known = wordedReasons.find((reason) => reason === move.reason);
    return {
      title: t(`move.${kindOf(move)}`),
      subtitle: `${dotted(nameOf(move.branchId), move.byName, known ? countsText.t(`reason.${known}`) : move.reason)}\n${format.instant(move.at)}`,
      value: format.signed(move.qty),
      valueTone: dec(move.qty).gt(0) ? 'good' : undefined,
      note: t('after', { qty: move.qtyAfter }),
      href: documentOf(move),
    };
  }

  return (
    <Section title={t('history')}>
      <PagedRows query={moves} row={row} emptyText={t('noMoves')} />
    </Section>
  );
}
