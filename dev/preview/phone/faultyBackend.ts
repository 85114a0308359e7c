import axios, { AxiosError } from 'axios';
import { delay } from 'es-toolkit/promise';

const SLOW_REPLY_MS = 4000;

export interface BackendFaults {
  offline: boolean;
  slow: boolean;
  failing: boolean;
  tokenExpired: boolean;
}

/** A client for the real dev server, with faults that can be switched on. */
export function faultyBackend(faults: BackendFaults) {
  const send = axios.getAdapter('xhr');
  return axios.create({
    baseURL: '/api',
    async adapter(config) {
      if (faults.slow) {
        await delay(SLOW_REPLY_MS);
      }
      if (faults.offline) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      if (faults.failing) {
        const data = { code: 'internal', message: 'The preview was told to fail.' };
        const response = { status: 500, statusText: '', headers: {}, data, config };
        throw new AxiosError(data.message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
      if (faults.tokenExpired) {
        config.headers.setAuthorization('Bearer expired');
      }
      return send(config);
    },
  });
}
