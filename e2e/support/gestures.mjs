import { getText } from './app.mjs';

/** Reveals the swipe actions of the row that shows `text`. */
export async function swipeRowLeft(page, text) {
  const { y } = await getText(page, text).boundingBox();
  await page.mouse.move(340, y);
  await page.mouse.down();
  await page.mouse.move(40, y, { steps: 5 });
  await page.mouse.up();
}
