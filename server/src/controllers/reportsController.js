import { loadPrintBrand } from '../services/core/brand/brand.js';
import { recordExport } from '../services/core/history/auditEvents.js';
import * as reports from '../services/insights/reports/reports.js';
import { sendData } from './responses.js';

export async function getReport({ context, params, query }, response) {
  sendData(response, await reports.getReport(context, params.name, query));
}

export async function getReportTrend({ context, params, query }, response) {
  sendData(response, await reports.getReportTrend(context, params.name, query));
}

export async function getReportPdf({ context, params, query }, response) {
  const report = await reports.getReport(context, params.name, query);
  const [previousPeriod] = await reports.getReportTrend(context, params.name, query, 1);
  const summary = report.summary.map((metric) => ({
    ...metric,
    previousValue: previousPeriod?.values[metric.key],
  }));
  const brand = await loadPrintBrand(context);

  // Loaded on first use, because pdfkit would slow the server's start.
  const { renderReportPdf } = await import('../views/reportPdf/reportPdf.js');
  const content = await renderReportPdf(context.workspace, { ...report, summary }, brand);
  await recordExport(context, 'reports', { report: params.name, ...query });
  response.attachment(`${report.name}.pdf`).send(content);
}
