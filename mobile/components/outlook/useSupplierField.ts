import { ordersApi } from '@erp/core/api/orders';
import { foldForSearch } from '@erp/core/rules/typed-text';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';

const MOST_SUGGESTIONS = 4;

/** A supplier is only a name, so the field offers those in use to keep their spelling alike. */
export function useSupplierField() {
  const label = useText(outlookText)('supplier');
  const suppliers = useApiQuery(ordersApi.suppliers, { query: { limit: 500 } }).data?.items ?? [];
  return (typed?: string | null) => ({
    name: 'supplier' as const,
    label,
    suggestions: suppliers
      .map(({ name }) => name)
      .filter((name) => name !== typed && foldForSearch(name).includes(foldForSearch(typed ?? '')))
      .slice(0, MOST_SUGGESTIONS),
  });
}
