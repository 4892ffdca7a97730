import { rolesApi } from '@erp/core/api/members';
import type { Invite } from '@erp/core/schemas/members';
import type { Draft, FieldList } from '@/components/form';
import { useApiQuery, useBranches, useCan, useMember } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { roleLabel, rolesText } from '@/i18n/roles';
import { settingsText } from '@/i18n/settings';

type Grant = Pick<Invite, 'roleId' | 'branchIds'>;

/** The role and branch fields of a member, offering only what the caller holds themselves. */
export function useGrantFields() {
  const t = useText(settingsText);
  const words = useText(rolesText);
  const can = useCan();
  const { isOwner } = useMember();
  const { mine } = useBranches();
  const roles = useApiQuery(rolesApi.list, { query: { limit: 500 } }).data?.items ?? [];
  const grantable = roles.filter((role) =>
    role.isOwner ? isOwner : role.permissions.every((permission) => can(permission)),
  );
  const roleOf = ({ roleId }: Draft<Grant>) => roles.find(({ id }) => id === roleId);

  function fields(values: Draft<Grant>): FieldList<Grant> {
    const role = roleOf(values);
    return [
      {
        name: 'roleId',
        type: 'choice',
        label: t('role'),
        options: grantable.map(({ id, name }) => ({ value: id, label: roleLabel(name) })),
        hint: role?.isOwner
          ? t('everything')
          : role && dotted(...role.permissions.map((permission) => words(`can.${permission}`))),
      },
      !role?.isOwner && {
        name: 'branchIds',
        type: 'multi',
        label: t('branches'),
        options: mine.map(({ id, name }) => ({ value: id, label: name })),
      },
    ];
  }

  const check = (values: Draft<Grant>) => ({
    branchIds: !roleOf(values)?.isOwner && !values.branchIds?.length && t('chooseBranch'),
  });

  return { fields, check };
}
