import { useKeyboardHeight } from './useKeyboardHeight';

export function useIsKeyboardVisible() {
  return useKeyboardHeight() > 0;
}
