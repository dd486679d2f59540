import { createContext } from 'react';

/** True while the lock screen covers the app. Native dialogs, toasts and speech then wait. */
export const AppLockedContext = createContext(false);
