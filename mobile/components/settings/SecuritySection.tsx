import { GRACE_DAYS as days } from '@erp/core/rules/deletion';
import { deleteAccount } from '@/components/deletion/delete-account';
import { inform } from '@/components/overlays';
import { useQueue } from '@/components/till/useTill';
import { Row, Rows, Section } from '@/components/ui';
import { useCan, useMembership } from '@/hooks';
import { useText } from '@/i18n';
import { activityText } from '@/i18n/activity';
import { backupsText } from '@/i18n/backups';
import { deletionText } from '@/i18n/deletion';
import { devicesText } from '@/i18n/devices';

export function SecuritySection() {
  const devices = useText(devicesText);
  const activity = useText(activityText);
  const backups = useText(backupsText);
  const deletion = useText(deletionText);
  const { member } = useMembership();
  const isAdmin = useCan()('admin');
  const hasUnsentSales = useQueue().entries.length > 0;

  return (
    <Section title={devices('section')}>
      <Rows>
        <Row
          icon="cellphone-lock"
          title={devices('title')}
          subtitle={devices('help')}
          href="/settings/devices"
        />
        {isAdmin && (
          <Row
            icon="history"
            title={activity('title')}
            subtitle={activity('help')}
            href="/settings/activity"
          />
        )}
        {isAdmin && (
          <Row
            icon="cloud-check-outline"
            title={backups('title')}
            subtitle={backups('help')}
            href="/settings/backups"
          />
        )}
        {member.isOwner && (
          <Row
            icon="delete-outline"
            iconTone="bad"
            title={deletion('title')}
            subtitle={deletion('help', { days })}
            href="/settings/deletion"
          />
        )}
        <Row
          icon="account-remove-outline"
          iconTone="bad"
          title={deletion('account')}
          onPress={() =>
            hasUnsentSales
              ? inform({ title: deletion('unsent'), text: deletion('unsentHelp') })
              : deleteAccount(member.userId)
          }
        />
      </Rows>
    </Section>
  );
}
