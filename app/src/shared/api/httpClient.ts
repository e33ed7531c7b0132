import { SECOND_MS, SERVER_TIME_HEADER } from '@podyezd/domain';
import NetInfo from '@react-native-community/netinfo';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { synchronizeClock } from '@/store/clockStore';
import { clearSession, useSessionStore } from '@/store/sessionStore';
import { getAppServices } from './appServices';
import { NetworkError, ResponseError } from './requestErrors';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

async function receiveResponse(config: AxiosRequestConfig): Promise<AxiosResponse> {
  const { apiUrl, httpAdapter } = getAppServices();
  const { token } = useSessionStore.getState();
  const response = await axios
    .request({
      baseURL: apiUrl,
      adapter: httpAdapter ?? 'xhr',
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...config,
      headers: { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined },
    })
    .catch(() => {
      void NetInfo.refresh();
      throw new NetworkError(`No response from ${config.url}`);
    });

  const isCurrentSession = token !== null && token === useSessionStore.getState().token;
  if (response.status === 401 && isCurrentSession) await clearSession();
  if (response.status >= 400) throw new ResponseError(response.status, response.data);
  return response;
}

export async function sendRequest<Result = void>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  url: string,
  data?: unknown,
  config?: AxiosRequestConfig,
): Promise<Result> {
  const response = await receiveResponse({ ...config, method, url, data });
  const serverTime = response.headers[SERVER_TIME_HEADER];
  // A captive portal answers 200 too; treating that as success would drop a queued reading.
  if (typeof serverTime !== 'string')
    throw new NetworkError(`Response from ${url} lacks ${SERVER_TIME_HEADER}`);
  synchronizeClock(serverTime);
  return response.data;
}

export function fetchJson<Result>(url: string, params?: object): Promise<Result> {
  return sendRequest('GET', url, undefined, { params });
}

export async function downloadFile(url: string, params?: object): Promise<ArrayBuffer> {
  return (await receiveResponse({ url, params, responseType: 'arraybuffer', timeout: 0 })).data;
}
