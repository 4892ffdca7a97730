import { reviewTemplatesApi } from '@erp/core/api/review-cycles';
import { dec, spread, sum } from '@erp/core/money';
import { reviewStarters } from '@erp/core/review-starters';
import {
  newCriterion,
  type Criterion,
  type ReviewTemplate,
} from '@erp/core/schemas/review-templates';
import { useLocalSearchParams } from 'expo-router';
import { FormScreen, useApiForm, type CustomControl, type Field } from '@/components/form';
import { LoadedScreen } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { templatesText } from '@/i18n/review-templates';
import { reviewsText } from '@/i18n/reviews';
import { BLANK_CRITERION, CriteriaField } from './CriteriaField';

const templateFields = (): Field<'name' | 'jobTitle' | 'criteria'>[] => [
  { name: 'name', label: commonText.t('name') },
  { name: 'jobTitle', label: reviewsText.t('job'), hint: templatesText.t('jobHint') },
  {
    name: 'criteria',
    type: 'custom',
    label: templatesText.t('criteria'),
    render: (control: CustomControl<Criterion[]>) => <CriteriaField {...control} />,
  },
];

interface Weighted {
  values: { criteria?: { weight: string | number }[] | null };
  set: (name: 'criteria', value: unknown) => void;
}

function WeightTotal({ form }: { form: Weighted }) {
  const t = useText(templatesText);
  const criteria = form.values.criteria ?? [];
  const total = sum(
    criteria.map(({ weight }) => newCriterion.shape.weight.safeParse(weight).data ?? 0),
  );

  function splitEvenly() {
    const shares = spread(
      dec(100),
      criteria.map(() => dec(1)),
      0,
    );
    form.set(
      'criteria',
      criteria.map((criterion, index) => ({ ...criterion, weight: shares[index]?.toFixed() })),
    );
  }
  return (
    <Notice
      tone={total.eq(100) ? 'good' : 'warning'}
      text={t('total', { total: total.toFixed() })}
      action={!total.eq(100) && { label: t('even'), onPress: splitEvenly }}
    />
  );
}

export function NewTemplate() {
  const t = useText(templatesText);
  const { starter } = useLocalSearchParams<{ starter?: string }>();
  const starters = [...reviewStarters('en'), ...reviewStarters('ar')];
  const form = useApiForm(reviewTemplatesApi.create, {
    initial: starters.find(({ name }) => name === starter) ?? { criteria: [BLANK_CRITERION] },
    fields: templateFields(),
  });
  return <FormScreen title={t('new')} form={form} footer={<WeightTotal form={form} />} />;
}

function Editor({ template }: { template: ReviewTemplate }) {
  const t = useText(templatesText);
  const form = useApiForm(reviewTemplatesApi.update, {
    params: { id: template.id },
    initial: template,
    fields: [...templateFields(), { name: 'archived', type: 'switch', label: t('archived') }],
  });
  return (
    <FormScreen
      title={template.name}
      subtitle={t('copied')}
      form={form}
      footer={<WeightTotal form={form} />}
    />
  );
}

export function EditTemplate({ id }: { id: string }) {
  const t = useText(templatesText);
  return (
    <LoadedScreen
      title={t('template')}
      query={useApiQuery(reviewTemplatesApi.get, { params: { id } })}
    >
      {(template) => <Editor template={template} />}
    </LoadedScreen>
  );
}
