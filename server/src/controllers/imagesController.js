import { storeImage } from '../services/core/brand/images.js';
import { getPublicImage } from '../services/core/brand/publicImages.js';
import * as imageLibrary from '../services/marketing/images/imageLibrary.js';
import { sendData } from './responses.js';

const IMAGE_HEADERS = {
  'Cache-Control': 'public, max-age=31536000, immutable',
  // Webmail and social networks load the image from their own origin.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

export async function uploadImage({ context, file }, response) {
  sendData(response, await storeImage(context, file.buffer));
}

export async function listImages({ context, query }, response) {
  const { data, meta } = await imageLibrary.listImages(context, query);
  sendData(response, data, meta);
}

export async function deleteImage({ context, params, query }, response) {
  await imageLibrary.deleteImage(context, params.id, query);
  sendData(response);
}

export async function getImage({ params: { fileName } }, response) {
  const content = await getPublicImage(fileName);
  response.set(IMAGE_HEADERS).type(fileName).send(content);
}
