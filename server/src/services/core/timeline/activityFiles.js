import { difference } from 'es-toolkit';
import { attachUploads, deleteAttachments } from '../files/attachments.js';
import { reducePhoto } from '../files/photos.js';

/**
 * Makes `attachmentIds` the files of a locked or new activity, and returns their metadata.
 * @param {{ id: string, attachments: object[] }} activity
 */
export async function replaceActivityFiles(context, { id, attachments }, attachmentIds) {
  const parent = { parentEntity: 'activities', parentId: id };
  const storedIds = attachments.map((attachment) => attachment.id);
  await deleteAttachments(context, parent, difference(storedIds, attachmentIds));

  const files = attachments.filter((attachment) => attachmentIds.includes(attachment.id));
  for (const upload of await attachUploads(context, parent, difference(attachmentIds, storedIds))) {
    files.push(await reducePhoto(context, upload));
  }
  return files;
}
