import { getText } from './app.mjs';

/** Reveals the swipe actions of the row that shows `text`. */
export async function swipeRowLeft(page, text) {
  const { y } = await getText(page, text).boundingBox();
  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 5 });
  await page.mouse.up();
}

/**
 * Taps `control`, and then whatever replaces it. The taps carry times 220 ms apart, however long
 * the page takes to render.
 */
export async function tapTwice(control) {
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const event = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1 };

  async function sendTap(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', { ...event, type, timestamp });
    }
  }

  const startSeconds = Date.now() / 1000;
  await sendTap(startSeconds);
  await control.waitFor({ state: 'hidden' });
  await sendTap(startSeconds + 0.22);
}
