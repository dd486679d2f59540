import { replaceEqualDeep } from '@tanstack/react-query';
import { createObservable } from '../utils/observable';
import { removeStoredKeys } from '../utils/scopedStorage';
import { createSerialQueue } from '../utils/serialQueue';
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
 * @param {() => Promise<unknown>} [onSignedOut] Runs after the user's storage keys are removed.
 */
export function createSession(
  { apiUrl, keychain, storage, notifications },
  prepareWorkspace,
  onSignedOut,
) {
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

  // Profiles are stored and published in order, so that a workspace is never opened twice and a
  // late response cannot undo a sign-out.
  const enqueueTransition = createSerialQueue();
  let profileRequestCount = 0;
  let latestAppliedRequestNumber = 0;

  // Outlives the tokens: deleting the account can end the session just before signOut runs.
  let lastUserId = null;

  async function publishProfile(profile, expiredEmail = null) {
    lastUserId = profile?.user.id ?? lastUserId;
    const workspaceSync = await prepareWorkspace(profile, state.getState().workspaceSync);
    state.updateState({
      isRestored: true,
      // Nearly every screen reads the profile, and an unchanged one must not render them again.
      profile: replaceEqualDeep(state.getState().profile, profile),
      workspaceSync,
      expiredEmail,
    });
  }

  function belongsToTokenUser(profile) {
    return Boolean(profile) && profile.user.id === tokenManager.getClaims()?.sub;
  }

  /** Repeats a request that overlapped a workspace switch, since it may describe either workspace. */
  async function fetchProfile() {
    const previousClaims = tokenManager.getClaims();
    if (!previousClaims) {
      return null;
    }
    const profile = await api.get('/me');
    const isSameWorkspace = tokenManager.getClaims()?.workspaceId === previousClaims.workspaceId;
    return isSameWorkspace ? profile : fetchProfile();
  }

  async function reloadProfile() {
    profileRequestCount += 1;
    const requestNumber = profileRequestCount;
    const profile = await fetchProfile();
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

    await enqueueTransition(async () => {
      if (belongsToTokenUser(profile) && requestNumber > latestAppliedRequestNumber) {
        latestAppliedRequestNumber = requestNumber;
        await storage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(profile));
        await publishProfile(profile);
      }
    });
  }

  /** The stored profile stays in effect when the request fails. */
  function reloadProfileInBackground() {
    return Promise.allSettled([reloadProfile()]);
  }

  async function closeProfile(expiredEmail) {
    await storage.removeItem(PROFILE_STORAGE_KEY);
    await publishProfile(null, expiredEmail);
    await notifications.cancelAllNotifications();
  }

  /** Keeps the user's cache and outbox for their next sign-in. */
  async function expireSession() {
    await tokenManager.clearTokens();
    await enqueueTransition(() => closeProfile(state.getState().profile?.user.email));
  }

  /** It must work offline, so it does not wait for the server. */
  function endServerSession() {
    const refreshToken = tokenManager.getTokens()?.refreshToken;
    if (refreshToken) {
      Promise.allSettled([
        httpClient.sendRequest({ method: 'post', url: '/auth/logout', data: { refreshToken } }),
      ]);
    }
  }

  async function openStoredProfile() {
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
  }

  return {
    api,
    getState: state.getState,
    subscribe: state.subscribe,
    reloadProfile,
    reloadProfileInBackground,
    getAccessToken: () => tokenManager.getTokens()?.accessToken,

    createWorkspaceApi: ({ userId, workspaceId }) =>
      createApiClient({ ...clientOptions, requiredClaims: { sub: userId, workspaceId } }),

    /** Returns a short-lived client for another of the user's workspaces, without a switch. */
    async openOtherWorkspaceApi(workspaceId) {
      const { refreshToken } = tokenManager.getTokens();
      let tokens;

      // The stored refresh token stays valid, because the one in this response is never used.
      async function replaceAccessToken() {
        const data = { refreshToken, workspaceId, switchesWorkspace: false };
        tokens = (await httpClient.sendRequest({ method: 'post', url: '/auth/refresh', data }))
          .data;
      }

      await replaceAccessToken();
      return createApiClient({
        ...clientOptions,
        tokenManager: { getClaims: () => null, getTokens: () => tokens, replaceAccessToken },
      });
    },

    /** Opens the stored session without waiting for the network. */
    restoreSession: () => enqueueTransition(openStoredProfile),

    /** Takes any response that has an `accessToken`: a sign-in, a new workspace or an invitation. */
    async adoptTokens(tokens) {
      await tokenManager.saveTokens(tokens);
      await reloadProfile();
    },

    async switchWorkspace(workspaceId) {
      await tokenManager.switchWorkspace(workspaceId);
      await reloadProfile();
    },

    /** Ends the session, and keeps the user's cache and outbox for their next sign-in. */
    async requireSignIn() {
      endServerSession();
      await expireSession();
    },

    /** Removes the user's cache and outbox. */
    async signOut() {
      const userPrefix = buildUserPrefix(lastUserId);
      endServerSession();

      await tokenManager.clearTokens();
      await enqueueTransition(async () => {
        await closeProfile();
        await removeStoredKeys(storage, (key) => key.startsWith(userPrefix));
        await onSignedOut?.();
      });
    },
  };
}
