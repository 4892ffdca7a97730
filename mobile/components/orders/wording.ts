import type { OrderSummary } from '@erp/core/schemas/orders';
import type { PillProps } from '@/components/ui';
import { ordersText } from '@/i18n/orders';
import { currentFormat } from '@/services/current-format';

const statusTones = {
  draft: 'warning',
  ordered: 'brand',
  received: 'good',
  closed: 'neutral',
} as const;

export const orderPill = ({ status, expectedDate }: OrderSummary): PillProps =>
  status === 'ordered' && expectedDate && expectedDate < currentFormat().today()
    ? { label: ordersText.t('late'), tone: 'bad' }
    : { label: ordersText.t(`status.${status}`), tone: statusTones[status] };
