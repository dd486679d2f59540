import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Prefers the headless shell, which opens a page without building a browser window around it. */
export function findHeadlessChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    findChromium()
  );
}
