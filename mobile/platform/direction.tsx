import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { I18nManager } from 'react-native';
import { directionOf, type Language } from '@/i18n';

/** A phone changes the direction of its layout only on a reload. */
export async function turnLayout(language: Language) {
  const rightToLeft = directionOf(language) === 'rtl';
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  if (I18nManager.isRTL !== rightToLeft) await reloadAppAsync();
}

/** Phones mirror a text's `left` and `right` themselves. */
export const textSide: (side: 'start' | 'end', language: Language) => 'left' | 'right' = (side) =>
  side === 'start' ? 'left' : 'right';

export const DirectionRoot = ({ children }: { language: Language; children: ReactNode }) =>
  children;
