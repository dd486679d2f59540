/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const IMAGE_PAGE_SIZE = 30;

/** @returns {Promise<{ data: Schemas['StoredImage'][], meta: Schemas['ListMeta'] }>} */
export function fetchImagePage(api, cursor) {
  return api.getPage('/images', { cursor, limit: IMAGE_PAGE_SIZE });
}

export function deleteImage(api, imageId, { breaksSentMail }) {
  return api.delete(`/images/${imageId}?breaksSentMail=${breaksSentMail}`);
}
