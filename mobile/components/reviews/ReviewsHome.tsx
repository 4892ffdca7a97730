import { performanceApi } from '@erp/core/api/performance';
import { reviewCyclesApi } from '@erp/core/api/review-cycles';
import { awardsApi } from '@erp/core/api/review-outcomes';
import { reviewsApi } from '@erp/core/api/reviews';
import type { ReviewCycle } from '@erp/core/schemas/review-cycles';
import { router } from 'expo-router';
import { DetailScreen, PagedRows } from '@/components/layout';
import { Goals } from '@/components/performance/Goals';
import { Actions, Empty, Row, Rows, Section } from '@/components/ui';
import { useApiQuery, useCan, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';
import { cyclesText } from '@/i18n/review-cycles';
import { outcomesText } from '@/i18n/review-outcomes';
import { templatesText } from '@/i18n/review-templates';
import { reviewsText } from '@/i18n/reviews';
import { CycleCard } from './cycles/CycleCard';
import { ToDo, useTasks } from './ToDo';
import { useReviewRow } from './useReviewRow';

const isUnfinished = ({ counts }: ReviewCycle) =>
  counts.draft + counts.submitted + counts.shared > 0;

function Places({ reviews }: { reviews: boolean }) {
  const t = useText(reviewsText);
  const performance = useText(performanceText);
  const cycles = useText(cyclesText);
  const templates = useText(templatesText);
  const outcomes = useText(outcomesText);
  const can = useCan();
  return (
    <Rows>
      {reviews && (
        <Row
          icon="account-group-outline"
          title={performance('team')}
          subtitle={performance('teamHint')}
          href="/reviews/people"
        />
      )}
      {reviews && (
        <Row
          icon="star-check-outline"
          title={t('all')}
          subtitle={t('allHint')}
          href="/reviews/all"
        />
      )}
      {can('hr.review') && (
        <Row
          icon="calendar-sync-outline"
          title={cycles('title')}
          subtitle={cycles('hint')}
          href="/reviews/cycles"
        />
      )}
      {can('hr.review') && (
        <Row
          icon="format-list-checks"
          title={templates('title')}
          subtitle={templates('hint')}
          href="/reviews/templates"
        />
      )}
      {can(awardsApi.list) && (
        <Row
          icon="cash-plus"
          title={outcomes('awards')}
          subtitle={outcomes('awardsHint')}
          href="/reviews/awards"
        />
      )}
    </Rows>
  );
}

function Mine({ employeeId }: { employeeId: string }) {
  const t = useText(reviewsText);
  const performance = useText(performanceText);
  return (
    <>
      <Section title={t('mine')}>
        <PagedRows
          query={usePagedQuery(reviewsApi.mine)}
          row={useReviewRow('period')}
          emptyText={t('noneMine')}
        />
        <Rows>
          <Row
            icon="chart-line"
            title={performance('mine')}
            subtitle={performance('mineHint')}
            href={`/reviews/people/${employeeId}`}
          />
        </Rows>
      </Section>
      <Section title={performance('myGoals')}>
        <Goals employeeId={employeeId} own />
      </Section>
    </>
  );
}

export function ReviewsHome() {
  const t = useText(reviewsText);
  const cycles = useText(cyclesText);
  const isHr = useCan()('hr.review');
  const place = useApiQuery(performanceApi.place);
  const toDo = useTasks();
  const open = usePagedQuery(reviewCyclesApi.list, { query: { open: true } }, { enabled: isHr });
  // Parts that came one by one would move the rows under a thumb.
  const data = toDo.loading || open.isLoading ? undefined : place.data;
  return (
    <DetailScreen title={t('title')} query={{ ...place, data }}>
      {({ employeeId, hasTeam }) => (
        <>
          <Actions
            actions={[
              (isHr || hasTeam) && {
                label: t('new'),
                kind: 'primary',
                icon: 'plus',
                onPress: () => router.push('/reviews/new'),
              },
              isHr && { label: cycles('open'), onPress: () => router.push('/reviews/cycles/new') },
            ]}
          />
          {open.data?.filter(isUnfinished).map((cycle) => (
            <CycleCard key={cycle.id} cycle={cycle} />
          ))}
          <ToDo {...toDo} />
          <Places reviews={isHr || hasTeam} />
          {!!employeeId && <Mine employeeId={employeeId} />}
          {!employeeId && !hasTeam && !isHr && (
            <Empty icon="star-check-outline" title={t('unlinked')} text={t('unlinkedHelp')} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
