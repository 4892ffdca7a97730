import { businessApi } from '@erp/core/api/business';
import { getCalendars, getLocales } from 'expo-localization';
import { Redirect } from 'expo-router';
import { deleteAccount } from '@/components/deletion/delete-account';
import { Fields, Submit, useApiForm } from '@/components/form';
import { goBack, goHome } from '@/components/layout';
import { Button } from '@/components/ui';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { commonText } from '@/i18n/common';
import { deletionText } from '@/i18n/deletion';
import { refreshProfile, signOut } from '@/services/auth';
import { activeProfile, useSessions } from '@/services/sessions';
import { AuthCard } from './AuthCard';
import { currencyOptions } from './currency-options';
import { openBusiness } from './memberships';

export function CreateBusiness() {
  const t = useText(authText);
  const common = useText(commonText);
  const profile = useSessions(activeProfile);
  const form = useApiForm(businessApi.create, {
    initial: { currency: getLocales()[0]?.currencyCode },
    fixed: { timeZone: getCalendars()[0]?.timeZone ?? undefined },
    fields: [
      { name: 'name', label: t('businessName') },
      { name: 'currency', type: 'choice', label: t('currency'), options: currencyOptions },
      { name: 'branchName', label: t('firstBranch'), hint: t('firstBranchHelp') },
    ],
    savedText: false,
    onSaved: () => refreshProfile().then(goHome),
  });
  if (!profile) return <Redirect href="/sign-in" />;

  return (
    <AuthCard title={t('createBusiness')} text={t('createBusinessHelp', profile.user)}>
      <Fields bare form={form} />
      <Submit form={form} submitLabel={t('createBusiness')} />
      {profile.member ? (
        <Button kind="plain" small label={common('cancel')} onPress={goBack} />
      ) : (
        <>
          {profile.businesses.map(({ id, name }) => (
            <Button
              key={id}
              kind="secondary"
              small
              label={t('openNamed', { name })}
              onPress={() => openBusiness(id)}
            />
          ))}
          <Button
            kind="plain"
            small
            label={t('signOut')}
            onPress={() => signOut(profile.user.id)}
          />
          <Button
            kind="plain"
            small
            label={deletionText.t('account')}
            onPress={() => deleteAccount(profile.user.id)}
          />
        </>
      )}
    </AuthCard>
  );
}
