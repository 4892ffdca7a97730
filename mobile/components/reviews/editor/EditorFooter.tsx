import { reviewsApi } from '@erp/core/api/reviews';
import { weightedScoreOf } from '@erp/core/rules/review-scores';
import { confirm } from '@/components/overlays';
import { Button, Column, Inline, Notice, Text } from '@/components/ui';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { describeError } from '@/i18n/errors';
import { stepsText } from '@/i18n/review-steps';
import { write } from '@/services/api';
import { ratingsIn, revisionOf } from '@/services/reviews/draft';
import { Clash } from './Clash';
import type { Draft } from './useDraft';

/** The score so far, whether it is saved, and the way on. */
export function EditorFooter({ draft, onDone }: { draft: Draft; onDone: () => void }) {
  const t = useText(stepsText);
  const common = useText(commonText);
  const { review, fields, failure } = draft;
  const ratings = ratingsIn(review, fields);
  const [rated, total] = [ratings.filter(Boolean).length, ratings.length];
  const score = total > 0 ? weightedScoreOf(review.criteria, ratings) : fields.score;
  const label = t(review.own ? 'send' : 'finish');

  async function finish() {
    const question = { title: t('partlyTitle'), text: t('partlyHelp'), confirmLabel: label };
    if (rated < total && !(await confirm(question))) return;
    if (!(await draft.save())) return;
    const saved = draft.store.getState().review;
    if (saved.status === 'draft') {
      const request = { params: { id: saved.id }, body: { revision: revisionOf(saved) } };
      await (saved.own ? write(reviewsApi.submitSelf, request) : write(reviewsApi.submit, request));
    }
    onDone();
  }

  const [clash] = draft.clashes;
  if (clash) return <Clash draft={draft} field={clash} />;
  return (
    <>
      {!!failure && (
        <Notice
          tone="bad"
          text={describeError(failure)}
          action={{ label: common('retry'), onPress: draft.save }}
        />
      )}
      <Inline gap="md">
        <Text variant="title" tone={score ? 'brand' : 'muted'} numeric>
          {score ?? '–'}
        </Text>
        <Column grow gap="none">
          {total > 0 && <Text variant="label">{t('rated', { rated, total })}</Text>}
          {(draft.dirty || revisionOf(review) > 0) && (
            <Text variant="caption" tone={failure ? 'bad' : 'muted'}>
              {t(failure ? 'unsaved' : draft.dirty ? 'saving' : 'saved')}
            </Text>
          )}
        </Column>
        <Button label={label} icon="check" disabled={!score} onPress={finish} />
      </Inline>
    </>
  );
}
