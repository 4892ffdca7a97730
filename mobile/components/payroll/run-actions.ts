import { payrollApi } from '@erp/core/api/payroll';
import type { RunSummary } from '@erp/core/schemas/payroll';
import { promptForm, reasonField } from '@/components/form';
import { confirm, inform } from '@/components/overlays';
import { payrollText } from '@/i18n/payroll';
import { hasCode, write } from '@/services/api';
import { cashOrBank } from './wording';

const { t } = payrollText;

export async function approveRun(run: RunSummary) {
  const params = { month: run.month };
  const question = {
    title: t('approveTitle', run),
    text: t('approveHelp', run),
    confirmLabel: t('approve'),
  };
  if (!(await confirm(question))) return;
  try {
    await write(payrollApi.approve, { params, body: { version: run.version } });
  } catch (error) {
    if (!hasCode(error, 'draft_changed')) throw error;
    const { net } = await write(payrollApi.draft, { params });
    await inform({
      title: t('draftChanged'),
      text: t('draftChangedHelp', { before: run.net, net }),
    });
  }
}

export const redraftRun = ({ month, workingDays }: RunSummary) =>
  promptForm(payrollApi.draft, {
    title: t('redraft'),
    text: t('redraftHelp'),
    submitLabel: t('draft'),
    params: { month },
    fields: [
      {
        name: 'workingDays',
        type: 'integer',
        label: t('workingDays'),
        placeholder: String(workingDays),
      },
    ],
  });

export const payRun = (run: RunSummary) =>
  promptForm(payrollApi.pay, {
    title: t('markPaid'),
    submitLabel: t('payTotal', run),
    params: { month: run.month },
    initial: { paidFrom: 'cash' },
    fields: [
      {
        name: 'paidFrom',
        type: 'choice',
        label: t('paidFrom'),
        options: cashOrBank(),
        optional: false,
      },
    ],
  });

export const reverseRun = ({ month }: RunSummary) =>
  promptForm(payrollApi.reverse, {
    title: t('reverseTitle', { month }),
    text: t('reverseHelp'),
    submitLabel: t('reverse'),
    danger: true,
    params: { month },
    fields: [reasonField()],
  });
