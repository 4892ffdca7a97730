import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { directionOf, useCurrentLanguage } from '@/i18n';
import { useInk, type Ink } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const POINTS_ALONG_TEXT = /^(arrow|chevron)-(left|right)$|^(logout|send)/;

export function Icon({ name, size = 22, tone }: { name: IconName; size?: number; tone?: Ink }) {
  const mirrored = directionOf(useCurrentLanguage()) === 'rtl' && POINTS_ALONG_TEXT.test(name);
  return (
    <MaterialCommunityIcons
      aria-hidden
      // On a phone, a text ignores `aria-hidden`.
      accessible={false}
      importantForAccessibility="no"
      name={name}
      size={size}
      color={useInk(tone)}
      style={mirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
