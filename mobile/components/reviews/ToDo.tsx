import { awardsApi } from '@erp/core/api/review-outcomes';
import { feedbackApi, reviewsApi } from '@erp/core/api/reviews';
import type { ReviewSummary } from '@erp/core/schemas/reviews';
import { Button, Figure, Row, Rows, Section, type RowProps } from '@/components/ui';
import { useCan, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { outcomesText } from '@/i18n/review-outcomes';
import { reviewsText } from '@/i18n/reviews';
import { periodLabel } from '@/services/reviews/wording';
import { useReviewRow } from './useReviewRow';

const useReviewsToDo = () => usePagedQuery(reviewsApi.list, { query: { toDo: true, limit: 8 } });

/** Everything that waits for the caller, as employee, colleague, reviewer or approver. */
export function useTasks() {
  const t = useText(reviewsText);
  const outcomes = useText(outcomesText);
  const format = useFormat();
  const reviewRow = useReviewRow('person');
  const assigned = useReviewsToDo();
  const mine = usePagedQuery(reviewsApi.mine);
  const asked = usePagedQuery(feedbackApi.mine);
  const proposed = usePagedQuery(
    awardsApi.list,
    { query: { status: 'proposed', limit: 3 } },
    { enabled: useCan()(awardsApi.list) },
  );
  const awards = proposed.data ?? [];

  const when = ({ period, dueDate: due, status }: ReviewSummary) =>
    dotted(periodLabel(format, period), due && status === 'draft' && t('due', { due }));
  const ownTask = (review: ReviewSummary): RowProps => ({
    icon: review.sharedAt ? 'email-open-outline' : 'account-edit-outline',
    title: t(review.sharedAt ? 'readYours' : 'writeSelf'),
    subtitle: when(review),
    href: `/reviews/${review.id}`,
  });
  function reviewerTask(review: ReviewSummary): RowProps {
    const row = reviewRow(review);
    const merelyDue = row.pill && row.pill.tone === 'warning';
    return { ...row, icon: 'star-outline', subtitle: when(review), pill: !merelyDue && row.pill };
  }
  const waitsForMe = ({ status, selfReview, selfSubmittedAt }: ReviewSummary) =>
    status === 'shared' || (status === 'draft' && selfReview && !selfSubmittedAt);

  const tasks: RowProps[] = [
    ...(mine.data ?? []).filter(waitsForMe).map(ownTask),
    ...(asked.data ?? []).map(({ id, employeeName: name, reviewerName }): RowProps => ({
      icon: 'comment-account-outline',
      title: t('feedbackOn', { name }),
      subtitle: reviewerName,
      href: `/reviews/feedback/${id}`,
    })),
    ...(assigned.data ?? []).map(reviewerTask),
  ];
  if (awards.length > 0) {
    const subtitle = format.list([...new Set(awards.map((award) => award.employeeName))]);
    tasks.unshift({
      icon: 'cash-check',
      title: outcomes('toApprove'),
      subtitle,
      href: '/reviews/awards',
    });
  }
  const loading = [assigned, mine, asked, proposed].some((query) => query.isLoading);
  return { tasks, loading, showMore: assigned.hasNextPage && assigned.fetchNextPage };
}

export function ToDo({ tasks, showMore }: ReturnType<typeof useTasks>) {
  const t = useText(reviewsText);
  const common = useText(commonText);
  if (tasks.length === 0) return null;
  return (
    <Section title={t('toDo')}>
      <Rows>
        {tasks.map((task) => (
          <Row key={JSON.stringify(task.href)} iconTone="warning" {...task} />
        ))}
      </Rows>
      {showMore && <Button kind="plain" small label={common('showMore')} onPress={showMore} />}
    </Section>
  );
}

export function ReviewsFigure() {
  const t = useText(reviewsText);
  const { data, hasNextPage } = useReviewsToDo();
  if (!data?.length) return null;
  const value = `${data.length}${hasNextPage ? '+' : ''}`;
  return <Figure label={t('toWrite')} value={value} icon="star-check-outline" href="/reviews" />;
}
