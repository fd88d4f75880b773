import { randomUUID } from 'node:crypto';

import { setPlatform } from '../src/services/platform';
import { completeSignIn, restoreSignIn, signOut } from '../src/store/authStore';
import { useRecordsStore } from '../src/store/recordsStore';
import { createFakeNetwork, createTestPlatform } from './createTestPlatform';
import { waitForState } from './waitForState';

/** Returns the body of a sign-in response for a user who exists on no server. */
export function buildSignInResponse(userOverrides) {
  const user = {
    id: randomUUID(),
    role: 'midwife',
    name: 'Dewi Lestari',
    facilityId: randomUUID(),
    ...userOverrides,
  };
  const facility = { id: user.facilityId, name: 'Puskesmas Melati', timeZone: 'Asia/Jakarta' };
  const members = [{ id: user.id, name: user.name, role: user.role, isActive: true }];
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    account: { user, facility: user.facilityId ? facility : null, members },
  };
}

/** Signs a new user in to the real stores on an empty, offline phone. Needs no server. */
export async function signInOffline({ user, platform: platformOverrides } = {}) {
  await signOut();
  const network = createFakeNetwork({ isOnline: false });
  const platform = createTestPlatform({ network, ...platformOverrides });
  const response = buildSignInResponse(user);
  setPlatform(platform);
  await restoreSignIn();
  await completeSignIn(response);
  if (response.account.user.role === 'midwife') {
    await waitForState(useRecordsStore, (state) => state.isLoaded);
  }
  return { platform, account: response.account };
}
