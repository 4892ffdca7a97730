import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, typeScale, type Tone } from '@/constants/tokens';
import { withoutMarks } from '@/i18n/bidi';
import { Card } from './Card';
import { Inline } from './Flow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A longer value would not fit half of a small phone's width at the larger size. */
const SHORT_VALUE = 10;
/** Of the font's size. */
const CHARACTER_WIDTH = 0.6;
const LEAST_WIDTH = 150;

interface FigureProps {
  label: string;
  /** Undefined while it is not known. */
  value: string | number | undefined;
  note?: string;
  icon?: IconName;
  tone?: Tone;
  href?: Href;
}

export function Figure({ label, value = '–', note, icon, tone, href }: FigureProps) {
  const length = withoutMarks(String(value)).length;
  const variant = length > SHORT_VALUE ? 'row' : 'section';
  const { fontScale } = useWindowDimensions();
  const valueWidth = length * CHARACTER_WIDTH * typeScale[variant].fontSize * fontScale;
  return (
    <Card
      style={[styles.figure, { flexBasis: Math.max(LEAST_WIDTH, valueWidth + space.xxl) }]}
      onPress={href ? () => router.push(href) : undefined}
    >
      <Inline gap="xs">
        <Text tone="muted" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} tone={tone ?? 'brand'} />}
      </Inline>
      <Text variant={variant} weight="bold" tone={tone} numeric style={styles.value}>
        {value}
      </Text>
      {!!note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}

/** Lays `Figure`s out two to a row on a phone, and more where there is room. */
export const Figures = ({ children }: { children: ReactNode }) => (
  <View style={styles.figures}>{children}</View>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { lineHeight: typeScale.section.lineHeight },
  label: { flex: 1 },
});
