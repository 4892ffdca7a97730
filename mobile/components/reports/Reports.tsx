import { reportsApi } from '@erp/core/api/reports';
import { useState } from 'react';
import { BranchSwitch, Screen } from '@/components/layout';
import { Segments } from '@/components/ui';
import { useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { reportsText } from '@/i18n/reports';
import { queryClient } from '@/services/query-client';
import { useBooksBranchId } from '../accounts/useAccountTree';
import { usualPeriods, type Period } from './period';
import { PeriodPicker } from './PeriodPicker';
import { ProfitReport } from './ProfitReport';
import { TaxReport } from './TaxReport';
import { TrialBalanceReport } from './TrialBalanceReport';
import { ValuationReport } from './ValuationReport';

const REPORTS = ['profitAndLoss', 'trialBalance', 'tax', 'stockValuation'] as const;

export function Reports() {
  const t = useText(reportsText);
  const can = useCan();
  const today = useFormat().today();
  const branchId = useBooksBranchId();
  const offered = REPORTS.filter((name) => can(reportsApi[name]));
  const [report = offered[0], choose] = useState<(typeof REPORTS)[number]>();
  const [period = usualPeriods(today).thisMonth, setPeriod] = useState<Period>();

  return (
    <Screen
      title={t('title')}
      needsConnection
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {offered.length > 1 && (
        <Segments
          options={offered.map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={report}
          onChange={choose}
        />
      )}
      <BranchSwitch />
      {report !== 'stockValuation' && (
        <PeriodPicker period={period} onChange={setPeriod} endOnly={report === 'trialBalance'} />
      )}
      {report === 'profitAndLoss' && <ProfitReport {...period} branchId={branchId} />}
      {report === 'trialBalance' && <TrialBalanceReport to={period.to} branchId={branchId} />}
      {report === 'tax' && <TaxReport {...period} branchId={branchId} />}
      {report === 'stockValuation' && <ValuationReport branchId={branchId} />}
    </Screen>
  );
}
