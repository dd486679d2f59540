import { pipeline } from 'node:stream/promises';
import { openVisibleAttachment, storeUpload } from '../services/core/files/attachments.js';
import { TRANSFER_IDLE_TIMEOUT_MS, transferSemaphore } from '../services/core/files/transfers.js';
import { sendData } from './responses.js';

const CLIENT_DISCONNECT_CODES = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

export async function uploadAttachment({ context, file, query }, response) {
  const upload = { fileName: file.originalname, contentType: file.mimetype, content: file.buffer };
  sendData(response, await storeUpload(context, { ...upload, id: query.id }));
}

async function sendSlices(response, slices) {
  response.setTimeout(TRANSFER_IDLE_TIMEOUT_MS);
  try {
    await pipeline(slices, response);
  } catch (error) {
    if (!CLIENT_DISCONNECT_CODES.includes(error.code)) {
      throw error;
    }
  }
}

/** The sender chose the content, so a browser must save it and never render it. */
export async function downloadAttachment({ context, params }, response) {
  const { fileName, size, slices } = await openVisibleAttachment(context, params.id);

  await transferSemaphore.runWithPermit(context.workspaceId, () => {
    response.attachment(fileName).set({
      'Content-Length': size,
      'Content-Security-Policy': 'sandbox',
      'Cache-Control': 'private, no-store',
    });
    return sendSlices(response, slices);
  });
}
