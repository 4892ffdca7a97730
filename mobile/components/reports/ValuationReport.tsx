import { reportsApi } from '@erp/core/api/reports';
import { dec, round, sum } from '@erp/core/money';
import type { ReportQuery } from '@erp/core/schemas/reports';
import { useState } from 'react';
import { PagedRows } from '@/components/layout';
import { Loaded, SearchBox, Summary } from '@/components/ui';
import { useApiQuery, useBusiness, useSettled, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { reportsText } from '@/i18n/reports';
import { readAll } from '@/services/api';
import { ExportActions, type ReportTable } from './ExportActions';

async function readTable(scope: ReportQuery, places: number): Promise<ReportTable> {
  const items = await readAll(reportsApi.valuedItems, { query: scope });
  const { t } = reportsText;
  const total = round(sum(items.map(({ qty, cost }) => dec(qty).times(cost))), places);
  return {
    columns: [
      { label: t('sku') },
      { label: commonText.t('name') },
      { label: commonText.t('quantity'), figure: 'quantity' },
      { label: t('cost'), figure: 'amount' },
      { label: t('value'), figure: 'amount' },
    ],
    rows: items.map(({ sku, name, qty, cost, value }) => [sku, name, qty, cost, value]),
    totals: [['', commonText.t('total'), '', '', total.toFixed(places)]],
  };
}

export function ValuationReport(scope: ReportQuery) {
  const t = useText(reportsText);
  const format = useFormat();
  const { decimals } = useBusiness();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim()) || undefined;
  const items = usePagedQuery(
    reportsApi.valuedItems,
    { query: { ...scope, q } },
    { keepPrevious: true },
  );
  return (
    <Loaded query={useApiQuery(reportsApi.stockValuation, { query: scope })}>
      {({ total, itemCount }) => (
        <>
          <Summary
            title={t('stockValuation')}
            subtitle={t('itemsInStock', { count: itemCount })}
            value={format.money(total)}
            valueLabel={t('atAverageCost')}
          />
          <ExportActions
            title={t('stockValuation')}
            scope={{ ...scope, to: format.today() }}
            table={() => readTable(scope, decimals)}
          />
          <SearchBox value={typed} onChangeText={setTyped} />
          <PagedRows
            query={items}
            emptyText={t('noStock')}
            row={(item) => ({
              title: item.name,
              subtitle: t('qtyAtCost', item),
              value: format.money(item.value),
            })}
          />
        </>
      )}
    </Loaded>
  );
}
