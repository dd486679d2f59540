import { randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';

const TOKEN_BYTE_COUNT = 16;
const IMAGE_PATH_PATTERN = /\/public\/images\/([0-9a-f]{32}-(\d+)x(\d+)\.(?:jpg|png|gif))/g;

/** The name is the image's only protection. It holds the size, so that rendering needs no query. */
export function generateImageFileName({ width, height, extension }) {
  return `${randomBytes(TOKEN_BYTE_COUNT).toString('hex')}-${width}x${height}.${extension}`;
}

export function buildImageUrl(fileName) {
  return `${settings.publicUrl}/public/images/${fileName}`;
}

/** Returns the `{ fileName, width, height }` of each uploaded image whose URL is in `text`. */
export function listImageReferences(text) {
  return [...text.matchAll(IMAGE_PATH_PATTERN)].map(([, fileName, width, height]) => ({
    fileName,
    width: Number(width),
    height: Number(height),
  }));
}

/** Returns undefined unless `url` has the form of an uploaded image's URL. */
export function parseImageUrl(url) {
  return listImageReferences(url)[0];
}
