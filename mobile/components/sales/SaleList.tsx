import { salesApi } from '@erp/core/api/sales';
import { readSaleReference } from '@erp/core/rules/sales';
import { router } from 'expo-router';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { salesText } from '@/i18n/sales';
import { call } from '@/services/api';
import { BranchSwitch, ListScreen } from '../layout';
import { ScanButton } from '../scanner';
import { toast } from '../ui';
import { saleRow } from './sale-row';
import { SaleDetail } from './SaleDetail';

export function SaleList() {
  const t = useText(salesText);
  const common = useText(commonText);
  const format = useFormat();
  const { selectedId: branchId, nameOf } = useBranches();

  async function openByReceipt(code: string) {
    const { items } = await call(salesApi.list, { query: { q: code } });
    const sale = items.find(({ reference }) => reference === readSaleReference(code));
    if (sale) router.push(`/sales/${sale.id}`);
    else toast.error(t('unknownReceipt'));
  }

  return (
    <ListScreen
      title={t('title')}
      endpoint={salesApi.list}
      request={{ query: { branchId } }}
      searchLabel={t('search')}
      actions={<ScanButton label={t('scanReceipt')} onCode={openByReceipt} />}
      filters={[
        { label: common('all') },
        { label: t('today'), query: { from: format.today() } },
        ...(['open', 'overdue', 'void'] as const).map((status) => ({
          label: t(`status.${status}`),
          query: { status },
        })),
      ]}
      header={<BranchSwitch />}
      row={(sale) => saleRow(sale, format, branchId ? undefined : nameOf(sale.branchId))}
      empty={{
        icon: 'receipt-text-outline',
        title: t('empty'),
        text: t('emptyHelp'),
        action: {
          label: t('sell'),
          icon: 'plus',
          access: 'pos.sell',
          onPress: () => router.navigate('/pos'),
        },
      }}
      pane={(sale) => <SaleDetail id={sale.id} />}
    />
  );
}
