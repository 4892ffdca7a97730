import type { StockedItem } from '@erp/core/schemas/items';
import { StyleSheet, View } from 'react-native';
import { stockIn } from '@/components/items/levels';
import { Inline, Text } from '@/components/ui';
import { colors, radius, space, tones } from '@/constants/tokens';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';

/** An item's quantity in every branch, side by side. */
export function BranchLevels({ item }: { item: StockedItem }) {
  const t = useText(stockText);
  const format = useFormat();
  const { open } = useBranches();
  return (
    <View style={styles.cells}>
      {open.map(({ id, name }) => {
        const { qty, low, out } = stockIn(item, [id]);
        const tone = out ? 'bad' : low ? 'warning' : undefined;
        return (
          <View
            key={id}
            role="group"
            aria-label={name}
            style={[styles.cell, tone && { backgroundColor: tones[tone].fill }]}
          >
            <Text variant="caption" tone={tone ?? 'neutral'} numberOfLines={1}>
              {name}
            </Text>
            <Inline spread wrap gap="none">
              <Text variant="row" tone={tone} numeric>
                {format.quantity(qty)}
              </Text>
              {low && (
                <Text variant="caption" weight="semibold" tone={tone}>
                  {t(out ? 'out' : 'low')}
                </Text>
              )}
            </Inline>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.page,
  },
});
