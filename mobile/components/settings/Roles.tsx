import { rolesApi } from '@erp/core/api/members';
import type { Permission } from '@erp/core/permissions';
import type { Role, RoleChanges } from '@erp/core/schemas/members';
import { FormScreen, useApiForm, type CustomControl, type FieldList } from '@/components/form';
import { ListScreen, LoadedScreen } from '@/components/layout';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { roleLabel } from '@/i18n/roles';
import { settingsText } from '@/i18n/settings';
import { PermissionPicker } from './PermissionPicker';

export function RoleList() {
  const t = useText(settingsText);
  return (
    <ListScreen
      title={t('roles')}
      endpoint={rolesApi.list}
      row={({ id, name, isOwner, permissions }) => ({
        icon: isOwner ? 'shield-crown-outline' : 'shield-account-outline',
        title: roleLabel(name),
        subtitle: isOwner ? t('everything') : t('permissionCount', { count: permissions.length }),
        href: isOwner ? undefined : `/settings/roles/${id}`,
      })}
      create={{ label: t('newRole'), href: '/settings/roles/new' }}
    />
  );
}

const roleFields = (): FieldList<RoleChanges> => [
  { name: 'name', label: commonText.t('name') },
  {
    name: 'permissions',
    type: 'custom',
    label: '',
    section: settingsText.t('permissions'),
    render: (control: CustomControl<Permission[]>) => <PermissionPicker {...control} />,
  },
];

export function NewRole() {
  const form = useApiForm(rolesApi.create, { initial: { permissions: [] }, fields: roleFields });
  return <FormScreen title={useText(settingsText)('newRole')} form={form} />;
}

function RoleForm({ role }: { role: Role }) {
  const form = useApiForm(rolesApi.update, {
    params: { id: role.id },
    initial: { ...role, name: roleLabel(role.name) },
    fields: roleFields,
  });
  return <FormScreen title={roleLabel(role.name)} form={form} />;
}

export function EditRole({ id }: { id: string }) {
  const query = useApiQuery(rolesApi.get, { params: { id } });
  return (
    <LoadedScreen title={useText(settingsText)('role')} query={query}>
      {(role) => <RoleForm role={role} />}
    </LoadedScreen>
  );
}
