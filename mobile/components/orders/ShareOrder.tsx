import type { Order } from '@erp/core/schemas/orders';
import { Actions } from '@/components/ui';
import { useBranches, useBusiness, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { itemsText } from '@/i18n/items';
import { ordersText } from '@/i18n/orders';
import { outlookText } from '@/i18n/outlook';
import { sharePdf } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { toCsv } from '@/services/csv';
import { html, htmlFacts, htmlTable } from '@/services/documents';

/** The list as the supplier gets it, and so without costs. */
export function ShareOrder({ order }: { order: Order }) {
  const t = useText(ordersText);
  const common = useText(commonText);
  const format = useFormat();
  const business = useBusiness();
  const { nameOf } = useBranches();
  const title = t('numbered', order);
  const columns = [
    { field: 'name', label: itemsText.t('item') },
    { field: 'sku', label: itemsText.t('sku') },
    { field: 'barcode', label: itemsText.t('barcode') },
    { field: 'unit', label: itemsText.t('unit') },
    { field: 'packSize', label: outlookText.t('packSize'), numeric: true },
    { field: 'qty', label: common('quantity'), numeric: true },
  ] as const;
  const rows = () => order.lines.map((line) => columns.map(({ field }) => line[field]));

  function asPdf() {
    const facts = htmlFacts([
      [outlookText.t('supplier'), order.supplier],
      [t('deliverTo'), nameOf(order.branchId)],
      [t('expectedDate'), order.expectedDate && format.day(order.expectedDate)],
      [common('note'), order.note],
    ]);
    const body = html`${facts}${htmlTable([...columns], rows())}`;
    return sharePdf({ title, subtitle: format.dayOf(order.at), business, body });
  }
  const asCsv = () =>
    shareFile(`${title}.csv`, toCsv([columns.map(({ label }) => label), ...rows()]), 'text/csv');

  return (
    <Actions
      actions={[
        { label: common('sharePdf'), icon: 'file-pdf-box', onPress: asPdf },
        { label: common('exportCsv'), icon: 'table-arrow-down', onPress: asCsv },
      ]}
    />
  );
}
