import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);
export const ProfileContext = createContext(null);

/** Returns the session's actions, and its `api` for calls that need no workspace. */
export function useSession() {
  return useContext(SessionContext);
}

/** @returns {import('./schema').components['schemas']['Profile']} */
export function useProfile() {
  return useContext(ProfileContext);
}

/** @param {string} permission A name from the server's role matrix, such as "leads.assign". */
export function usePermission(permission) {
  return useProfile().permissions.includes(permission);
}
