import axios from 'axios';

import { buildSignInResponse, signInOffline } from '../../testing/testSignIn';
import { changePassword } from './accountActions';
import { signOut, useAuthStore } from './authStore';

test('a password change that is answered after a sign-out leaves her signed out', async () => {
  const response = buildSignInResponse();
  axios.defaults.adapter = async ({ url }) => {
    if (url === '/me/password') await signOut();
    return { data: response };
  };
  await signInOffline({ user: response.account.user });

  const change = changePassword({ currentPassword: 'bulan sabit', newPassword: 'bulan purnama' });

  await expect(change).rejects.toMatchObject({ code: 'invalid_token' });
  expect(useAuthStore.getState().status).toBe('signedOut');
});
