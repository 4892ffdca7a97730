import { reviewsApi } from '@erp/core/api/reviews';
import { isFinished, type ReviewStep } from '@erp/core/rules/review-access';
import type { Review } from '@erp/core/schemas/reviews';
import { router } from 'expo-router';
import { Screen } from '@/components/layout';
import { Actions, Button, Card, IconButton, Section } from '@/components/ui';
import { useBusiness, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { performanceText } from '@/i18n/performance';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { sharePdf } from '@/platform/print';
import { call } from '@/services/api';
import { reviewDocument } from '@/services/reviews/documents';
import { periodLabel } from '@/services/reviews/wording';
import { FeedbackList } from './FeedbackList';
import { Outcomes } from './outcomes/Outcomes';
import { Passage } from './Passage';
import { RatingsTable } from './RatingsTable';
import { acknowledge, adjust, reopen, share } from './review-actions';
import { ReviewFacts } from './ReviewFacts';
import { Verdict } from './Verdict';
import { Versions } from './Versions';

/** After finishing one review, the next that the caller has to write. */
function useNextReview({ id, status }: Review) {
  const enabled = status === 'submitted';
  const toDo = usePagedQuery(reviewsApi.list, { query: { toDo: true } }, { enabled });
  return enabled
    ? toDo.data?.find((other) => other.status === 'draft' && other.id !== id)
    : undefined;
}

export function ReviewReader({ review, onEdit }: { review: Review; onEdit: () => void }) {
  const t = useText(reviewsText);
  const steps = useText(stepsText);
  const common = useText(commonText);
  const performance = useText(performanceText);
  const format = useFormat();
  const business = useBusiness();
  const may = (step: ReviewStep) => review.steps.includes(step);
  const self = review.selfSubmittedAt ? review.self : undefined;
  const next = useNextReview(review);

  async function print() {
    const sheet = await call(reviewsApi.facts, { params: { id: review.id } });
    await sharePdf({ ...reviewDocument(review, sheet, format), business });
  }

  const main =
    (may('share') && { label: steps('share'), onPress: () => share(review) }) ||
    (may('acknowledge') && { label: steps('acknowledge'), onPress: () => acknowledge(review) }) ||
    (next && {
      label: steps('next', { name: next.employeeName }),
      onPress: () => router.replace(`/reviews/${next.id}`),
    });

  return (
    <Screen
      title={periodLabel(format, review.period)}
      subtitle={dotted(t(review.templateName ? 'document' : 'quick'), review.templateName)}
      needsConnection
      actions={
        isFinished(review) && (
          <IconButton icon="file-pdf-box" label={common('sharePdf')} onPress={print} />
        )
      }
      footer={main && <Button {...main} />}
    >
      <Verdict review={review} />
      <Actions
        actions={[
          may('write') && { label: common('edit'), onPress: onEdit },
          may('adjust') && { label: steps('adjust'), onPress: () => adjust(review) },
          may('reopen') &&
            !may('write') && { label: steps('reopen'), onPress: () => reopen(review) },
        ]}
      />
      <Passage icon="comment-text-outline" title={t('reviewerNote')} text={review.note} />
      <Passage
        icon="reply-outline"
        tone={review.disagreed ? 'bad' : 'good'}
        title={dotted(t('reply'), review.disagreed && t('disagreed'))}
        text={review.reply}
      />
      {review.criteria.length > 0 && (
        <Card>
          <RatingsTable criteria={review.criteria} self={self?.ratings} reviewer={review.ratings} />
        </Card>
      )}
      <Passage icon="account-voice" tone="warning" title={t('selfReview')} text={self?.note} />
      <Passage
        icon="lock-outline"
        tone="neutral"
        title={t('privateNote')}
        text={review.privateNote}
        footnote={t('privateHint')}
      />
      {review.adjustments?.map((adjustment) => (
        <Passage
          key={adjustment.at}
          icon="scale-balance"
          tone="neutral"
          title={steps('adjustment', adjustment)}
          text={adjustment.reason}
          footnote={dotted(format.dayOf(adjustment.at), adjustment.byName)}
        />
      ))}
      <Outcomes review={review} />
      <Section title={performance('facts')}>
        <ReviewFacts review={review} />
      </Section>
      {!!review.feedback?.length && (
        <Section title={steps('feedback')}>
          <FeedbackList feedback={review.feedback} />
        </Section>
      )}
      <Versions review={review} />
    </Screen>
  );
}
