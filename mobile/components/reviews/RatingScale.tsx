import { RATINGS } from '@erp/core/rules/review-scores';
import { StyleSheet, View } from 'react-native';
import { Inline, Text, Touch } from '@/components/ui';
import { colors, radius, sizes, space, tones } from '@/constants/tokens';
import { useText } from '@/i18n';
import { reviewsText } from '@/i18n/reviews';
import { haptics } from '@/platform/haptics';
import { ratingLabel } from '@/services/reviews/wording';

interface RatingScaleProps {
  label: string;
  value?: number | null;
  onChange: (rating: number) => void;
  /** The rating that the person gave themselves. */
  self?: number | null;
}

export function RatingScale({ label, value, onChange, self }: RatingScaleProps) {
  const t = useText(reviewsText);
  return (
    <Inline role="radiogroup" aria-label={label} style={!!self && styles.underTag}>
      {RATINGS.map((rating) => (
        <Touch
          key={rating}
          role="radio"
          aria-checked={rating === value}
          aria-label={`${rating}: ${ratingLabel(rating)}${rating === self ? ` (${t('selfReview')})` : ''}`}
          onPress={() => {
            haptics.tick();
            onChange(rating);
          }}
          style={[styles.step, rating === value && styles.chosen]}
        >
          <Text variant="section" tone={rating === value ? 'onBrand' : 'neutral'} numeric>
            {rating}
          </Text>
          {rating === self && (
            <View style={styles.tag}>
              <Text variant="caption" weight="semibold" tone="warning" numberOfLines={1}>
                {t('self')}
              </Text>
            </View>
          )}
        </Touch>
      ))}
    </Inline>
  );
}

/** The scale for a review that is scored as a whole, with the chosen score in words. */
export function ScoreScale(props: RatingScaleProps) {
  return (
    <>
      <RatingScale {...props} />
      <Text variant="label" tone="brand" align="center">
        {props.value ? ratingLabel(props.value) : ' '}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  chosen: { borderColor: colors.brand, backgroundColor: colors.brand },
  underTag: { marginTop: space.sm },
  tag: {
    position: 'absolute',
    top: -space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.warning.fill,
  },
});
