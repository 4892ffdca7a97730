import { useQuery } from '@tanstack/react-query';
import { Notice } from '@/components/ui';
import { useText } from '@/i18n';
import { inboxText } from '@/i18n/inbox';
import { askToNotify, mayNotify } from '@/platform/notifications';
import { openSettings } from '@/platform/open-settings';

export function PermissionNotice() {
  const t = useText(inboxText);
  const allowed = useQuery({ queryKey: ['may notify'], queryFn: mayNotify, staleTime: 0 });
  if (allowed.data !== false) return null;

  async function allow() {
    if (!(await askToNotify())) await openSettings();
    await allowed.refetch();
  }
  return (
    <Notice
      icon="bell-off-outline"
      text={t('notAllowed')}
      action={{ label: t('allow'), onPress: allow }}
    />
  );
}
