const MIN_SWIPE_DISTANCE = 30;

/** On a phone a swipe cancels the row's press, but a browser ends a mouse drag with a click. */
export function suppressClicksAfterSwipes() {
  let startX = 0;

  function recordStart({ clientX }) {
    startX = clientX;
  }

  function suppressSwipeClick(event) {
    // `detail` is 0 for a click that comes from the keyboard or a script.
    if (event.detail > 0 && Math.abs(event.clientX - startX) >= MIN_SWIPE_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', suppressSwipeClick, { capture: true });
}
