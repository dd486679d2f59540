import { captureRef } from 'react-native-view-shot';

/** Resolves to a base64-encoded PNG. On Android the view needs `collapsable={false}`. */
export function captureViewAsPng(viewRef) {
  // The default method of iOS returns a blank image for a tall view.
  return captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true });
}
