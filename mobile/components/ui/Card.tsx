import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, radius, shadows, space } from '@/constants/tokens';
import { OnCardContext } from '@/contexts/placement';
import { Touch, type Action } from './Touch';

export function Card({ onPress, style, ...rest }: ViewProps & { onPress?: Action }) {
  const props = { ...rest, style: [styles.card, style] };
  return (
    <OnCardContext value>
      {onPress ? <Touch {...props} onPress={onPress} /> : <View {...props} />}
    </OnCardContext>
  );
}

/** A card of `Row`s, with a line between them. */
export function Rows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <Card style={styles.rows}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  rows: { gap: 0, padding: 0, overflow: 'hidden' },
});
