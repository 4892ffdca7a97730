import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Inline, Text, type Ink } from '@/components/ui';
import { colors, space } from '@/constants/tokens';
import { useText } from '@/i18n';
import { loansText } from '@/i18n/loans';

interface TableProps {
  headings: string[];
  /** Each row is a label and its figures. `tone` marks the last of them. */
  rows: { cells: string[]; tone?: Ink }[];
  /** How many rows show until all are asked for. */
  atFirst?: number;
}

const cellAt = (index: number) =>
  index === 0
    ? { style: styles.label }
    : ({ style: styles.figure, align: 'end', numeric: true } as const);

export function Table({ headings, rows, atFirst = 12 }: TableProps) {
  const t = useText(loansText);
  const [whole, setWhole] = useState(false);
  const shown = whole ? rows : rows.slice(0, atFirst);
  return (
    <View role="table">
      <Inline role="row" style={styles.headings}>
        {headings.map((heading, index) => (
          <Text key={index} role="columnheader" variant="caption" tone="muted" {...cellAt(index)}>
            {heading}
          </Text>
        ))}
      </Inline>
      {shown.map(({ cells, tone }) => (
        <Inline key={cells[0]} role="row" style={styles.row}>
          {cells.map((cell, index) => (
            <Text
              key={index}
              role="cell"
              {...cellAt(index)}
              {...(tone && index === cells.length - 1 && { tone, weight: 'semibold' })}
            >
              {cell}
            </Text>
          ))}
        </Inline>
      ))}
      {shown.length < rows.length && (
        <Button
          kind="plain"
          small
          label={t('showAll', { all: rows.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingBottom: space.xs },
  row: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 1.4 },
  figure: { flex: 1 },
});
