import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { Column } from './Flow';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface ToggleProps {
  label: string;
  hint?: string | null;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

// The whole row is the control, so that its words are as good a target as its mark.
function Toggle({
  role,
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps & { role: 'switch' | 'checkbox' }) {
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint ?? undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={value ? 'brand' : 'muted'}
          size={24}
        />
      )}
      <Column grow gap="none">
        <Text variant="label">{label}</Text>
        {!!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touch>
  );
}

export const SwitchRow = (props: ToggleProps) => <Toggle role="switch" {...props} />;
export const CheckRow = (props: ToggleProps) => <Toggle role="checkbox" {...props} />;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
  },
  track: {
    flexDirection: 'row',
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
  on: { justifyContent: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
