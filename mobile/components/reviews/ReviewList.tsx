import { reviewsApi } from '@erp/core/api/reviews';
import { reviewStatuses } from '@erp/core/rules/review-access';
import { useLocalSearchParams } from 'expo-router';
import { ListScreen } from '@/components/layout';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { reviewsText } from '@/i18n/reviews';
import { ExportButton } from './ExportButton';
import { ReviewScreen } from './ReviewScreen';
import { useReviewRow } from './useReviewRow';

export function ReviewList() {
  const t = useText(reviewsText);
  const common = useText(commonText);
  const { cycleId, reviewerId, branchId } = useLocalSearchParams<Record<string, string>>();
  const query = { cycleId, reviewerId, branchId };
  return (
    <ListScreen
      title={t(cycleId ? 'title' : 'all')}
      endpoint={reviewsApi.list}
      request={{ query }}
      row={useReviewRow('person')}
      filters={[
        { label: common('all') },
        ...reviewStatuses.map((status) => ({ label: t(`status.${status}`), query: { status } })),
        { label: t('disagreed'), query: { disagreed: true } },
      ]}
      listActions={(shown) => <ExportButton {...shown} />}
      create={{ label: t('new'), href: '/reviews/new' }}
      empty={{ icon: 'star-check-outline', title: t('none'), text: t('noneHelp') }}
      pane={({ id }) => <ReviewScreen id={id} />}
    />
  );
}
