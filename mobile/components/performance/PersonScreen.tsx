import { performanceApi } from '@erp/core/api/performance';
import { reviewsApi } from '@erp/core/api/reviews';
import { monthOf } from '@erp/core/calendar';
import { daysOfPeriod } from '@erp/core/rules/review-periods';
import type { Performance } from '@erp/core/schemas/performance';
import { router } from 'expo-router';
import { useState } from 'react';
import { LinePlot } from '@/components/charts';
import { DetailScreen, PagedRows } from '@/components/layout';
import { PeriodPicker } from '@/components/reviews/PeriodPicker';
import { useReviewRow } from '@/components/reviews/useReviewRow';
import {
  Button,
  Card,
  Column,
  Inline,
  Pill,
  Progress,
  Row,
  Rows,
  Section,
  Segments,
  Text,
} from '@/components/ui';
import { useApiQuery, useBranches, useFormat, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { performanceText } from '@/i18n/performance';
import { outcomesText } from '@/i18n/review-outcomes';
import { reviewsText } from '@/i18n/reviews';
import { FactList } from './FactLine';
import { addGoal } from './goal-forms';
import { Goals } from './Goals';
import { addNote, Notes } from './Notes';

function Trend({ trend }: Pick<Performance, 'trend'>) {
  const t = useText(performanceText);
  const endOf = (period: string) => monthOf(daysOfPeriod(period).to).split('-').reverse().join('/');
  return (
    <Card>
      <Inline spread>
        <Text variant="row">{t('trend')}</Text>
        <Text variant="title" tone="brand" numeric>
          {trend.at(-1)?.weightedScore}
        </Text>
      </Inline>
      <LinePlot
        label={t('trend')}
        max={5}
        labels={trend.map(({ period }) => endOf(period))}
        series={[{ name: t('trend'), values: trend.map(({ weightedScore }) => weightedScore) }]}
      />
    </Card>
  );
}

function Strengths({ criteria }: Pick<Performance, 'criteria'>) {
  const t = useText(performanceText);
  const [best, worst] = [criteria[0]?.mean, criteria.at(-1)?.mean];
  return (
    <Section title={t('criteria')}>
      <Card>
        {criteria.map(({ name, mean }) => (
          <Column key={name} gap="xs">
            <Inline>
              <Text style={{ flex: 1 }}>{name}</Text>
              {best !== worst && mean === best && <Pill label={t('strongest')} tone="good" />}
              {best !== worst && mean === worst && <Pill label={t('weakest')} tone="warning" />}
              <Text variant="label" numeric>
                {mean}
              </Text>
            </Inline>
            <Progress label={name} value={mean} of={5} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function Overview({ person: { id, trend, criteria, planId, own } }: { person: Performance }) {
  const t = useText(reviewsText);
  const outcomes = useText(outcomesText);
  const reviews = usePagedQuery(reviewsApi.list, { query: { employeeId: id } });
  return (
    <>
      <Rows>
        {!!planId && (
          <Row
            icon="stairs-up"
            iconTone="warning"
            title={outcomes('plan')}
            href={`/reviews/plans/${planId}`}
          />
        )}
      </Rows>
      {trend.length > 1 && <Trend trend={trend} />}
      {criteria.length > 0 && <Strengths criteria={criteria} />}
      <Section title={t('title')}>
        <PagedRows
          query={reviews}
          row={useReviewRow('period')}
          emptyText={t(own ? 'noneMine' : 'none')}
        />
      </Section>
    </>
  );
}

function PeriodFacts({ id }: { id: string }) {
  const [period, setPeriod] = useState(monthOf(useFormat().today()));
  const request = { params: { id }, query: daysOfPeriod(period) };
  return (
    <>
      <PeriodPicker value={period} onChange={setPeriod} />
      <FactList query={useApiQuery(performanceApi.metrics, request)} />
    </>
  );
}

const allViews = ['overview', 'facts', 'goals', 'notes'] as const;

export function PersonScreen({ id }: { id: string }) {
  const t = useText(performanceText);
  const reviews = useText(reviewsText);
  const { nameOf } = useBranches();
  const [view, setView] = useState<(typeof allViews)[number]>('overview');
  const query = useApiQuery(performanceApi.get, { params: { id } });
  const { data } = query;
  const views = allViews.filter((each) => each !== 'notes' || !data?.own);

  function mainAction({ own, reviewable }: Performance) {
    if (own) return null;
    if (view === 'goals')
      return <Button icon="plus" label={t('addGoal')} onPress={() => addGoal(id)} />;
    if (view === 'notes')
      return <Button icon="plus" label={t('addNote')} onPress={() => addNote(id)} />;
    const begin = () => router.push(`/reviews/new?employeeId=${id}`);
    return reviewable && <Button icon="plus" label={reviews('new')} onPress={begin} />;
  }

  return (
    <DetailScreen
      title={data?.name ?? t('title')}
      subtitle={data && dotted(data.jobTitle, nameOf(data.branchId))}
      query={query}
      footer={mainAction}
    >
      {(person) => (
        <>
          <Segments
            options={views.map((value) => ({ value, label: t(value) }))}
            value={view}
            onChange={setView}
          />
          {view === 'overview' && <Overview person={person} />}
          {view === 'facts' && <PeriodFacts id={id} />}
          {view === 'goals' && <Goals employeeId={id} own={person.own} />}
          {view === 'notes' && <Notes employeeId={id} />}
        </>
      )}
    </DetailScreen>
  );
}
