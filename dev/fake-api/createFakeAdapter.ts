import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { User } from '@/lib/api';

import { FakeApiError } from './responses';
import type { FakeHandler, FakeRequest } from './types';

type Routes = Record<string, FakeHandler>;

function findRoute(routes: Routes, requestLine: string): [FakeHandler, FakeRequest['params']] {
  const exactHandler = routes[requestLine];
  if (exactHandler) return [exactHandler, {}];

  for (const [pattern, handler] of Object.entries(routes)) {
    const match = new RegExp(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
      requestLine,
    );
    if (match) return [handler, { ...match.groups }];
  }
  throw new FakeApiError(404, 'not_found');
}

function getQueryParameters({ params }: InternalAxiosRequestConfig): FakeRequest['params'] {
  const entries = Object.entries(params ?? {}).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value)]));
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
  headers: Record<string, string> = {},
): AxiosResponse {
  // A copy, because the store freezes what it receives.
  return {
    config,
    status,
    statusText: '',
    headers,
    data: JSON.parse(JSON.stringify(body ?? null)),
  };
}

export function createFakeAdapter(
  routes: Routes,
  findUser: (accessToken: string) => User | null,
): AxiosAdapter {
  return async (config) => {
    try {
      const [handler, pathParameters] = findRoute(
        routes,
        `${config.method?.toUpperCase()} ${config.url}`,
      );
      const responseBody = await handler({
        params: { ...getQueryParameters(config), ...pathParameters },
        body: (typeof config.data === 'string' ? JSON.parse(config.data) : config.data) as never,
        user: findUser(String(config.headers.Authorization).replace('Bearer ', '')),
      });
      return createResponse(config, 200, responseBody);
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const { status, code, message, details, headers } = error;
      const response = createResponse(config, status, { code, message, details }, headers);
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  };
}
