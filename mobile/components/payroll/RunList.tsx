import { payrollApi } from '@erp/core/api/payroll';
import { month } from '@erp/core/schemas/common';
import { router } from 'expo-router';
import { z } from 'zod';
import { promptValues } from '@/components/form';
import { ListScreen } from '@/components/layout';
import { SalaryLock } from '@/components/salary-lock';
import { useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { payrollText } from '@/i18n/payroll';
import { write } from '@/services/api';
import { Run } from './Run';
import { runPill } from './wording';

export function RunList() {
  const t = useText(payrollText);
  const common = useText(commonText);
  const format = useFormat();

  async function draftMonth() {
    const params = await promptValues(z.object({ month }), {
      title: t('draftMonth'),
      text: t('emptyHelp'),
      submitLabel: t('draft'),
      fields: [{ name: 'month', type: 'month', label: common('month') }],
    });
    if (!params) return;
    await write(payrollApi.draft, { params });
    router.push(`/payroll/${params.month}`);
  }

  return (
    <SalaryLock title={t('title')}>
      <ListScreen
        title={t('title')}
        endpoint={payrollApi.list}
        request={{ query: { brief: true } }}
        row={(run) => ({
          title: format.month(run.month),
          subtitle: t('slipCount', { count: run.headcount }),
          value: format.money(run.net),
          pill: runPill(run.status),
          href: `/payroll/${run.month}`,
        })}
        create={{ label: t('draftMonth'), onPress: draftMonth }}
        empty={{ icon: 'cash-multiple', title: t('empty'), text: t('emptyHelp') }}
        pane={(run) => <Run month={run.month} />}
      />
    </SalaryLock>
  );
}
