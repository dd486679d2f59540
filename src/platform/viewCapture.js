import { captureRef } from 'react-native-view-shot';

/** Resolves to a base64-encoded PNG. On Android the view needs `collapsable={false}`. */
export function captureViewAsPng(viewRef) {
  return captureRef(viewRef, { format: 'png', result: 'base64' });
}
