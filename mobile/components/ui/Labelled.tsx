import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Column, Inline } from './Flow';
import { Text } from './Text';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  optional?: boolean;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Labelled({ label, hint, error, optional, children }: LabelledProps) {
  const t = useText(commonText);
  return (
    <Column gap="xs">
      {!!label && (
        <Inline style={{ alignItems: 'baseline' }}>
          <Text variant="label" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('optional')}
            </Text>
          )}
        </Inline>
      )}
      {children}
      {error ? (
        <Text role="alert" tone="bad">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
