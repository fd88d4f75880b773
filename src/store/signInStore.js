import { create } from 'zustand';

import { createPublicClient } from '../api';
import { createAccountsApi } from '../api/accountsApi';
import { getLanguage } from '../i18n';
import { getPlatform } from '../services/platform';
import { isEqual } from '../services/records/recordContent';
import { completeSignIn, useAuthStore } from './authStore';

export const useSignInStore = create(() => ({
  /** `{ purpose, body }` of the last code request. It can hold a password, so it is never stored. */
  codeRequest: null,
  verificationId: null,
  /** The phone's time, in milliseconds, from which the server sends another code. */
  resendAt: 0,
  /** `{ email, phone }` of the user whose sign-in the server ended. */
  previousDestination: null,
}));

const getPublicApi = () => createAccountsApi(createPublicClient(getPlatform().apiUrl));

async function sendCode(codeRequest) {
  const body = { ...codeRequest.body, language: getLanguage() };
  const response = await getPublicApi().requestCode(codeRequest.purpose, body);
  useSignInStore.setState({
    codeRequest,
    verificationId: response.verificationId,
    resendAt: Date.now() + response.resendAfterSeconds * 1000,
  });
}

/**
 * `purpose` is 'signIn', 'registration' or 'passwordReset'. An identical request before `resendAt`
 * keeps the code that was already sent, where the server would answer 429.
 */
export async function requestCode(purpose, body) {
  const { codeRequest, resendAt } = useSignInStore.getState();
  const isRepeated = isEqual(codeRequest, { purpose, body }) && Date.now() < resendAt;
  if (!isRepeated) await sendCode({ purpose, body });
}

export const resendCode = () => sendCode(useSignInStore.getState().codeRequest);

/** `fields` is `{ code }`, with `newPassword` for a password reset. */
export async function signInWithCode(fields) {
  const { codeRequest, verificationId } = useSignInStore.getState();
  const { resetPassword, verifyCode } = getPublicApi();
  const submitCode = codeRequest.purpose === 'passwordReset' ? resetPassword : verifyCode;
  await completeSignIn(await submitCode({ verificationId, ...fields }));
}

export async function signInWithPassword(credentials) {
  await completeSignIn(await getPublicApi().verifyPassword(credentials));
}

useAuthStore.subscribe(({ status, signOutReason }, previousState) => {
  if (status === previousState.status) return;
  const { email, phone } = previousState.account?.user ?? {};
  useSignInStore.setState({
    ...useSignInStore.getInitialState(),
    previousDestination: signOutReason && { email, phone },
  });
});
