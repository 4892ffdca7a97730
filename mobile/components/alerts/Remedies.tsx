import { alertsApi } from '@erp/core/api/alerts';
import { ordersApi } from '@erp/core/api/orders';
import { stockApi } from '@erp/core/api/stock';
import { dec, divide } from '@erp/core/money';
import { movesStock } from '@erp/core/permissions';
import type { Standing } from '@erp/core/schemas/outlook';
import { router } from 'expo-router';
import {
  Button,
  Row,
  Rows,
  Section,
  toast,
  type ButtonProps,
  type RowProps,
} from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';
import { ordersText } from '@/i18n/orders';
import { write } from '@/services/api';

type Remedy = RowProps & { action?: ButtonProps };
type Branches = ReturnType<typeof useBranches>;

const { t } = alertsText;
const sentences = (...parts: (string | false)[]) => parts.filter(Boolean).join(' ');

function fromBranch(standing: Standing, { mine, nameOf }: Branches): Remedy | undefined {
  const { transfer, request, alertId, itemId, branchId } = standing;
  const source = request ?? transfer;
  if (!source) return undefined;
  const { fromBranchId, qty } = source;
  const row = {
    icon: 'swap-horizontal',
    title: t('transferFrom', { branch: nameOf(fromBranchId) }),
  } as const;
  if (request)
    return { ...row, subtitle: t('asked', request), href: `/stock/requests/${request.id}` };

  const subtitle = sentences(
    t('transferLeaves', source),
    !transfer?.resolves && t('transferFallsShort'),
  );
  const offer = alertId && { params: { id: alertId }, body: { fromBranchId, qty } };
  if (!mine.some(({ id }) => id === fromBranchId)) {
    if (!offer) return undefined;
    const ask = () => write(alertsApi.request, offer);
    return { ...row, subtitle, action: { label: t('ask', source), onPress: ask } };
  }

  async function send() {
    const body = { fromBranchId, toBranchId: branchId, lines: [{ itemId, qty }] };
    await (offer ? write(alertsApi.transfer, offer) : write(stockApi.sendTransfer, { body }));
    toast.success(t('transferred'));
  }
  return { ...row, subtitle, action: { label: t('transfer', source), onPress: send } };
}

function fromSupplier(standing: Standing): Remedy | undefined {
  const { itemId, branchId, supplier, packSize, onOrder, orderQty: qty } = standing;
  if (dec(qty).eq(0) || standing.orders.some(({ placed }) => !placed)) return undefined;

  async function order() {
    const { id } = await write(ordersApi.addItem, { body: { itemId, branchId, qty } });
    router.push(`/orders/${id}`);
  }
  return {
    icon: 'cart-outline',
    title: t(supplier ? 'orderFrom' : 'orderFromAnyone', standing),
    subtitle: sentences(
      !dec(packSize).eq(1) &&
        t('inPacks', { packSize, count: divide(qty, packSize, 0).toNumber() }),
      t('fillsUpTo', standing),
      dec(onOrder).gt(0) && t('besidesOrdered', standing),
    ),
    action: { label: t('order', { qty }), onPress: order },
  };
}

const underWay = ({ orders, runsOutOn, qty }: Standing) =>
  orders.map((order): Remedy => {
    const { placed, expectedDate } = order;
    const tooLate = dec(qty).gt(0) && !!runsOutOn && !!expectedDate && runsOutOn < expectedDate;
    return {
      icon: placed ? 'truck-outline' : 'clipboard-text-outline',
      iconTone: tooLate ? 'warning' : undefined,
      title: ordersText.t('numbered', order),
      subtitle: sentences(t(placed ? 'onOrder' : 'onDraft', order), tooLate && t('runsOutFirst')),
      href: `/orders/${order.id}`,
    };
  });

/** What is already on its way, and then the ways to get more, the quickest first. */
export function Remedies({ standing }: { standing: Standing }) {
  const title = useText(alertsText)('remedies');
  const branches = useBranches();
  const remedies = [
    ...underWay(standing),
    fromBranch(standing, branches),
    fromSupplier(standing),
  ].filter((remedy) => remedy !== undefined);
  if (remedies.length === 0) return null;
  const noneToSpare =
    branches.open.length > 1 && standing.alertId && !standing.transfer && !standing.request;
  return (
    <Section title={title} hint={noneToSpare ? t('noneToSpare') : undefined}>
      <Rows>
        {remedies.map(({ action, ...row }, index) => (
          <Row key={`${row.icon} ${row.title}`} {...row}>
            {action && (
              <Button
                small
                kind={index === 0 ? 'primary' : 'secondary'}
                access={movesStock}
                {...action}
              />
            )}
          </Row>
        ))}
      </Rows>
    </Section>
  );
}
