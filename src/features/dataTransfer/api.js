import { ApiError } from '../../api/ApiError';
import { getContractSchema } from '../../api/validation';

/** @typedef {import('../../api/schema').components['schemas']['Import']} Import */

export const CSV_MIME_TYPE = 'text/csv';

const MAX_FILE_BYTE_COUNT = getContractSchema('ImportFileByteCount').maximum;
const PAGE_SIZE = 25;

export function downloadExport(api, entity, serverFilters, saveFile) {
  return api.downloadFile(`/exports/${entity}`, serverFilters, saveFile);
}

/**
 * Creates a draft. A file past the server's size limit is refused without uploading it.
 * @param {{ entity: string, encoding?: string, sheetName?: string, hasHeader?: string }} fields
 * @returns {Promise<Import>}
 */
export async function uploadImportFile(api, file, fields) {
  if (file.size > MAX_FILE_BYTE_COUNT) {
    throw new ApiError({
      code: 'FILE_TOO_LARGE',
      message: `file.size must be at most ${MAX_FILE_BYTE_COUNT}, received ${file.size}`,
    });
  }
  return api.uploadForm('/imports', { ...fields, file: file.formDataValue });
}

/** @returns {Promise<Import>} */
export function fetchImport(api, id) {
  return api.get(`/imports/${id}`);
}

/** @param {{ columnIndex: number, field: string }} parameters */
export function fetchImportValues(api, id, parameters) {
  return api.get(`/imports/${id}/values`, parameters);
}

export function fetchImportPage(api, cursor) {
  return api.getPage('/imports', { limit: PAGE_SIZE, cursor });
}

export function fetchImportRowPage(api, id, parameters) {
  return api.getPage(`/imports/${id}/rows`, { limit: PAGE_SIZE, ...parameters });
}

/** Starts a draft with `options`, or resumes a failed import. */
export function startImport(api, id, options = {}) {
  return api.post(`/imports/${id}/start`, options);
}

export function undoImport(api, id) {
  return api.post(`/imports/${id}/undo`);
}

export function downloadRejectedRows(api, id, saveFile) {
  return api.downloadFile(`/imports/${id}/rejected-rows`, {}, saveFile);
}
