import { Figure } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dashboardText } from '@/i18n/dashboard';
import { useDashboard } from './useDashboard';

export function WorkInHand() {
  const t = useText(dashboardText);
  const format = useFormat();
  const { attendance, unpaidCertificates, openWorkOrders } = useDashboard().data ?? {};
  return (
    <>
      {!!attendance?.staff && (
        <Figure
          label={t('attendance')}
          icon="calendar-check-outline"
          tone={attendance.marked < attendance.staff ? 'warning' : undefined}
          value={t('someOf', attendance)}
          note={t('markedToday')}
          href="/attendance"
        />
      )}
      {unpaidCertificates && (
        <Figure
          label={t('unpaidCertificates')}
          icon="file-certificate-outline"
          value={format.money(unpaidCertificates.total)}
          note={t('certificateCount', { count: unpaidCertificates.count })}
          href="/projects"
        />
      )}
      {openWorkOrders !== undefined && (
        <Figure
          label={t('openWorkOrders')}
          icon="factory"
          value={openWorkOrders}
          href="/production"
        />
      )}
    </>
  );
}
