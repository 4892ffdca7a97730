import type { Actor } from '@erp/core/schemas/members';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { pinText } from '@/i18n/pin';
import { roleLabel } from '@/i18n/roles';
import { pause } from '@/services/waiting';
import { hasPin } from '@/services/pins';
import { activateUser, useSessions } from '@/services/sessions';
import { membersOnDevice } from '@/services/till/device';
import { Dialog, inform, present } from '../overlays';
import { Row, Rows, toast } from '../ui';
import { askPin, changePin, ensurePin } from './prompts';

async function takeOver(member: Actor) {
  if (!(await hasPin(member.userId)))
    return inform({ title: member.name, text: pinText.t('noPin') });
  if (await askPin(member)) activateUser(member.userId);
}

async function handTillTo(member: Actor) {
  await takeOver(member);
  // Another member's screens start afresh at Home, which has to be there before it can be left.
  await pause(0);
  if (member.permissions.includes('pos.sell')) router.navigate('/pos');
}

function SellerSwitch({ onClose }: { onClose: () => void }) {
  const t = useText(pinText);
  const { business, member } = useMembership();
  const others = membersOnDevice(business.id, useSessions()).filter(({ id }) => id !== member.id);
  // Whoever steps away needs a PIN to come back by.
  const leaving = (next: () => unknown) => async () => (await ensurePin(member)) && next();
  const lock = leaving(() => activateUser(null));

  return (
    <Dialog title={t('switchSeller')} onClose={onClose}>
      <View style={styles.flush}>
        <Row
          icon="account"
          title={member.name}
          subtitle={roleLabel(member.roleName)}
          pill={{ label: t('selling'), tone: 'good' }}
        />
        {others.map((other) => (
          <Row
            key={other.id}
            icon="account-outline"
            title={other.name}
            subtitle={roleLabel(other.roleName)}
            onPress={leaving(() => handTillTo(other))}
          />
        ))}
        <Row
          icon="account-plus-outline"
          iconTone="neutral"
          title={t('addSeller')}
          subtitle={t('addSellerHelp')}
          onPress={lock}
        />
        <Row icon="lock-outline" iconTone="neutral" title={t('lock')} onPress={lock} />
        <Row
          icon="dialpad"
          iconTone="neutral"
          title={t('change')}
          onPress={async () => (await changePin(member)) && toast.success(t('saved'))}
        />
      </View>
    </Dialog>
  );
}

export const switchSeller = () => present<undefined>((close) => <SellerSwitch onClose={close} />);

/** On the sign-in screen: those who are signed in on this device already, and need only a PIN. */
export function ReturningSellers() {
  const t = useText(pinText);
  const profiles = Object.values(useSessions((sessions) => sessions.profiles));
  return (
    <Rows>
      {profiles.map(
        ({ member, business }) =>
          member && (
            <Row
              key={member.id}
              icon="dialpad"
              title={member.name}
              subtitle={dotted(business?.name, t('enter'))}
              selected
              onPress={() => takeOver(member)}
            />
          ),
      )}
    </Rows>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.lg },
});
