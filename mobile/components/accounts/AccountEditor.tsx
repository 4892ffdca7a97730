import { accountsApi } from '@erp/core/api/accounts';
import { accountTypes } from '@erp/core/chart-of-accounts';
import type { AccountNode } from '@erp/core/rules/accounts';
import type { Account } from '@erp/core/schemas/accounts';
import { router } from 'expo-router';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen, useRouteId } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Actions } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { accountLabel, accountOption, accountsText } from '@/i18n/accounts';
import { commonText } from '@/i18n/common';
import { write } from '@/services/api';
import { useAccountTree } from './useAccountTree';

/** Every account but this one and those under it. */
function possibleParents(chart: AccountNode[], account?: Account) {
  const below = new Set<string | null | undefined>([account?.id]);
  for (const { account: other } of chart) if (below.has(other.parentId)) below.add(other.id);
  return chart
    .map((node) => node.account)
    .filter(({ id, type }) => !below.has(id) && (!account?.purpose || type === account.type));
}

function Editor({ chart, account }: { chart: AccountNode[]; account?: Account }) {
  const t = useText(accountsText);
  const common = useText(commonText);
  const parents = possibleParents(chart, account);
  const form = useApiForm(account ? accountsApi.update : accountsApi.create, {
    params: account && { id: account.id },
    initial: account && { ...account, name: accountLabel(account.name) },
    fields: ({ parentId }) => [
      { name: 'name', label: common('name'), autoFocus: !account },
      { name: 'code', type: 'code', label: t('code') },
      {
        name: 'parentId',
        type: 'choice',
        label: t('parent'),
        hint: t('parentHint'),
        options: parents.map(accountOption),
      },
      !parentId &&
        !account?.purpose && {
          name: 'type',
          type: 'choice',
          label: t('type'),
          options: accountTypes.map((value) => ({ value, label: t(`type.${value}`) })),
        },
    ],
    toBody: (body) => ({
      ...body,
      type: parents.find(({ id }) => id === body.parentId)?.type ?? body.type,
    }),
  });

  async function remove({ id, name }: Account) {
    const title = t('deleteTitle', { name: accountLabel(name) });
    if (!(await confirm({ title, confirmLabel: common('delete'), danger: true }))) return;
    await write(accountsApi.remove, { params: { id } });
    router.dismissTo('/accounts');
  }

  return (
    <FormScreen title={t(account ? 'edit' : 'new')} form={form}>
      <Actions
        actions={[
          account?.purpose === null && {
            label: t('delete'),
            kind: 'danger',
            onPress: () => remove(account),
          },
        ]}
      />
    </FormScreen>
  );
}

function WithChart({ account }: { account?: Account }) {
  const title = useText(accountsText)(account ? 'edit' : 'new');
  return (
    <LoadedScreen title={title} access={accountsApi.create} query={useAccountTree()}>
      {(chart) => <Editor chart={chart} account={account} />}
    </LoadedScreen>
  );
}

export const NewAccount = () => <WithChart />;

export function EditAccount() {
  const query = useApiQuery(accountsApi.get, { params: { id: useRouteId() } });
  return (
    <LoadedScreen title={useText(accountsText)('edit')} access={accountsApi.update} query={query}>
      {(account) => <WithChart account={account} />}
    </LoadedScreen>
  );
}
