import { workOrdersApi } from '@erp/core/api/production';
import { workOrderStatuses } from '@erp/core/schemas/production';
import { BranchSwitch, ListScreen } from '@/components/layout';
import { Row, Rows } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { productionText } from '@/i18n/production';
import { workOrderRow } from './work-order-row';

export function WorkOrderList() {
  const t = useText(productionText);
  const common = useText(commonText);
  const { selectedId, nameOf } = useBranches();
  return (
    <ListScreen
      title={t('title')}
      endpoint={workOrdersApi.list}
      request={{ query: { branchId: selectedId } }}
      filters={[
        { label: common('all') },
        ...workOrderStatuses.map((status) => ({ label: t(`status.${status}`), query: { status } })),
      ]}
      header={
        <>
          <BranchSwitch />
          <Rows>
            <Row
              icon="format-list-bulleted"
              title={t('boms')}
              subtitle={t('bomsHelp')}
              href="/boms"
            />
          </Rows>
        </>
      }
      row={(order) => workOrderRow(order, nameOf(order.branchId))}
      create={{ label: t('new'), href: '/workorders/new' }}
      empty={{ icon: 'factory', title: t('empty'), text: t('emptyHelp') }}
    />
  );
}
