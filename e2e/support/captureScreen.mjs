import { fileURLToPath } from 'node:url';

const PHONE_SIZE = { width: 390, height: 844 };
const SMALL_PHONE_SIZE = { width: 320, height: 640 };

/** A tablet in both orientations, and a phone in landscape. */
export const WIDE_VARIANTS = [
  { colorScheme: 'light', width: 844, height: 390 },
  { colorScheme: 'dark', width: 820, height: 1180 },
  { colorScheme: 'light', width: 1180, height: 820 },
];

const STABLE_FRAME_COUNT = 4;

// A spinner never stops.
const MAX_FRAME_COUNT = 30;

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

/** Starts in the page's current scheme, because each change of scheme renders the whole app. */
async function listPhoneVariants(page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [currentScheme, otherScheme] = isDark ? ['dark', 'light'] : ['light', 'dark'];

  return [
    { colorScheme: currentScheme, ...PHONE_SIZE },
    { colorScheme: currentScheme, ...SMALL_PHONE_SIZE },
    { colorScheme: otherScheme, ...SMALL_PHONE_SIZE },
    { colorScheme: otherScheme, ...PHONE_SIZE },
  ];
}

/**
 * Writes screenshots/<name>.<scheme>-<width>.png, and leaves the page in the last variant.
 * @param {object} [options]
 * @param {object[]} [options.variants] By default, both schemes at 390 and 320 points.
 * @param {import('@playwright/test').Locator} [options.target] Scrolled into view in each variant.
 */
export async function captureScreen(page, name, { variants, target } = {}) {
  // A phone has no pointer, so nothing should look hovered.
  await page.mouse.move(0, 0);

  for (const { colorScheme, width, height } of variants ?? (await listPhoneVariants(page))) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await target?.scrollIntoViewIfNeeded();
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
