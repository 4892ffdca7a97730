import { authApi } from '@erp/core/api/auth';
import { Fields, Submit, useLocalForm } from '@/components/form';
import { useText } from '@/i18n';
import { authText } from '@/i18n/auth';
import { call } from '@/services/api';

export function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const t = useText(authText);
  const form = useLocalForm(authApi.sendCode.body, {
    initial: { email },
    fields: [{ name: 'email', type: 'email', label: t('email') }],
    async onSubmit(body) {
      await call(authApi.sendCode, { body });
      onSent(body.email);
    },
  });
  return (
    <>
      <Fields bare form={form} />
      <Submit form={form} submitLabel={t('sendCode')} />
    </>
  );
}
