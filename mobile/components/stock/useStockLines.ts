import type { StockedItem } from '@erp/core/schemas/items';
import { stockIn } from '@/components/items/levels';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { stockText } from '@/i18n/stock';

/** The `lines` field of a stock document, which shows what a branch holds of each item. */
export function useStockLines() {
  const t = useText(stockText);
  const { nameOf } = useBranches();
  return (branchId?: string | null) =>
    ({
      name: 'lines',
      type: 'lines',
      label: '',
      section: t('items'),
      itemFilter: { tracked: true },
      describe: (item: Partial<StockedItem>) =>
        branchId
          ? t('heldAt', { ...stockIn(item, [branchId]), branch: nameOf(branchId) })
          : undefined,
    }) as const;
}
