import { reviewCyclesApi } from '@erp/core/api/review-cycles';
import { dec } from '@erp/core/money';
import { RATINGS } from '@erp/core/rules/review-scores';
import type { CycleSpread, ScoreSpread } from '@erp/core/schemas/review-cycles';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Empty, Inline, Loaded, Row, Rows, Section, Text } from '@/components/ui';
import { colors, space } from '@/constants/tokens';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { cyclesText } from '@/i18n/review-cycles';

// A group is pointed out when it is half a point off the whole, over enough reviews to be a habit.
const NOTABLE_GAP = 0.5;
const ENOUGH_REVIEWS = 3;

function Histogram({ counts, small }: Pick<ScoreSpread, 'counts'> & { small?: boolean }) {
  const tallest = small ? 32 : 72;
  const most = Math.max(...counts);
  return (
    <Inline
      accessible
      role="img"
      aria-label={counts.map((count, index) => `${RATINGS[index]}: ${count}`).join(', ')}
      style={[styles.bars, small && styles.small]}
    >
      {counts.map((count, index) => (
        <Column key={index} grow gap="xs">
          {!small && count > 0 && (
            <Text variant="label" align="center" numeric>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count > 0 && styles.filled,
              { height: 2 + (tallest * count) / most },
            ]}
          />
          {!small && (
            <Text variant="caption" tone="muted" align="center">
              {RATINGS[index]}
            </Text>
          )}
        </Column>
      ))}
    </Inline>
  );
}

export function Fairness({ id }: { id: string }) {
  const t = useText(cyclesText);
  const format = useFormat();

  const rows = (groups: CycleSpread['reviewers'], filter: string, overall: string) => (
    <Rows>
      {groups.map((group) => {
        const gap = dec(group.mean ?? overall).minus(overall);
        const notable = group.count >= ENOUGH_REVIEWS && gap.abs().gte(NOTABLE_GAP);
        return (
          <Row
            key={group.id}
            leading={<Histogram small counts={group.counts} />}
            title={group.name}
            subtitle={t('reviews', group)}
            value={group.mean}
            note={gap.eq(0) ? null : format.signed(gap)}
            pill={notable && { label: t(gap.gt(0) ? 'high' : 'low'), tone: 'warning' }}
            href={`/reviews/all?cycleId=${id}&${filter}=${group.id}`}
          />
        );
      })}
    </Rows>
  );

  return (
    <Loaded query={useApiQuery(reviewCyclesApi.spread, { params: { id } })}>
      {({ overall, reviewers, branches }) =>
        overall.mean === null ? (
          <Empty icon="scale-balance" title={t('spread')} text={t('noScores')} />
        ) : (
          <>
            <Card>
              <Inline spread wrap>
                <Text variant="row">{t('spread')}</Text>
                <Text tone="muted">{t('mean', overall)}</Text>
              </Inline>
              <Histogram counts={overall.counts} />
            </Card>
            <Section title={t('byReviewer')} hint={t('fairnessHint')}>
              {rows(reviewers, 'reviewerId', overall.mean)}
            </Section>
            <Section title={t('byBranch')}>{rows(branches, 'branchId', overall.mean)}</Section>
          </>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  small: { width: 48, gap: 2 },
  bar: {
    borderTopStartRadius: space.xs,
    borderTopEndRadius: space.xs,
    backgroundColor: colors.inputBorder,
  },
  filled: { backgroundColor: colors.brand },
});
