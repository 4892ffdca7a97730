import { branchesApi } from '@erp/core/api/business';
import type { Branch } from '@erp/core/schemas/business';
import { promptForm } from '@/components/form';
import { ListScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { IconButton } from '@/components/ui';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';
import { call } from '@/services/api';

export function BranchList() {
  const t = useText(settingsText);
  const fields = [{ name: 'name' as const, label: useText(commonText)('name'), autoFocus: true }];
  const setArchived = ({ id }: Branch, archived: boolean) =>
    call(branchesApi.update, { params: { id }, body: { archived } });
  const rename = ({ id, name }: Branch) =>
    promptForm(branchesApi.update, {
      title: t('renameNamed', { name }),
      params: { id },
      initial: { name },
      fields,
    });

  async function archive(branch: Branch) {
    if (
      await confirm({
        title: t('archiveNamed', branch),
        text: t('archiveHelp'),
        confirmLabel: t('archive'),
      })
    )
      await setArchived(branch, true);
  }

  return (
    <ListScreen
      title={t('branches')}
      access={branchesApi.update}
      endpoint={branchesApi.list}
      row={(branch) => ({
        icon: 'store-outline',
        iconTone: branch.archived ? 'neutral' : 'brand',
        title: branch.name,
        pill: branch.archived && { label: t('archived') },
        trailing: branch.archived ? (
          <IconButton
            icon="archive-arrow-up-outline"
            label={t('restoreNamed', branch)}
            onPress={() => setArchived(branch, false)}
          />
        ) : (
          <>
            <IconButton
              icon="pencil-outline"
              label={t('renameNamed', branch)}
              onPress={() => rename(branch)}
            />
            <IconButton
              icon="archive-outline"
              tone="muted"
              label={t('archiveNamed', branch)}
              onPress={() => archive(branch)}
            />
          </>
        ),
      })}
      create={{
        label: t('newBranch'),
        onPress: () => promptForm(branchesApi.create, { title: t('newBranch'), fields }),
      }}
    />
  );
}
