import { daysUntilPurge } from '@erp/core/rules/deletion';
import { router, usePathname } from 'expo-router';
import { Notice } from '@/components/ui';
import { useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { deletionText } from '@/i18n/deletion';

const SCREEN = '/settings/deletion';

function Countdown({ requestedAt, isOwner }: { requestedAt: string; isOwner: boolean }) {
  const t = useText(deletionText);
  if (usePathname() === SCREEN) return null;
  const countdown = t('countdown', { count: daysUntilPurge(requestedAt, new Date()) });
  return (
    <Notice
      banner
      tone="bad"
      icon="delete-clock-outline"
      text={t('banner', { countdown })}
      action={isOwner && { label: t('view'), onPress: () => router.push(SCREEN) }}
    />
  );
}

export function DeletionBanner() {
  const { business, member } = useMembership();
  if (!business.deletionRequestedAt || !member.permissions.includes('admin')) return null;
  return <Countdown requestedAt={business.deletionRequestedAt} isOwner={member.isOwner} />;
}
