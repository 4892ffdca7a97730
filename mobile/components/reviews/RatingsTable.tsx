import type { Ratings } from '@erp/core/rules/review-scores';
import type { Criterion } from '@erp/core/schemas/review-templates';
import { StyleSheet, View } from 'react-native';
import { Column, Inline, Text } from '@/components/ui';
import { radius, space, tones } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { reviewsText } from '@/i18n/reviews';

interface RatingsTableProps {
  criteria: readonly Criterion[];
  self?: Ratings;
  reviewer?: Ratings;
}

/** The person's own ratings and the reviewer's, side by side. */
export function RatingsTable({ criteria, self, reviewer }: RatingsTableProps) {
  const t = useText(reviewsText);
  const format = useFormat();
  const sides = [
    { name: t('self'), ratings: self, tone: 'warning' as const },
    { name: t('reviewer'), ratings: reviewer, tone: 'brand' as const },
  ].filter(({ ratings }) => ratings);

  return (
    <Column gap="sm">
      <Inline gap="none" aria-hidden>
        <Text variant="caption" tone="muted" style={styles.name}>
          {t('criterion')}
        </Text>
        {sides.map(({ name }) => (
          <Text key={name} variant="caption" tone="muted" align="center" style={styles.side}>
            {name}
          </Text>
        ))}
      </Inline>
      {criteria.map((criterion, index) => (
        <Inline key={criterion.name} gap="none">
          <Column grow gap="none">
            <Text variant="label">{criterion.name}</Text>
            <Text variant="caption" tone="muted">
              {format.percent(criterion.weight)}
            </Text>
          </Column>
          {sides.map(({ name, ratings, tone }) => (
            <View
              key={name}
              accessible
              aria-label={`${name}: ${ratings?.[index] ?? '–'}`}
              style={styles.side}
            >
              <View style={[styles.mark, { backgroundColor: tones[tone].fill }]}>
                <Text variant="row" tone={tone} align="center" numeric>
                  {ratings?.[index] ?? '–'}
                </Text>
              </View>
            </View>
          ))}
        </Inline>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  side: { width: 60, alignItems: 'center' },
  mark: { minWidth: 36, padding: space.xs, borderRadius: radius.input },
});
