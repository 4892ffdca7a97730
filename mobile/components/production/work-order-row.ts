import type { WorkOrder } from '@erp/core/schemas/production';
import type { RowProps } from '@/components/ui';
import { dotted } from '@/i18n/format';
import { productionText } from '@/i18n/production';

const { t } = productionText;
const tones = {
  draft: 'neutral',
  released: 'warning',
  completed: 'good',
  cancelled: 'bad',
} as const;

export const workOrderRow = (order: WorkOrder, branchName: string) =>
  ({
    title: order.name,
    subtitle: dotted(t('numbered', order), branchName),
    value: t('measure', order),
    pill: { label: t(`status.${order.status}`), tone: tones[order.status] },
    href: `/workorders/${order.id}`,
  }) satisfies RowProps;
