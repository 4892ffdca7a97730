import { StyleSheet } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { IconButton } from './Button';
import { Inline } from './Flow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type Action } from './Touch';

interface SelectBoxProps {
  label: string;
  value?: string | null;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  onPress: Action;
  onClear?: Action;
}

/** Looks like an input, and opens a picker. */
export function SelectBox({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  invalid,
  onPress,
  onClear,
}: SelectBoxProps) {
  const t = useText(commonText);
  const clear = value ? onClear : undefined;
  return (
    <Inline gap="none" style={[inputOutline, invalid && styles.invalid]}>
      <Touch
        aria-label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        style={styles.target}
      >
        <Text
          variant="input"
          tone={value ? undefined : 'muted'}
          numberOfLines={2}
          style={styles.value}
        >
          {value || placeholder || t('choose')}
        </Text>
        {!clear && <Icon name={icon} tone="muted" />}
      </Touch>
      {clear && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('clearNamed', { name: label })}
          onPress={clear}
        />
      )}
    </Inline>
  );
}

export const inputOutline = {
  minHeight: sizes.control,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  borderRadius: radius.input,
  backgroundColor: colors.card,
};

const styles = StyleSheet.create({
  invalid: { borderColor: tones.bad.text },
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
});
