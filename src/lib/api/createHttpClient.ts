import { type AxiosInstance, create } from 'axios';

import type { PlatformServices } from '@/platform';

export const REQUEST_TIMEOUT_MS = 10_000;
export const UPLOAD_TIMEOUT_MS = 30_000;

export function createHttpClient({
  apiUrl,
  httpAdapter,
}: Pick<PlatformServices, 'apiUrl' | 'httpAdapter'>): AxiosInstance {
  return create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}
