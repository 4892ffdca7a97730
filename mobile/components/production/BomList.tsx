import { itemsApi } from '@erp/core/api/items';
import { bomsApi } from '@erp/core/api/production';
import { router } from 'expo-router';
import { ListScreen } from '@/components/layout';
import { pickRecord } from '@/components/overlays';
import { useText } from '@/i18n';
import { productionText } from '@/i18n/production';

export function BomList() {
  const t = useText(productionText);

  async function start() {
    const item = await pickRecord(itemsApi.list, {
      title: t('finishedItem'),
      request: { query: { tracked: true } },
      row: ({ name, sku }) => ({ title: name, subtitle: sku }),
    });
    if (item) router.push(`/boms/${item.id}`);
  }

  return (
    <ListScreen
      title={t('boms')}
      endpoint={bomsApi.list}
      row={({ finishedItemId, name }) => ({ title: name, href: `/boms/${finishedItemId}` })}
      create={{ label: t('newBom'), onPress: start }}
      empty={{ icon: 'format-list-bulleted', title: t('noBoms'), text: t('bomsHelp') }}
    />
  );
}
