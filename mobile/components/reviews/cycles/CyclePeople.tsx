import { reviewsApi } from '@erp/core/api/reviews';
import { reviewStatuses, type ReviewStatus } from '@erp/core/rules/review-access';
import type { ReviewCycle } from '@erp/core/schemas/review-cycles';
import { useState } from 'react';
import { PagedRows } from '@/components/layout';
import { Chips, IconButton, SearchBox } from '@/components/ui';
import { useSettled, usePagedQuery } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { cyclesText } from '@/i18n/review-cycles';
import { stepsText } from '@/i18n/review-steps';
import { reviewsText } from '@/i18n/reviews';
import { reassign } from '../review-actions';
import { useReviewRow } from '../useReviewRow';

const WORTH_SEARCHING = 10;

/** A cycle's people by step, beginning with the earliest step that anyone is at. */
export function CyclePeople({ cycle: { id: cycleId, counts } }: { cycle: ReviewCycle }) {
  const t = useText(reviewsText);
  const steps = useText(stepsText);
  const cycles = useText(cyclesText);
  const reviewRow = useReviewRow('person');
  const [chosen, choose] = useState<ReviewStatus>();
  const [typed, setTyped] = useState('');

  const occupied = reviewStatuses.filter((each) => counts[each] > 0);
  const status = occupied.find((each) => each === chosen) ?? occupied[0] ?? 'draft';
  const q = useSettled(typed.trim()) || undefined;
  const people = usePagedQuery(
    reviewsApi.list,
    { query: { cycleId, status, q } },
    { keepPrevious: true },
  );

  return (
    <>
      <Chips
        scroll
        options={occupied.map((value) => ({
          value,
          label: `${t(`status.${value}`)} ${counts[value]}`,
        }))}
        value={status}
        onChange={choose}
      />
      {(counts[status] > WORTH_SEARCHING || !!typed) && (
        <SearchBox value={typed} onChangeText={setTyped} />
      )}
      <PagedRows
        query={people}
        emptyText={cycles('nobody')}
        row={(review) => ({
          ...reviewRow(review),
          ...(!review.disagreed && { pill: null }),
          subtitle: dotted(
            review.reviewerName ? t('reviewedBy', { name: review.reviewerName }) : t('noReviewer'),
            review.status === 'draft' && review.selfSubmittedAt && t('selfSent'),
            !review.employeeActive && t('left'),
          ),
          trailing: review.status === 'draft' && (
            <IconButton
              icon="account-switch-outline"
              label={steps('reassignFor', { name: review.employeeName })}
              onPress={() => reassign(review)}
            />
          ),
        })}
      />
    </>
  );
}
