import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { getTimeZone } from '../lib/dates';

import { getFailureCode, getResponseStatus } from './errors';
import { refreshTokens } from './generated/endpoints';
import type { TokenPair } from './generated/endpoints.schemas';
import { addHeaders, type ApiClient } from './sendRequest';

export const REQUEST_TIMEOUT_MS = 15_000;

export type SignOutReason = 'account_disabled' | 'invalid_token';

export function createHttpClient(apiUrl: string, signal?: AbortSignal): AxiosInstance {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, signal });
  http.interceptors.request.use((config) => {
    config.headers['Time-Zone'] ??= getTimeZone();
    return config;
  });
  return http;
}

interface AuthenticatedClientOptions {
  http: ApiClient;
  tokens: TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onSessionRejected: (reason: SignOutReason) => void;
}

export interface AuthenticatedClient {
  api: ApiClient;
  getTokens: () => TokenPair;
  /** Replaces `rejectedToken` unless that has happened already. Concurrent calls share a request. */
  renewAccessToken: (rejectedToken: string) => Promise<void>;
}

export function createAuthenticatedClient(
  options: AuthenticatedClientOptions,
): AuthenticatedClient {
  const { http, saveTokens, onSessionRejected } = options;
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | undefined;

  async function rotateTokens(): Promise<void> {
    try {
      const newTokens = await refreshTokens({ refreshToken: tokens.refreshToken }, http);
      // Saved before use: once the new refresh token is used, the stored one revokes the session.
      await saveTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      const code = getFailureCode(error);
      if (code === 'invalid_token' || code === 'account_disabled') onSessionRejected(code);
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function renewAccessToken(rejectedToken: string): Promise<void> {
    if (rejectedToken !== tokens.accessToken) return;
    pendingRefresh ??= rotateTokens();
    await pendingRefresh;
  }

  async function sendWithToken<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    try {
      return await addHeaders(http, { Authorization: `Bearer ${tokens.accessToken}` })(config);
    } catch (error) {
      if (getFailureCode(error) === 'account_disabled') onSessionRejected('account_disabled');
      throw error;
    }
  }

  async function sendWithRefresh<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const { accessToken } = tokens;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (getResponseStatus(error) !== 401) throw error;
      await renewAccessToken(accessToken);
      return sendWithToken(config);
    }
  }

  return { api: sendWithRefresh, getTokens: () => tokens, renewAccessToken };
}
