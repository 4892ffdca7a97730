import { loansApi } from '@erp/core/api/loans';
import { Figure } from '@/components/ui';
import { useApiQuery, useBranches, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { loansText } from '@/i18n/loans';

/** On the dashboard, while any request waits. */
export function WaitingLoansFigure() {
  const t = useText(loansText);
  const query = { view: 'waiting', branchId: useBranches().selectedId, limit: 20 } as const;
  const { data } = useApiQuery(loansApi.list, { query }, { enabled: useCan()(loansApi.list) });
  if (!data?.items.length) return null;
  const count = `${data.items.length}${data.nextCursor ? '+' : ''}`;
  return (
    <Figure
      label={t('requests')}
      icon="hand-coin-outline"
      tone="warning"
      value={count}
      href="/loans"
    />
  );
}
