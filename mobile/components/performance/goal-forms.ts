import { goalsApi } from '@erp/core/api/performance';
import { shiftDay } from '@erp/core/calendar';
import { measureKinds, measures, type Measure } from '@erp/core/rules/review-facts';
import { goalTerms, type Goal } from '@erp/core/schemas/performance';
import type { z } from 'zod';
import { promptForm, promptValues, type Field } from '@/components/form';
import { performanceText } from '@/i18n/performance';
import { currentFormat } from '@/services/current-format';

export type GoalTerms = z.output<typeof goalTerms>;

const { t } = performanceText;
const USUAL_DAYS = 30;

export const isCeiling = (measure?: Measure | null) =>
  !!measure && measureKinds[measure].better === 'lower';

function targetFields(measure?: Measure | null): Field<'target' | 'startDate' | 'dueDate'>[] {
  const unit = measure && measureKinds[measure].unit === 'percent' ? ' %' : '';
  return [
    { name: 'target', type: 'decimal', label: t(isCeiling(measure) ? 'ceiling' : 'target') + unit },
    { name: 'startDate', type: 'date', label: t('from'), half: true, optional: false },
    { name: 'dueDate', type: 'date', label: t('by'), half: true },
  ];
}

function newGoalForm() {
  const today = currentFormat().today();
  const options = measures.map((value) => ({ value, label: t(`measure.${value}`) }));
  return {
    title: t('addGoal'),
    initial: { startDate: today, dueDate: shiftDay(today, USUAL_DAYS) },
    fields: ({ measure }: { measure?: Measure | null }): Field<keyof GoalTerms>[] => [
      { name: 'title', label: t('goal') },
      {
        name: 'measure',
        type: 'choice',
        label: t('measuredBy'),
        placeholder: t('byHand'),
        options,
      },
      ...targetFields(measure),
    ],
  };
}

export const addGoal = (employeeId: string) =>
  promptForm(goalsApi.create, { ...newGoalForm(), fixed: { employeeId } });

export const askGoalTerms = () => promptValues(goalTerms, newGoalForm());

/** For one's own goal, only its progress. */
export function editGoal(goal: Goal, own: boolean) {
  const terms: Field<'title' | 'dropped' | 'target' | 'startDate' | 'dueDate'>[] = [
    { name: 'title', label: t('goal') },
    ...targetFields(goal.measure),
    { name: 'dropped', type: 'switch', label: t('dropped') },
  ];
  return promptForm(goalsApi.update, {
    title: goal.title,
    params: { id: goal.id },
    initial: { ...goal, dropped: goal.status === 'dropped' },
    fields: [
      !goal.measure && { name: 'current', type: 'decimal', label: t('progress') },
      ...(own ? [] : terms),
    ],
  });
}
