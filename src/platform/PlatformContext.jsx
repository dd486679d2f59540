import { createContext, useContext } from 'react';

/**
 * Everything that exists only on a phone. createPlatform.js builds it from the adapters in this
 * directory, which document each part; the preview and the tests hand in stand-ins.
 * @typedef {ReturnType<typeof import('./createPlatform').createPlatform>} Platform
 */

export const PlatformContext = createContext(null);

/** @returns {Platform} */
export function usePlatform() {
  return useContext(PlatformContext);
}
