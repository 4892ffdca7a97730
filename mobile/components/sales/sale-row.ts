import { dec } from '@erp/core/money';
import type { Sale } from '@erp/core/schemas/sales';
import type { Tone } from '@/constants/tokens';
import { dotted, type Format } from '@/i18n/format';
import { payingText } from '@/i18n/paying';
import { salesText } from '@/i18n/sales';
import type { PillProps, RowProps } from '../ui';

const statusTones: Record<Sale['status'], Tone> = {
  paid: 'good',
  open: 'warning',
  overdue: 'bad',
  void: 'neutral',
};

export const salePill = (status: Sale['status']): PillProps => ({
  label: salesText.t(`status.${status}`),
  tone: statusTones[status],
});

export const saleTitle = ({ number }: Pick<Sale, 'number'>) =>
  number === null ? salesText.t('openingDebt') : salesText.t('numbered', { number });

export function paymentName({ payment, cashAmount, cardAmount }: Sale) {
  const isSplit = payment !== 'credit' && dec(cashAmount).gt(0) && dec(cardAmount).gt(0);
  return payingText.t(`method.${isSplit ? 'split' : payment}`);
}

/** A sale as any list shows it. */
export const saleRow = (sale: Sale, format: Format, branchName?: string): RowProps => ({
  title: dotted(saleTitle(sale), sale.customerName),
  subtitle: dotted(
    sale.date === format.today() ? format.time(sale.at) : format.instant(sale.at),
    paymentName(sale),
    branchName,
  ),
  value: format.money(sale.total),
  pill: salePill(sale.status),
  href: `/sales/${sale.id}`,
});
