import { reviewsApi } from '@erp/core/api/reviews';
import type { Review } from '@erp/core/schemas/reviews';
import { useState } from 'react';
import { LoadedScreen } from '@/components/layout';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { reviewsText } from '@/i18n/reviews';
import { ReviewEditor } from './editor/ReviewEditor';
import { useDraft } from './editor/useDraft';
import { ReviewReader } from './ReviewReader';

function OpenReview({ review }: { review: Review }) {
  const draft = useDraft(review);
  const [amending, setAmending] = useState(false);
  const writing = review.steps.includes('write') && (review.status === 'draft' || amending);
  // Unsaved words stay on show even if someone else has meanwhile finished the review.
  return writing || review.steps.includes('writeSelf') || draft.dirty ? (
    <ReviewEditor review={review} draft={draft} onDone={() => setAmending(false)} />
  ) : (
    <ReviewReader review={review} onEdit={() => setAmending(true)} />
  );
}

export function ReviewScreen({ id }: { id: string }) {
  const t = useText(reviewsText);
  return (
    <LoadedScreen title={t('review')} query={useApiQuery(reviewsApi.get, { params: { id } })}>
      {(review) => <OpenReview review={review} />}
    </LoadedScreen>
  );
}
