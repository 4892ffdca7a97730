import { Button } from '@/components/ui';
import { useMember } from '@/hooks';
import { useText } from '@/i18n';
import { exportsText } from '@/i18n/exports';
import { exportBusiness } from '@/services/exports';

export function ArchiveButton() {
  const t = useText(exportsText);
  if (!useMember().isOwner) return null;
  return (
    <Button
      kind="secondary"
      icon="folder-zip-outline"
      label={t('archive')}
      onPress={exportBusiness}
    />
  );
}
