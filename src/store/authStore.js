import { create } from 'zustand';

import { ApiError, createUserClient } from '../api';
import {
  readStoredSignIn,
  removeStoredSignIn,
  storeProfile,
  storeTokens,
} from '../services/auth/storedSignIn';
import { createTokenSource } from '../services/auth/tokenSource';
import { createMutex } from '../services/createMutex';
import { getPlatform } from '../services/platform';
import { isEqual } from '../services/records/recordContent';
import { openUserData } from '../services/storage/userData';
import { eraseCaches } from '../services/storage/userStorage';
import { watchDeviceEvents } from './deviceEvents';
import { setDrafts } from './draftsStore';
import { useRecordsStore } from './recordsStore';
import { startReplica, stopReplica } from './replicaLifecycle';
import { useSyncStore } from './syncStore';

/** `status` is `loading`, `signedOut` or `signedIn`; `signOutReason` is `expired` or `removed`. */
export const useAuthStore = create(() => ({
  status: 'loading',
  account: null,
  signOutReason: null,
}));

/** `{ tokenSource, apiClient, userData }` of the signed-in user, else null. */
let signIn = null;
const runExclusive = createMutex();

const getAccount = () => useAuthStore.getState().account;

/** Skips `task` when `expectedSignIn` has ended, so a late response cannot reach the next user. */
function runForSignIn(expectedSignIn, task) {
  return runExclusive(() => (signIn && signIn === expectedSignIn ? task() : undefined));
}

function requireSignIn() {
  if (!signIn) throw new ApiError({ code: 'invalid_token', status: 401 });
  return signIn;
}

/** A failure changes nothing, and the next start, reconnect or foreground repeats the call. */
const refreshAccountInBackground = () => refreshAccount().catch(() => {});

function refreshUnknownAuthors(records) {
  const memberIds = new Set(getAccount()?.members.map((member) => member.id));
  // The author of a CTG conclusion is an obstetrician, who is never a member.
  const hasUnknownAuthor = ({ recordType, createdBy, updatedBy }) =>
    recordType !== 'ctgConclusion' && !(memberIds.has(createdBy) && memberIds.has(updatedBy));
  if (records.some(hasUnknownAuthor)) refreshAccountInBackground();
}

function loadRecords() {
  return startReplica({
    storage: signIn.userData.storage,
    userId: getAccount().user.id,
    apiClient: signIn.apiClient,
    onRecords: refreshUnknownAuthors,
  });
}

function publishSignIn(account) {
  setDrafts(signIn.userData.drafts);
  useAuthStore.setState({ status: 'signedIn', account, signOutReason: null });
  if (account.user.role === 'midwife') loadRecords();
}

async function closeUserData(userData) {
  setDrafts(null);
  await stopReplica();
  await userData.close();
}

async function switchUserData(account) {
  const platform = getPlatform();
  await signIn.userData.drafts.flushWrites();
  const userData = await openUserData(platform, account.user);
  await closeUserData(signIn.userData);
  signIn.userData = userData;
  await eraseCaches(platform).finally(() => publishSignIn(account));
}

async function applyAccount(account) {
  const { user } = getAccount();
  if (account.user.id !== user.id || isEqual(account, getAccount())) return;
  await storeProfile(account);
  if (isEqual(account.user.facilityId, user.facilityId) && account.user.role === user.role) {
    useAuthStore.setState({ account });
  } else {
    await switchUserData(account);
  }
  await signIn.userData.storeMembers(account.members);
}

/** The account is stored first, so one facility's queue is never sent with another's token. */
async function renewSignIn({ account, ...tokens }) {
  await applyAccount(account);
  await storeTokens(tokens);
  signIn.tokenSource.setTokens(tokens);
}

async function endSignIn(signOutReason) {
  const { tokenSource, userData } = signIn;
  await removeStoredSignIn();
  // Signing out works offline. The server then lets the token expire.
  if (!signOutReason) tokenSource.revokeTokens().catch(() => {});
  tokenSource.setTokens(null);
  signIn = null;
  useAuthStore.setState({ status: 'signedOut', account: null, signOutReason });
  await closeUserData(userData);
  // After an expiry she signs in again and returns to her form, which needs the records.
  if (signOutReason !== 'expired') await eraseCaches(getPlatform());
}

function createSignIn(initialTokens, userData) {
  const { apiUrl } = getPlatform();
  const newSignIn = { userData };
  newSignIn.tokenSource = createTokenSource({
    apiUrl,
    initialTokens,
    onRefusal: (reason) => runForSignIn(newSignIn, () => endSignIn(reason)),
    onRefresh: (response) => runForSignIn(newSignIn, () => renewSignIn(response)),
  });
  newSignIn.apiClient = createUserClient(apiUrl, newSignIn.tokenSource);
  return newSignIn;
}

/** Runs at the app's start. Needs no server, and rejects when storage cannot be read. */
export function restoreSignIn() {
  return runExclusive(async () => {
    await watchDeviceEvents(refreshAccountInBackground);
    if (signIn) return;
    const stored = await readStoredSignIn();
    if (!stored) {
      useAuthStore.setState({ status: 'signedOut' });
      return;
    }
    const userData = await openUserData(getPlatform(), stored.profile.user);
    const members = await userData.readMembers();
    signIn = createSignIn(stored.tokens, userData);
    publishSignIn({ ...stored.profile, members });
    if (useSyncStore.getState().isOnline) refreshAccountInBackground();
  });
}

/** For the signed-in user, as after a password change, it replaces only the tokens and account. */
export function completeSignIn({ account, ...tokens }) {
  return runExclusive(async () => {
    if (getAccount()?.user.id === account.user.id) return renewSignIn({ account, ...tokens });
    if (signIn) await endSignIn(null);
    const platform = getPlatform();
    await eraseCaches(platform, account.user);
    const userData = await openUserData(platform, account.user);
    await userData.storeMembers(account.members);
    await storeProfile(account);
    await storeTokens(tokens);
    signIn = createSignIn(tokens, userData);
    publishSignIn(account);
  });
}

/** Erases the user's cache. Her queue and drafts stay for her return. */
export const signOut = () => runForSignIn(signIn, () => endSignIn(null));

/** Stores a changed account. A new facility or role switches to that facility's storage. */
export const setAccount = (account) => runForSignIn(signIn, () => applyAccount(account));

export async function refreshAccount() {
  const requestingSignIn = requireSignIn();
  const accountBeforeRequest = getAccount();
  const { data } = await requestingSignIn.apiClient.get('/me');
  await runForSignIn(requestingSignIn, async () => {
    // An account that was set during the request is newer than this response.
    if (getAccount() === accountBeforeRequest) await applyAccount(data);
  });
}

/** Loads the records again after a `loadError`. */
export async function reloadRecords() {
  if (useRecordsStore.getState().loadError) await loadRecords();
}

/** Returns the signed-in user's axios instance. Throws an `ApiError` when nobody is signed in. */
export const getApiClient = () => requireSignIn().apiClient;

export async function getAccessToken({ forceRefresh = false } = {}) {
  const { tokenSource } = requireSignIn();
  if (forceRefresh) await tokenSource.refreshTokens();
  return tokenSource.getAccessToken();
}

/**
 * Returns `{ readItem, writeItem, removeItem }` for encrypted JSON that sign-out erases. A missing
 * item reads as null. A write rejects above 1.4 MB, and after this user has signed out.
 */
export const getUserCache = () => requireSignIn().userData.featureCache;
