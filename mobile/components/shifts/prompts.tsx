import { shiftsApi } from '@erp/core/api/shifts';
import { dec } from '@erp/core/money';
import { drawerReason, drawerReasons, type ShiftDetail } from '@erp/core/schemas/shifts';
import { FormDialog, promptForm, useApiForm } from '@/components/form';
import { present } from '@/components/overlays';
import { Notice } from '@/components/ui';
import { commonText } from '@/i18n/common';
import { shiftsText } from '@/i18n/shifts';
import { setShiftAt, shiftIdAt } from '@/services/shifts';
import { differencePill } from './useShiftRow';

const { t } = shiftsText;

export async function promptOpenShift() {
  const shift = await promptForm(shiftsApi.open, {
    title: t('open'),
    submitLabel: t('start'),
    savedText: t('opened'),
    fields: [
      { name: 'branchId', type: 'branch', label: commonText.t('branch') },
      {
        name: 'openingFloat',
        type: 'decimal',
        label: t('float'),
        hint: t('floatHelp'),
        autoFocus: true,
      },
    ],
  });
  if (shift) setShiftAt(shift.branchId, shift.id);
  return shift;
}

export function promptCashMove(id: string, direction: 'in' | 'out') {
  const options = drawerReason.options
    .filter((reason) => drawerReasons[reason].direction === direction)
    .map((value) => ({ value, label: t(`reason.${value}`) }));
  return promptForm(shiftsApi.moveCash, {
    title: t(`cash.${direction}`),
    params: { id },
    fields: [
      { name: 'amount', type: 'decimal', label: commonText.t('amount'), autoFocus: true },
      { name: 'reason', type: 'choice', label: commonText.t('reason'), options },
      { name: 'note', label: commonText.t('note') },
    ],
  });
}

function CashUp({ shift, onClose }: { shift: ShiftDetail; onClose: () => void }) {
  const form = useApiForm(shiftsApi.close, {
    params: { id: shift.id },
    fields: [
      { name: 'counted', type: 'decimal', label: t('counted'), autoFocus: true },
      { name: 'note', label: commonText.t('note') },
    ],
    savedText: t('closed'),
    onSaved({ id, branchId }) {
      if (shiftIdAt(branchId) === id) setShiftAt(branchId, undefined);
      onClose();
    },
  });
  const outcome = form.parsed && differencePill(dec(form.parsed.counted).minus(shift.expected));
  return (
    <FormDialog
      title={t('close')}
      text={t('closeHelp', shift)}
      form={form}
      submitLabel={t('closeConfirm')}
      onClose={onClose}
    >
      {outcome && <Notice tone={outcome.tone} text={outcome.label} />}
    </FormDialog>
  );
}

export const promptCashUp = (shift: ShiftDetail) =>
  present((close) => <CashUp shift={shift} onClose={() => close()} />);
