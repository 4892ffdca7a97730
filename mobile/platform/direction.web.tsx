import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { directionOf } from '@/i18n';
import type * as Phone from './direction';

export const turnLayout: typeof Phone.turnLayout = async () => {};

export const textSide: typeof Phone.textSide = (side, language) =>
  (side === 'start') === (directionOf(language) === 'ltr') ? 'left' : 'right';

export const DirectionRoot: typeof Phone.DirectionRoot = ({ language, children }) => {
  const dir = directionOf(language);
  useEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir });
    document.documentElement.style.colorScheme = 'only light';
  }, [language, dir]);
  // react-native-web resolves `start` and `end` by the nearest view that has a `dir`.
  return (
    <View style={StyleSheet.absoluteFill} {...{ dir }}>
      {children}
    </View>
  );
};
