import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { queryClient } from '../store/queryClient';
import {
  fetchResource,
  fetchResourcePage,
  PAGE_SIZE,
  readStoredResource,
} from '../store/serverResources';
import { useSyncStore } from '../store/syncStore';

const OFFLINE_ERROR = { code: 'network' };

export const useIsOnline = () => useSyncStore((state) => state.isOnline);

/** Returns the result of `query`, with the stored copy as its data until the server answers. */
function useStoredFallback(resource, query) {
  const isOnline = useIsOnline();
  const hasResponse = query.data !== undefined;
  const storedQuery = useQuery(
    {
      queryKey: ['stored', resource.url],
      queryFn: () => readStoredResource(resource),
      enabled: !hasResponse,
      networkMode: 'always',
      gcTime: 0,
    },
    queryClient,
  );
  const data = (hasResponse ? query.data : storedQuery.data) ?? null;
  const error = isOnline ? query.error : OFFLINE_ERROR;

  return {
    data,
    error,
    isLoading: !data && (query.isFetching || storedQuery.isFetching),
    // Offline, a refetch would not settle until the connection returns.
    refetch: async () => isOnline && query.refetch(),
  };
}

/**
 * Returns `{ data, error, isLoading, refetch }` for a resource of `api/resources.js`. With `error`,
 * any `data` may be out of date. With neither after loading, the user has no access to it.
 */
export function useServerData(resource, queryOptions) {
  const query = useQuery(
    {
      queryKey: resource.queryKey,
      queryFn: ({ signal }) => fetchResource(resource, signal),
      ...queryOptions,
    },
    queryClient,
  );
  return useStoredFallback(resource, query);
}

/** An item that moved between two requests is in two pages. */
export function mergePages({ pages }) {
  return Array.from(new Map(pages.flat().map((item) => [item.id, item])).values());
}

/** `useServerData` for a paged list. `loadNextPage()` appends to its `data`. */
export function useServerList(resource, queryOptions) {
  const query = useInfiniteQuery(
    {
      queryKey: resource.queryKey,
      queryFn: ({ pageParam, signal }) => fetchResourcePage(resource, pageParam, signal),
      initialPageParam: 0,
      getNextPageParam: (page, pages) =>
        page.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
      select: mergePages,
      ...queryOptions,
    },
    queryClient,
  );

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return { ...useStoredFallback(resource, query), loadNextPage };
}
