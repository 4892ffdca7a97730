import { itemsApi } from '@erp/core/api/items';
import type { Item } from '@erp/core/schemas/items';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { itemsText } from '@/i18n/items';
import { useItemFields } from './useItemFields';

export function NewItem() {
  const t = useText(itemsText);
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  const form = useApiForm(itemsApi.create, {
    initial: {
      barcode,
      tracked: true,
      unit: t('defaultUnit'),
      reorderLevel: '0',
      leadTimeDays: 7,
      packSize: '1',
    },
    fields: useItemFields(),
    onSaved: ({ id }) => router.replace(`/items/${id}`),
  });
  // A cashier creates items at the till, with fewer fields.
  return <FormScreen title={t('newItem')} form={form} access={itemsApi.update} />;
}

function ItemChanges({ item }: { item: Item }) {
  const t = useText(itemsText);
  // An item made at the till is untracked only because nobody there could say what its stock was.
  const [proposed] = useState(item.incomplete ? { tracked: true } : {});
  const form = useApiForm(itemsApi.update, {
    params: { id: item.id },
    initial: { ...item, ...proposed },
    fixed: proposed,
    fields: useItemFields(item),
  });
  return <FormScreen title={t('editItem')} form={form} />;
}

export function EditItem({ id }: { id: string }) {
  const t = useText(itemsText);
  const query = useApiQuery(itemsApi.get, { params: { id } });
  return (
    <LoadedScreen title={t('editItem')} query={query}>
      {(item) => <ItemChanges item={item} />}
    </LoadedScreen>
  );
}
