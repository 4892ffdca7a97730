import { reviewsApi } from '@erp/core/api/reviews';
import type { Review, ReviewSummary } from '@erp/core/schemas/reviews';
import { promptForm } from '@/components/form';
import { confirm, pickRecord } from '@/components/overlays';
import { commonText } from '@/i18n/common';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { roleLabel } from '@/i18n/roles';
import { write } from '@/services/api';

const { t } = stepsText;
const reasonField = () =>
  ({ name: 'reason', type: 'multiline', label: commonText.t('reason') }) as const;

export async function share({ id, revision, employeeName: name }: Review) {
  const question = { title: t('shareTitle', { name }), text: t('shareHelp') };
  if (!(await confirm({ ...question, confirmLabel: commonText.t('share') }))) return;
  await write(reviewsApi.share, { params: { id }, body: { revision } });
}

export const acknowledge = ({ id }: Review) =>
  promptForm(reviewsApi.acknowledge, {
    title: t('acknowledge'),
    text: t('acknowledgeHelp'),
    submitLabel: t('send'),
    params: { id },
    fields: ({ disagree }) => [
      { name: 'reply', type: 'multiline', label: reviewsText.t('reply'), optional: !disagree },
      { name: 'disagree', type: 'switch', label: t('disagree'), hint: t('disagreeHint') },
    ],
  });

export const adjust = ({ id, weightedScore }: Review) =>
  promptForm(reviewsApi.adjust, {
    title: t('adjust'),
    text: t('adjustHelp'),
    params: { id },
    initial: { weightedScore },
    fields: [{ name: 'weightedScore', type: 'decimal', label: t('newScore') }, reasonField()],
  });

export const reopen = ({ id, status }: Review) =>
  promptForm(reviewsApi.reopen, {
    title: t('reopen'),
    text: status === 'skipped' ? undefined : t('reopenHelp'),
    params: { id },
    fields: [reasonField()],
  });

export const skip = ({ id }: Review) =>
  promptForm(reviewsApi.skip, { title: t('skip'), params: { id }, fields: [reasonField()] });

export async function reassign({ id, reviewerId }: ReviewSummary) {
  const chosen = await pickRecord(reviewsApi.colleagues, {
    title: t('reassign'),
    request: { params: { id } },
    row: (member) => ({
      title: member.name,
      subtitle: roleLabel(member.roleName),
      selected: member.id === reviewerId,
    }),
  });
  if (chosen) await write(reviewsApi.reassign, { params: { id }, body: { reviewerId: chosen.id } });
}
