import type { SignedIn } from '@erp/core/schemas/auth';
import { router } from 'expo-router';
import { create } from 'zustand';
import { Actions, Card, Column, Text } from '@/components/ui';
import { useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { offerToLeave, openBusiness } from './memberships';

const useJoined = create<SignedIn['joined']>(() => []);

export const tellOfJoined = (joined: SignedIn['joined']) => useJoined.setState(joined, true);

/** Signing in accepts invites by itself, so the user is told whose business they are now in. */
export function JoinedCards() {
  const t = useText(authText);
  const { business, businesses } = useMembership();
  const joined = useJoined().filter(({ id }) => businesses.some((theirs) => theirs.id === id));
  return joined.map((entry) => (
    <Card key={entry.id}>
      <Column gap="none">
        <Text variant="row">{t('joined', entry)}</Text>
        <Text tone="muted">{t('joinedHelp', entry)}</Text>
      </Column>
      <Actions
        actions={[
          {
            label: t('gotIt'),
            kind: 'primary',
            onPress: () => tellOfJoined(joined.filter((other) => other !== entry)),
          },
          ...(entry.id === business.id
            ? [
                { label: t('leave'), onPress: () => offerToLeave(entry) },
                { label: t('createOwn'), onPress: () => router.push('/create-business') },
              ]
            : [{ label: t('openNamed', entry), onPress: () => openBusiness(entry.id) }]),
        ]}
      />
    </Card>
  ));
}
