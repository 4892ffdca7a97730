import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadows, sizes, space, tones } from '@/constants/tokens';
import { describeError } from '@/i18n/errors';
import { CallFailure } from '@/services/api/errors';
import { Icon } from './Icon';
import { Text } from './Text';

export const toast = {
  success: (text: string) => Toast.show({ type: 'success', text1: text, visibilityTime: 2000 }),
  info: (text: string) => Toast.show({ type: 'info', text1: text }),
  /** Takes a text, or anything that was thrown. */
  error(error: unknown) {
    if (error instanceof Error && !(error instanceof CallFailure)) console.error(error);
    const text1 = typeof error === 'string' ? error : describeError(error);
    Toast.show({ type: 'error', text1, visibilityTime: 6000 });
  },
};

function Message({ type, text1, isVisible }: ToastConfigParams<unknown>) {
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.message, type === 'error' && styles.error]}>
      <Icon name={type === 'success' ? 'check-circle' : 'information'} tone="onBrand" size={20} />
      <Text variant="label" tone="onBrand" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const config = { success: Message, info: Message, error: Message };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.sm} />;
}

const styles = StyleSheet.create({
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: sizes.dialog,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.raised,
  },
  error: { backgroundColor: tones.bad.text },
  text: { flexShrink: 1 },
});
