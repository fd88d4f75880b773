import { useAuthStore } from '../../store/authStore';

export function useIsOwner(patient) {
  return useAuthStore((state) => state.account?.user.id === patient.ownerId);
}
