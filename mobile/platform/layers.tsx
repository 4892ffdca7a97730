import type { ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { CoveredContext } from '@/contexts/placement';

/** Hears Android's back button, or Escape in a browser. Returns the way to stop. */
export function onDismissKey(dismiss: () => void) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** Fills the window. While covered, it is out of reach of screen readers and the keyboard. */
export function Layer({ covered, children }: { covered: boolean; children: ReactNode }) {
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={covered} collapsable={false}>
      <CoveredContext value={covered}>{children}</CoveredContext>
    </View>
  );
}
