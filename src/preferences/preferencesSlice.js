import { createSlice } from '@reduxjs/toolkit';

const PREFERENCE_KEY_MARKER = 'preference/';

/** UI state that outlives a screen, by storage key. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    replacePreferences: (_state, { payload }) => payload,
    setPreference(state, { payload: { storageKey, value } }) {
      state[storageKey] = value;
    },
  },
});

export const { replacePreferences, setPreference } = preferencesSlice.actions;

export function buildPreferenceKey(prefix, name) {
  return `${prefix}${PREFERENCE_KEY_MARKER}${name}`;
}

export async function loadPreferences(storage) {
  const storedKeys = await storage.getAllKeys();
  const values = await storage.getMany(
    storedKeys.filter((key) => key.includes(PREFERENCE_KEY_MARKER)),
  );
  return Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.parse(value)]));
}

export function savePreference(storage, { storageKey, value }) {
  return value === undefined
    ? storage.removeItem(storageKey)
    : storage.setItem(storageKey, JSON.stringify(value));
}
