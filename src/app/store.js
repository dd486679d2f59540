import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { preferencesSlice, savePreference, setPreference } from '../preferences/preferencesSlice';

/** The store holds UI state only. Records live in the query cache. */
export function createStore(storage) {
  const listeners = createListenerMiddleware();
  listeners.startListening({
    actionCreator: setPreference,
    effect: (action) => savePreference(storage, action.payload),
  });

  return configureStore({
    reducer: { preferences: preferencesSlice.reducer },
    middleware: (getDefaultMiddleware) => getDefaultMiddleware().prepend(listeners.middleware),
  });
}
