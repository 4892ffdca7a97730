import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, sizes, space } from '@/constants/tokens';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touch } from './Touch';

/** Tabs within a screen. */
export function Segments<const Value>({ options, value, onChange, label }: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touch
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, selected && styles.selected]}
            >
              <Text variant="label" tone={selected ? 'brand' : 'neutral'} align="center">
                {option.label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  content: { flexGrow: 1 },
  track: { flexGrow: 1, flexDirection: 'row', padding: 2 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
});
