import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { type ApiError, getErrorCode } from './errors';
import type { TokenManager } from './TokenManager';

/** The part of the store's thunk extra argument that requests use. */
export interface ApiDependencies {
  httpClient: AxiosInstance;
  tokenManager: TokenManager;
}

interface RequestArguments {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
}

async function sendAuthenticatedRequest(
  { httpClient, tokenManager }: ApiDependencies,
  request: AxiosRequestConfig,
): Promise<AxiosResponse<unknown>> {
  const sendRequest = (token: string) =>
    httpClient.request({ ...request, headers: { Authorization: `Bearer ${token}` } });

  const accessToken = await tokenManager.getAccessToken();
  try {
    return await sendRequest(accessToken);
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') throw error;
    tokenManager.markRejected(accessToken);
    return sendRequest(await tokenManager.getAccessToken());
  }
}

const axiosBaseQuery: BaseQueryFn<RequestArguments, unknown, ApiError> = async (
  { url, method, body, params },
  { extra, signal },
) => {
  const dependencies = extra as ApiDependencies;
  const request = { url, method, params, data: body, signal };
  try {
    const response = url.startsWith('/auth/')
      ? await dependencies.httpClient.request<unknown>(request)
      : await sendAuthenticatedRequest(dependencies, request);
    return { data: response.data };
  } catch (error) {
    return { error: { code: getErrorCode(error) } };
  }
};

export const baseApi = createApi({ baseQuery: axiosBaseQuery, endpoints: () => ({}) });
