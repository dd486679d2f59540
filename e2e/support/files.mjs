import { readFile } from 'node:fs/promises';
import { pressButton, pressSheetButton } from './app.mjs';

/** Answers the Import screen's file picker with a CSV file of `lines`. */
export async function chooseCsvFile(page, name, lines, encoding = 'utf8') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n'), encoding),
  });
}

/** Attaches a picture of the current screen, as a photo from the library. */
export async function choosePhoto(page, name) {
  const buffer = await page.screenshot();
  await pressButton(page, 'Add a photo or file');
  const chooserPromise = page.waitForEvent('filechooser');
  await pressSheetButton(page, 'Choose photos');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'image/png', buffer });
}

/** Runs `shareFile`, and returns the `name` and `content` of the file that the app shares. */
export async function captureSharedFile(page, shareFile) {
  const downloadPromise = page.waitForEvent('download');
  await shareFile();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
