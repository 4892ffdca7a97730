import { sum } from '@erp/core/money';
import type { CatalogueItem } from '@erp/core/schemas/catalogue';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useCan, useOnline } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { tillText } from '@/i18n/till';
import { dismissOnDrag } from '@/platform/keyboard';
import { pickOption } from '../overlays';
import { Chips, Empty, Loading, SelectBox, type ChoiceProps } from '../ui';
import { ItemTile } from './ItemTile';
import { createItem } from './NewItem';
import { useCounter, useItems, useStockOnHand } from './useTill';

const MOST_CHIPS = 24;
const TILE_WIDTH = { narrow: 110, roomy: 140 };
const ROOMY_WIDTH = 600;

function Categories({ label = '', ...choice }: ChoiceProps<string | null>) {
  if (choice.options.length <= MOST_CHIPS) return <Chips scroll label={label} {...choice} />;
  async function pick() {
    const picked = await pickOption(label, choice.options, choice.value);
    if (picked) choice.onChange(picked.value);
  }
  return (
    <SelectBox
      label={label}
      placeholder={label}
      value={choice.value}
      onPress={pick}
      onClear={() => choice.onChange(null)}
    />
  );
}

interface ItemTilesProps {
  branchId: string;
  width: number;
  onAdd: (item: CatalogueItem) => void;
}

function NoItems({ onAdd }: Pick<ItemTilesProps, 'onAdd'>) {
  const t = useText(tillText);
  const can = useCan();
  const online = useOnline();
  async function create() {
    if (online && can('items.manage')) return router.push('/items/new');
    const item = await createItem();
    if (item) onAdd(item);
  }
  const action = { label: t('createItem'), icon: 'plus', onPress: create } as const;
  if (useItems().whole)
    return (
      <Empty icon="tag-outline" title={t('noItems')} text={t('noItemsHelp')} action={action} />
    );
  if (online) return <Loading />;
  return (
    <Empty
      icon="cloud-off-outline"
      tone="warning"
      title={t('notFetched')}
      text={t('notFetchedHelp')}
    />
  );
}

/** Every item on sale as a tile, by category. Raw materials are found by search or scan only. */
export const ItemTiles = memo(function ItemTiles({ branchId, width, onAdd }: ItemTilesProps) {
  const t = useText(tillText);
  const common = useText(commonText);
  const items = useItems();
  const onHand = useStockOnHand();
  const { lines } = useCounter().cart;
  const { fontScale } = useWindowDimensions();
  const [chosen, choose] = useState<string | null>(null);

  const offered = useMemo(() => items.onSale().filter((item) => !item.isRaw), [items]);
  const categories = useMemo(
    () => [...new Set(offered.flatMap((item) => item.category ?? []))].sort(),
    [offered],
  );
  const category = categories.find((name) => name === chosen) ?? null;
  const shown = useMemo(
    () => (category ? offered.filter((item) => item.category === category) : offered),
    [offered, category],
  );
  if (offered.length === 0) return <NoItems onAdd={onAdd} />;

  const tileWidth = TILE_WIDTH[width < ROOMY_WIDTH ? 'narrow' : 'roomy'] * fontScale;
  const columns = Math.max(2, Math.floor((width - 2 * space.md) / tileWidth));
  function inCart({ id }: CatalogueItem) {
    const quantities = lines.filter(({ item }) => item.id === id).map(({ qty }) => qty);
    return quantities.length > 0 ? sum(quantities).toFixed() : undefined;
  }

  return (
    <>
      {categories.length > 0 && (
        <View style={styles.categories}>
          <Categories
            label={t('category')}
            options={[
              { value: null, label: common('all') },
              ...categories.map((name) => ({ value: name, label: name })),
            ]}
            value={category}
            onChange={choose}
          />
        </View>
      )}
      <FlashList
        key={`${columns} ${category}`}
        data={shown}
        numColumns={columns}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={dismissOnDrag}
        contentContainerStyle={styles.grid}
        renderItem={({ item }) => (
          <ItemTile
            item={item}
            shade={item.category ? categories.indexOf(item.category) : item.name.charCodeAt(0)}
            stock={item.tracked ? onHand?.(item.id, branchId).toFixed() : undefined}
            inCart={inCart(item)}
            onAdd={onAdd}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({
  categories: { paddingHorizontal: space.lg },
  grid: { paddingHorizontal: space.md, paddingTop: 2, paddingBottom: space.md },
});
