import type { Topic } from '@erp/core/events';
import { QueryClient, type Query } from '@tanstack/react-query';
import { pause } from './waiting';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly Topic[] };
  }
}

const REFRESH_GAP_MS = 150;

// Calls are always tried and fail at once; all is read again when the server is back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** The queries being refreshed, and whether another change has come since. */
const changedAgain = new Map<Query, boolean>();

// One read at a time for each query: a burst of changes neither starves a slow read nor is missed.
async function refresh(query: Query) {
  const underWay = changedAgain.has(query);
  changedAgain.set(query, true);
  if (underWay) return;
  while (changedAgain.get(query)) {
    if (query.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
    changedAgain.set(query, false);
    await queryClient.invalidateQueries({ predicate: (other) => other === query });
    await pause(REFRESH_GAP_MS);
  }
  changedAgain.delete(query);
}

/** Reads the queries in view again and marks the rest stale: all of them, or a topic's. */
export function refreshQueries(topic?: Topic) {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (!topic || query.meta?.topics?.includes(topic)) void refresh(query);
  }
}
