import { router } from 'expo-router';
import { offerToLeave, openBusiness } from '@/components/auth/memberships';
import { Screen } from '@/components/layout';
import { Button, Row, Rows } from '@/components/ui';
import { useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { settingsText } from '@/i18n/settings';
import { refreshProfile } from '@/services/auth';

export function Businesses() {
  const t = useText(settingsText);
  const auth = useText(authText);
  const { business, businesses } = useMembership();
  return (
    <Screen title={t('businesses')} needsConnection onRefresh={refreshProfile}>
      <Rows>
        {businesses.map(({ id, name, invited }) =>
          id === business.id ? (
            <Row key={id} icon="domain" title={name} pill={{ label: t('current'), tone: 'good' }} />
          ) : (
            <Row
              key={id}
              icon="domain"
              title={name}
              pill={invited && { label: t('invited'), tone: 'warning' }}
              onPress={() => openBusiness(id)}
            />
          ),
        )}
      </Rows>
      <Button
        kind="secondary"
        icon="plus"
        label={auth('createBusiness')}
        onPress={() => router.push('/create-business')}
      />
      <Button
        kind="danger"
        label={t('leaveNamed', business)}
        onPress={() => offerToLeave(business)}
      />
    </Screen>
  );
}
