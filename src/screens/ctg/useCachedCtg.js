import { getCtgResource } from '../../api/resources';
import { useServerData } from '../../hooks/useServerData';

/** The samples never change, so a loaded trace is fetched again only when its link may have. */
export function useCachedCtg(ctgId) {
  return useServerData(getCtgResource(ctgId), {
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}
