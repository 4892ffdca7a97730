import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { directionOf, type Language } from '@/i18n';

/** A phone's own parts, and libraries that ask it, change direction only on a reload. */
export async function turnLayout(language: Language) {
  const rightToLeft = directionOf(language) === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL !== rightToLeft) await reloadAppAsync();
}

/** Phones mirror a text's `left` and `right` themselves. */
export const textSide: (side: 'start' | 'end', language: Language) => 'left' | 'right' = (side) =>
  side === 'start' ? 'left' : 'right';

// Set here too, since at each start expo-localization puts iOS back to the device's direction.
export function DirectionRoot({ language, children }: { language: Language; children: ReactNode }) {
  return <View style={{ flex: 1, direction: directionOf(language) }}>{children}</View>;
}
