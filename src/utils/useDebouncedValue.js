import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 250;

export function useDebouncedValue(value, delayMs = DEFAULT_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);

  return debouncedValue;
}
