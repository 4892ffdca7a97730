import { ordersApi } from '@erp/core/api/orders';
import { orderStatuses } from '@erp/core/schemas/orders';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { OrderDetail } from './OrderDetail';
import { orderPill } from './wording';

export function OrderList() {
  const t = useText(ordersText);
  const format = useFormat();
  const { selectedId: branchId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('title')}
      endpoint={ordersApi.list}
      request={{ query: { branchId } }}
      filters={[
        { label: commonText.t('all') },
        ...orderStatuses.map((status) => ({ label: t(`status.${status}`), query: { status } })),
      ]}
      header={<BranchSwitch />}
      row={(order) => ({
        title: order.supplier ?? t('noSupplier'),
        subtitle: dotted(
          t('numbered', order),
          t('itemCount', { count: order.lineCount }),
          !branchId && nameOf(order.branchId),
        ),
        note:
          order.status === 'ordered' && order.expectedDate
            ? t('due', { date: format.shortDay(order.expectedDate) })
            : null,
        pill: orderPill(order),
        href: `/orders/${order.id}`,
      })}
      create={{ label: t('newOrder'), href: '/orders/new', access: ordersApi.create }}
      empty={{ icon: 'truck-outline', title: t('none'), text: t('noneHelp') }}
      pane={(order) => <OrderDetail id={order.id} />}
    />
  );
}
