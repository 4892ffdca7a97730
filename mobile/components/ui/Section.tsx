import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Button, type ButtonProps } from './Button';
import { Column, Inline } from './Flow';
import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ButtonProps | false;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps) {
  return (
    <Column gap="sm" style={styles.section}>
      <Inline>
        <Text variant="section" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button kind="plain" small style={styles.action} {...action} />}
      </Inline>
      {!!hint && <Text tone="muted">{hint}</Text>}
      {!!children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  title: { flex: 1 },
  action: { marginVertical: -space.sm, paddingHorizontal: space.xs },
});
