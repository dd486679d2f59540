/** Holds state outside React, in the shape that useSyncExternalStore needs. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,

    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
