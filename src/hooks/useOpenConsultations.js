import { CONSULTATION_LIST_RESOURCE } from '../api/resources';
import { isAwaitingAnswer, isUnread } from '../domain/consultations';
import { useAuthStore } from '../store/authStore';
import { useServerList } from './useServerData';

/** Returns the facility's consultations that await an answer or that the user has yet to read. */
export function useOpenConsultations() {
  const userId = useAuthStore((state) => state.account?.user.id);
  const consultations = useServerList(CONSULTATION_LIST_RESOURCE).data ?? [];
  return consultations.filter((item) => isAwaitingAnswer(item) || isUnread(item, userId));
}
