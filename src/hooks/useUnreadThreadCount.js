import { isUnread } from '../domain/consultations';
import { useAuthStore } from '../store/authStore';
import { useServerList } from './useServerData';

/** Returns how many consultations of the list `resource` the user has yet to read. */
export function useUnreadThreadCount(resource) {
  const userId = useAuthStore((state) => state.account?.user.id);
  const consultations = useServerList(resource).data ?? [];
  return consultations.filter((consultation) => isUnread(consultation, userId)).length;
}
