import { itemsApi } from '@erp/core/api/items';
import { stockApi } from '@erp/core/api/stock';
import { router } from 'expo-router';
import { ItemDetail } from '@/components/items/ItemDetail';
import { stockIn } from '@/components/items/levels';
import { ListScreen } from '@/components/layout';
import { Actions } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { itemsText } from '@/i18n/items';
import { stockText } from '@/i18n/stock';
import { BranchLevels } from './BranchLevels';

function StockActions() {
  const t = useText(stockText);
  const several = useBranches().open.length > 1;
  const leadsTo = (path: string) => ({
    style: { flexGrow: 1, flexBasis: '40%' as const },
    onPress: () => router.push(`/stock/${path}`),
  });
  return (
    <Actions
      actions={[
        {
          label: t('receive'),
          icon: 'package-down',
          kind: 'primary',
          access: stockApi.receive,
          ...leadsTo('receive'),
        },
        several && {
          label: t('transfer'),
          icon: 'swap-horizontal',
          kind: 'primary',
          access: stockApi.sendTransfer,
          ...leadsTo('transfer'),
        },
        { label: t('receipts'), icon: 'history', ...leadsTo('receipts') },
        several && { label: t('transfers'), icon: 'history', ...leadsTo('transfers') },
      ]}
    />
  );
}

export function StockList() {
  const t = useText(stockText);
  const items = useText(itemsText);
  const common = useText(commonText);
  const format = useFormat();
  const branchIds = useBranches().open.map(({ id }) => id);
  return (
    <ListScreen
      title={t('title')}
      endpoint={itemsApi.list}
      request={{ query: { tracked: true } }}
      searchLabel={items('search')}
      filters={[
        { label: common('all') },
        {
          label: items('lowStock'),
          query: { lowStock: true },
          empty: { icon: 'check', tone: 'good', title: items('noneLow') },
        },
        { label: items('rawMaterials'), query: { isRaw: true } },
      ]}
      header={<StockActions />}
      row={(item) => ({
        title: item.name,
        subtitle: item.sku,
        value: format.quantity(stockIn(item, branchIds).qty),
        note: item.unit,
        href: `/items/${item.id}`,
        children: <BranchLevels item={item} />,
      })}
      empty={{
        icon: 'package-variant-closed',
        title: t('none'),
        text: t('noneHelp'),
        action: {
          label: items('newItem'),
          icon: 'plus',
          access: itemsApi.update,
          onPress: () => router.push('/items/new'),
        },
      }}
      pane={(item) => <ItemDetail id={item.id} />}
    />
  );
}
