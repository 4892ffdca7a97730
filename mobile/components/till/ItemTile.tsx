import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartColors, colors, radius, shadows, space } from '@/constants/tokens';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { tillText } from '@/i18n/till';
import { haptics } from '@/platform/haptics';
import { serverAddress } from '@/services/preferences';
import { Text, Touch } from '../ui';
import { StockNote, stockWords } from './StockNote';

const TINT_ALPHA = '24';

const tintOf = (shade: number) => `${chartColors[shade % chartColors.length]}${TINT_ALPHA}`;

interface ItemTileProps {
  item: CatalogueItem;
  /** Any whole number; tiles that share it share their tint. */
  shade: number;
  stock?: string;
  inCart?: string;
  onAdd: (item: CatalogueItem) => void;
}

export const ItemTile = memo(function ItemTile({
  item,
  shade,
  stock,
  inCart,
  onAdd,
}: ItemTileProps) {
  const t = useText(tillText);
  const format = useFormat();
  const price = item.priceAtTill ? t('askPrice') : format.money(item.price);
  const label = format.list([item.name, price, ...(stock ? [stockWords(stock, format)] : [])]);
  function add() {
    haptics.tick();
    onAdd(item);
  }
  return (
    <Touch aria-label={label} onPress={add} style={[styles.tile, !!inCart && styles.chosen]}>
      <View
        style={[styles.face, !!item.photoUrl && styles.tall, { backgroundColor: tintOf(shade) }]}
      >
        {!!item.photoUrl && (
          <Image
            source={serverAddress() + item.photoUrl}
            recyclingKey={item.id}
            alt=""
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={[styles.name, !!item.photoUrl && styles.overPhoto]}>
          <Text variant="label" numberOfLines={item.photoUrl ? 2 : 3} style={styles.tight}>
            {item.name}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        <Text variant="label" numberOfLines={1} numeric>
          {price}
        </Text>
        {!!stock && <StockNote qty={stock} />}
      </View>
      {!!inCart && (
        <View style={styles.badge}>
          <Text variant="caption" weight="bold" tone="onBrand" align="center" numeric>
            {format.quantity(inCart)}
          </Text>
        </View>
      )}
    </Touch>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    margin: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  chosen: { boxShadow: `0 0 0 2px ${colors.brand}` },
  face: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: 80,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  tall: { minHeight: 116 },
  name: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  overPhoto: { backgroundColor: `${colors.card}E0` },
  tight: { lineHeight: 18 },
  figures: { minHeight: 48, paddingHorizontal: space.sm, paddingVertical: space.xs },
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 26,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderTopEndRadius: radius.card,
    borderBottomStartRadius: radius.card,
    backgroundColor: colors.brand,
  },
});
