import { ordersApi } from '@erp/core/api/orders';
import { shiftDay } from '@erp/core/calendar';
import { dec } from '@erp/core/money';
import type { Order } from '@erp/core/schemas/orders';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { DetailScreen, LongRows } from '@/components/layout';
import { standingPath } from '@/components/outlook/wording';
import { confirm } from '@/components/overlays';
import { Button, Facts, IconButton, Section, Summary } from '@/components/ui';
import { useApiQuery, useBranches, useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { ordersText } from '@/i18n/orders';
import { write } from '@/services/api';
import { currentFormat } from '@/services/current-format';
import { ShareOrder } from './ShareOrder';
import { orderPill } from './wording';

function place({ id, expectedDate, leadTimeDays }: Order) {
  const { t } = ordersText;
  const today = currentFormat().today();
  return promptForm(ordersApi.place, {
    title: t('place'),
    text: t('placeHelp'),
    params: { id },
    initial: { expectedDate: expectedDate ?? shiftDay(today, leadTimeDays) },
    fields: [
      { name: 'expectedDate', type: 'date', label: t('expectedDate'), min: today, optional: false },
    ],
  });
}

async function close(id: string) {
  const { t } = ordersText;
  const question = { title: t('closeTitle'), text: t('closeHelp'), confirmLabel: t('close') };
  if (await confirm({ ...question, danger: true }))
    await write(ordersApi.close, { params: { id } });
}

export function OrderDetail({ id }: { id: string }) {
  const t = useText(ordersText);
  const common = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const mayChange = useCan()(ordersApi.update);
  const isOpen = ({ status }: Order) => mayChange && (status === 'draft' || status === 'ordered');

  const nextStep = (order: Order) =>
    order.status === 'draft' ? (
      <Button label={t('place')} icon="truck-outline" onPress={() => place(order)} />
    ) : (
      <Button
        label={t('receive')}
        icon="package-down"
        onPress={() => router.push(`/orders/${id}/receive`)}
      />
    );
  const edit = (
    <IconButton
      icon="pencil-outline"
      label={common('edit')}
      onPress={() => router.push(`/orders/${id}/edit`)}
    />
  );

  return (
    <DetailScreen
      title={t('order')}
      query={useApiQuery(ordersApi.get, { params: { id } })}
      actions={(order) => isOpen(order) && edit}
      footer={(order) => isOpen(order) && nextStep(order)}
    >
      {(order) => (
        <>
          <Summary
            title={order.supplier ?? t('noSupplier')}
            subtitle={t('numbered', order)}
            pill={orderPill(order)}
            value={order.value && format.money(order.value)}
            valueLabel={t('value')}
          />
          <ShareOrder order={order} />
          <Section title={t('items')}>
            <LongRows
              records={order.lines}
              row={(line) => ({
                title: line.name,
                subtitle: dotted(line.sku, !dec(line.packSize).eq(1) && t('packsOf', line)),
                value: format.quantity(line.qty),
                note: dec(line.receivedQty).gt(0) ? t('arrived', line) : line.unit,
                href: standingPath({ itemId: line.itemId, branchId: order.branchId }),
              })}
            />
          </Section>
          <Facts
            facts={[
              { label: t('deliverTo'), value: nameOf(order.branchId) },
              {
                label: t('expectedDate'),
                value: order.expectedDate && format.day(order.expectedDate),
              },
              { label: t('startedBy'), value: order.byName },
              { label: common('date'), value: format.dayOf(order.at) },
              { label: common('note'), value: order.note },
            ]}
          />
          {isOpen(order) && (
            <Button kind="danger" small label={t('close')} onPress={() => close(id)} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
