import { create, type AxiosInstance } from 'axios';

import { Api } from './generated';
import { createClient } from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(): AxiosInstance {
  return create({ timeout: REQUEST_TIMEOUT_MS });
}

export function createApi(apiUrl: string, httpClient: AxiosInstance = createHttpClient()): Api {
  return new Api({
    client: createClient({ baseURL: apiUrl, axios: httpClient, throwOnError: true }),
  });
}
