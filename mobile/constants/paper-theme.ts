import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, radius, tones } from './tokens';

export const paperTheme = (fontFamily: string) => ({
  ...MD3LightTheme,
  roundness: radius.input,
  fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    primaryContainer: tones.brand.fill,
    onPrimaryContainer: tones.brand.text,
    secondaryContainer: tones.brand.fill,
    onSecondaryContainer: tones.brand.text,
    background: colors.card,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: tones.bad.text,
  },
});
