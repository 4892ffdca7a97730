import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '@/constants/tokens';
import { useWide } from '@/hooks';
import { useKeyboardOverlap } from '@/platform/keyboard';
import { Column } from '../ui';
import { Overlay, OverlayHeader } from './Overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

/** As tall as its content: within reach of the thumb on a phone, centred on a wide window. */
export function Dialog({ title, onClose, children, footer }: DialogProps) {
  const insets = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  const wide = useWide();
  return (
    <Overlay onClose={onClose}>
      <View
        onLayout={onLayout}
        style={[
          styles.place,
          wide && styles.centred,
          { paddingTop: insets.top + space.lg, paddingBottom: overlap },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.dialog,
            wide && styles.floating,
            { paddingBottom: Math.max(0, insets.bottom - overlap) + space.lg },
          ]}
        >
          <OverlayHeader title={title} onClose={onClose} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {!!footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  floating: { marginBottom: space.lg, borderRadius: radius.sheet },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
