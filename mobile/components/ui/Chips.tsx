import { ScrollView, StyleSheet, View, type Role } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { useWide } from '@/hooks/useWide';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type Action } from './Touch';

export interface Option<Value = string> {
  value: Value;
  label: string;
  hint?: string | null;
}

interface ChipProps {
  label: string;
  onPress: Action;
  selected?: boolean;
  icon?: IconName;
  role?: Role;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'checkbox',
}: ChipProps) {
  const ink = selected ? 'onBrand' : 'neutral';
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={ink} />}
        <Text variant="label" tone={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touch>
  );
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Read out by screen readers. */
  label?: string;
}

/** One choice among a few. They wrap, or with `scroll` keep to one line across a phone. */
export function Chips<const Value>({
  options,
  value,
  onChange,
  label,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }) {
  // A mouse cannot swipe to those that are out of sight.
  const oneLine = !useWide() && scroll;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, oneLine ? styles.line : styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!oneLine) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: 300,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
});
