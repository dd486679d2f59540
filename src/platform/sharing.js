import Share from 'react-native-share';

import { buildFileUri, downloadToCache, writeBase64ToCache } from './fileCache';
import { captureViewAsPng } from './viewCapture';

export async function shareFile(path, mimeType) {
  await Share.open({ url: buildFileUri(path), type: mimeType, failOnCancel: false });
}

export async function shareDownload({ mimeType, ...download }) {
  const path = await downloadToCache(download);
  await shareFile(path, mimeType);
}

/** `fileName` may omit the ".png" extension. */
export async function shareViewImage(viewRef, fileName) {
  const base64Image = await captureViewAsPng(viewRef);
  const path = await writeBase64ToCache(base64Image, `${fileName.replace(/\.png$/i, '')}.png`);
  await shareFile(path, 'image/png');
}

export async function shareLink({ title, url }) {
  await Share.open({ title, subject: title, url, failOnCancel: false });
}

export async function shareText({ title, text }) {
  await Share.open({ title, subject: title, message: text, failOnCancel: false });
}
