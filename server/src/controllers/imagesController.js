import { getPublicImage, storeImage } from '../services/core/brand/images.js';
import { sendData } from './responses.js';

const IMAGE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  // Webmail and social networks load the image from their own origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export async function uploadImage({ context, file }, response) {
  sendData(response, await storeImage(context, file.buffer));
}

export async function getImage({ params: { fileName } }, response) {
  const content = await getPublicImage(fileName);
  response.set(IMAGE_HEADERS).type(fileName).send(content);
}
