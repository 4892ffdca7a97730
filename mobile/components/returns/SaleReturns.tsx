import { returnsApi } from '@erp/core/api/returns';
import { PagedRows } from '@/components/layout';
import { Section } from '@/components/ui';
import { usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { useReturnRow } from './useReturnRow';

export function SaleReturns({ saleId }: { saleId: string }) {
  const t = useText(returnsText);
  const row = useReturnRow();
  const returns = usePagedQuery(returnsApi.list, { query: { saleId } });
  if (!returns.data?.length) return null;
  return (
    <Section title={t('title')}>
      <PagedRows query={returns} row={row} />
    </Section>
  );
}
