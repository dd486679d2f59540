import sharp from 'sharp';
import { createHttpClient, readData } from './apiClient.js';

export function createCanvas({ width = 60, height = 40, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function requestImageUpload(client, content) {
  return client.http.post('/images').attach('file', content, 'photo.jpg');
}

export async function uploadImageFixture(client, image = createCanvas().jpeg()) {
  return readData(requestImageUpload(client, await image.toBuffer()));
}

export function downloadImage(url) {
  return createHttpClient().get(new URL(url).pathname);
}
