import { outlookApi } from '@erp/core/api/outlook';
import type { StockedItem } from '@erp/core/schemas/items';
import { Row, Rows, Section } from '@/components/ui';
import { useApiQuery, useBranches, useCan } from '@/hooks';
import { useText } from '@/i18n';
import { dotted } from '@/i18n/format';
import { outlookText } from '@/i18n/outlook';
import { coverInWords, levelInWords, standingPath } from './wording';

export function ItemOutlook({ item }: { item: StockedItem }) {
  const t = useText(outlookText);
  const { mine } = useBranches();
  const enabled = useCan()(outlookApi.list) && item.tracked && !item.archived;
  const { data } = useApiQuery(
    outlookApi.list,
    { query: { itemId: item.id, limit: 500 } },
    { enabled },
  );
  if (!enabled) return null;
  return (
    <Section title={t('outlook')}>
      <Rows>
        {mine.map(({ id: branchId, name }) => {
          const here = data?.items.find((row) => row.branchId === branchId);
          return (
            <Row
              key={branchId}
              title={name}
              subtitle={
                here ? dotted(coverInWords(here), levelInWords(here)) : data ? t('notStocked') : ' '
              }
              href={standingPath({ itemId: item.id, branchId })}
            />
          );
        })}
      </Rows>
    </Section>
  );
}
