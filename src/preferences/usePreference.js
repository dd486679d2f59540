import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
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

/** For a member's own state, such as a filter or a reply draft. Signing out removes it. */
export function useMemberPreference(name, defaultValue) {
  const { user, workspace } = useProfile();
  const prefix = buildWorkspacePrefix({ userId: user.id, workspaceId: workspace.id }, 'cache');
  return useStoredValue(buildPreferenceKey(prefix, name), defaultValue);
}
