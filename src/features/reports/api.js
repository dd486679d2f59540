/** @returns {Promise<import('../../api/schema').components['schemas']['Report']>} */
export function fetchReport(api, reportName, { from, to }) {
  return api.get(`/reports/${reportName}`, { from, to });
}

export function downloadReportPdf(api, reportName, { from, to }, saveFile) {
  return api.downloadFile(`/reports/${reportName}/pdf`, { from, to }, saveFile);
}
