import { itemsApi } from '@erp/core/api/items';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { ItemLine } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { useApiQuery } from '@/hooks';

/** Starts a document with the item that the route names in `itemId`, or with none. */
export function StartingLines({
  title,
  children,
}: {
  title: string;
  children: (lines: ItemLine[]) => ReactNode;
}) {
  const { itemId = '', qty = '' } = useLocalSearchParams<{ itemId?: string; qty?: string }>();
  const query = useApiQuery(itemsApi.get, { params: { id: itemId } }, { enabled: Boolean(itemId) });
  if (!itemId) return children([]);
  return (
    <LoadedScreen title={title} query={query}>
      {(item) => children([{ _item: item, itemId, qty }])}
    </LoadedScreen>
  );
}
