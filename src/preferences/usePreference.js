import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { useProfile } from '../api/sessionHooks';
import { buildUserPrefix, buildWorkspacePrefix } from '../api/storageKeys';
import { buildPreferenceKey, setPreference } from './preferencesSlice';

function useStoredValue(storageKey, defaultValue) {
  const dispatch = useDispatch();
  const storedValue = useSelector((state) => state.preferences[storageKey]);
  const setValue = useCallback(
    (value) => dispatch(setPreference({ storageKey, value })),
    [dispatch, storageKey],
  );
  return [storedValue ?? defaultValue, setValue];
}

// These hooks work like useState and survive a restart. Setting undefined removes the value.

/** For a choice that applies to everyone on this phone, such as the theme. */
export function useDevicePreference(name, defaultValue) {
  return useStoredValue(buildPreferenceKey('', name), defaultValue);
}

/** For state that outlives a membership. Signing out removes it. */
export function useUserPreference(name, defaultValue) {
  const { user } = useProfile();
  return useStoredValue(buildPreferenceKey(buildUserPrefix(user.id), name), defaultValue);
}

function useMemberPrefix() {
  const { user, workspace } = useProfile();
  return buildWorkspacePrefix({ userId: user.id, workspaceId: workspace.id }, 'cache');
}

/** For a member's own state, such as a filter or a reply draft. Signing out removes it. */
export function useMemberPreference(name, defaultValue) {
  return useStoredValue(buildPreferenceKey(useMemberPrefix(), name), defaultValue);
}

/** Reads and writes a member's preferences by name. A change causes no render of the caller. */
export function useMemberPreferenceStore() {
  const store = useStore();
  const prefix = useMemberPrefix();

  return {
    getPreference: (name) => store.getState().preferences[buildPreferenceKey(prefix, name)],
    removePreferences(namePrefix) {
      Object.keys(store.getState().preferences)
        .filter((storageKey) => storageKey.startsWith(buildPreferenceKey(prefix, namePrefix)))
        .forEach((storageKey) => store.dispatch(setPreference({ storageKey, value: undefined })));
    },
    setPreference: (name, value) =>
      store.dispatch(setPreference({ storageKey: buildPreferenceKey(prefix, name), value })),
  };
}
