import { LRUCache } from 'lru-cache';
import { NotFoundError } from '../../../errors.js';
import { Image } from '../../../models/Image.js';
import { findRecordByKey } from '../records/recordStore.js';
import { queryPreparedRows } from '../records/rowStatements.js';

const MAX_CACHE_BYTE_COUNT = 16 * 1024 * 1024;

// Every reader of a campaign loads the same few images, and a file name's content never changes.
const contentsByFileName = new LRUCache({
  maxSize: MAX_CACHE_BYTE_COUNT,
  sizeCalculation: (content) => content.length,
  // Evicting an image that is still loading must not fail the requests that wait for it.
  ignoreFetchAbort: true,
  async fetchMethod(_fileName, _staleContent, { context: { workspaceId, id } }) {
    const image = await findRecordByKey({ workspaceId }, Image, { id });
    return image?.content;
  },
});

/** Looks the image up on each call, so that a deletion takes effect in every process. */
export async function getPublicImage(fileName) {
  const [image] = await queryPreparedRows(
    {},
    `SELECT workspace_id AS "workspaceId", images.id
     FROM images JOIN workspaces ON workspaces.id = workspace_id
     WHERE file_name = $fileName AND workspaces.deleted_at IS NULL`,
    { fileName },
  );
  const content = image && (await contentsByFileName.fetch(fileName, { context: image }));
  if (!content) {
    throw new NotFoundError(`Image "${fileName}" does not exist`);
  }
  return content;
}
