import { create } from 'zustand';

import { useAuthStore } from './authStore';

const useScopeStore = create(() => ({ scopeByUserId: {} }));

/** `scope` is 'mine' or 'all'. It applies to Home, the patient list and the schedule. */
export function setScope(scope) {
  useScopeStore.setState({ scopeByUserId: { [useAuthStore.getState().account.user.id]: scope } });
}

/** `ownerId` is the owner whose patients are shown, or null for the whole facility. */
export function useScope() {
  const userId = useAuthStore((state) => state.account?.user.id);
  const isSharedFacility = useAuthStore((state) =>
    state.account?.members.some(
      ({ id, role, isActive }) => id !== userId && role === 'midwife' && isActive,
    ),
  );
  const scope = useScopeStore((state) => state.scopeByUserId[userId] ?? 'mine');
  return { scope, isSharedFacility, ownerId: isSharedFacility && scope === 'mine' ? userId : null };
}
