import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the epoch time in milliseconds, and renders again as it advances. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
