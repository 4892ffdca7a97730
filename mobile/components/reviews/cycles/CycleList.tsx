import { reviewCyclesApi } from '@erp/core/api/review-cycles';
import { ListScreen } from '@/components/layout';
import { useText } from '@/i18n';
import { cyclesText } from '@/i18n/review-cycles';
import { CycleCard } from './CycleCard';

export function CycleList() {
  const t = useText(cyclesText);
  return (
    <ListScreen
      title={t('title')}
      endpoint={reviewCyclesApi.list}
      row={(cycle) => <CycleCard cycle={cycle} />}
      create={{ label: t('open'), href: '/reviews/cycles/new' }}
      empty={{ icon: 'calendar-sync-outline', title: t('none'), text: t('noneHelp') }}
    />
  );
}
