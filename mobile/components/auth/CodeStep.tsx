import { authApi } from '@erp/core/api/auth';
import Constants from 'expo-constants';
import { Fields, Submit, useLocalForm } from '@/components/form';
import { Button, Column, toast } from '@/components/ui';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { call } from '@/services/api';
import { openSession } from '@/services/auth';
import { tellOfJoined } from './JoinedCards';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const t = useText(authText);
  const form = useLocalForm(authApi.verify.body, {
    fixed: { email, device: Constants.deviceName },
    fields: [{ name: 'code', type: 'oneTimeCode', label: t('code'), autoFocus: true }],
    async onSubmit(body) {
      const signedIn = await call(authApi.verify, { body });
      tellOfJoined(signedIn.joined);
      await openSession(signedIn);
    },
  });

  async function sendAgain() {
    await call(authApi.sendCode, { body: { email } });
    form.reset();
    toast.success(t('newCodeSent'));
  }

  return (
    <>
      <Fields bare form={form} />
      <Submit form={form} submitLabel={t('signIn')} />
      <Column gap="none">
        <Button kind="plain" small label={t('sendNewCode')} onPress={sendAgain} />
        <Button kind="plain" small label={t('otherEmail')} onPress={onBack} />
      </Column>
    </>
  );
}
