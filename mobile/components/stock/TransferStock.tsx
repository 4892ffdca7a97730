import { branchesApi } from '@erp/core/api/business';
import { stockApi } from '@erp/core/api/stock';
import { router } from 'expo-router';
import { FormScreen, useApiForm, type ItemLine } from '@/components/form';
import { Screen } from '@/components/layout';
import { Empty } from '@/components/ui';
import { useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { stockText } from '@/i18n/stock';
import { StartingLines } from './StartingLines';
import { useStockLines } from './useStockLines';

function TransferForm({ lines }: { lines: ItemLine[] }) {
  const t = useText(stockText);
  const common = useText(commonText);
  const linesIn = useStockLines();
  const { open, working } = useBranches();
  const otherThan = (branchId?: string | null) =>
    open.filter(({ id }) => id !== branchId).map(({ id, name }) => ({ value: id, label: name }));
  const others = otherThan(working?.id);
  const form = useApiForm(stockApi.sendTransfer, {
    initial: { lines, toBranchId: others.length === 1 ? others[0]?.value : undefined },
    fields: ({ fromBranchId }) => [
      { name: 'fromBranchId', type: 'branch', label: t('from') },
      { name: 'toBranchId', type: 'choice', label: t('to'), options: otherThan(fromBranchId) },
      linesIn(fromBranchId),
      { name: 'note', label: common('note') },
    ],
    savedText: t('transferred'),
  });
  return <FormScreen title={t('transferStock')} form={form} submitLabel={t('transfer')} />;
}

export function TransferStock() {
  const t = useText(stockText);
  if (useBranches().open.length > 1) {
    return (
      <StartingLines title={t('transferStock')}>
        {(lines) => <TransferForm lines={lines} />}
      </StartingLines>
    );
  }
  return (
    <Screen title={t('transferStock')} access={stockApi.sendTransfer}>
      <Empty
        icon="swap-horizontal"
        title={t('oneBranch')}
        action={{
          label: t('addBranch'),
          access: branchesApi.create,
          onPress: () => router.push('/settings/branches'),
        }}
      />
    </Screen>
  );
}
