import { useState } from 'react';
import type { RowProps } from '../ui';
import { PagedRows } from './PagedRows';

const ROWS_A_STEP = 50;

interface LongRowsProps<Record> {
  records: readonly Record[];
  row: (record: Record) => RowProps;
  emptyText?: string;
}

/** Rows that are all at hand, but may be too many to draw at once. */
export function LongRows<Record>({ records, ...rows }: LongRowsProps<Record>) {
  const [shown, setShown] = useState(ROWS_A_STEP);
  const query = {
    data: records.slice(0, shown),
    error: undefined,
    refetch: () => Promise.resolve(),
    hasNextPage: records.length > shown,
    fetchNextPage: () => Promise.resolve(setShown(shown + ROWS_A_STEP)),
  };
  return <PagedRows query={query} {...rows} />;
}
