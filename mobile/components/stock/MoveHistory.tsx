import { workOrdersApi } from '@erp/core/api/production';
import { reconciliationsApi } from '@erp/core/api/reconciliations';
import { returnsApi } from '@erp/core/api/returns';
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

const documents = {
  sale: ['/sales', salesApi.get],
  return: ['/returns', returnsApi.get],
  receive: ['/stock/receipts', stockApi.receipt],
  transfer: ['/stock/transfers', stockApi.transfer],
  adjust: ['/reconciliations', reconciliationsApi.get],
  consume: ['/workorders', workOrdersApi.get],
  produce: ['/workorders', workOrdersApi.get],
} as const;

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

  function row(move: StockMove): RowProps {
    const [path, access] = documents[move.type];
    const known = wordedReasons.find((reason) => reason === move.reason);
    return {
      title: t(`move.${kindOf(move)}`),
      subtitle: `${dotted(nameOf(move.branchId), move.byName, known ? countsText.t(`reason.${known}`) : move.reason)}\n${format.instant(move.at)}`,
      value: format.signed(move.qty),
      valueTone: dec(move.qty).gt(0) ? 'good' : undefined,
      note: t('after', { qty: move.qtyAfter }),
      href: can(access) ? `${path}/${move.refId}` : undefined,
    };
  }

  return (
    <Section title={t('history')}>
      <PagedRows query={moves} row={row} emptyText={t('noMoves')} />
    </Section>
  );
}
