import type { AxiosError, InternalAxiosRequestConfig } from 'axios';

import { createApi, createHttpClient } from './client';
import { getFailureCode, type FailureCode } from './errors';
import type { Api, TokenPair } from './generated';
import { zTokenPair } from './generated/zod.gen';

const REFRESH_REJECTION_CODES: FailureCode[] = ['invalidToken', 'accountDeleted'];

interface AuthenticationOptions {
  apiUrl: string;
  tokens: TokenPair;
  saveTokens: (tokens: TokenPair) => Promise<void>;
  onRefreshRejected: (code: FailureCode) => void;
}

/** One user's tokens and the API client that sends them. */
export class Authentication {
  readonly api: Api;
  tokens: TokenPair;
  private readonly httpClient = createHttpClient();
  private readonly anonymousApi: Api;
  private refreshInProgress: Promise<void> | null = null;

  constructor(private readonly options: AuthenticationOptions) {
    this.tokens = options.tokens;
    this.anonymousApi = createApi(options.apiUrl);
    this.api = createApi(options.apiUrl, this.httpClient);
    this.httpClient.interceptors.request.use((request) => this.authorizeRequest(request));
    this.httpClient.interceptors.response.use(undefined, (error: AxiosError) =>
      this.retryAfterRefresh(error),
    );
  }

  /** Replaces the tokens. Concurrent callers share one request. */
  refreshTokens(): Promise<void> {
    this.refreshInProgress ??= this.requestTokens().finally(() => {
      this.refreshInProgress = null;
    });
    return this.refreshInProgress;
  }

  /** Ends the login session on the server. */
  async revokeTokens(): Promise<void> {
    await this.anonymousApi.logOut({ body: { refreshToken: this.tokens.refreshToken } });
  }

  private getAuthorizationHeader(): string {
    return `Bearer ${this.tokens.accessToken}`;
  }

  private authorizeRequest(request: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    request.headers.Authorization = this.getAuthorizationHeader();
    return request;
  }

  private async retryAfterRefresh(error: AxiosError): Promise<unknown> {
    const request = error.config;
    if (error.response?.status !== 401 || !request) throw error;

    // A slow request can fail with a token that another request has already replaced.
    if (request.headers.Authorization === this.getAuthorizationHeader()) await this.refreshTokens();

    // This client has no interceptors, so a second 401 is final.
    return createHttpClient().request(this.authorizeRequest(request));
  }

  private async requestTokens(): Promise<void> {
    try {
      const body = { refreshToken: this.tokens.refreshToken };
      const tokens = zTokenPair.parse((await this.anonymousApi.refreshTokens({ body })).data);
      // Using the new refresh token invalidates the old one, so it is stored first.
      await this.options.saveTokens(tokens);
      this.tokens = tokens;
    } catch (error) {
      const code = getFailureCode(error);
      if (REFRESH_REJECTION_CODES.includes(code)) this.options.onRefreshRejected(code);
      throw error;
    }
  }
}
