import { outlookApi } from '@erp/core/api/outlook';
import type { Place } from '@erp/core/schemas/outlook';
import { useLocalSearchParams } from 'expo-router';
import { AlertDetail } from '@/components/alerts/AlertDetail';
import { DetailScreen } from '@/components/layout';
import { DeadEnd } from '@/components/ui';
import { useApiQuery, useBranches } from '@/hooks';
import { useText } from '@/i18n';
import { outlookText } from '@/i18n/outlook';
import { OpenItem, StandingView } from './StandingView';

/** An item in a branch: its alert if it has one, or else why it has none. */
export function StandingScreen({ itemId, branchId }: Place) {
  const t = useText(outlookText);
  const query = useApiQuery(outlookApi.standing, { params: { id: itemId }, query: { branchId } });
  if (query.data?.alertId) return <AlertDetail id={query.data.alertId} />;
  return (
    <DetailScreen title={t('title')} query={query} actions={() => <OpenItem itemId={itemId} />}>
      {(standing) => <StandingView standing={standing} />}
    </DetailScreen>
  );
}

export function StandingRoute() {
  const { working } = useBranches();
  const { id, branchId = working?.id } = useLocalSearchParams<{ id: string; branchId?: string }>();
  return branchId ? (
    <StandingScreen itemId={id} branchId={branchId} />
  ) : (
    <DeadEnd reason="noAccess" />
  );
}
