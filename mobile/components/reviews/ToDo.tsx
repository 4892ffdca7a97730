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

const when = (
  format: ReturnType<typeof useFormat>,
  { period, dueDate: due, status }: ReviewSummary,
) =>
  dotted(periodLabel(format, period), due && status === 'draft' && reviewsText.t('due', { due }));

const waitsForMe = ({ status, selfReview, selfSubmittedAt }: ReviewSummary) =>
  status === 'shared' || (status === 'draft' && selfReview && !selfSubmittedAt);

/** What waits for the caller as employee or colleague. */
function useOwnTasks() {
  const t = useText(reviewsText);
  const format = useFormat();
  const mine = usePagedQuery(reviewsApi.mine);
  const asked = usePagedQuery(feedbackApi.mine);
  const tasks = [
    ...(mine.data ?? []).filter(waitsForMe).map((review): RowProps => ({
      icon: review.sharedAt ? 'email-open-outline' : 'account-edit-outline',
      title: t(review.sharedAt ? 'readYours' : 'writeSelf'),
      subtitle: when(format, review),
      href: `/reviews/${review.id}`,
    })),
    ...(asked.data ?? []).map(({ id, employeeName: name, reviewerName }): RowProps => ({
      icon: 'comment-account-outline',
      title: t('feedbackOn', { name }),
      subtitle: reviewerName,
      href: `/reviews/feedback/${id}`,
    })),
  ];
  return { tasks, isLoading: mine.isLoading || asked.isLoading };
}

/** Everything that waits for the caller, as reviewer and approver too. */
export function useTasks() {
  const outcomes = useText(outcomesText);
  const format = useFormat();
  const reviewRow = useReviewRow('person');
  const own = useOwnTasks();
  const assigned = useReviewsToDo();
  const proposed = usePagedQuery(
    awardsApi.list,
    { query: { status: 'proposed', limit: 3 } },
    { enabled: useCan()(awardsApi.list) },
  );
  const awards = proposed.data ?? [];

  function reviewerTask(review: ReviewSummary): RowProps {
    const row = reviewRow(review);
    const merelyDue = row.pill && row.pill.tone === 'warning';
    return {
      ...row,
      icon: 'star-outline',
      subtitle: when(format, review),
      pill: !merelyDue && row.pill,
    };
  }

  const tasks = [...own.tasks, ...(assigned.data ?? []).map(reviewerTask)];
  if (awards.length > 0) {
    const subtitle = format.list([...new Set(awards.map((award) => award.employeeName))]);
    tasks.unshift({
      icon: 'cash-check',
      title: outcomes('toApprove'),
      subtitle,
      href: '/reviews/awards',
    });
  }
  const loading = [assigned, own, proposed].some((query) => query.isLoading);
  return { tasks, loading, showMore: assigned.hasNextPage && assigned.fetchNextPage };
}

const TaskRows = ({ tasks }: { tasks: RowProps[] }) => (
  <Rows>
    {tasks.map((task) => (
      <Row key={JSON.stringify(task.href)} iconTone="warning" {...task} />
    ))}
  </Rows>
);

export function OwnTasks() {
  const { tasks } = useOwnTasks();
  return tasks.length > 0 && <TaskRows tasks={tasks} />;
}

export function ToDo({ tasks, showMore }: ReturnType<typeof useTasks>) {
  const t = useText(reviewsText);
  const common = useText(commonText);
  if (tasks.length === 0) return null;
  return (
    <Section title={t('toDo')}>
      <TaskRows tasks={tasks} />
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
