import type { Endpoint, ReplyOf, RequestOf } from '@erp/core/api/endpoint';
import type { Page } from '@erp/core/schemas/common';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { use } from 'react';
import type { z } from 'zod';
import { InViewContext } from '@/contexts/placement';
import { send } from '@/services/api';
import type { AnyRequest, RequestArgs } from '@/services/api/client';

interface ReadOptions {
  enabled?: boolean;
  /** Shows the last reply while a changed request is on its way. */
  keepPrevious?: boolean;
}

export type ListEndpoint = Endpoint & { reply: z.ZodType<Page<unknown>> };
export type RowOf<E extends Endpoint> = ReplyOf<E> extends { items: (infer Row)[] } ? Row : never;

function useReadOptions(endpoint: Endpoint, { enabled, keepPrevious }: ReadOptions = {}) {
  return {
    enabled,
    meta: { topics: endpoint.topics },
    subscribed: use(InViewContext),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
}

/** Reads an endpoint, and again after any write here or a change of its topics elsewhere. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: RequestArgs<RequestOf<E>, [options?: ReadOptions]>
) {
  return useQuery<ReplyOf<E>>({
    ...(useReadOptions(endpoint, options) as object),
    queryKey: [endpoint.path, request],
    queryFn: ({ signal }) => send(endpoint, { ...(request as AnyRequest), signal }),
  });
}

const rowsOf = <Row>({ pages }: { pages: Page<Row>[] }) => pages.flatMap((page) => page.items);

/** `usePagedQuery` without the request's type, for code that serves any list. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  request: AnyRequest = {},
  options?: ReadOptions,
) {
  return useInfiniteQuery({
    ...useReadOptions(endpoint, options),
    queryKey: [endpoint.path, request, 'pages'],
    queryFn: ({ signal, pageParam: cursor }) =>
      send(endpoint, { ...request, query: { ...request.query, cursor }, signal }) as Promise<
        Page<RowOf<E>>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: rowsOf<RowOf<E>>,
  });
}

/** Reads a list a page at a time. `data` holds the rows of all pages read so far. */
export function usePagedQuery<E extends ListEndpoint>(
  endpoint: E,
  ...[request, options]: RequestArgs<RequestOf<E>, [options?: ReadOptions]>
) {
  return usePages(endpoint, request as AnyRequest | undefined, options);
}

export const isSearchable = ({ query }: Endpoint) =>
  Boolean(
    query &&
    !query.safeParse({ q: '' }).error?.issues.some(({ code }) => code === 'unrecognized_keys'),
  );
