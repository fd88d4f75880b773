import { getPlatform } from '../platform';

const TOKENS_KEY = 'purnama.tokens';
const PROFILE_KEY = 'purnama.profile';

/** Returns `{ tokens, profile }`, or null when nobody is signed in. */
export async function readStoredSignIn() {
  const { secureStore } = getPlatform();
  const [tokens, profile] = await Promise.all([
    secureStore.getItem(TOKENS_KEY),
    secureStore.getItem(PROFILE_KEY),
  ]);
  return tokens && profile ? { tokens: JSON.parse(tokens), profile: JSON.parse(profile) } : null;
}

export function storeTokens({ accessToken, refreshToken }) {
  const text = JSON.stringify({ accessToken, refreshToken });
  return getPlatform().secureStore.setItem(TOKENS_KEY, text);
}

/** The profile is the account without `members`, which can exceed the secure store's 2 KB. */
export function storeProfile({ members, ...profile }) {
  return getPlatform().secureStore.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function removeStoredSignIn() {
  const { secureStore } = getPlatform();
  await secureStore.removeItem(TOKENS_KEY);
  await secureStore.removeItem(PROFILE_KEY);
}
