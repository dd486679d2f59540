import { createObservable } from '../utils/observable';
import { removeStoredKeys } from '../utils/scopedStorage';
import { createApiClient } from './apiClient';
import { createHttpClient } from './httpClient';
import { buildUserPrefix, PROFILE_STORAGE_KEY } from './storageKeys';
import { createTokenManager } from './tokenManager';

/**
 * @typedef {object} SessionState
 * @property {boolean} isRestored
 * @property {import('./schema').components['schemas']['Profile'] | null} profile Null when signed out.
 * @property {object | null} workspaceSync The data of the profile's workspace.
 * @property {string | null} expiredEmail The user whose session the server ended.
 */

/**
 * @param {(profile: object | null, previousSync: object | null) => Promise<object | null>} prepareWorkspace
 *   Returns the `workspaceSync` for a profile, before that profile is published.
 */
export function createSession({ apiUrl, keychain, storage, notifications }, prepareWorkspace) {
  const state = createObservable({
    isRestored: false,
    profile: null,
    workspaceSync: null,
    expiredEmail: null,
  });
  const httpClient = createHttpClient(apiUrl);
  const tokenManager = createTokenManager({
    keychain,
    httpClient,
    onSessionExpired: expireSession,
  });
  const clientOptions = {
    httpClient,
    tokenManager,
    onMembershipChanged: reloadProfileInBackground,
  };
  const api = createApiClient(clientOptions);
  let lastPublication = null;

  /** Calls run in order, so that a workspace is never opened twice. */
  function publishProfile(profile, expiredEmail = null) {
    lastPublication = Promise.allSettled([lastPublication]).then(async () => {
      const workspaceSync = await prepareWorkspace(profile, state.getState().workspaceSync);
      state.updateState({ isRestored: true, profile, workspaceSync, expiredEmail });
    });
    return lastPublication;
  }

  function belongsToTokenUser(profile) {
    return Boolean(profile) && profile.user.id === tokenManager.getClaims()?.sub;
  }

  async function reloadProfile() {
    const profile = await api.get('/me');
    if (!belongsToTokenUser(profile)) {
      return;
    }

    // The token lags behind the session after a role change or a lost switch response.
    const { workspaceId, role } = tokenManager.getClaims();
    if (
      profile.workspace &&
      (workspaceId !== profile.workspace.id || role !== profile.member.role)
    ) {
      await tokenManager.switchWorkspace(profile.workspace.id);
    }
    await storage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
    await publishProfile(profile);
  }

  /** The stored profile stays in effect when the request fails. */
  function reloadProfileInBackground() {
    return Promise.allSettled([reloadProfile()]);
  }

  /** Keeps the user's cache and outbox for their next sign-in. */
  async function closeSession(expiredEmail) {
    await tokenManager.clearTokens();
    await storage.removeItem(PROFILE_STORAGE_KEY);
    await publishProfile(null, expiredEmail);
    await notifications.cancelAllNotifications();
  }

  function expireSession() {
    return closeSession(state.getState().profile?.user.email);
  }

  return {
    api,
    getState: state.getState,
    subscribe: state.subscribe,
    reloadProfile,
    getAccessToken: () => tokenManager.getTokens()?.accessToken,

    createWorkspaceApi: ({ userId, workspaceId }) =>
      createApiClient({ ...clientOptions, requiredClaims: { sub: userId, workspaceId } }),

    /** Opens the stored session without waiting for the network. */
    async restoreSession() {
      if (state.getState().isRestored) {
        return;
      }

      await tokenManager.loadTokens();
      const profile = JSON.parse(await storage.getItem(PROFILE_STORAGE_KEY));
      if (belongsToTokenUser(profile)) {
        await publishProfile(profile);
        reloadProfileInBackground();
        return;
      }

      // iOS keeps the keychain after an uninstall, so tokens can outlive their profile.
      await tokenManager.clearTokens();
      await publishProfile(null);
    },

    /** Takes any response that has an `accessToken`: a sign-in, a new workspace or an invitation. */
    async adoptTokens(tokens) {
      await tokenManager.saveTokens(tokens);
      await reloadProfile();
    },

    async switchWorkspace(workspaceId) {
      await tokenManager.switchWorkspace(workspaceId);
      await reloadProfile();
    },

    /** Removes the user's cache and outbox. It works offline, so it does not wait for the server. */
    async signOut() {
      const userPrefix = buildUserPrefix(tokenManager.getClaims().sub);
      const { refreshToken } = tokenManager.getTokens();
      Promise.allSettled([
        httpClient.sendRequest({ method: 'post', url: '/auth/logout', data: { refreshToken } }),
      ]);

      await closeSession();
      await removeStoredKeys(storage, (key) => key.startsWith(userPrefix));
    },
  };
}
