import { ordersApi } from '@erp/core/api/orders';
import { dec } from '@erp/core/money';
import type { Order } from '@erp/core/schemas/orders';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { Text } from '@/components/ui';
import { useApiQuery, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { ordersText } from '@/i18n/orders';
import { stockText } from '@/i18n/stock';

const funds = ['suppliers', 'cash', 'bank'] as const;

function Delivery({ order }: { order: Order }) {
  const t = useText(ordersText);
  const stock = useText(stockText);
  const quantity = { name: 'qty', label: useText(commonText)('quantity') };
  const seesCosts = useCan()('cost.view');
  const lines = order.lines.flatMap(({ itemId, name, cost, qty, receivedQty }) => {
    const left = dec(qty).minus(receivedQty);
    return left.gt(0) ? { _item: { id: itemId, name }, itemId, cost, qty: left.toFixed() } : [];
  });

  const form = useApiForm(ordersApi.receive, {
    params: { id: order.id },
    initial: { paidFrom: 'suppliers', lines },
    fields: [
      {
        name: 'lines',
        type: 'lines',
        label: '',
        section: t('whatArrived'),
        closed: true,
        optional: false,
        columns: seesCosts ? [quantity, { name: 'cost', label: stock('unitCost') }] : [quantity],
      },
      {
        name: 'paidFrom',
        type: 'choice',
        label: stock('paidFrom'),
        section: stock('payment'),
        optional: false,
        options: funds.map((value) => ({ value, label: stock(`funds.${value}`) })),
      },
      { name: 'tax', type: 'decimal', label: stock('taxPaid') },
    ],
    savedText: stock('received'),
  });
  return (
    <FormScreen
      title={t('receiveTitle')}
      subtitle={order.supplier ?? undefined}
      form={form}
      submitLabel={t('receive')}
      header={<Text tone="muted">{t('receiveHelp')}</Text>}
    />
  );
}

export function ReceiveOrder({ id }: { id: string }) {
  const t = useText(ordersText);
  return (
    <LoadedScreen title={t('receiveTitle')} query={useApiQuery(ordersApi.get, { params: { id } })}>
      {(order) => <Delivery order={order} />}
    </LoadedScreen>
  );
}
