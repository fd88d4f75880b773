import { ApiError } from './ApiError';

const OPERATION_FORMAT_VERSION = 1;

/** Returns the two sync calls. `signal` aborts them; `onServerTime` gets each response's time. */
export function createSyncApi({ apiClient, signal, onServerTime }) {
  async function sendRequest(config) {
    const { data } = await apiClient.request({ url: '/sync', signal, ...config });
    // A captive portal answers 200 with its own page.
    if (!data?.serverTime) throw new ApiError({ code: 'network' });
    onServerTime(data.serverTime);
    return data;
  }

  return {
    fetchPage: (cursor) => sendRequest({ method: 'get', params: { cursor } }),
    sendOperations: (operations) =>
      sendRequest({
        method: 'post',
        data: { formatVersion: OPERATION_FORMAT_VERSION, operations },
      }),
  };
}
