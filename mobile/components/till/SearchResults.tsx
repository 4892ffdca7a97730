import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { tillText } from '@/i18n/till';
import { Column, Empty, Text, Touch, type Action } from '../ui';
import { StockNote } from './StockNote';
import { useStockOnHand } from './useTill';

interface SearchResultsProps {
  found: CatalogueItem[];
  /** The one that Enter adds. */
  marked: number;
  branchId: string;
  onAdd: (item: CatalogueItem) => void;
  onCreate: Action;
}

export function SearchResults({ found, marked, branchId, onAdd, onCreate }: SearchResultsProps) {
  const t = useText(tillText);
  const common = useText(commonText);
  const format = useFormat();
  const onHand = useStockOnHand();
  const list = useRef<FlashListRef<CatalogueItem>>(null);
  useEffect(() => {
    if (marked > 0) void list.current?.scrollToIndex({ index: marked, viewPosition: 0.5 });
    else list.current?.scrollToTop();
  }, [marked, found]);

  if (found.length === 0) {
    return (
      <Empty
        icon="magnify"
        title={common('itemNotFound')}
        action={{ label: t('createItem'), icon: 'plus', kind: 'secondary', onPress: onCreate }}
      />
    );
  }
  return (
    <FlashList
      ref={list}
      data={found}
      drawDistance={0}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <Touch onPress={() => onAdd(item)} style={[styles.row, index === marked && styles.marked]}>
          <Column grow gap="none">
            <Text variant="row" numberOfLines={2}>
              {item.name}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {dotted(item.category, item.barcode ?? item.sku)}
            </Text>
          </Column>
          <Column gap="none" style={styles.figures}>
            <Text variant="row" numeric>
              {item.priceAtTill ? t('askPrice') : format.money(item.price)}
            </Text>
            {item.tracked && onHand && <StockNote qty={onHand(item.id, branchId)} />}
          </Column>
        </Touch>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  marked: { backgroundColor: tones.brand.fill, boxShadow: `inset 0 0 0 1px ${colors.brand}` },
  figures: { alignItems: 'flex-end' },
});
