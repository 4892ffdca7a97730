import { goalsApi, staffNotesApi } from '@erp/core/api/performance';
import type { Review } from '@erp/core/schemas/reviews';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Sheet } from '@/components/overlays';
import { addGoal } from '@/components/performance/goal-forms';
import { Goals } from '@/components/performance/Goals';
import { addNote, Notes } from '@/components/performance/Notes';
import { Button, Chip } from '@/components/ui';
import { space } from '@/constants/tokens';
import { usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';
import { stepsText } from '@/i18n/review-steps';
import { askForFeedback, FeedbackList } from '../FeedbackList';
import { ReviewFacts } from '../ReviewFacts';

/** What the writer may want to look up, each in a sheet so that their place in the review is kept. */
export function AtHand({ review }: { review: Review }) {
  const t = useText(performanceText);
  const steps = useText(stepsText);
  const [opened, open] = useState<string>();
  const { employeeId, own, feedback } = review;
  const request = { query: { employeeId } };
  const notes = usePagedQuery(staffNotesApi.list, request, { enabled: !own });
  const goals = usePagedQuery(goalsApi.list, request);

  const panels = [
    {
      title: t('facts'),
      content: <ReviewFacts review={review} />,
    },
    !own && {
      title: t('notes'),
      count: notes.data?.length,
      content: <Notes employeeId={employeeId} />,
      action: { label: t('addNote'), onPress: () => addNote(employeeId) },
    },
    feedback && {
      title: steps('feedback'),
      count: feedback.filter(({ answer }) => answer).length,
      content: <FeedbackList feedback={feedback} />,
      action: { label: steps('ask'), onPress: () => askForFeedback(review) },
    },
    {
      title: t('goals'),
      count: goals.data?.length,
      content: <Goals employeeId={employeeId} own={own} />,
      action: !own && { label: t('addGoal'), onPress: () => addGoal(employeeId) },
    },
  ].filter((panel) => !!panel);
  const shown = panels.find(({ title }) => title === opened);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {panels.map(({ title, count }) => (
          <Chip
            key={title}
            label={count ? `${title} ${count}` : title}
            onPress={() => open(title)}
          />
        ))}
      </ScrollView>
      {shown && (
        <Sheet title={shown.title} onClose={() => open(undefined)}>
          <ScrollView contentContainerStyle={styles.sheet}>
            {shown.content}
            {shown.action && <Button kind="secondary" icon="plus" {...shown.action} />}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  sheet: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
