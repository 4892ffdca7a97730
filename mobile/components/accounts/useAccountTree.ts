import { accountsApi } from '@erp/core/api/accounts';
import { accountTree } from '@erp/core/rules/accounts';
import { useEffect, useMemo } from 'react';
import { useBranches, useCan, usePagedQuery } from '@/hooks';

/** The branch whose books are in view. With none to choose between, closed ones count too. */
export function useBooksBranchId() {
  const { mine, selectedId } = useBranches();
  return mine.length > 1 ? selectedId : undefined;
}

/** The whole chart of accounts as a tree. */
export function useAccountTree() {
  const pages = usePagedQuery(
    accountsApi.list,
    { query: { branchId: useBooksBranchId(), limit: 500 } },
    { enabled: useCan()(accountsApi.list), keepPrevious: true },
  );
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = pages;
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  const tree = useMemo(() => data && accountTree(data), [data]);
  return { data: hasNextPage ? undefined : tree, error, refetch };
}
