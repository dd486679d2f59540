import { fileURLToPath } from 'node:url';

// The last variant is the default one, so that the test continues in it.
const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
];

export const WIDE_VARIANTS = [
  { colorScheme: 'dark', width: 820, height: 1180 },
  { colorScheme: 'light', width: 1180, height: 820 },
];

const STABLE_FRAME_COUNT = 8;

// A shimmer or a spinner never stops.
const MAX_FRAME_COUNT = 60;

/** Runs in the page. Resolves once consecutive animation frames leave the document unchanged. */
async function waitForStableDocument({ stableFrameCount, maxFrameCount }) {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => {
    unchangedFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });

  await document.fonts.ready;
  for (
    let frameIndex = 0;
    frameIndex < maxFrameCount && unchangedFrameCount < stableFrameCount;
    frameIndex += 1
  ) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
  }
  observer.disconnect();
}

/** Writes screenshots/<name>.<scheme>-<width>.png, by default in both schemes at 390 and 320 points. */
export async function captureScreen(page, name, variants = VARIANTS) {
  // A phone has no pointer, so nothing should look hovered.
  await page.mouse.move(0, 0);

  for (const { colorScheme, width, height } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.evaluate(waitForStableDocument, {
      stableFrameCount: STABLE_FRAME_COUNT,
      maxFrameCount: MAX_FRAME_COUNT,
    });

    const fileUrl = new URL(
      `../../screenshots/${name}.${colorScheme}-${width}.png`,
      import.meta.url,
    );
    await page.screenshot({ path: fileURLToPath(fileUrl), animations: 'disabled' });
  }
}
