import type { Actor } from '@erp/core/schemas/members';
import { useState } from 'react';
import { pinText } from '@/i18n/pin';
import { checkPin, hasPin, setPin } from '@/services/pins';
import { activeProfile } from '@/services/sessions';
import { Dialog, present } from '../overlays';
import { PinPad } from './PinPad';

const { t } = pinText;

/** Asks for a member's PIN until it is right, or the dialog is closed. */
export async function askPin({ userId, name }: Actor) {
  const right = await present<true>((close) => (
    <Dialog title={name} onClose={close}>
      <PinPad
        prompt={t('enter')}
        onPin={async (pin) => {
          const verdict = await checkPin(userId, pin);
          return verdict.is === 'right' ? close(true) : t(verdict.is, verdict);
        }}
      />
    </Dialog>
  ));
  return right === true;
}

function NewPin({ userId, onSet }: { userId: string; onSet: () => void }) {
  const [first, setFirst] = useState<string>();
  async function take(pin: string) {
    setFirst(first ? undefined : pin);
    if (!first) return;
    if (pin !== first) return t('mismatch');
    await setPin(userId, pin);
    onSet();
  }
  return <PinPad prompt={t(first ? 'repeat' : 'chooseHelp')} onPin={take} />;
}

async function choosePin({ userId }: Actor) {
  const set = await present<true>((close) => (
    <Dialog title={t('choose')} onClose={close}>
      <NewPin userId={userId} onSet={() => close(true)} />
    </Dialog>
  ));
  return set === true;
}

/** Whether the member has a PIN, after asking them to choose one if they had none. */
export const ensurePin = async (member: Actor) =>
  (await hasPin(member.userId)) || choosePin(member);

export const changePin = async (member: Actor) =>
  (!(await hasPin(member.userId)) || (await askPin(member))) && choosePin(member);

/** Has the active member enter their PIN, or choose one if they have none. False if they give up. */
export async function confirmPin() {
  const member = activeProfile()?.member;
  if (!member) return false;
  return (await hasPin(member.userId)) ? askPin(member) : choosePin(member);
}
