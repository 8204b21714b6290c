import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import {
  accountDeleted,
  accountSuspended,
  selectAccessToken,
  sessionRefused,
  sessionRevoked,
  type StateWithSession,
} from '@/lib/session/sessionSlice';
import type { StoreDependencies } from '@/store/dependencies';

import { type ApiError, createLocalError, toApiError } from './apiError';
import { UPLOAD_TIMEOUT_MS } from './createHttpClient';

interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | null | undefined>;
  body?: unknown;
}

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;

const sendRequest: ApiBaseQuery = async (
  { body, headers, ...request },
  { dispatch, extra, getState, signal },
) => {
  const getAccessToken = (): string | null => selectAccessToken(getState() as StateWithSession);
  const accessToken = getAccessToken();
  const isUpload = body instanceof FormData;
  try {
    const response = await (extra as StoreDependencies).httpClient.request({
      ...request,
      data: body,
      headers: {
        ...headers,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        // Without it axios declares a URL-encoded form, which Android refuses for FormData.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
      },
      timeout: isUpload ? UPLOAD_TIMEOUT_MS : undefined,
      signal,
    });
    // Only a proxy or a Wi-Fi login page answers with text, and that acknowledges nothing.
    if (typeof response.data === 'string' && response.status !== 204) {
      return { error: createLocalError('network_unavailable') };
    }
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause);
    if (accessToken !== null && accessToken === getAccessToken()) {
      if (error.code === 'session_revoked') dispatch(sessionRevoked());
      else if (error.code === 'account_deleted') dispatch(accountDeleted());
      else if (error.code === 'account_suspended') dispatch(accountSuspended());
      else if (error.status === 401) dispatch(sessionRefused());
    }
    return { error };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
