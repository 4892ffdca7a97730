import { stockApi } from '@erp/core/api/stock';
import type { Transfer } from '@erp/core/schemas/stock';
import { BranchSwitch, DetailScreen, ListScreen, LongRows } from '@/components/layout';
import { Facts, Section, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { stockText } from '@/i18n/stock';
import { titleOf } from './documents';

function useRouteOf() {
  const t = useText(stockText);
  const { nameOf } = useBranches();
  return (transfer: Transfer) =>
    t('route', { from: nameOf(transfer.fromBranchId), to: nameOf(transfer.toBranchId) });
}

export function TransferDetail({ id }: { id: string }) {
  const t = useText(stockText);
  const common = useText(commonText);
  const format = useFormat();
  const routeOf = useRouteOf();
  return (
    <DetailScreen title={t('transfer')} query={useApiQuery(stockApi.transfer, { params: { id } })}>
      {(transfer) => (
        <>
          <Summary
            title={routeOf(transfer)}
            subtitle={format.instant(transfer.at)}
            valueLabel={t('value')}
            value={transfer.value && format.money(transfer.value)}
          />
          <Facts
            facts={[
              { label: t('by'), value: transfer.byName },
              { label: common('note'), value: transfer.note },
            ]}
          />
          <Section title={t('items')}>
            <LongRows
              records={transfer.lines}
              row={(line) => ({ title: line.name, value: format.quantity(line.qty) })}
            />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}

export function TransferList() {
  const t = useText(stockText);
  const format = useFormat();
  const routeOf = useRouteOf();
  return (
    <ListScreen
      title={t('transfers')}
      endpoint={stockApi.transfers}
      request={{ query: { branchId: useBranches().selectedId } }}
      header={<BranchSwitch />}
      row={(transfer) => ({
        title: titleOf(transfer),
        subtitle: dotted(routeOf(transfer), format.dayOf(transfer.at)),
        href: `/stock/transfers/${transfer.id}`,
      })}
      create={{ label: t('transferStock'), href: '/stock/transfer', access: stockApi.sendTransfer }}
      empty={{ icon: 'swap-horizontal', title: t('noTransfers') }}
      pane={({ id }) => <TransferDetail id={id} />}
    />
  );
}
