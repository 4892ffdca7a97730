import { feedbackApi, reviewsApi } from '@erp/core/api/reviews';
import type { Feedback, Review } from '@erp/core/schemas/reviews';
import { promptForm, recordsOf } from '@/components/form';
import { Row, Rows, Text } from '@/components/ui';
import { useText } from '@/i18n';
import { stepsText } from '@/i18n/review-steps';
import { roleLabel } from '@/i18n/roles';

export function askForFeedback({ id, reviewerId, employeeName: name }: Review) {
  const { t } = stepsText;
  const pick = recordsOf(
    reviewsApi.colleagues,
    (member) => ({ value: member.id, label: member.name, hint: roleLabel(member.roleName) }),
    { request: { params: { id } }, only: (member) => member.id !== reviewerId },
  );
  return promptForm(feedbackApi.ask, {
    title: t('ask'),
    submitLabel: t('send'),
    params: { id },
    fields: [
      { name: 'userId', type: 'picker', label: t('colleague'), pick },
      {
        name: 'question',
        type: 'multiline',
        label: t('question'),
        placeholder: t('usualQuestion', { name }),
      },
    ],
  });
}

export function FeedbackList({ feedback }: { feedback: Feedback[] }) {
  const t = useText(stepsText);
  return (
    <>
      <Text tone="muted">{t('feedbackHint')}</Text>
      <Rows>
        {feedback.map(({ id, colleagueName, question, answer, open }) => (
          <Row
            key={id}
            title={colleagueName ?? ''}
            subtitle={question}
            pill={open && { label: t('waiting'), tone: 'warning' }}
          >
            {!!answer && <Text variant="input">{answer}</Text>}
          </Row>
        ))}
      </Rows>
    </>
  );
}
