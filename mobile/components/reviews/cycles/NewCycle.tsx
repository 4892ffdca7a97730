import { reviewCyclesApi } from '@erp/core/api/review-cycles';
import { shiftDay } from '@erp/core/calendar';
import { router } from 'expo-router';
import { FormScreen, useApiForm } from '@/components/form';
import { useBranches, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { cyclesText } from '@/i18n/review-cycles';
import { templatesText } from '@/i18n/review-templates';
import { likelyPeriod, periodField } from '../PeriodPicker';
import { usePickTemplate } from '../templates/usePickTemplate';

const USUAL_DAYS_TO_WRITE = 14;

export function NewCycle() {
  const t = useText(cyclesText);
  const templates = useText(templatesText);
  const today = useFormat().today();
  const { mine } = useBranches();
  const pick = usePickTemplate();
  const branchIds = mine.map(({ id }) => id);

  const form = useApiForm(reviewCyclesApi.create, {
    fixed: { branchIds },
    initial: {
      period: likelyPeriod(today, 'quarter'),
      branchIds,
      dueDate: shiftDay(today, USUAL_DAYS_TO_WRITE),
      matchJobs: true,
      selfReview: true,
      hrShares: true,
    },
    savedText: false,
    onSaved: ({ id }) => router.replace(`/reviews/cycles/${id}`),
    fields: [
      periodField(),
      { name: 'templateId', type: 'picker', label: templates('template'), pick },
      { name: 'dueDate', type: 'date', label: t('dueDate'), min: today, hint: t('whoReviews') },
      mine.length > 1 && {
        name: 'branchIds',
        type: 'multi',
        label: t('branches'),
        options: mine.map(({ id, name }) => ({ value: id, label: name })),
      },
      {
        name: 'matchJobs',
        type: 'switch',
        label: t('matchJobs'),
        hint: t('matchJobsHint'),
        section: t('how'),
      },
      { name: 'selfReview', type: 'switch', label: t('selfReview') },
      { name: 'hrShares', type: 'switch', label: t('hrShares'), hint: t('hrSharesHint') },
      { name: 'repeats', type: 'switch', label: t('repeats'), hint: t('repeatsHint') },
    ],
  });
  return <FormScreen title={t('cycle')} form={form} submitLabel={t('open')} />;
}
