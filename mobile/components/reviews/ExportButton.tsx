import type { RequestOf } from '@erp/core/api/endpoint';
import { reviewsApi } from '@erp/core/api/reviews';
import { IconButton } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { shareFile } from '@/platform/share';
import { readAll } from '@/services/api';
import { reviewsCsv } from '@/services/reviews/documents';

export function ExportButton({ query }: RequestOf<typeof reviewsApi.list>) {
  const t = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();

  async function exportAll() {
    const csv = reviewsCsv(await readAll(reviewsApi.list, { query }), nameOf);
    await shareFile(`reviews-${format.today()}.csv`, csv, 'text/csv');
  }
  return <IconButton icon="tray-arrow-down" label={t('exportCsv')} onPress={exportAll} />;
}
