import { goalsApi } from '@erp/core/api/performance';
import type { Goal } from '@erp/core/schemas/performance';
import { PagedRows } from '@/components/layout';
import { Inline, Progress, Text, type RowProps } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';
import { measureValue } from '@/services/reviews/wording';
import { editGoal, isCeiling } from './goal-forms';

const statusTones: Record<Goal['status'], Tone> = {
  open: 'brand',
  on_track: 'good',
  reached: 'good',
  missed: 'bad',
  dropped: 'neutral',
};

export function useGoalRow(own: boolean) {
  const t = useText(performanceText);
  const format = useFormat();
  return (goal: Goal): RowProps => {
    const { title, measure, current, status, dueDate } = goal;
    const tone = statusTones[status];
    const running = status !== 'dropped' && dueDate >= format.today();
    const figures = {
      current: current === null ? '–' : measureValue(format, measure, current),
      target: measureValue(format, measure, goal.target),
    };
    return {
      title,
      subtitle: measure && t(`measure.${measure}`),
      pill: { label: t(`goal.${status}`), tone },
      onPress: !own || (running && !measure) ? () => editGoal(goal, own) : undefined,
      children: (
        <>
          <Progress label={title} value={goal.percent} tone={tone} />
          <Inline spread wrap>
            <Text variant="label" numeric>
              {t(isCeiling(measure) ? 'ofCeiling' : 'ofTarget', figures)}
            </Text>
            <Text variant="caption" tone="muted">{`${t('by')} ${format.day(dueDate)}`}</Text>
          </Inline>
        </>
      ),
    };
  };
}

export function Goals({ employeeId, own }: { employeeId: string; own: boolean }) {
  const t = useText(performanceText);
  const goals = usePagedQuery(goalsApi.list, { query: { employeeId } });
  return <PagedRows query={goals} row={useGoalRow(own)} emptyText={t('noGoals')} />;
}
