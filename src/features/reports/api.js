/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export function toReportParameters({ from, to, pipelineId }) {
  return { from, to, pipelineId };
}

/** @returns {Promise<Schemas['Report']>} */
export function fetchReport(api, reportName, filters) {
  return api.get(`/reports/${reportName}`, toReportParameters(filters));
}

/** @returns {Promise<Schemas['ReportTrend']>} */
export function fetchReportTrend(api, reportName, filters) {
  return api.get(`/reports/${reportName}/trend`, toReportParameters(filters));
}
