export const CSV_MIME_TYPE = 'text/csv';

export function downloadExport(api, entity, serverFilters, saveFile) {
  return api.downloadFile(`/exports/${entity}`, serverFilters, saveFile);
}
