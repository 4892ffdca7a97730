import { itemsApi } from '@erp/core/api/items';
import type { StockedItem } from '@erp/core/schemas/items';
import { ImportButton } from '@/components/imports/ImportButton';
import { ListScreen } from '@/components/layout';
import type { RowProps } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { itemsText } from '@/i18n/items';
import { ItemDetail } from './ItemDetail';
import { stockIn } from './levels';

export function ItemList() {
  const t = useText(itemsText);
  const common = useText(commonText);
  const format = useFormat();
  const { mine, selectedId, nameOf } = useBranches();
  const branchIds = selectedId ? [selectedId] : mine.map(({ id }) => id);

  function standing(item: StockedItem): Partial<RowProps> {
    const stock = stockIn(item, branchIds);
    if (item.incomplete) return { pill: { label: t('toComplete'), tone: 'brand' } };
    if (!item.tracked) return { note: t('untracked') };
    if (stock.out) return { pill: { label: t('outOfStock'), tone: 'bad' } };
    return {
      note: t('inStock', stock),
      pill: stock.low && { label: t('lowStock'), tone: 'warning' },
    };
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={selectedId ? nameOf(selectedId) : common('allBranches')}
      endpoint={itemsApi.list}
      actions={<ImportButton kind="items" />}
      searchLabel={t('search')}
      filters={[
        { label: common('all') },
        {
          label: t('lowStock'),
          query: { lowStock: true, branchId: selectedId },
          empty: { icon: 'check', tone: 'good', title: t('noneLow') },
        },
        { label: t('toComplete'), query: { incomplete: true } },
        { label: t('rawMaterials'), query: { isRaw: true } },
        { label: t('archived'), query: { archived: true } },
      ]}
      row={(item) => ({
        title: item.name,
        subtitle: dotted(item.sku, item.category),
        value: item.priceAtTill ? undefined : format.money(item.price),
        href: `/items/${item.id}`,
        ...standing(item),
      })}
      create={{ label: t('newItem'), href: '/items/new', access: itemsApi.update }}
      empty={{ icon: 'tag-outline', title: t('none'), text: t('noneHelp') }}
      pane={(item) => <ItemDetail id={item.id} />}
    />
  );
}
