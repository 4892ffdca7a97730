import { meApi } from '@erp/core/api/auth';
import { LanguageChoice } from '@/components/auth/LanguageChoice';
import { promptForm } from '@/components/form';
import { Screen } from '@/components/layout';
import { confirm } from '@/components/overlays';
import { Button, IconButton, Row, Rows, Section } from '@/components/ui';
import { Slot } from '@/contexts/slots';
import { useBranches, useCan, useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { roleLabel } from '@/i18n/roles';
import { settingsText } from '@/i18n/settings';
import { refreshProfile, signOut } from '@/services/auth';

export function Settings() {
  const t = useText(settingsText);
  const auth = useText(authText);
  const can = useCan();
  const { user, member, business, businesses } = useMembership();
  const { open } = useBranches();

  async function rename() {
    const renamed = await promptForm(meApi.rename, {
      title: t('changeName'),
      initial: { name: member.name },
      fields: [{ name: 'name', label: t('yourName'), hint: t('yourNameHelp'), autoFocus: true }],
    });
    if (renamed) await refreshProfile();
  }

  async function leave() {
    if (
      await confirm({
        title: t('signOutTitle'),
        text: t('signOutHelp'),
        confirmLabel: auth('signOut'),
      })
    )
      await signOut(user.id);
  }

  return (
    <Screen title={t('title')}>
      <Rows>
        <Row
          icon="account-outline"
          title={member.name}
          subtitle={`${roleLabel(member.roleName)}\n${user.email}`}
          trailing={<IconButton icon="pencil-outline" label={t('changeName')} onPress={rename} />}
        />
        <Row
          icon="swap-horizontal"
          title={t('businesses')}
          subtitle={business.name}
          pill={
            businesses.some(({ invited }) => invited) && { label: t('invited'), tone: 'warning' }
          }
          href="/settings/businesses"
        />
      </Rows>
      <LanguageChoice />
      {can('admin') && (
        <Section title={t('business')}>
          <Rows>
            <Row
              icon="domain"
              title={t('details')}
              subtitle={t('detailsHelp')}
              href="/settings/business"
            />
            <Row
              icon="store-outline"
              title={t('branches')}
              subtitle={t('openBranches', { count: open.length })}
              href="/settings/branches"
            />
            <Row
              icon="account-multiple-outline"
              title={t('staff')}
              subtitle={t('staffHelp')}
              href="/settings/staff"
            />
            <Row
              icon="shield-account-outline"
              title={t('roles')}
              subtitle={t('rolesHelp')}
              href="/settings/roles"
            />
          </Rows>
        </Section>
      )}
      <Slot name="settingsSections" />
      <Button kind="secondary" icon="logout" label={auth('signOut')} onPress={leave} />
    </Screen>
  );
}
