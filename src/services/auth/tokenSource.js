import { ApiError, createPublicClient } from '../../api';

const SIGN_OUT_REASON_BY_CODE = { invalid_token: 'expired', access_removed: 'removed' };

/**
 * Holds the tokens of one sign-in. `onRefresh(response)` must persist a rotated pair; the pair is
 * used only afterwards, so a failed write equals a lost response, which the server tolerates.
 */
export function createTokenSource({ apiUrl, initialTokens, onRefresh, onRefusal }) {
  const publicClient = createPublicClient(apiUrl);
  let tokens = initialTokens;
  let runningRefresh = null;

  function getTokens() {
    if (!tokens) throw new ApiError({ code: 'invalid_token', status: 401 });
    return tokens;
  }

  async function requestTokens() {
    const { refreshToken } = getTokens();
    try {
      const { data } = await publicClient.post('/auth/refresh', { refreshToken });
      // A captive portal answers 200 with its own page.
      if (!data?.refreshToken) throw new ApiError({ code: 'network' });
      await onRefresh(data);
      if (tokens) tokens = data;
    } catch (error) {
      const reason = SIGN_OUT_REASON_BY_CODE[error.code];
      if (reason) await onRefusal(reason);
      throw error;
    }
  }

  return {
    getAccessToken: () => getTokens().accessToken,

    /** Concurrent callers share one request, because a refresh token rotates on use. */
    refreshTokens() {
      runningRefresh ??= requestTokens().finally(() => {
        runningRefresh = null;
      });
      return runningRefresh;
    },

    revokeTokens: () =>
      publicClient.post('/auth/logout', { refreshToken: getTokens().refreshToken }),

    clearTokens() {
      tokens = null;
    },
  };
}
