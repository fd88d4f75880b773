import { create } from 'axios';

import { convertToApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

const createAxiosInstance = (apiUrl) => create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

function throwApiError(error) {
  throw convertToApiError(error);
}

/** Returns an axios instance for the routes that need no token. */
export function createPublicClient(apiUrl) {
  const client = createAxiosInstance(apiUrl);
  client.interceptors.response.use(null, throwApiError);
  return client;
}

/** A wrong password is also a 401, and repeating that request would count as a second attempt. */
function isTokenRefused({ response }) {
  return response?.status === 401 && response.data?.code !== 'invalid_credentials';
}

/**
 * Returns an axios instance that sends the access token and repeats a request once after a 401.
 * A response that arrives after the sign-out rejects, so that it cannot reach the next user.
 */
export function createUserClient(apiUrl, tokenSource) {
  const client = createAxiosInstance(apiUrl);
  client.interceptors.request.use((config) => {
    config.accessToken = tokenSource.getAccessToken();
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  });
  client.interceptors.response.use(null, async (error) => {
    if (!isTokenRefused(error) || error.config.isRetry) throw error;
    const isTokenCurrent = error.config.accessToken === tokenSource.getAccessToken();
    if (isTokenCurrent) await tokenSource.refreshTokens();
    return client.request({ ...error.config, isRetry: true });
  });
  client.interceptors.response.use((response) => {
    tokenSource.requireTokens();
    return response;
  }, throwApiError);
  return client;
}
