import { NotFoundError } from '../../../errors.js';
import { queryPreparedRows } from '../records/rowStatements.js';

// These functions read a row's `content` in slices. The driver receives bytea as hexadecimal text,
// so one read of a whole file would take about five times its size in memory.

export const SLICE_BYTE_COUNT = 256 * 1024;

async function queryContentRow(context, model, sql, parameters) {
  const [row] = await queryPreparedRows(context, sql, parameters);
  if (!row) {
    throw new NotFoundError(`${model.name} "${parameters.id}" does not exist`);
  }
  return row;
}

export async function getContentSize(context, model, id) {
  const sql = `SELECT coalesce(octet_length(content), 0) AS size FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND id = $id`;
  return (await queryContentRow(context, model, sql, { id })).size;
}

/** Throws NotFoundError when the content is deleted, or changes its size, between two slices. */
export async function* readContentSlices(context, model, { id, size }) {
  const sql = `SELECT substr(content, $position, ${SLICE_BYTE_COUNT}) AS slice FROM ${model.tableName}
    WHERE workspace_id = $workspaceId AND id = $id AND octet_length(content) = $size`;

  for (let offset = 0; offset < size; offset += SLICE_BYTE_COUNT) {
    yield (await queryContentRow(context, model, sql, { id, size, position: offset + 1 })).slice;
  }
}

export async function loadContent(context, model, id) {
  const size = await getContentSize(context, model, id);
  const content = Buffer.alloc(size);

  let offset = 0;
  for await (const slice of readContentSlices(context, model, { id, size })) {
    offset += slice.copy(content, offset);
  }
  return content;
}

/**
 * Copies inside PostgreSQL.
 * @param {{ model: object, id: string }} source
 * @param {{ model: object, id: string }} target
 */
export async function copyContent(context, source, target) {
  const sql = `UPDATE ${target.model.tableName} SET content = (
      SELECT content FROM ${source.model.tableName} WHERE workspace_id = $workspaceId AND id = $sourceId
    ) WHERE workspace_id = $workspaceId AND id = $targetId`;
  await queryPreparedRows(context, sql, { sourceId: source.id, targetId: target.id });
}
