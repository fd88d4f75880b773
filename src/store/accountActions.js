import { createAccountsApi } from '../api/accountsApi';
import { completeSignIn, getApiClient, setAccount, useAuthStore } from './authStore';

export const getAccountsApi = () => createAccountsApi(getApiClient());

/** A response that arrives after a sign-out must not sign that user in again. */
export async function replaceSignIn(response) {
  const userId = useAuthStore.getState().account?.user.id;
  if (response.account.user.id === userId) await completeSignIn(response);
}

export async function updateProfile(fields) {
  await setAccount(await getAccountsApi().updateProfile(fields));
}

export async function changePassword(passwords) {
  await replaceSignIn(await getAccountsApi().changePassword(passwords));
}
