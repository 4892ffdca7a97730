import { useState } from 'react';
import { useText } from '@/i18n';
import { commonText } from '@/i18n/common';
import {
  Button,
  Card,
  Loaded,
  Row,
  Rows,
  Text,
  type Action,
  type Read,
  type RowProps,
} from '../ui';

const ROWS_AT_A_TIME = 50;

interface Drawn<Record> {
  row: (record: Record) => RowProps;
  emptyText?: string;
}

function RowsSoFar<Record>({
  records,
  row,
  emptyText,
  onMore,
}: Drawn<Record> & { records: readonly Record[]; onMore: Action | false }) {
  const t = useText(commonText);
  return (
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
      {onMore && <Button kind="plain" small label={t('showMore')} onPress={onMore} />}
    </>
  );
}

interface PagedRowsProps<Record> extends Drawn<Record> {
  query: Read<Record[]> & { hasNextPage: boolean; fetchNextPage: () => Promise<unknown> };
}

/** A list from `usePagedQuery` within a screen that scrolls. */
export function PagedRows<Record>({ query, ...drawn }: PagedRowsProps<Record>) {
  return (
    <Loaded query={query}>
      {(records) => (
        <RowsSoFar {...drawn} records={records} onMore={query.hasNextPage && query.fetchNextPage} />
      )}
    </Loaded>
  );
}

/** Rows already at hand, such as a document's lines, of which there may be thousands. */
export function LongRows<Record>({
  records,
  ...drawn
}: Drawn<Record> & { records: readonly Record[] }) {
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  return (
    <RowsSoFar
      {...drawn}
      records={records.slice(0, count)}
      onMore={count < records.length && (() => setCount(count * 2))}
    />
  );
}
