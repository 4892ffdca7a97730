import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { goHome } from '@/components/layout';
import { ReturningSellers } from '@/components/pin';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { commonText } from '@/i18n/common';
import { activeProfile, useSessions } from '@/services/sessions';
import { AuthCard } from './AuthCard';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { LanguageChoice } from './LanguageChoice';
import { ServerAddress } from './ServerAddress';

const goToTill = () => router.dismissTo('/pos');

export function SignIn() {
  const t = useText(authText);
  const common = useText(commonText);
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });
  const profile = useSessions(activeProfile);
  const [tillWasLocked] = useState(
    () => !profile && Object.keys(useSessions.getState().profiles).length > 0,
  );
  const next =
    profile &&
    (tillWasLocked && profile.member?.permissions.includes('pos.sell') ? goToTill : goHome);
  useFocusEffect(useCallback(() => next?.(), [next]));

  return sent ? (
    <AuthCard title={t('checkEmail')} text={t('codeSentTo', { email })}>
      <CodeStep email={email} onBack={() => setProgress({ email, sent: false })} />
    </AuthCard>
  ) : (
    <AuthCard title={common('appName')} text={t('signInHelp')}>
      <ReturningSellers />
      <EmailStep email={email} onSent={(address) => setProgress({ email: address, sent: true })} />
      <LanguageChoice />
      <ServerAddress />
    </AuthCard>
  );
}
