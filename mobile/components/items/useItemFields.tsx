import { itemsApi } from '@erp/core/api/items';
import { foldForSearch } from '@erp/core/rules/typed-text';
import type { Item, itemChanges } from '@erp/core/schemas/items';
import type { z } from 'zod';
import type { Draft, FieldList } from '@/components/form';
import { useSupplierField } from '@/components/outlook/useSupplierField';
import { useApiQuery, useBusiness, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { itemsText } from '@/i18n/items';
import { outlookText } from '@/i18n/outlook';

type Entered = Omit<z.input<typeof itemChanges>, 'archived'>;

const MOST_SUGGESTIONS = 6;

/** The fields of the item editor, for a new item or the one given. */
export function useItemFields(item?: Item) {
  const t = useText(itemsText);
  const outlook = useText(outlookText);
  const supplierField = useSupplierField();
  const can = useCan();
  const { pricesIncludeTax } = useBusiness();
  const categories = useApiQuery(itemsApi.categories, { query: { limit: 500 } }).data?.items ?? [];

  const categoriesLike = (typed: string) =>
    categories
      .map(({ name }) => name)
      .filter((name) => name !== typed && foldForSearch(name).includes(foldForSearch(typed)))
      .slice(0, MOST_SUGGESTIONS);

  return (values: Draft<Entered>): FieldList<Entered> => [
    { name: 'name', label: t('name') },
    {
      name: 'price',
      type: 'decimal',
      label: t('price'),
      half: true,
      whenBlank: values.priceAtTill || values.isRaw ? '0' : undefined,
    },
    can('cost.view') && {
      name: 'cost',
      type: 'decimal',
      label: t('cost'),
      half: true,
      hint: item?.tracked ? t('costHelp') : undefined,
    },
    { name: 'barcode', type: 'barcode', label: t('barcode') },

    {
      name: 'category',
      label: t('category'),
      section: t('details'),
      suggestions: categoriesLike(values.category ?? ''),
    },
    { name: 'sku', type: 'code', label: t('sku'), hint: t('skuHelp'), half: true },
    {
      name: 'taxRate',
      type: 'decimal',
      label: t('taxRate'),
      hint: t(pricesIncludeTax ? 'taxIncluded' : 'taxAdded'),
      half: true,
      whenBlank: '0',
    },
    { name: 'priceAtTill', type: 'switch', label: t('priceAtTill') },

    {
      name: 'tracked',
      type: 'switch',
      label: t('tracked'),
      hint: t('trackedHelp'),
      section: t('stock'),
    },
    { name: 'unit', label: t('unit'), half: true, optional: false },
    values.tracked && {
      name: 'reorderLevel',
      type: 'decimal',
      label: t('reorderLevel'),
      hint: t('reorderHelp'),
      half: true,
      whenBlank: null,
    },
    { name: 'isRaw', type: 'switch', label: t('isRaw'), hint: t('isRawHelp') },

    values.tracked && { ...supplierField(values.supplier), section: outlook('ordering') },
    values.tracked && {
      name: 'leadTimeDays',
      type: 'integer',
      label: outlook('leadTimeDays'),
      half: true,
      optional: false,
    },
    values.tracked && {
      name: 'packSize',
      type: 'decimal',
      label: outlook('packSize'),
      half: true,
      optional: false,
    },
    values.tracked && {
      name: 'targetLevel',
      type: 'decimal',
      label: outlook('targetLevel'),
      hint: outlook('targetHelp'),
    },
  ];
}
