import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the epoch time in milliseconds, and while `isEnabled` renders again as it advances. */
export function useCurrentTime({ isEnabled = true } = {}) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isEnabled]);

  return currentTime;
}
