import type { ReactNode } from 'react';
import { Card } from './Card';
import { Column, Inline } from './Flow';
import { Pill, type PillProps } from './Pill';
import { Text } from './Text';

interface SummaryProps {
  title: string;
  subtitle?: string | null;
  pill?: PillProps | false | null;
  /** The record's main figure, and what it is. */
  value?: string;
  valueLabel?: string;
  leading?: ReactNode;
  children?: ReactNode;
}

/** The card at the top of a record. */
export function Summary({
  title,
  subtitle,
  pill,
  value,
  valueLabel,
  leading,
  children,
}: SummaryProps) {
  return (
    <Card>
      <Inline gap="md" style={{ alignItems: 'flex-start' }}>
        {leading}
        <Column grow gap="none">
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {!!subtitle && <Text tone="muted">{subtitle}</Text>}
        </Column>
        {pill && <Pill {...pill} />}
      </Inline>
      {!!value && (
        <Column gap="none">
          {!!valueLabel && (
            <Text variant="caption" tone="muted">
              {valueLabel}
            </Text>
          )}
          <Text variant="title" numeric>
            {value}
          </Text>
        </Column>
      )}
      {children}
    </Card>
  );
}
