import { accountsApi } from '@erp/core/api/accounts';
import { naturalBalance } from '@erp/core/rules/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import { BranchSwitch, DetailScreen } from '@/components/layout';
import { Fact, IconButton, Summary } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountsText } from '@/i18n/accounts';
import { dotted } from '@/i18n/format';
import { describePeriod } from '../reports/period';
import { Entries } from './Entries';
import { useBooksBranchId, useAccountTree } from './useAccountTree';

/** An account's entries. Opened from a report, it keeps to that report's days. */
export function AccountLedger() {
  const t = useText(accountsText);
  const format = useFormat();
  const { id, from, to } = useLocalSearchParams<{ id: string; from?: string; to?: string }>();
  const request = { params: { id }, query: { from, to, branchId: useBooksBranchId() } };
  const group = useAccountTree().data?.find((node) => node.account.id === id && node.hasChildren);

  return (
    <DetailScreen
      title={t('account')}
      access={accountsApi.get}
      query={useApiQuery(accountsApi.get, request, { keepPrevious: true })}
      actions={() => (
        <IconButton
          icon="pencil-outline"
          label={t('edit')}
          access={accountsApi.update}
          onPress={() => router.push(`/accounts/${id}/edit`)}
        />
      )}
    >
      {({ name, code, type, balance }) => (
        <>
          <BranchSwitch />
          <Summary
            title={accountLabel(name)}
            subtitle={dotted(code, t(`type.${type}`))}
            valueLabel={to ? describePeriod({ from, to }) : t(group ? 'ownBalance' : 'balance')}
            value={format.money(naturalBalance(type, balance))}
          >
            {group && !to && (
              <Fact
                label={t('withChildren')}
                value={format.money(naturalBalance(type, group.total))}
              />
            )}
          </Summary>
          <Entries
            endpoint={accountsApi.entries}
            request={request}
            describe={(entry) => entry.costCenterName}
          />
        </>
      )}
    </DetailScreen>
  );
}
