import type { ReplyOf } from '@erp/core/api/endpoint';
import { notificationsApi } from '@erp/core/api/notifications';
import { FormScreen, useApiForm } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { Row, Rows } from '@/components/ui';
import { useApiQuery, useBranches } from '@/hooks';
import { useCurrentLanguage, useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { PermissionNotice } from './PermissionNotice';

const hour = {
  type: 'choice',
  optional: false,
  options: Array.from({ length: 24 }, (_, value) => ({
    value,
    label: `${value}:00`.padStart(5, '0'),
  })),
} as const;

function Preferences({ saved }: { saved: ReplyOf<typeof notificationsApi.preferences> }) {
  const t = useText(inboxText);
  const language = useCurrentLanguage();
  const { mine } = useBranches();
  const allBut = (others: string[]) =>
    mine.map(({ id }) => id).filter((id) => !others.includes(id));

  const form = useApiForm(notificationsApi.changePreferences, {
    initial: {
      phone: saved.phone,
      _quiet: saved.quietHours !== null,
      _from: saved.quietHours?.from ?? 22,
      _to: saved.quietHours?.to ?? 7,
      _digest: saved.digestHour !== null,
      _digestHour: saved.digestHour ?? 8,
      _heard: allBut(saved.mutedBranchIds),
    },
    fixed: { language },
    fields: ({ phone, _quiet, _digest }) => [
      {
        name: 'phone',
        type: 'switch',
        label: t('phone'),
        hint: t('phoneHelp'),
        section: t('phoneSection'),
      },
      phone && { name: '_quiet', type: 'switch', label: t('quiet'), hint: t('quietHelp') },
      phone && !!_quiet && { ...hour, name: '_from', label: t('from'), half: true },
      phone && !!_quiet && { ...hour, name: '_to', label: t('to'), half: true },
      {
        name: '_digest',
        type: 'switch',
        label: t('digest'),
        hint: t(saved.sendsMail ? 'digestHelp' : 'noMail'),
        section: t('emailSection'),
      },
      !!_digest && { ...hour, name: '_digestHour', label: t('digestHour') },
      {
        name: '_heard',
        type: 'multi',
        label: t('branchesHelp'),
        section: t('branches'),
        options: mine.map(({ id, name }) => ({ value: id, label: name })),
      },
    ],
    toBody: (body, { _quiet, _from, _to, _digest, _digestHour, _heard }) => ({
      ...body,
      quietHours: _quiet ? { from: _from, to: _to } : null,
      digestHour: _digest ? _digestHour : null,
      mutedBranchIds: allBut(_heard as string[]),
    }),
  });
  return (
    <FormScreen
      title={t('settings')}
      form={form}
      header={form.values.phone && <PermissionNotice />}
    />
  );
}

export function InboxSettings() {
  return (
    <LoadedScreen
      title={useText(inboxText)('settings')}
      query={useApiQuery(notificationsApi.preferences)}
    >
      {(saved) => <Preferences saved={saved} />}
    </LoadedScreen>
  );
}

export function InboxSettingsRow() {
  const t = useText(inboxText);
  return (
    <Rows>
      <Row
        icon="bell-outline"
        title={t('settings')}
        subtitle={t('settingsHelp')}
        href="/inbox/settings"
      />
    </Rows>
  );
}
