import type { ReviewCycle } from '@erp/core/schemas/review-cycles';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Inline, Pill, Text } from '@/components/ui';
import { chartColors, colors, radius, space } from '@/constants/tokens';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { cyclesText } from '@/i18n/review-cycles';
import { reviewsText } from '@/i18n/reviews';
import { periodLabel } from '@/services/reviews/wording';

const stages = [
  { status: 'acknowledged', color: chartColors[1] },
  { status: 'shared', color: chartColors[4] },
  { status: 'submitted', color: colors.brand },
  { status: 'draft', color: colors.inputBorder },
] as const;

/** A cycle and how far its reviews have got. It leads to its board, unless it heads that board. */
export function CycleCard({ cycle, heading }: { cycle: ReviewCycle; heading?: boolean }) {
  const t = useText(cyclesText);
  const words = useText(reviewsText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const { counts, closedAt, dueDate: due, nextPeriod } = cycle;
  const reached = stages.filter(({ status }) => counts[status] > 0);
  const written = counts.submitted + counts.shared + counts.acknowledged;
  const overdue = !closedAt && counts.draft > 0 && due < format.today();

  return (
    <Card onPress={heading ? undefined : () => router.push(`/reviews/cycles/${cycle.id}`)}>
      <Inline style={styles.top}>
        <Column grow gap="none">
          <Text variant="section">{periodLabel(format, cycle.period)}</Text>
          <Text tone="muted" numberOfLines={2}>
            {dotted(words('due', { due }), format.list(cycle.branchIds.map((id) => nameOf(id))))}
          </Text>
        </Column>
        {!!closedAt && <Pill label={t('closed')} />}
        {overdue && <Pill label={words('overdue')} tone="bad" />}
      </Inline>
      <Column gap="sm">
        <Text variant="label">{t('progress', { written, total: written + counts.draft })}</Text>
        <View aria-hidden style={styles.bar}>
          {reached.map(({ status, color }) => (
            <View key={status} style={{ flex: counts[status], backgroundColor: color }} />
          ))}
        </View>
        <Inline wrap gap="md" style={styles.legend}>
          {reached.map(({ status, color }) => (
            <Inline key={status} gap="xs">
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text
                variant="caption"
                tone="muted"
              >{`${words(`status.${status}`)} ${counts[status]}`}</Text>
            </Inline>
          ))}
        </Inline>
      </Column>
      {heading && !!nextPeriod && (
        <Text variant="caption" tone="muted">
          {t('repeatsFor', { period: periodLabel(format, nextPeriod) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  legend: { rowGap: 0 },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
