import { createContext } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useAction } from './useAction';

/** Where it is true, a SearchableListGroup shows a row count instead of its controls. */
export const IsSharingImageContext = createContext(false);

/** A frame's callback runs before that frame is drawn, so this waits for the following one. */
function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

/**
 * Returns `[shareImage, isSharingImage]`. The image shows the view of `viewRef` as it renders while
 * `isSharingImage` is true.
 */
export function useImageSharing(viewRef, fileName) {
  const { files } = usePlatform();

  return useAction(async () => {
    await waitForPaint();
    await files.shareViewImage(viewRef, fileName);
  });
}
