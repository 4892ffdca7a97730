import { returnsApi } from '@erp/core/api/returns';
import { canBeReturned, voidObstacle } from '@erp/core/rules/refunds';
import type { Sale } from '@erp/core/schemas/sales';
import { router } from 'expo-router';
import { promptForm, reasonField } from '@/components/form';
import type { ButtonProps } from '@/components/ui';
import { returnsText } from '@/i18n/returns';
import { shiftIdAt } from '@/services/shifts';

export const returnHref = ({ reference }: Sale) => `/returns/new?reference=${reference}` as const;

function promptVoid({ id, number, paidAmount, branchId }: Sale) {
  return promptForm(returnsApi.voidSale, {
    title: returnsText.t('voidTitle', { number }),
    text: returnsText.t('voidHelp', { paidAmount }),
    submitLabel: returnsText.t('voidConfirm'),
    savedText: returnsText.t('voided'),
    danger: true,
    params: { id },
    fixed: { shiftId: shiftIdAt(branchId) },
    fields: [reasonField()],
  });
}

/** The ways in which a sale can still be undone. */
export const undoActions = (sale: Sale): (ButtonProps | false)[] => [
  canBeReturned(sale) && {
    label: returnsText.t('return'),
    icon: 'keyboard-return',
    access: returnsApi.create,
    onPress: () => router.push(returnHref(sale)),
  },
  !voidObstacle(sale) && {
    label: returnsText.t('void'),
    kind: 'danger',
    access: returnsApi.voidSale,
    onPress: () => promptVoid(sale),
  },
];
