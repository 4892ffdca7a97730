import { performanceApi } from '@erp/core/api/performance';
import { reviewsApi } from '@erp/core/api/reviews';
import { daysOfPeriod } from '@erp/core/rules/review-periods';
import { router, useLocalSearchParams } from 'expo-router';
import { FormScreen, recordsOf, useApiForm, type CustomControl } from '@/components/form';
import { FactList } from '@/components/performance/FactLine';
import { Notes } from '@/components/performance/Notes';
import { Notice, Section } from '@/components/ui';
import { useApiQuery, useFormat } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';
import { templatesText } from '@/i18n/review-templates';
import { reviewsText } from '@/i18n/reviews';
import { likelyPeriod, periodField } from './PeriodPicker';
import { ScoreScale } from './RatingScale';
import { usePickTemplate } from './templates/usePickTemplate';

interface Subject {
  employeeId: string;
  period: string;
}

function AlreadyReviewed(query: Subject) {
  const t = useText(reviewsText);
  const review = useApiQuery(reviewsApi.list, { query }).data?.items[0];
  if (!review) return null;
  return (
    <Notice
      tone="warning"
      text={t('error.review_exists', { name: review.employeeName })}
      action={{ label: t('openExisting'), onPress: () => router.push(`/reviews/${review.id}`) }}
    />
  );
}

function Evidence({ employeeId, period }: Subject) {
  const t = useText(performanceText);
  const request = { params: { id: employeeId }, query: daysOfPeriod(period) };
  return (
    <>
      <Section title={t('facts')} hint={t('factsHint')}>
        <FactList query={useApiQuery(performanceApi.metrics, request)} />
      </Section>
      <Section title={t('notes')}>
        <Notes employeeId={employeeId} />
      </Section>
    </>
  );
}

export function NewReview() {
  const t = useText(reviewsText);
  const templates = useText(templatesText);
  const format = useFormat();
  const pickTemplate = usePickTemplate();
  const { employeeId: given = '' } = useLocalSearchParams<{ employeeId?: string }>();
  const person = useApiQuery(performanceApi.get, { params: { id: given } }, { enabled: !!given });

  const form = useApiForm(reviewsApi.create, {
    initial: { _kind: 'quick', employeeId: given, period: likelyPeriod(format.today(), 'month') },
    savedText: false,
    onSaved: ({ id }) => router.replace(`/reviews/${id}`),
    fields: ({ _kind }) => [
      {
        name: 'employeeId',
        type: 'picker',
        label: t('employee'),
        initialLabel: person.data?.name,
        pick: recordsOf(performanceApi.team, ({ id, name, jobTitle }) => ({
          value: id,
          label: name,
          hint: jobTitle,
        })),
      },
      periodField(),
      {
        name: '_kind',
        type: 'choice',
        label: t('kind'),
        options: (['quick', 'full'] as const).map((value) => ({ value, label: t(value) })),
      },
      _kind === 'quick' && {
        name: 'score',
        type: 'custom',
        label: t('score'),
        render: (control: CustomControl<number>) => <ScoreScale label={t('score')} {...control} />,
      },
      _kind === 'quick' && { name: 'note', type: 'multiline', label: t('note') },
      _kind === 'full' && {
        name: 'templateId',
        type: 'picker',
        label: templates('template'),
        pick: pickTemplate,
        optional: false,
      },
      _kind === 'full' && { name: 'selfReview', type: 'switch', label: t('askSelf') },
    ],
  });

  const { employeeId, period, _kind } = form.values;
  const subject = employeeId && period ? { employeeId, period } : undefined;
  return (
    <FormScreen
      title={t('new')}
      form={form}
      submitLabel={_kind === 'full' ? t('start') : undefined}
      footer={subject && !form.submitting && <AlreadyReviewed {...subject} />}
    >
      {subject && <Evidence {...subject} />}
    </FormScreen>
  );
}
