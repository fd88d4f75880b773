import { ApiError } from './ApiError';

const NO_CONTENT_STATUS = 204;

/** Sends the axios request `config` and returns its JSON body. */
export async function requestJson(apiClient, config) {
  const { status, data } = await apiClient.request(config);
  // A captive portal answers 200 with its own page.
  if (status !== NO_CONTENT_STATUS && typeof data !== 'object') {
    throw new ApiError({ code: 'network' });
  }
  return data;
}
