import { isFinished, type ReviewStatus } from '@erp/core/rules/review-access';
import type { ReviewSummary } from '@erp/core/schemas/reviews';
import type { PillProps, RowProps } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { dotted } from '@/i18n/format';
import { reviewsText } from '@/i18n/reviews';
import { periodLabel } from '@/services/reviews/wording';

const { t } = reviewsText;

const statusTones: Record<ReviewStatus, Tone> = {
  draft: 'warning',
  submitted: 'brand',
  shared: 'brand',
  acknowledged: 'good',
  skipped: 'neutral',
};

export function reviewPill(
  { status, own, disagreed, dueDate }: ReviewSummary,
  today: string,
): PillProps {
  if (disagreed) return { label: t('disagreed'), tone: 'bad' };
  if (own && status === 'draft') return { label: t('inProgress') };
  if (own && status === 'shared') return { label: t('toRead'), tone: 'warning' };
  if (status === 'draft' && dueDate && dueDate < today) return { label: t('overdue'), tone: 'bad' };
  return { label: t(`status.${status}`), tone: statusTones[status] };
}

/** A review as a row: under the person's name, or under its period in one person's list. */
export function useReviewRow(headedBy: 'person' | 'period') {
  const format = useFormat();
  return (review: ReviewSummary): RowProps => {
    const period = periodLabel(format, review.period);
    return {
      title: headedBy === 'person' ? review.employeeName : period,
      subtitle: dotted(headedBy === 'person' && period, review.reviewerName),
      value: isFinished(review) ? review.weightedScore : null,
      pill: reviewPill(review, format.today()),
      href: `/reviews/${review.id}`,
    };
  };
}
