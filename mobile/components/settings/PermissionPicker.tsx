import { permissions, type Permission } from '@erp/core/permissions';
import type { CustomControl } from '@/components/form';
import { CheckRow, Column, Text } from '@/components/ui';
import { moduleGroups, type AppModule } from '@/constants/modules';
import { useCan } from '@/hooks';
import { useText } from '@/i18n';
import { dashboardText } from '@/i18n/dashboard';
import { rolesText } from '@/i18n/roles';

type Subject<Code> = Code extends `${infer Head}.${string}` ? Head : Code;

const groups: Record<Subject<Permission>, AppModule['group']> = {
  pos: 'sell',
  items: 'stock',
  stock: 'stock',
  cost: 'money',
  debts: 'money',
  reports: 'money',
  acct: 'money',
  hr: 'people',
  loans: 'people',
  proj: 'work',
  prod: 'work',
  admin: 'business',
};

const groupOf = (permission: Permission) => groups[permission.split('.')[0] as Subject<Permission>];

/** Nobody grants what they lack, so those permissions are shown but cannot be changed. */
export function PermissionPicker({ value, onChange }: CustomControl<Permission[]>) {
  const t = useText(rolesText);
  const headings = useText(dashboardText);
  const can = useCan();
  return (
    <Column gap="lg">
      {moduleGroups.map((group) => (
        <Column key={group} gap="none">
          <Text variant="label" tone="muted">
            {headings(`group.${group}`)}
          </Text>
          {permissions
            .filter((permission) => groupOf(permission) === group)
            .map((permission) => (
              <CheckRow
                key={permission}
                label={t(`can.${permission}`)}
                value={value.includes(permission)}
                disabled={!can(permission)}
                onChange={(granted) =>
                  onChange(
                    granted
                      ? [...value, permission]
                      : value.filter((other) => other !== permission),
                  )
                }
              />
            ))}
        </Column>
      ))}
    </Column>
  );
}
