import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import { Button, Card, Loaded, Row, Rows, Text, type Read, type RowProps } from '../ui';

interface PagedRowsProps<Record> {
  query: Read<Record[]> & { hasNextPage: boolean; fetchNextPage: () => Promise<unknown> };
  row: (record: Record) => RowProps;
  emptyText?: string;
}

/** A list from `usePagedQuery` within a screen that scrolls. */
export function PagedRows<Record>({ query, row, emptyText }: PagedRowsProps<Record>) {
  const t = useText(commonText);
  return (
    <Loaded query={query}>
      {(records) => (
        <>
          {records.length === 0 && (
            <Card>
              <Text tone="muted">{emptyText ?? t('nothingYet')}</Text>
            </Card>
          )}
          <Rows>
            {records.map((record, index) => (
              <Row key={index} {...row(record)} />
            ))}
          </Rows>
          {query.hasNextPage && (
            <Button kind="plain" small label={t('showMore')} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </Loaded>
  );
}
