import { awardsApi } from '@erp/core/api/review-outcomes';
import { awardKinds } from '@erp/core/schemas/review-outcomes';
import type { Review } from '@erp/core/schemas/reviews';
import { router } from 'expo-router';
import { promptForm } from '@/components/form';
import { Actions, Row, Rows, Section } from '@/components/ui';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { outcomesText } from '@/i18n/review-outcomes';
import { useAwardRow } from './useAwardRow';

function propose({ id }: Review) {
  const { t } = outcomesText;
  return promptForm(awardsApi.propose, {
    title: t('propose'),
    text: t('proposeHelp'),
    submitLabel: t('submit'),
    params: { id },
    initial: { kind: 'raise', _statedAs: 'asAmount' },
    fields: ({ kind, _statedAs }) => [
      {
        name: 'kind',
        type: 'choice',
        label: t('kind'),
        options: awardKinds.map((value) => ({ value, label: t(value) })),
      },
      {
        name: '_statedAs',
        type: 'choice',
        label: t('statedAs'),
        options: (['asAmount', 'asPercent'] as const).map((value) => ({ value, label: t(value) })),
      },
      _statedAs === 'asAmount'
        ? {
            name: 'amount',
            type: 'decimal',
            label: t(`${kind ?? 'raise'}.amount`),
            optional: false,
          }
        : { name: 'percent', type: 'decimal', label: t('percent'), optional: false },
      { name: 'month', type: 'month', label: t(`${kind ?? 'raise'}.month`) },
      { name: 'note', label: commonText.t('note') },
    ],
  });
}

export function Outcomes({ review }: { review: Review }) {
  const t = useText(outcomesText);
  const awardRow = useAwardRow('kind');
  const { awards, planId, steps } = review;
  if (awards.length === 0 && !planId && !steps.includes('proposeAward')) return null;
  return (
    <Section title={t('title')}>
      <Rows>
        {awards.map((award) => (
          <Row key={award.id} {...awardRow(award)} />
        ))}
        {!!planId && <Row icon="stairs-up" title={t('plan')} href={`/reviews/plans/${planId}`} />}
      </Rows>
      <Actions
        actions={[
          steps.includes('proposeAward') && { label: t('propose'), onPress: () => propose(review) },
          steps.includes('startPlan') &&
            !planId && {
              label: t('plan'),
              onPress: () => router.push(`/reviews/plans/new?reviewId=${review.id}`),
            },
        ]}
      />
    </Section>
  );
}
