import { membersApi } from '@erp/core/api/members';
import type { Member } from '@erp/core/schemas/members';
import { FormScreen, useApiForm } from '@/components/form';
import { goBack, ListScreen, LoadedScreen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Button } from '@/components/ui';
import { useApiQuery, useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { roleLabel } from '@/i18n/roles';
import { settingsText } from '@/i18n/settings';
import { call } from '@/services/api';
import { useGrantFields } from './useGrantFields';

export function StaffList() {
  const t = useText(settingsText);
  const common = useText(commonText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const branchesOf = ({ isOwner, branchIds }: Member) =>
    isOwner ? common('allBranches') : format.list(branchIds.map(nameOf));
  return (
    <ListScreen
      title={t('staff')}
      access={membersApi.update}
      endpoint={membersApi.list}
      row={(member) => ({
        title: member.name,
        subtitle: `${dotted(roleLabel(member.roleName), branchesOf(member))}\n${member.email}`,
        pill: member.status === 'invited' && { label: t('invited'), tone: 'warning' },
        href: `/settings/staff/${member.id}`,
      })}
      create={{ label: t('invite'), href: '/settings/staff/new' }}
    />
  );
}

export function InviteMember() {
  const t = useText(settingsText);
  const common = useText(commonText);
  const auth = useText(authText);
  const grant = useGrantFields();
  const { selectedId } = useBranches();
  const form = useApiForm(membersApi.invite, {
    initial: { branchIds: selectedId ? [selectedId] : [] },
    fixed: { branchIds: [] },
    fields: (values) => [
      { name: 'email', type: 'email', label: auth('email'), hint: t('inviteHelp') },
      { name: 'name', label: common('name') },
      ...grant.fields(values),
    ],
    check: grant.check,
    savedText: t('inviteSent'),
  });
  return <FormScreen title={t('invite')} form={form} submitLabel={t('sendInvite')} />;
}

function MemberForm({ member }: { member: Member }) {
  const t = useText(settingsText);
  const common = useText(commonText);
  const grant = useGrantFields();
  const params = { id: member.id };
  const form = useApiForm(membersApi.update, {
    params,
    initial: member,
    fields: (values) => [{ name: 'name', label: common('name') }, ...grant.fields(values)],
    check: grant.check,
  });

  async function remove() {
    if (
      !(await confirm({
        title: t('removeTitle', member),
        text: t('removeHelp'),
        confirmLabel: common('remove'),
        danger: true,
      }))
    )
      return;
    form.reset();
    await call(membersApi.update, { params, body: { status: 'removed' } });
    goBack();
  }

  return (
    <FormScreen title={member.name} subtitle={member.email} form={form}>
      <Button kind="danger" label={t('removeMember')} onPress={remove} />
    </FormScreen>
  );
}

export function EditMember({ id }: { id: string }) {
  const query = useApiQuery(membersApi.get, { params: { id } });
  return (
    <LoadedScreen title={useText(settingsText)('member')} query={query}>
      {(member) => <MemberForm member={member} />}
    </LoadedScreen>
  );
}
