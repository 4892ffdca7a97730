import { returnsApi } from '@erp/core/api/returns';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { returnsText } from '@/i18n/returns';
import { useReturnRow } from './useReturnRow';

export function ReturnList() {
  const t = useText(returnsText);
  return (
    <ListScreen
      title={t('title')}
      endpoint={returnsApi.list}
      request={{ query: { branchId: useBranches().selectedId } }}
      header={<BranchSwitch />}
      row={useReturnRow()}
      create={{ label: t('new'), href: '/returns/find', access: returnsApi.create }}
      empty={{ icon: 'keyboard-return', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}
