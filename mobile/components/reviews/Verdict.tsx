import type { Review } from '@erp/core/schemas/reviews';
import { Column, Inline, Notice, Summary, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { ratingLabel } from '@/services/reviews/wording';
import { reviewPill } from './useReviewRow';

function WhatNext({ review }: { review: Review }) {
  const t = useText(stepsText);
  const format = useFormat();
  const { employeeName: name, sharedAt, acknowledgedAt } = review;

  if (acknowledgedAt) {
    return (
      <Notice
        tone="neutral"
        icon="lock-outline"
        text={t('locked', { day: format.dayOf(acknowledgedAt) })}
      />
    );
  }
  if (sharedAt) {
    return (
      !review.own && <Notice text={t('waitsForEmployee', { name, day: format.dayOf(sharedAt) })} />
    );
  }
  if (review.own) return <Notice text={t('waitsForReviewer')} />;
  if (review.status === 'skipped') {
    const why = t(review.employeeActive ? 'skippedClosed' : 'skippedLeft');
    return <Notice tone="neutral" text={review.skipReason ?? why} />;
  }
  return (
    <Notice
      icon="eye-off-outline"
      text={t(review.steps.includes('share') ? 'notShared' : 'waitsForHr', { name })}
    />
  );
}

/** Whose review it is, its score, and what it waits for. */
export function Verdict({ review }: { review: Review }) {
  const t = useText(reviewsText);
  const steps = useText(stepsText);
  const format = useFormat();
  const { score, weightedScore, ratedScore, selfScore, reviewerName: name } = review;
  return (
    <Summary
      title={review.employeeName}
      subtitle={name ? t('reviewedBy', { name }) : t('noReviewer')}
      pill={reviewPill(review, format.today())}
    >
      {!!score && (
        <Inline gap="lg" wrap spread style={{ rowGap: 0 }}>
          <Text variant="display" tone="brand" numeric>
            {weightedScore}
            <Text tone="muted">{` ${t('outOf')}`}</Text>
          </Text>
          <Column gap="none">
            <Text variant="label">{ratingLabel(score)}</Text>
            {!!selfScore && (
              <Text variant="caption" tone="muted">{`${t('selfReview')}: ${selfScore}`}</Text>
            )}
            {ratedScore !== weightedScore && (
              <Text variant="caption" tone="muted">
                {steps('adjustedFrom', { score: ratedScore })}
              </Text>
            )}
          </Column>
        </Inline>
      )}
      <WhatNext review={review} />
    </Summary>
  );
}
