import { createObservable } from '../../utils/observable';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** How far, on each axis, the second tap of a double tap can land from the first. */
export const DOUBLE_TAP_SLOP = 24;

/** `press` is the `{ pageX, pageY }` of the latest press, while a second tap can follow it. */
export const recentPress = createObservable({ press: null });

let lastPress = null;
let expiryTimer;

function isSecondTap(press) {
  return (
    lastPress !== null &&
    press.time - lastPress.time < DOUBLE_TAP_TIMEOUT_MS &&
    Math.abs(press.pageX - lastPress.pageX) < DOUBLE_TAP_SLOP &&
    Math.abs(press.pageY - lastPress.pageY) < DOUBLE_TAP_SLOP
  );
}

/** Returns false for the second tap of a double tap, and remembers any other tap. */
function acceptPress(event) {
  // The touch's own time, because a busy JavaScript thread handles the second tap late.
  const { pageX, pageY, timestamp = event?.timeStamp } = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no position.
  if (!pageX && !pageY) {
    return true;
  }

  const press = { pageX, pageY, time: timestamp };
  if (isSecondTap(press)) {
    return false;
  }

  lastPress = press;
  recentPress.updateState({ press });
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => recentPress.updateState({ press: null }), DOUBLE_TAP_TIMEOUT_MS);
  return true;
}

/**
 * Makes a double tap count as one press. It compares positions, not controls, because the first
 * tap can put another control or row under the finger.
 */
export function guardPress(onPress) {
  return onPress && ((event) => (acceptPress(event) ? onPress(event) : undefined));
}
