import { workOrdersApi } from '@erp/core/api/production';
import { dec, greatest } from '@erp/core/money';
import { canBecome } from '@erp/core/rules/work-orders';
import type { WorkOrderDetail as Order } from '@erp/core/schemas/production';
import { promptForm } from '@/components/form';
import { DetailScreen, LongRows, useRouteId } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions, Facts, Section, Summary, type RowProps } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { productionText } from '@/i18n/production';
import { write } from '@/services/api';
import { sizeAndCostFields } from './NewWorkOrder';
import { workOrderRow } from './work-order-row';

function OrderActions({ order }: { order: Order }) {
  const t = useText(productionText);
  const common = useText(commonText);
  const params = { id: order.id };
  const unfinished = canBecome(order.status, 'cancelled');

  async function finish(step: 'complete' | 'cancel') {
    const sure = await confirm({
      title: t(`${step}.title`),
      text: t(`${step}.help`, order),
      confirmLabel: t(`${step}.confirm`),
      danger: step === 'cancel',
    });
    if (sure) await write(workOrdersApi[step], { params });
  }
  const edit = () =>
    promptForm(workOrdersApi.update, {
      title: t('workOrder'),
      params,
      initial: order,
      fields: [...sizeAndCostFields()],
    });

  return (
    <Actions
      actions={[
        canBecome(order.status, 'released') && {
          label: t('release'),
          kind: 'primary',
          onPress: () => write(workOrdersApi.release, { params }),
        },
        canBecome(order.status, 'completed') && {
          label: t('complete'),
          kind: 'primary',
          onPress: () => finish('complete'),
        },
        unfinished && { label: common('edit'), onPress: edit },
        unfinished && { label: t('cancel'), kind: 'danger', onPress: () => finish('cancel') },
      ]}
    />
  );
}

function materialRow(
  { status }: Order,
  { rawItemId, name, unit, needed, available }: Order['materials'][number],
): RowProps {
  const { t } = productionText;
  const row = {
    title: name,
    value: t('measure', { qty: needed, unit }),
    href: `/items/${rawItemId}`,
  } as const;
  if (available === null || !canBecome(status, 'cancelled')) return row;
  const missing = dec(needed).minus(greatest(available, 0));
  return {
    ...row,
    subtitle: t('inStock', { available }),
    pill: missing.gt(0) && { label: t('missing', { missing: missing.toFixed() }), tone: 'bad' },
  };
}

export function WorkOrderDetail() {
  const t = useText(productionText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const query = useApiQuery(workOrdersApi.get, { params: { id: useRouteId() } });

  function costsOf(order: Order) {
    const known =
      order.status === 'completed'
        ? (['materialCost', 'labourCost', 'overheadCost', 'unitCost'] as const)
        : (['labourCost', 'overheadCost'] as const);
    return known.map((cost) => ({
      label: t(cost),
      value: order[cost] && format.money(order[cost]),
      strong: cost === 'unitCost',
    }));
  }

  return (
    <DetailScreen title={t('workOrder')} access={workOrdersApi.get} query={query}>
      {(order) => (
        <>
          <Summary {...workOrderRow(order, nameOf(order.branchId))} />
          <OrderActions order={order} />
          <Facts facts={costsOf(order)} />
          <Section title={t(order.status === 'completed' ? 'consumed' : 'needed')}>
            <LongRows records={order.materials} row={(material) => materialRow(order, material)} />
          </Section>
        </>
      )}
    </DetailScreen>
  );
}
