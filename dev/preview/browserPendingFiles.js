import { downloadBlob, saveBlob } from './browserFiles';

const openCache = () => caches.open('pending-files');

async function readBlob({ id }) {
  const response = await (await openCache()).match(`/${id}`);
  return response?.blob();
}

/** The browser's Cache Storage stands in for the phone's document directory. */
export const browserPendingFiles = {
  storeFile: async ({ id }, { formDataValue }) =>
    (await openCache()).put(`/${id}`, new Response(formDataValue)),

  storeDownload: async ({ id }, download) =>
    (await openCache()).put(`/${id}`, new Response(await downloadBlob(download))),

  hasFile: async (attachment) => Boolean(await readBlob(attachment)),

  getFileUri: async (attachment) => URL.createObjectURL(await readBlob(attachment)),

  async findFormDataValue(attachment) {
    const blob = await readBlob(attachment);
    return blob ? new File([blob], attachment.fileName, { type: attachment.contentType }) : null;
  },

  shareFile: async (attachment) => saveBlob(await readBlob(attachment), attachment.fileName),

  async listFileIds() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => url.split('/').at(-1));
  },

  deleteFile: async (id) => (await openCache()).delete(`/${id}`),
};
