import { watchesStock } from '@erp/core/permissions';
import { useDashboard } from '@/components/dashboard/useDashboard';
import { Figure } from '@/components/ui';
import { useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { alertsText } from '@/i18n/alerts';

export function LowStockFigure() {
  const t = useText(alertsText);
  const format = useFormat();
  const low = useDashboard().data?.lowStock;
  if (!useCan()(watchesStock)) return null;
  return (
    <Figure
      label={t('lowStock')}
      icon="package-variant-remove"
      tone={low?.count ? 'warning' : undefined}
      value={low && format.quantity(low.count)}
      note={low && t(low.out > 0 ? 'outCount' : 'noneOut', low)}
      href="/alerts"
    />
  );
}
