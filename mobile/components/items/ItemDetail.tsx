import { itemsApi } from '@erp/core/api/items';
import { stockApi } from '@erp/core/api/stock';
import { dec } from '@erp/core/money';
import type { StockedItem } from '@erp/core/schemas/items';
import { router } from 'expo-router';
import { use } from 'react';
import { DetailScreen } from '@/components/layout';
import { BranchLevels } from '@/components/stock/BranchLevels';
import { MoveHistory } from '@/components/stock/MoveHistory';
import { Actions, Facts, Notice, Summary } from '@/components/ui';
import { SlotsContext } from '@/contexts/slots';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { itemsText } from '@/i18n/items';
import { stockText } from '@/i18n/stock';
import { RetireItem } from './RetireItem';

function ItemActions({ item }: { item: StockedItem }) {
  const t = useText(itemsText);
  const stock = useText(stockText);
  const common = useText(commonText);
  const { open } = useBranches();
  const moves = item.tracked && !item.archived;
  const edit = { access: itemsApi.update, onPress: () => router.push(`/items/${item.id}/edit`) };
  if (item.incomplete)
    return <Notice text={t('madeAtTill')} action={{ label: t('complete'), ...edit }} />;
  return (
    <Actions
      actions={[
        moves && {
          label: stock('receive'),
          icon: 'package-down',
          kind: 'primary',
          access: stockApi.receive,
          onPress: () => router.push(`/stock/receive?itemId=${item.id}`),
        },
        moves &&
          open.length > 1 && {
            label: stock('transfer'),
            icon: 'swap-horizontal',
            access: stockApi.sendTransfer,
            onPress: () => router.push(`/stock/transfer?itemId=${item.id}`),
          },
        { label: common('edit'), icon: 'pencil-outline', ...edit },
      ]}
    />
  );
}

export function ItemDetail({ id }: { id: string }) {
  const t = useText(itemsText);
  const format = useFormat();
  const { itemSections } = use(SlotsContext);
  const query = useApiQuery(itemsApi.get, { params: { id } });
  return (
    <DetailScreen title={t('item')} query={query} actions={(item) => <RetireItem item={item} />}>
      {(item) => (
        <>
          <Summary
            title={item.name}
            subtitle={dotted(
              item.category,
              item.isRaw && t('isRaw'),
              !item.tracked && t('untracked'),
            )}
            pill={item.archived && { label: t('archived') }}
            valueLabel={t('price')}
            value={item.priceAtTill ? t('askedAtTill') : format.money(item.price)}
          >
            {item.tracked && <BranchLevels item={item} />}
          </Summary>
          <ItemActions item={item} />
          <Facts
            facts={[
              { label: t('sku'), value: item.sku },
              { label: t('barcode'), value: item.barcode },
              { label: t('cost'), value: item.cost && format.money(item.cost) },
              dec(item.taxRate).gt(0) && { label: t('tax'), value: format.percent(item.taxRate) },
              { label: t('unit'), value: item.unit },
              item.tracked && {
                label: t('reorderLevel'),
                value:
                  item.reorderLevel === null ? t('alertsOff') : format.quantity(item.reorderLevel),
              },
            ]}
          />
          {itemSections?.map((Part, index) => (
            <Part key={index} item={item} />
          ))}
          {item.tracked && <MoveHistory itemId={id} />}
        </>
      )}
    </DetailScreen>
  );
}
