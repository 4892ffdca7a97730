import type { Fact } from '@erp/core/rules/review-facts';
import type { Criterion } from '@erp/core/schemas/review-templates';
import { StyleSheet } from 'react-native';
import { FactLine } from '@/components/performance/FactLine';
import { Card, Column, Inline, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/tokens';
import { OnCardContext } from '@/contexts/placement';
import { useFormat } from '@/hooks';
import { RatingScale } from '../RatingScale';

const anchors = [
  { text: 'low', rating: 1, align: 'start' },
  { text: 'middle', rating: 3, align: 'center' },
  { text: 'high', rating: 5, align: 'end' },
] as const;

interface CriterionCardProps {
  criterion: Criterion;
  facts: readonly Fact[];
  value?: number | null;
  self?: number | null;
  onChange: (rating: number | null) => void;
}

/** One criterion to rate, with its facts above the scale and what the ratings mean below it. */
export function CriterionCard({ criterion, value, self, onChange, ...props }: CriterionCardProps) {
  const format = useFormat();
  const facts = props.facts.filter(({ measure }) => criterion.measures.includes(measure));
  return (
    <Card>
      <Inline>
        <Text variant="row" role="heading" aria-level={2} style={styles.grow}>
          {criterion.name}
        </Text>
        <Text tone="muted" numeric>
          {format.percent(criterion.weight)}
        </Text>
      </Inline>
      {facts.length > 0 && (
        <OnCardContext value={false}>
          <Column gap="sm" style={styles.facts}>
            {facts.map((fact) => (
              <FactLine key={fact.measure} fact={fact} />
            ))}
          </Column>
        </OnCardContext>
      )}
      <RatingScale
        label={criterion.name}
        value={value}
        self={self}
        onChange={(rating) => onChange(rating === value ? null : rating)}
      />
      {anchors.some(({ text }) => criterion[text]) && (
        <Inline gap="md" style={styles.anchors}>
          {anchors.map(({ text, rating, align }) => (
            <Text
              key={text}
              variant="caption"
              align={align}
              tone={value && Math.abs(value - rating) <= 1 ? 'brand' : 'muted'}
              aria-label={`${rating}: ${criterion[text]}`}
              style={styles.grow}
            >
              {criterion[text]}
            </Text>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  facts: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.page },
  anchors: { alignItems: 'flex-start', marginTop: -space.xs },
});
