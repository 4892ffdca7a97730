import { ordersApi } from '@erp/core/api/orders';
import type { Order } from '@erp/core/schemas/orders';
import { router } from 'expo-router';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { useSupplierField } from '@/components/outlook/useSupplierField';
import { useStockLines } from '@/components/stock/useStockLines';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { ordersText } from '@/i18n/orders';

export function NewOrder() {
  const t = useText(ordersText);
  const common = useText(commonText);
  const supplierField = useSupplierField();
  const linesIn = useStockLines();
  const form = useApiForm(ordersApi.create, {
    fields: ({ branchId, supplier }) => [
      { name: 'branchId', type: 'branch', label: t('deliverTo') },
      supplierField(supplier),
      { name: 'note', label: common('note') },
      linesIn(branchId),
    ],
    onSaved: ({ id }) => router.replace(`/orders/${id}`),
  });
  return <FormScreen title={t('newOrder')} form={form} />;
}

function OrderChanges({ order }: { order: Order }) {
  const t = useText(ordersText);
  const common = useText(commonText);
  const supplierField = useSupplierField();
  const linesIn = useStockLines();
  const form = useApiForm(ordersApi.update, {
    params: { id: order.id },
    initial: {
      ...order,
      lines: order.lines.map(({ itemId, name, qty }) => ({
        _item: { id: itemId, name },
        itemId,
        qty,
      })),
    },
    fields: ({ supplier }) => [
      supplierField(supplier),
      order.status === 'ordered' && {
        name: 'expectedDate',
        type: 'date',
        label: t('expectedDate'),
      },
      { name: 'note', label: common('note') },
      linesIn(),
    ],
  });
  return <FormScreen title={t('editOrder')} form={form} />;
}

export function EditOrder({ id }: { id: string }) {
  const t = useText(ordersText);
  return (
    <LoadedScreen title={t('editOrder')} query={useApiQuery(ordersApi.get, { params: { id } })}>
      {(order) => <OrderChanges order={order} />}
    </LoadedScreen>
  );
}
