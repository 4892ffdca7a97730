import { employeesApi } from '@erp/core/api/employees';
import { performanceApi } from '@erp/core/api/performance';
import { dec } from '@erp/core/money';
import type { TeamMember } from '@erp/core/schemas/performance';
import { BranchSwitch, ListScreen } from '@/components/layout';
import type { RowProps } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { performanceText } from '@/i18n/performance';
import { periodLabel } from '@/services/reviews/wording';
import { PersonScreen } from './PersonScreen';

export function Team() {
  const t = useText(performanceText);
  const format = useFormat();
  const { selectedId, nameOf } = useBranches();

  function row({
    id,
    name,
    jobTitle,
    branchId,
    scores: [latest, before],
    onPlan,
  }: TeamMember): RowProps {
    const change = latest && before && dec(latest.weightedScore).minus(before.weightedScore);
    return {
      title: name,
      subtitle: dotted(jobTitle, !selectedId && nameOf(branchId)),
      value: latest?.weightedScore,
      note: latest
        ? dotted(
            periodLabel(format, latest.period),
            change && !change.eq(0) && format.signed(change),
          )
        : t('unreviewed'),
      pill: onPlan && { label: t('onPlan'), tone: 'warning' },
      href: `/reviews/people/${id}`,
    };
  }

  return (
    <ListScreen
      title={t('team')}
      endpoint={performanceApi.team}
      request={{ query: { branchId: selectedId } }}
      header={<BranchSwitch />}
      row={row}
      create={{ label: t('addEmployee'), href: '/employees/new', access: employeesApi.create }}
      empty={{ icon: 'account-group-outline', title: t('noTeam'), text: t('noTeamHelp') }}
      pane={({ id }) => <PersonScreen id={id} />}
    />
  );
}
