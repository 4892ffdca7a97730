import { costCentersApi } from '@erp/core/api/accounts';
import { promptForm } from '@/components/form';
import { BranchSwitch, DetailScreen, ListScreen, useRouteId } from '@/components/layout';
import { Actions, Summary } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { Entries } from './Entries';
import { useBooksBranchId } from './useAccountTree';

const nameField = () => ({ name: 'name' as const, label: commonText.t('name'), autoFocus: true });

export const askNewCostCenter = () =>
  promptForm(costCentersApi.create, {
    title: accountsText.t('newCostCenter'),
    fields: [nameField()],
  });

export function CostCenterList() {
  const t = useText(accountsText);
  return (
    <ListScreen
      title={t('costCenters')}
      access={costCentersApi.create}
      endpoint={costCentersApi.list}
      row={({ id, name, projectId }) => ({
        title: name,
        pill: projectId !== null && { label: t('project') },
        href: `/cost-centers/${id}`,
      })}
      create={{ label: t('newCostCenter'), onPress: askNewCostCenter }}
      empty={{ icon: 'tag-multiple-outline', title: t('noCostCenters'), text: t('costCenterHelp') }}
    />
  );
}

export function CostCenterLedger() {
  const t = useText(accountsText);
  const params = { id: useRouteId() };
  const branchId = useBooksBranchId();
  return (
    <DetailScreen
      title={t('costCenter')}
      access={costCentersApi.entries}
      query={useApiQuery(costCentersApi.get, { params })}
    >
      {(center) => (
        <>
          <BranchSwitch />
          <Summary
            title={center.name}
            pill={center.projectId !== null && { label: t('project') }}
          />
          <Actions
            actions={[
              {
                label: t('rename'),
                onPress: () =>
                  promptForm(costCentersApi.update, {
                    title: t('rename'),
                    params,
                    initial: center,
                    fields: [nameField()],
                  }),
              },
            ]}
          />
          <Entries
            endpoint={costCentersApi.entries}
            request={{ params, query: { branchId } }}
            describe={(entry) => accountLabel(entry.accountName)}
          />
        </>
      )}
    </DetailScreen>
  );
}
