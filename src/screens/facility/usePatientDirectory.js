import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { PATIENT_DIRECTORY_KEY } from '../../api/accountsApi';
import { mergePages } from '../../hooks/useServerData';
import { getAccountsApi } from '../../store/accountActions';
import { queryClient } from '../../store/queryClient';

const listPatients = ({ pages }) => mergePages({ pages: pages.map((page) => page.patients) });

/** Returns the server's patients for `{ query, archived }`, in the form of `useServerList`. */
export function usePatientDirectory(search) {
  const { data, error, isLoading, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: [...PATIENT_DIRECTORY_KEY, search],
      queryFn: ({ pageParam, signal }) =>
        getAccountsApi().searchPatients({ ...search, offset: pageParam }, signal),
      initialPageParam: 0,
      getNextPageParam: (page) => page.nextOffset,
      select: listPatients,
      placeholderData: keepPreviousData,
      // A paused offline request would keep showing the previous search's patients.
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    queryClient,
  );
  const loadNextPage = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return { data, error, isLoading, refetch: () => refetch(), loadNextPage };
}
