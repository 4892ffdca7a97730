import { dec } from '@erp/core/money';
import { seesDebts, seesProfit, seesReports } from '@erp/core/permissions';
import { Figure } from '@/components/ui';
import { useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { customersText } from '@/i18n/customers';
import { reportsText } from '@/i18n/reports';
import { useDashboard } from '../dashboard/useDashboard';

export function OverdueFigure() {
  const t = useText(customersText);
  const format = useFormat();
  const overdue = useDashboard().data?.overdueDebts;
  if (!useCan()(seesDebts)) return null;
  return (
    <Figure
      label={t('overdueDebts')}
      icon="calendar-alert"
      tone={overdue?.count ? 'bad' : undefined}
      value={overdue && format.money(overdue.total)}
      note={overdue && t('debtCount', { count: overdue.count })}
      href="/customers?show=overdue"
    />
  );
}

export function ProfitFigure() {
  const t = useText(reportsText);
  const format = useFormat();
  const can = useCan();
  const { income, profit } = useDashboard().data?.monthProfit ?? {};
  if (!can(seesReports) || !can(seesProfit)) return null;
  return (
    <Figure
      label={t('monthProfit')}
      icon="chart-line"
      tone={profit && dec(profit).lt(0) ? 'bad' : undefined}
      value={profit && format.money(profit)}
      note={income && t('onIncome', { income })}
      href="/reports"
    />
  );
}
