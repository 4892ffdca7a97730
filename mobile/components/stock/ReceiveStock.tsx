import { stockApi } from '@erp/core/api/stock';
import { dec, round, sum } from '@erp/core/money';
import { receiptFunds } from '@erp/core/schemas/stock';
import { FormScreen, useApiForm, type ItemLine, type LineColumn } from '@/components/form';
import { Fact } from '@/components/ui';
import { useBusiness, useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { stockText } from '@/i18n/stock';
import { StartingLines } from './StartingLines';
import { useStockLines } from './useStockLines';

function ReceiptForm({ lines }: { lines: ItemLine[] }) {
  const t = useText(stockText);
  const common = useText(commonText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const seesCosts = useCan()('cost.view');
  const linesIn = useStockLines();
  const quantity = { name: 'qty', label: common('quantity') };
  const cost: LineColumn = { name: 'cost', label: t('unitCost'), initial: (item) => item.cost };

  const form = useApiForm(stockApi.receive, {
    initial: {
      paidFrom: 'suppliers',
      lines: lines.map((line) => ({ ...line, cost: line._item.cost })),
    },
    fields: ({ branchId }) => [
      { name: 'branchId', type: 'branch', label: common('branch') },
      { ...linesIn(branchId), columns: seesCosts ? [quantity, cost] : [quantity] },
      {
        name: 'paidFrom',
        type: 'choice',
        label: t('paidFrom'),
        section: t('payment'),
        optional: false,
        options: receiptFunds.map((value) => ({ value, label: t(`funds.${value}`) })),
      },
      { name: 'tax', type: 'decimal', label: t('taxPaid') },
      { name: 'note', label: common('note') },
    ],
    savedText: t('received'),
  });

  const entered = form.values.lines as unknown as ItemLine[];
  const values = form.parsed?.lines.map((line, index) =>
    dec(line.qty).times(line.cost ?? entered[index]?._item.cost ?? 0),
  );
  const total = values && round(sum(values), decimals).plus(form.parsed?.tax ?? 0);
  return (
    <FormScreen
      title={t('receiveStock')}
      form={form}
      submitLabel={t('receive')}
      footer={
        seesCosts && total && <Fact strong label={common('total')} value={format.money(total)} />
      }
    />
  );
}

export function ReceiveStock() {
  return (
    <StartingLines title={useText(stockText)('receiveStock')}>
      {(lines) => <ReceiptForm lines={lines} />}
    </StartingLines>
  );
}
