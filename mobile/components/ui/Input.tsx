import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { colors, sizes, space } from '@/constants/tokens';
import { directionOf, useCurrentLanguage } from '@/i18n';

export interface InputProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  /** Read out by screen readers; `Labelled` shows it. */
  label: string;
  invalid?: boolean;
  small?: boolean;
  ref?: Ref<NativeInput>;
}

export function Input({ label, invalid, small, style, contentStyle, ref, ...rest }: InputProps) {
  // Unlike a text, an input is not mirrored on any platform.
  const textAlign = directionOf(useCurrentLanguage()) === 'rtl' ? 'right' : 'left';
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      aria-invalid={invalid}
      error={invalid}
      placeholderTextColor={colors.muted}
      keyboardAppearance="light"
      // Otherwise iOS does not bring a field of several lines above the keyboard.
      scrollEnabled={!rest.multiline}
      {...rest}
      ref={ref}
      style={[!rest.multiline && { height: small ? sizes.touch : sizes.control }, style]}
      contentStyle={[
        styles.content,
        { textAlign },
        rest.multiline && styles.multiline,
        contentStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { minWidth: 0, paddingHorizontal: space.md },
  multiline: { minHeight: 96, paddingTop: space.md, paddingBottom: space.md },
});
