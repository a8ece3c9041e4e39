import type { AxiosInstance } from 'axios';

import type { SecureStorage } from '@/services/types';

import { getErrorCode } from './errors';
import type { TokenPair } from './generated';

const STORAGE_KEY = 'v1.tokens';

// One minute less than the server's access token lifetime. Measuring from receipt keeps it
// independent of the offset between the phone's clock and the server's.
const ACCESS_TOKEN_REUSE_MS = 14 * 60_000;

interface StoredTokens {
  accessToken: string;
  refreshToken: string;
  receivedAt: number;
}

export class SessionEndedError extends Error {
  readonly code = 'unauthorized';
}

/** Stores the token pair and refreshes it, with at most one refresh in flight. */
export class TokenManager {
  /** Undefined until read from secure storage; null without a session. */
  private tokens: StoredTokens | null | undefined;
  private rejectedAccessToken: string | undefined;
  private pendingRefresh: Promise<string> | undefined;
  private isReplacementPending = false;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly secureStorage: SecureStorage,
    private readonly onSessionEnded: () => void,
  ) {}

  async save({ accessToken, refreshToken }: TokenPair): Promise<void> {
    this.tokens = { accessToken, refreshToken, receivedAt: Date.now() };
    await this.secureStorage.set(STORAGE_KEY, JSON.stringify(this.tokens));
  }

  /**
   * Saves the pair that `request` resolves. A password change revokes the stored pair before its
   * response arrives, so until then a refused refresh does not end the session.
   */
  async replace(request: Promise<TokenPair>): Promise<void> {
    this.isReplacementPending = true;
    try {
      await this.save(await request);
    } finally {
      this.isReplacementPending = false;
    }
  }

  async clear(): Promise<void> {
    this.tokens = null;
    await this.secureStorage.remove(STORAGE_KEY);
  }

  async getRefreshToken(): Promise<string> {
    return (await this.loadTokens()).refreshToken;
  }

  /** Rejects with `SessionEndedError` without a session, or with the failed refresh's error. */
  async getAccessToken(): Promise<string> {
    const tokens = await this.loadTokens();
    const isExpired = Date.now() - tokens.receivedAt > ACCESS_TOKEN_REUSE_MS;
    if (!isExpired && tokens.accessToken !== this.rejectedAccessToken) return tokens.accessToken;
    this.pendingRefresh ??= this.refreshTokens(tokens).finally(() => {
      this.pendingRefresh = undefined;
    });
    return this.pendingRefresh;
  }

  /** Makes the next `getAccessToken` refresh, unless `accessToken` was already replaced. */
  markRejected(accessToken: string): void {
    if (accessToken === this.tokens?.accessToken) this.rejectedAccessToken = accessToken;
  }

  private async loadTokens(): Promise<StoredTokens> {
    if (this.tokens === undefined) {
      const json = await this.secureStorage.get(STORAGE_KEY);
      // `save` or `clear` may have run during the read.
      if (this.tokens === undefined) {
        this.tokens = json === null ? null : (JSON.parse(json) as StoredTokens);
      }
    }
    if (this.tokens === null) {
      this.onSessionEnded();
      throw new SessionEndedError('No token pair is stored');
    }
    return this.tokens;
  }

  private async refreshTokens(previousTokens: StoredTokens): Promise<string> {
    const tokenPair = await this.requestTokenPair(previousTokens.refreshToken);
    // A sign-out, sign-in or password change during the request takes precedence.
    if (this.tokens === previousTokens) {
      this.rejectedAccessToken = undefined;
      await (tokenPair ? this.save(tokenPair) : this.clear());
    }
    return (await this.loadTokens()).accessToken;
  }

  /** Resolves null when the server refuses `refreshToken`. */
  private async requestTokenPair(refreshToken: string): Promise<TokenPair | null> {
    try {
      return (await this.httpClient.post<TokenPair>('/auth/refresh', { refreshToken })).data;
    } catch (error) {
      if (getErrorCode(error) === 'unauthorized' && !this.isReplacementPending) return null;
      throw error;
    }
  }
}
