import BottomSheet from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, space } from '@/constants/tokens';
import { useKeyboardOverlap } from '@/platform/keyboard';
import { Overlay, OverlayHeader } from './Overlay';

const snapPoints = ['92%'];
const slide = { duration: 200 };

// The library's own handle and background announce themselves in English.
const Handle = () => <View style={styles.handle} />;

/** A tall sheet for a list to choose from. Its children do their own scrolling. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const { overlap, onLayout } = useKeyboardOverlap();
  return (
    <Overlay onClose={onClose}>
      <View onLayout={onLayout} style={styles.place}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          snapPoints={snapPoints}
          topInset={insets.top}
          animationConfigs={slide}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enablePanDownToClose
          handleComponent={Handle}
          backgroundComponent={null}
          onClose={onClose}
          style={styles.sheet}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={{ flex: 1, paddingBottom: Math.max(insets.bottom, overlap) }}
          >
            <OverlayHeader title={title} onClose={onClose} />
            {children}
          </View>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.inputBorder,
  },
});
