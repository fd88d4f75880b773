import { useState } from 'react';

import { useAuthStore } from '../store/authStore';

/** Returns `{ user, facility, members }` on a signed-in screen, also while it unmounts at sign-out. */
export function useAccount() {
  const account = useAuthStore((state) => state.account);
  const [initialAccount] = useState(account);
  return account ?? initialAccount;
}
