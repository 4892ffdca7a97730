import { feedbackApi } from '@erp/core/api/reviews';
import type { Feedback } from '@erp/core/schemas/reviews';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen, Screen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { Passage } from './Passage';

function Request({ request }: { request: Feedback }) {
  const t = useText(stepsText);
  const { id, employeeName: name, reviewerName, answer } = request;
  const title = useText(reviewsText)('feedbackOn', { name });
  const form = useApiForm(feedbackApi.answer, {
    params: { id },
    savedText: t('thanks'),
    fields: [
      {
        name: 'answer',
        type: 'multiline',
        label: t('answer'),
        hint: t('answerHint', { name: reviewerName }),
      },
    ],
  });
  const question = (
    <Passage
      icon="comment-question-outline"
      title={reviewerName ?? t('question')}
      text={request.question ?? t('usualQuestion', { name })}
    />
  );

  if (request.open || form.dirty) {
    return <FormScreen title={title} form={form} header={question} submitLabel={t('send')} />;
  }
  return (
    <Screen title={title}>
      <Notice
        tone={answer ? 'good' : 'neutral'}
        text={t(answer ? 'thanks' : 'error.feedback_closed')}
      />
      {question}
      <Passage icon="reply-outline" title={t('answer')} text={answer} />
    </Screen>
  );
}

export function GiveFeedback({ id }: { id: string }) {
  const t = useText(stepsText);
  return (
    <LoadedScreen title={t('feedback')} query={useApiQuery(feedbackApi.get, { params: { id } })}>
      {(request) => <Request request={request} />}
    </LoadedScreen>
  );
}
