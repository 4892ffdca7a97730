import { reviewsApi } from '@erp/core/api/reviews';
import type { Review } from '@erp/core/schemas/reviews';
import { FactList } from '@/components/performance/FactLine';
import { Text } from '@/components/ui';
import { useApiQuery } from '@/hooks';
import { useText } from '@/i18n';
import { performanceText } from '@/i18n/performance';

export function ReviewFacts({ review: { id, sharedAt } }: { review: Review }) {
  const t = useText(performanceText);
  return (
    <>
      <Text tone="muted">{t(sharedAt ? 'frozen' : 'factsHint')}</Text>
      <FactList query={useApiQuery(reviewsApi.facts, { params: { id } })} />
    </>
  );
}
