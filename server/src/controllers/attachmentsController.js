import { getVisibleAttachment, storeUpload } from '../services/core/files/attachments.js';
import { sendData } from './responses.js';

export async function uploadAttachment({ context, file, query }, response) {
  const upload = { fileName: file.originalname, contentType: file.mimetype, content: file.buffer };
  sendData(response, await storeUpload(context, { ...upload, id: query.id }));
}

/** The sender chose the content, so a browser must save it and never render it. */
export async function downloadAttachment({ context, params }, response) {
  const { fileName, content } = await getVisibleAttachment(context, params.id);
  response
    .attachment(fileName)
    .set({ 'Content-Security-Policy': 'sandbox', 'Cache-Control': 'private, no-store' })
    .send(content);
}
