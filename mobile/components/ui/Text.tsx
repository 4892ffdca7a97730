import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fonts, tones, typeScale, type Tone, type Weight } from '@/constants/tokens';
import { OnCardContext } from '@/contexts/placement';
import { useCurrentLanguage } from '@/i18n';
import { textSide } from '@/platform/direction';

export type Ink = Tone | 'muted' | 'onBrand';

export function useInk(ink?: Ink) {
  const onCard = use(OnCardContext);
  if (ink === 'muted') return onCard ? colors.muted : colors.mutedOnPage;
  if (ink === 'onBrand') return colors.onBrand;
  return ink ? tones[ink].text : colors.text;
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Ink;
  weight?: Weight;
  align?: 'start' | 'center' | 'end';
  /** Digits of equal width, for amounts and quantities. */
  numeric?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  align = 'start',
  numeric,
  style,
  ...rest
}: TextProps) {
  const language = useCurrentLanguage();
  const { weight: usualWeight, ...size } = typeScale[variant];
  return (
    <NativeText
      {...rest}
      accessibilityLiveRegion={rest['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        size,
        {
          color: useInk(tone),
          fontFamily: fonts[language][weight ?? usualWeight],
          textAlign: align === 'center' ? align : textSide(align, language),
        },
        numeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
