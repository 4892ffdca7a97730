import { seesSales } from '@erp/core/permissions';
import { JoinedCards } from '@/components/auth/JoinedCards';
import { Screen } from '@/components/layout';
import { Figure, Figures } from '@/components/ui';
import { Slot } from '@/contexts/slots';
import { useCan, useFormat, useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { dashboardText } from '@/i18n/dashboard';
import { dotted } from '@/i18n/format';
import { roleLabel } from '@/i18n/roles';
import { BranchPicker } from './BranchPicker';
import { NextStep } from './NextStep';
import { Tiles } from './Tiles';
import { useDashboard } from './useDashboard';

export function Dashboard() {
  const t = useText(dashboardText);
  const format = useFormat();
  const can = useCan();
  const { business, member } = useMembership();
  const { data, refetch } = useDashboard();
  const today = data?.todaySales;

  return (
    <Screen
      title={business.name}
      subtitle={dotted(member.name, roleLabel(member.roleName))}
      onRefresh={refetch}
    >
      <JoinedCards />
      <BranchPicker />
      {data?.nextStep && <NextStep step={data.nextStep} />}
      <Figures>
        {can(seesSales) && (
          <Figure
            label={t('todaySales')}
            icon="trending-up"
            value={today && format.money(today.total)}
            note={today && t('saleCount', { count: today.count })}
            href="/sales"
          />
        )}
        <Slot name="dashboardFigures" />
      </Figures>
      <Slot name="dashboardCards" />
      <Tiles />
    </Screen>
  );
}
