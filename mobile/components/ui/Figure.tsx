import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '@/constants/tokens';
import { withoutMarks } from '@/i18n/bidi';
import { Card } from './Card';
import { Inline } from './Flow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A longer value would not fit half of a phone's width at the larger size. */
const SHORT_VALUE = 9;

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
  return (
    <Card
      style={[styles.figure, { minWidth: length * 12 + space.xxl }]}
      onPress={href ? () => router.push(href) : undefined}
    >
      <Inline gap="xs">
        <Text tone="muted" style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={18} tone={tone ?? 'brand'} />}
      </Inline>
      <Text variant={length > SHORT_VALUE ? 'section' : 'title'} tone={tone} numeric>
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
  figure: { flexGrow: 1, flexBasis: 150, gap: 2 },
  label: { flex: 1 },
});
