import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { preferencesSlice, savePreference, setPreference } from '../preferences/preferencesSlice';

// The state is small, so a slow check reflects only the machine's load.
const DEVELOPMENT_CHECKS = {
  immutableCheck: { warnAfter: Infinity },
  serializableCheck: { warnAfter: Infinity },
};

/** The store holds UI state only. Records live in the query cache. */
export function createStore(storage) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: setPreference,
    effect: (action) => savePreference(storage, action.payload),
  });

  return configureStore({
    reducer: { preferences: preferencesSlice.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware(DEVELOPMENT_CHECKS).prepend(listeners.middleware),
  });
}
