import { plansApi } from '@erp/core/api/review-outcomes';
import { shiftDay } from '@erp/core/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { FormScreen, useApiForm, type CustomControl } from '@/components/form';
import { askGoalTerms, type GoalTerms } from '@/components/performance/goal-forms';
import { Button, Column, IconButton, Inline, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { performanceText } from '@/i18n/performance';
import { outcomesText } from '@/i18n/review-outcomes';
import { DateInput } from '@/platform/DateInput';
import { measureValue } from '@/services/reviews/wording';

const DAYS_BETWEEN_CHECK_INS = 14;

function GoalsField({ value: goals, onChange, errorAt }: CustomControl<GoalTerms[]>) {
  const t = useText(performanceText);
  const common = useText(commonText);
  const format = useFormat();
  const add = () => askGoalTerms().then((goal) => goal && onChange([...goals, goal]));
  return (
    <Column gap="sm">
      {goals.map(({ title, measure = null, target, dueDate }, index) => {
        const fault = errorAt(`${index}.target`) ?? errorAt(`${index}.dueDate`);
        return (
          <Inline key={index}>
            <Column grow gap="none">
              <Text variant="input">{title}</Text>
              <Text tone={fault ? 'bad' : 'muted'}>
                {dotted(measureValue(format, measure, target), format.day(dueDate), fault)}
              </Text>
            </Column>
            <IconButton
              icon="close"
              tone="muted"
              label={common('removeNamed', { name: title })}
              onPress={() => onChange(goals.filter((_, place) => place !== index))}
            />
          </Inline>
        );
      })}
      <Button kind="secondary" small icon="plus" label={t('addGoal')} onPress={add} />
    </Column>
  );
}

function DatesField({ value: dates, onChange }: CustomControl<string[]>) {
  const t = useText(outcomesText);
  const common = useText(commonText);
  const today = useFormat().today();
  const add = () => onChange([...dates, shiftDay(dates.at(-1) || today, DAYS_BETWEEN_CHECK_INS)]);
  return (
    <Column gap="sm">
      {dates.map((date, index) => {
        const name = t('checkIn', { number: index + 1 });
        return (
          <Inline key={index}>
            <Column grow>
              <DateInput
                label={name}
                min={today}
                invalid={!date}
                value={date}
                onChange={(day) =>
                  onChange(dates.map((other, place) => (place === index ? day : other)))
                }
              />
            </Column>
            <IconButton
              icon="close"
              tone="muted"
              label={common('removeNamed', { name })}
              onPress={() => onChange(dates.filter((_, place) => place !== index))}
            />
          </Inline>
        );
      })}
      <Button kind="secondary" small icon="plus" label={t('addCheckIn')} onPress={add} />
    </Column>
  );
}

export function NewPlan() {
  const t = useText(outcomesText);
  const performance = useText(performanceText);
  const today = useFormat().today();
  const { reviewId } = useLocalSearchParams<{ reviewId: string }>();
  const form = useApiForm(plansApi.start, {
    params: { id: reviewId },
    initial: {
      goals: [],
      checkInDates: [1, 2].map((nth) => shiftDay(today, nth * DAYS_BETWEEN_CHECK_INS)),
    },
    onSaved: ({ id }) => router.replace(`/reviews/plans/${id}`),
    fields: [
      { name: 'summary', type: 'multiline', label: t('summary'), hint: t('planHint') },
      {
        name: 'goals',
        type: 'custom',
        label: performance('goals'),
        render: (control: CustomControl<GoalTerms[]>) => <GoalsField {...control} />,
      },
      {
        name: 'checkInDates',
        type: 'custom',
        label: t('checkIns'),
        render: (control: CustomControl<string[]>) => <DatesField {...control} />,
      },
    ],
  });
  return <FormScreen title={t('plan')} form={form} submitLabel={t('startPlan')} />;
}
