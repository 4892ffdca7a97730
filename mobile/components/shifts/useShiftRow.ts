import { dec, type DecimalLike } from '@erp/core/money';
import type { Shift } from '@erp/core/schemas/shifts';
import type { PillProps, RowProps } from '@/components/ui';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { shiftsText } from '@/i18n/shifts';
import { useDrawers } from '@/services/shifts';

export function differencePill(difference: DecimalLike): PillProps {
  const over = dec(difference);
  const amount = over.abs().toFixed();
  if (over.eq(0)) return { label: shiftsText.t('balanced'), tone: 'good' };
  return over.gt(0)
    ? { label: shiftsText.t('over', { amount }), tone: 'warning' }
    : { label: shiftsText.t('short', { amount }), tone: 'bad' };
}

export function useShiftRow() {
  const t = useText(shiftsText);
  const format = useFormat();
  const { nameOf } = useBranches();
  const drawers = useDrawers();
  return (shift: Shift) =>
    ({
      title: format.instant(shift.openedAt),
      subtitle: dotted(nameOf(shift.branchId), shift.openedByName),
      pill: shift.difference
        ? differencePill(shift.difference)
        : { label: t(drawers[shift.branchId] === shift.id ? 'openHere' : 'isOpen'), tone: 'brand' },
      href: `/shifts/${shift.id}`,
    }) satisfies RowProps;
}
