import { staffNotesApi } from '@erp/core/api/performance';
import { noteKinds } from '@erp/core/schemas/performance';
import { promptForm } from '@/components/form';
import { PagedRows } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { IconButton, Text } from '@/components/ui';
import { useFormat, useMember, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { performanceText } from '@/i18n/performance';
import { write } from '@/services/api';

export function addNote(employeeId: string) {
  const { t } = performanceText;
  return promptForm(staffNotesApi.create, {
    title: t('addNote'),
    fixed: { employeeId },
    initial: { kind: 'praise' },
    fields: [
      {
        name: 'kind',
        type: 'choice',
        label: t('noteKind'),
        options: noteKinds.map((value) => ({ value, label: t(`note.${value}`) })),
      },
      { name: 'text', type: 'multiline', label: t('whatHappened') },
    ],
  });
}

export function Notes({ employeeId }: { employeeId: string }) {
  const t = useText(performanceText);
  const common = useText(commonText);
  const format = useFormat();
  const { userId } = useMember();

  async function remove(id: string) {
    if (!(await confirm({ title: t('deleteNote'), confirmLabel: common('delete'), danger: true })))
      return;
    await write(staffNotesApi.remove, { params: { id } });
  }

  return (
    <PagedRows
      query={usePagedQuery(staffNotesApi.list, { query: { employeeId } })}
      emptyText={t('noNotes')}
      row={({ id, kind, text, at, by, byName }) => ({
        icon: kind === 'praise' ? 'thumb-up-outline' : 'alert-outline',
        iconTone: kind === 'praise' ? 'good' : 'warning',
        title: t(`note.${kind}`),
        subtitle: dotted(format.dayOf(at), byName),
        children: <Text variant="input">{text}</Text>,
        trailing: by === userId && (
          <IconButton
            icon="trash-can-outline"
            tone="muted"
            label={common('delete')}
            onPress={() => remove(id)}
          />
        ),
      })}
    />
  );
}
