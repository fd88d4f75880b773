/** Handlers for `TestPhone.handleRequest`. Each gets the axios `config` and `send(config)`. */
import { AxiosError } from 'axios';

export function throwHttpError(config, status, data, headers) {
  const response = { status, data, headers };
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

function throwNetworkError(config, code = AxiosError.ERR_NETWORK) {
  throw new AxiosError('no response', code, config);
}

export const requestFaults = {
  deliverRequest: (config, send) => send(config),
  dropRequest: (config) => throwNetworkError(config),
  returnServerError: (config) => throwHttpError(config, 500, 'Internal Server Error'),

  async loseResponse(config, send) {
    await send(config);
    throwNetworkError(config);
  },

  async timeOutResponse(config, send) {
    await send(config);
    throwNetworkError(config, AxiosError.ECONNABORTED);
  },

  async duplicateRequest(config, send) {
    const [response] = await Promise.all([send(config), send(config)]);
    return response;
  },

  invalidateToken(config, send) {
    return send({ ...config, headers: config.headers.concat({ Authorization: 'Bearer expired' }) });
  },
};

/** Returns a handler that applies `fault` to uploads and delivers every other request. */
export const limitToUploads = (fault) => (config, send) =>
  config.method === 'post' && config.url === '/sync' ? fault(config, send) : send(config);
