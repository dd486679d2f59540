import { jwtDecode } from 'jwt-decode';
import { ApiError } from './ApiError';

/** Keeps the tokens in memory and in the keychain, and refreshes them one request at a time. */
export function createTokenManager({ keychain, httpClient, onSessionExpired }) {
  let tokens = null;
  let activeRefresh = null;

  async function saveTokens({ accessToken, refreshToken = tokens.refreshToken }) {
    tokens = { accessToken, refreshToken };
    await keychain.saveTokens(tokens);
  }

  async function requestTokens(workspaceId) {
    if (!tokens) {
      throw new ApiError({
        status: 401,
        code: 'SESSION_EXPIRED',
        message: 'No refresh token is stored',
      });
    }

    const { refreshToken } = tokens;
    // The user can sign out, or in as someone else, while the request is open.
    const isSameSession = () => tokens?.refreshToken === refreshToken;
    try {
      const { data } = await httpClient.sendRequest({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken, workspaceId },
      });
      if (isSameSession()) {
        await saveTokens(data);
      }
    } catch (error) {
      if (error.status === 401 && isSameSession()) {
        await onSessionExpired();
      }
      throw error;
    }
  }

  function startRefresh(workspaceId) {
    activeRefresh = requestTokens(workspaceId).finally(() => {
      activeRefresh = null;
    });
    return activeRefresh;
  }

  return {
    saveTokens,
    getTokens: () => tokens,

    /** @returns {{ sub: string, workspaceId: string | null, role: string | null } | null} */
    getClaims: () => tokens && jwtDecode(tokens.accessToken),

    async loadTokens() {
      tokens = await keychain.loadTokens();
    },

    async clearTokens() {
      tokens = null;
      await keychain.clearTokens();
    },

    /** Concurrent callers share one request; a token that was already replaced needs none. */
    async replaceAccessToken(rejectedAccessToken) {
      if (activeRefresh || tokens?.accessToken === rejectedAccessToken) {
        await (activeRefresh ?? startRefresh());
      }
    },

    async switchWorkspace(workspaceId) {
      while (activeRefresh) {
        await Promise.allSettled([activeRefresh]);
      }
      await startRefresh(workspaceId);
    },
  };
}
