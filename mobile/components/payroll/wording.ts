import { dec } from '@erp/core/money';
import type { Payslip, RunStatus } from '@erp/core/schemas/payroll';
import type { PillProps, RowProps } from '@/components/ui';
import { useFormat } from '@/hooks';
import { commonText } from '@/i18n/common';
import { payrollText } from '@/i18n/payroll';
import { currentFormat } from '@/services/current-format';

const statusTones = { draft: 'warning', approved: 'brand', paid: 'good' } as const;

export const runPill = (status: RunStatus): PillProps => ({
  label: payrollText.t(`status.${status}`),
  tone: statusTones[status],
});

export const deducted = (amount: string) => currentFormat().money(dec(amount).neg());

export const slipPath = ({ month, employeeId }: Payslip) =>
  `/payroll/${month}/${employeeId}` as const;

export const cashOrBank = () =>
  (['cash', 'bank'] as const).map((value) => ({ value, label: commonText.t(value) }));

/** For a list of one person's payslips. */
export function useMonthlySlipRow() {
  const format = useFormat();
  return (slip: Payslip): RowProps => ({
    title: format.month(slip.month),
    icon: 'file-document-outline',
    value: format.money(slip.net),
    pill: runPill(slip.status),
    href: slipPath(slip),
  });
}
