import { awardsApi } from '@erp/core/api/review-outcomes';
import { awardStatuses } from '@erp/core/schemas/review-outcomes';
import { ListScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { useText } from '@/i18n';
import { outcomesText } from '@/i18n/review-outcomes';
import { useAwardRow } from './useAwardRow';

export function AwardList() {
  const t = useText(outcomesText);
  return (
    <SalaryLock title={t('awards')} access={awardsApi.list}>
      <ListScreen
        title={t('awards')}
        endpoint={awardsApi.list}
        filters={awardStatuses.map((status) => ({
          label: t(`status.${status}`),
          query: { status },
        }))}
        row={useAwardRow('person')}
        empty={{ icon: 'cash-plus', title: t('noAwards'), text: t('noAwardsHelp') }}
      />
    </SalaryLock>
  );
}
