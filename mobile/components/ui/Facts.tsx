import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Inline } from './Flow';
import { Text, type Ink } from './Text';

export interface FactProps {
  label: string;
  value: ReactNode;
  tone?: Ink;
  /** For a total. */
  strong?: boolean;
}

export function Fact({ label, value, tone, strong }: FactProps) {
  return (
    <Inline spread gap="lg" style={styles.fact}>
      <Text
        variant={strong ? 'row' : 'body'}
        tone={strong ? undefined : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text
          variant={strong ? 'row' : 'label'}
          tone={tone}
          align="end"
          numeric
          style={styles.value}
        >
          {value}
        </Text>
      )}
    </Inline>
  );
}

/** A card of labels beside their values. A fact without a value is left out. */
export function Facts({ facts }: { facts: (FactProps | false | null | undefined)[] }) {
  const known = facts.filter((fact) => !!fact).filter(({ value }) => Boolean(value) || value === 0);
  if (known.length === 0) return null;
  return (
    <Card>
      {known.map((fact, index) => (
        <Fact key={index} {...fact} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
