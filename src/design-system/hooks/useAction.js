import { useRef, useState } from 'react';
import { useFeedback } from './useFeedback';

/**
 * Wraps an async handler: a failure shows a toast, and a second tap while it runs is ignored.
 * @returns {[(...parameters: unknown[]) => Promise<void>, boolean]} The handler and `isRunning`.
 */
export function useAction(performAction) {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);

    try {
      await performAction(...parameters);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
