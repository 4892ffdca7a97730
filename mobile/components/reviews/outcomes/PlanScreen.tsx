import { plansApi } from '@erp/core/api/review-outcomes';
import { planResults, type CheckIn } from '@erp/core/schemas/review-outcomes';
import { promptForm } from '@/components/form';
import { DetailScreen } from '@/components/layout';
import { useGoalRow } from '@/components/performance/Goals';
import { Actions, Button, Row, Rows, Section, Summary, Text, type RowProps } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { performanceText } from '@/i18n/performance';
import { outcomesText } from '@/i18n/review-outcomes';
import { Passage } from '../Passage';

const resultTones = { met: 'good', not_met: 'bad', cancelled: 'neutral' } as const;

export function PlanScreen({ id }: { id: string }) {
  const t = useText(outcomesText);
  const common = useText(commonText);
  const performance = useText(performanceText);
  const format = useFormat();
  const params = { id };
  const query = useApiQuery(plansApi.get, { params });
  const goalRow = useGoalRow(query.data?.own ?? true);
  const inCharge = query.data?.own === false && !query.data.result;

  const record = (date: string) =>
    promptForm(plansApi.checkIn, {
      title: t('recordCheckIn'),
      text: format.day(date),
      params,
      fixed: { date },
      fields: [{ name: 'note', type: 'multiline', label: t('howItWent'), hint: t('planHint') }],
    });
  const end = () =>
    promptForm(plansApi.close, {
      title: t('end'),
      params,
      fields: [
        {
          name: 'result',
          type: 'choice',
          label: t('result'),
          options: planResults.map((value) => ({ value, label: t(`result.${value}`) })),
        },
        { name: 'note', type: 'multiline', label: common('note') },
      ],
    });
  const checkInRow = ({ date, note, heldAt }: CheckIn): RowProps => ({
    icon: heldAt ? 'check' : 'calendar-blank-outline',
    iconTone: heldAt ? 'good' : date <= format.today() ? 'warning' : 'neutral',
    title: format.day(date),
    subtitle: note ?? t('planned'),
    trailing: inCharge && !heldAt && (
      <Button kind="plain" small label={t('record')} onPress={() => record(date)} />
    ),
  });

  return (
    <DetailScreen title={t('plan')} query={query}>
      {({ employeeName, summary, goals, checkIns, result, closingNote }) => (
        <>
          <Summary
            title={employeeName}
            pill={
              result
                ? { label: t(`result.${result}`), tone: resultTones[result] }
                : { label: t('running'), tone: 'brand' }
            }
          >
            <Text variant="input">{summary}</Text>
          </Summary>
          <Passage icon="flag-checkered" title={t('result')} text={closingNote} />
          <Section title={performance('goals')}>
            <Rows>
              {goals.map((goal) => (
                <Row key={goal.id} {...goalRow(goal)} />
              ))}
            </Rows>
          </Section>
          <Section title={t('checkIns')}>
            <Rows>
              {checkIns.map((checkIn) => (
                <Row key={checkIn.date} {...checkInRow(checkIn)} />
              ))}
            </Rows>
          </Section>
          <Actions
            actions={[
              inCharge && { label: t('recordCheckIn'), onPress: () => record(format.today()) },
              inCharge && { label: t('end'), onPress: end },
            ]}
          />
        </>
      )}
    </DetailScreen>
  );
}
