import { returnsApi } from '@erp/core/api/returns';
import { salesApi } from '@erp/core/api/sales';
import { referenceQuery } from '@erp/core/schemas/returns';
import { router } from 'expo-router';
import { Fields, Submit, useLocalForm } from '@/components/form';
import { ListScreen } from '@/components/layout';
import { saleRow } from '@/components/sales/sale-row';
import { ScanButton } from '@/components/scanner';
import { Card } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { call } from '@/services/api';
import { returnHref } from './sale-actions';

async function openByCode(query: { reference: string }) {
  router.push(returnHref(await call(returnsApi.findSale, { query })));
}

function ReceiptCode() {
  const t = useText(returnsText);
  const scan = <ScanButton onCode={(reference) => openByCode({ reference })} />;
  const form = useLocalForm(referenceQuery, {
    fields: [
      { name: 'reference', type: 'code', label: t('code'), hint: t('codeHelp'), trailing: scan },
    ],
    onSubmit: openByCode,
  });
  return (
    <Card>
      <Fields bare form={form} />
      {!!form.values.reference && <Submit form={form} submitLabel={t('find')} />}
    </Card>
  );
}

export function FindSale() {
  const t = useText(returnsText);
  const format = useFormat();
  return (
    <ListScreen
      title={t('whichSale')}
      access={returnsApi.create}
      endpoint={salesApi.list}
      searchLabel={t('search')}
      header={<ReceiptCode />}
      row={(sale) => ({ ...saleRow(sale, format), href: returnHref(sale) })}
      empty={{ icon: 'receipt', title: t('noSales') }}
    />
  );
}
