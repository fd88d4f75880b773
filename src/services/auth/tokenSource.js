import { ApiError, createPublicClient } from '../../api';

const SIGN_OUT_REASON_BY_CODE = { invalid_token: 'expired', access_removed: 'removed' };

/** Holds the tokens of one sign-in. `onRefresh(response)` stores a new pair and calls `setTokens`. */
export function createTokenSource({ apiUrl, initialTokens, onRefresh, onRefusal }) {
  const publicClient = createPublicClient(apiUrl);
  let tokens = initialTokens;
  let runningRefresh = null;

  function requireTokens() {
    if (!tokens) throw new ApiError({ code: 'invalid_token', status: 401 });
    return tokens;
  }

  async function requestTokens() {
    const { refreshToken } = requireTokens();
    // The answer is obsolete after a sign-out, or after a password change has replaced the tokens.
    const isObsolete = () => tokens?.refreshToken !== refreshToken;
    try {
      const { data } = await publicClient.post('/auth/refresh', { refreshToken });
      // A captive portal answers 200 with its own page.
      if (!data?.refreshToken) throw new ApiError({ code: 'network' });
      if (isObsolete()) return;
      await onRefresh(data);
    } catch (error) {
      if (isObsolete()) return;
      const reason = SIGN_OUT_REASON_BY_CODE[error.code];
      if (reason) await onRefusal(reason);
      throw error;
    }
  }

  return {
    requireTokens,
    getAccessToken: () => requireTokens().accessToken,

    /** Concurrent callers share one request, because a refresh token rotates on use. */
    refreshTokens() {
      runningRefresh ??= requestTokens().finally(() => {
        runningRefresh = null;
      });
      return runningRefresh;
    },

    revokeTokens: () =>
      publicClient.post('/auth/logout', { refreshToken: requireTokens().refreshToken }),

    /** With null, every later call of this sign-in rejects. */
    setTokens(newTokens) {
      tokens = newTokens;
    },
  };
}
