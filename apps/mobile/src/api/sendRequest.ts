import type { AxiosRequestConfig, AxiosResponse } from 'axios';

/** The last argument of every generated request function. */
export type ApiClient = <Body>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

/** The transport of the generated request functions. Orval declares `api` as optional. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  api?: ApiClient,
): Promise<Body> {
  if (!api) throw new Error(`${config.method} ${config.url} was called without an ApiClient`);
  return (await api<Body>(config)).data;
}

/** Returns a client that adds `headers` to each request of `api`. */
export function addHeaders(api: ApiClient, headers: Record<string, string>): ApiClient {
  return (config) => api({ ...config, headers: { ...config.headers, ...headers } });
}
