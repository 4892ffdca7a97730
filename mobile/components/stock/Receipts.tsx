import { stockApi } from '@erp/core/api/stock';
import { dec } from '@erp/core/money';
import type { StockReceipt } from '@erp/core/schemas/stock';
import { promptForm } from '@/components/form';
import { BranchSwitch, DetailScreen, ListScreen, LongRows } from '@/components/layout';
import { Actions, Facts, Section, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { stockText } from '@/i18n/stock';
import { reversalPill, standingLines, titleOf } from './documents';

function reverse(receipt: StockReceipt) {
  const { t } = stockText;
  const lines = standingLines(receipt).map(({ id, name, qty, reversedQty }) => ({
    _item: { id, name },
    lineId: id,
    qty: dec(qty).minus(reversedQty).toFixed(),
  }));
  return promptForm(stockApi.reverseReceipt, {
    title: t('reverseTitle'),
    text: t('reverseHelp'),
    params: { id: receipt.id },
    initial: { lines },
    fields: [
      { name: 'lines', type: 'lines', label: '', itemKey: 'lineId', closed: true },
      { name: 'reason', label: commonText.t('reason') },
    ],
    submitLabel: t('reverse'),
    danger: true,
  });
}

export function ReceiptDetail({ id }: { id: string }) {
  const t = useText(stockText);
  const common = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();
  return (
    <DetailScreen title={t('receipt')} query={useApiQuery(stockApi.receipt, { params: { id } })}>
      {(receipt) => (
        <>
          <Summary
            title={nameOf(receipt.branchId)}
            subtitle={format.instant(receipt.at)}
            pill={reversalPill(receipt)}
            valueLabel={t('value')}
            value={receipt.value && format.money(receipt.value)}
          />
          <Actions
            actions={[
              standingLines(receipt).length > 0 && {
                label: t('reverse'),
                icon: 'undo',
                access: stockApi.reverseReceipt,
                onPress: () => reverse(receipt),
              },
            ]}
          />
          <Facts
            facts={[
              { label: t('paidFrom'), value: t(`funds.${receipt.paidFrom}`) },
              !!receipt.tax &&
                dec(receipt.tax).gt(0) && { label: t('taxPaid'), value: format.money(receipt.tax) },
              { label: t('by'), value: receipt.byName },
              { label: common('note'), value: receipt.note },
            ]}
          />
          <Section title={t('items')}>
            <LongRows
              records={receipt.lines}
              row={(line) => ({
                title: line.name,
                subtitle: line.cost && t('each', line),
                value: format.quantity(line.qty),
                pill: dec(line.reversedQty).gt(0) && {
                  label: t('reversedQty', { qty: line.reversedQty }),
                  tone: 'warning',
                },
              })}
            />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}

export function ReceiptList() {
  const t = useText(stockText);
  const format = useFormat();
  const { selectedId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('receipts')}
      endpoint={stockApi.receipts}
      request={{ query: { branchId: selectedId } }}
      header={<BranchSwitch />}
      row={(receipt) => ({
        title: titleOf(receipt),
        subtitle: dotted(nameOf(receipt.branchId), format.dayOf(receipt.at)),
        value: receipt.value && format.money(receipt.value),
        pill: reversalPill(receipt),
        href: `/stock/receipts/${receipt.id}`,
      })}
      create={{ label: t('receiveStock'), href: '/stock/receive', access: stockApi.receive }}
      empty={{ icon: 'package-down', title: t('noReceipts') }}
      pane={({ id }) => <ReceiptDetail id={id} />}
    />
  );
}
