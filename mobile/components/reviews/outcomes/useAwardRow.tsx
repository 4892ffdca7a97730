import { awardsApi } from '@erp/core/api/review-outcomes';
import type { Award } from '@erp/core/schemas/review-outcomes';
import { promptForm } from '@/components/form';
import { Actions, Text, type RowProps } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useCan, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { dotted } from '@/i18n/format';
import { outcomesText } from '@/i18n/review-outcomes';

const statusTones: Record<Award['status'], Tone> = {
  proposed: 'warning',
  approved: 'good',
  declined: 'bad',
  revoked: 'neutral',
};

/** A raise or bonus as a row, with the buttons that decide it while it waits. */
export function useAwardRow(headedBy: 'person' | 'kind') {
  const t = useText(outcomesText);
  const common = useText(commonText);
  const format = useFormat();
  const refusal = t(useCan()(awardsApi.approve) ? 'decline' : 'withdraw');

  return (award: Award): RowProps => {
    const { id, kind, month, status } = award;
    const percent = award.percent && format.percent(award.percent);
    // Both together tell the salary, which only the approvers' locked list may show.
    const withAmount = !percent || headedBy === 'person';
    const amount = withAmount && award.amount ? format.money(award.amount) : undefined;
    const remark = award.declineReason ?? award.note;
    const question = {
      params: { id },
      text: dotted(award.employeeName, t(kind), percent ?? amount),
    };

    const approve = () =>
      promptForm(awardsApi.approve, {
        ...question,
        title: t('approve'),
        submitLabel: t('approve'),
        initial: { month },
        fields: [{ name: 'month', type: 'month', label: t(`${kind}.month`) }],
      });
    const decline = () =>
      promptForm(awardsApi.decline, {
        ...question,
        title: refusal,
        submitLabel: refusal,
        danger: true,
        fields: [{ name: 'reason', type: 'multiline', label: common('reason') }],
      });

    return {
      title: headedBy === 'person' ? award.employeeName : t(kind),
      subtitle: dotted(headedBy === 'person' && t(kind), t(`${kind}.when`, { month })),
      value: amount ?? percent,
      note: amount && percent,
      pill: { label: t(`status.${status}`), tone: statusTones[status] },
      children: (
        <>
          {!!remark && <Text>{remark}</Text>}
          {status === 'proposed' && (
            <>
              <Text variant="caption" tone="muted">
                {t('proposedBy', { name: award.proposerName })}
              </Text>
              <Actions
                actions={[
                  { label: refusal, onPress: decline },
                  {
                    label: t('approve'),
                    kind: 'primary',
                    access: awardsApi.approve,
                    onPress: approve,
                  },
                ]}
              />
            </>
          )}
        </>
      ),
    };
  };
}
