import { reviewsApi } from '@erp/core/api/reviews';
import { MAX_NOTE_LENGTH, type Review } from '@erp/core/schemas/reviews';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout';
import { Actions, Card, Input, Labelled, Loading, Notice } from '@/components/ui';
import { space } from '@/constants/tokens';
import { useApiQuery, useFormat, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { ratingField, ratingsIn } from '@/services/reviews/draft';
import { periodLabel } from '@/services/reviews/wording';
import { Passage } from '../Passage';
import { ScoreScale } from '../RatingScale';
import { reassign, skip } from '../review-actions';
import { Versions } from '../Versions';
import { AtHand } from './AtHand';
import { CriterionCard } from './CriterionCard';
import { EditorFooter } from './EditorFooter';
import type { Draft } from './useDraft';

function Introduction({ review }: { review: Review }) {
  const t = useText(stepsText);
  const { userId } = useMember();
  const { reviewerId, reviewerName: name, selfReview, selfSubmittedAt } = review;
  const [reopened] = review.versions;
  if (review.own) return <Notice text={t('selfIntro')} />;
  if (reopened) return <Notice tone="warning" text={t('reopenedBecause', reopened)} />;
  if (reviewerId && reviewerId !== userId) return <Notice text={t('onBehalf', { name })} />;
  return selfReview && !selfSubmittedAt && <Notice tone="neutral" text={t('selfPending')} />;
}

function Criteria({ review, draft }: { review: Review; draft: Draft }) {
  const sheet = useApiQuery(reviewsApi.facts, { params: { id: review.id } });
  const ratings = ratingsIn(review, draft.fields);
  // Facts that came later would move the scales under the writer's thumb.
  if (sheet.isPending) return <Loading />;
  return review.criteria.map((criterion, index) => (
    <CriterionCard
      key={criterion.name}
      criterion={criterion}
      facts={sheet.data?.facts ?? []}
      value={ratings[index]}
      self={review.own ? null : review.self?.ratings[index]}
      onChange={(rating) => draft.edit(ratingField(index), rating)}
    />
  ));
}

interface ReviewEditorProps {
  review: Review;
  draft: Draft;
  onDone: () => void;
}

/** Where the manager's part is written, and the self review too. */
export function ReviewEditor({ review, draft, onDone }: ReviewEditorProps) {
  const t = useText(reviewsText);
  const steps = useText(stepsText);
  const format = useFormat();
  const { own, dueDate: due } = review;

  const noteInput = (field: string, label: string, hint?: string) => (
    <Labelled label={label} hint={hint}>
      <Input
        multiline
        label={label}
        maxLength={MAX_NOTE_LENGTH}
        value={String(draft.fields[field])}
        onChangeText={(text) => draft.edit(field, text)}
      />
    </Labelled>
  );

  return (
    <Screen
      title={own ? t('selfReview') : review.employeeName}
      subtitle={dotted(
        periodLabel(format, review.period),
        review.templateName,
        due && t('due', { due }),
      )}
      scroll={false}
      footer={<EditorFooter draft={draft} onDone={onDone} />}
    >
      <AtHand review={review} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Introduction review={review} />
        <Criteria review={review} draft={draft} />
        {!own && (
          <Passage
            icon="account-voice"
            tone="warning"
            title={t('selfReview')}
            text={review.self?.note}
          />
        )}
        <Card>
          {review.criteria.length === 0 && (
            <ScoreScale
              label={t('score')}
              value={Number(draft.fields.score)}
              onChange={(score) => draft.edit('score', score)}
            />
          )}
          {noteInput('note', own ? steps('selfNote') : t('note'))}
          {!own && noteInput('privateNote', t('privateNote'), t('privateHint'))}
        </Card>
        <Actions
          actions={[
            review.steps.includes('reassign') && {
              label: steps('reassign'),
              onPress: () => reassign(review),
            },
            review.steps.includes('skip') && { label: steps('skip'), onPress: () => skip(review) },
          ]}
        />
        <Versions review={review} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
