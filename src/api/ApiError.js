import { AxiosError } from 'axios';

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

/**
 * The rejection of every failed call. `code` is the server's, or `network` or `timeout` without a
 * response, or `server_error` for a 5xx and for a response that is not the API's, such as a proxy's.
 */
export class ApiError extends Error {
  constructor({ code, status = null, errors = [], retryAfterSec = null }) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.errors = errors;
    this.retryAfterSec = retryAfterSec;
  }
}

/** The axios error is not kept as `cause`, because it holds the token and the request body. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (!error.response?.status) {
    return new ApiError({ code: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network' });
  }
  const { status, data, headers } = error.response;
  return new ApiError({
    code: status < 500 && data?.code ? data.code : 'server_error',
    status,
    errors: data?.errors,
    retryAfterSec: Number(headers?.['retry-after']) || null,
  });
}

/**
 * Returns `error` with the `replacements` entry of its code, or of its first field error's code.
 * It gives a general code, such as `not_found`, the message of one action.
 */
export function replaceErrorCode(error, replacements) {
  const code = replacements[error.errors?.[0]?.code ?? error.code];
  return code ? new ApiError({ code, status: error.status }) : error;
}
