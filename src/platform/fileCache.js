import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import { sanitizeFileName } from './fileNames';

const DOWNLOAD_TIMEOUT_MS = 120_000;

// On Android, react-native-share can expose files in the internal cache but not the external one.
function getCacheDirectory() {
  return `${BlobUtil.fs.dirs.CacheDir}/shared-files`;
}

/** Each file has its own directory, so equal names do not overwrite each other. */
export async function createCachePath(fileName) {
  const directory = `${getCacheDirectory()}/${createUuid()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

/** Resolves to the file's path. An HTTP failure rejects with an Error that has `status`. */
export async function downloadToCache({ url, method = 'GET', headers, body, fileName }) {
  const path = await createCachePath(fileName);
  const request = BlobUtil.config({ path }).fetch(method, url, headers, body);

  // The library's `timeout` option does not cover a stalled download on Android.
  const timeoutId = setTimeout(() => request.cancel(), DOWNLOAD_TIMEOUT_MS);
  const response = await request.finally(() => clearTimeout(timeoutId));

  const { status } = response.info();
  if (status < 200 || status >= 300) {
    throw Object.assign(new Error(`${method} ${url} failed with status ${status}`), { status });
  }

  return path;
}

export function buildFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function parseFileUri(uri) {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

/** Resolves to the file's path. */
export async function writeBase64ToCache(base64Content, fileName) {
  const path = await createCachePath(fileName);
  await BlobUtil.fs.writeFile(path, base64Content, 'base64');
  return path;
}

/** Runs at launch, because a receiving app may read a file after the share sheet has closed. */
export async function clearFileCache() {
  try {
    if (await BlobUtil.fs.exists(getCacheDirectory())) {
      await BlobUtil.fs.unlink(getCacheDirectory());
    }
  } catch (error) {
    console.warn(`Clearing the file cache failed: ${error.message}`);
  }
}
