import { Actions, Column, Notice } from '@/components/ui';
import { useMember } from '@/hooks';
import { useText } from '@/i18n';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { ratingField } from '@/services/reviews/draft';
import { ScrollView } from 'react-native';
import { sizes } from '@/constants/tokens';
import type { Draft } from './useDraft';

/** What someone else saved in a field that the writer has changed too, and the choice between them. */
export function Clash({ draft, field }: { draft: Draft; field: string }) {
  const t = useText(stepsText);
  const words = useText(reviewsText);
  const { criteria, editorName: name, own } = draft.review;
  const byAnother = useMember().name !== name && !own;
  const labels: Record<string, string> = {
    ...Object.fromEntries(criteria.map((criterion, index) => [ratingField(index), criterion.name])),
    score: words('score'),
    note: words(own ? 'selfReview' : 'note'),
    privateNote: words('privateNote'),
  };
  return (
    <Column gap="sm">
      <ScrollView style={{ maxHeight: sizes.chart }}>
        <Notice
          tone="warning"
          title={t(byAnother ? 'clash' : 'clashOwn', { name })}
          text={`${labels[field]}: ${draft.saved[field] || t('blank')}`}
        />
      </ScrollView>
      <Actions
        actions={[
          { label: t('takeTheirs'), onPress: () => draft.settle(field, 'theirs') },
          { label: t('keepMine'), onPress: () => draft.settle(field, 'mine') },
        ]}
      />
    </Column>
  );
}
