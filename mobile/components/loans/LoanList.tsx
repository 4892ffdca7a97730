import { loansApi } from '@erp/core/api/loans';
import { loanViews } from '@erp/core/schemas/loans';
import { useLocalSearchParams } from 'expo-router';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { IconButton } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { loansText } from '@/i18n/loans';
import { exportList } from '@/services/exports';
import { LoanDetail } from './LoanDetail';
import { useLoanRow } from './useLoanRow';

export function LoanList() {
  const t = useText(loansText);
  const common = useText(commonText);
  const { selectedId: branchId } = useBranches();
  const asked = useLocalSearchParams<{ view?: string }>().view;
  return (
    <ListScreen
      title={t('all')}
      endpoint={loansApi.list}
      request={{ query: { branchId } }}
      filters={[
        { label: common('all') },
        ...loanViews.map((view) => ({ label: t(`view.${view}`), query: { view } })),
      ]}
      initialFilter={loanViews.findIndex((view) => view === asked) + 1}
      actions={
        <IconButton
          icon="tray-arrow-down"
          label={common('exportCsv')}
          onPress={() => exportList('loans', { format: 'csv', branchId })}
        />
      }
      header={<BranchSwitch />}
      row={useLoanRow()}
      create={{ label: t('new'), href: '/loans/new', access: loansApi.create }}
      empty={{ icon: 'hand-coin-outline', title: t('none'), text: t('emptyHelp') }}
      pane={({ id }) => <LoanDetail id={id} />}
    />
  );
}
