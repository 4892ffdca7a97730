import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '@/constants/tokens';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';

interface SearchBoxProps extends Partial<InputProps> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps) {
  const t = useText(commonText);
  const label = props.label ?? t('search');
  return (
    <View>
      <Input
        small
        role="searchbox"
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        outlineColor={colors.border}
        contentStyle={styles.text}
        {...props}
        label={label}
      />
      <View style={[styles.adornment, styles.lens]}>
        <Icon name="magnify" tone="muted" />
      </View>
      {!!props.value && (
        <View style={[styles.adornment, styles.clear]}>
          <IconButton
            icon="close"
            tone="muted"
            label={t('clearNamed', { name: label })}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: sizes.touch },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lens: { start: 0, pointerEvents: 'none' },
  clear: { end: 0 },
});
