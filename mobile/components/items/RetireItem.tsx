import { itemsApi } from '@erp/core/api/items';
import type { Item } from '@erp/core/schemas/items';
import { useCloseScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { IconButton, toast } from '@/components/ui';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { itemsText } from '@/i18n/items';
import { call, hasCode } from '@/services/api';

/** The buttons that archive, restore and delete an item. */
export function RetireItem({ item }: { item: Item }) {
  const t = useText(itemsText);
  const common = useText(commonText);
  const close = useCloseScreen();
  const params = { id: item.id };
  const setArchived = (archived: boolean) => call(itemsApi.update, { params, body: { archived } });

  async function offerToArchive(title: string, text: string) {
    if (await confirm({ title, text, confirmLabel: t('archive') })) await setArchived(true);
  }

  async function remove() {
    if (
      !(await confirm({
        title: t('deleteTitle', item),
        text: t('deleteHelp'),
        confirmLabel: common('delete'),
        danger: true,
      }))
    )
      return;
    try {
      await call(itemsApi.delete, { params });
      toast.success(t('deleted'));
      close();
    } catch (error) {
      if (!hasCode(error, 'item_in_use') || item.archived) throw error;
      await offerToArchive(t('inUseTitle'), t('error.item_in_use'));
    }
  }

  return (
    <>
      {item.archived ? (
        <IconButton
          icon="archive-arrow-up-outline"
          label={t('restore')}
          access={itemsApi.update}
          onPress={() => setArchived(false)}
        />
      ) : (
        <IconButton
          icon="archive-outline"
          tone="muted"
          label={t('archive')}
          access={itemsApi.update}
          onPress={() => offerToArchive(t('archiveTitle', item), t('archiveHelp'))}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        tone="muted"
        label={common('delete')}
        access={itemsApi.delete}
        onPress={remove}
      />
    </>
  );
}
