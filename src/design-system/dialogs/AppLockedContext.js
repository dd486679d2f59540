import { createContext } from 'react';

/** True while the lock screen covers the app. No view can cover a native dialog, so it unmounts. */
export const AppLockedContext = createContext(false);
