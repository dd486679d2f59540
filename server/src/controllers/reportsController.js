import * as reports from '../services/insights/reports/reports.js';
import { sendData } from './responses.js';

export async function getReport({ context, params, query }, response) {
  sendData(response, await reports.getReport(context, params.name, query));
}

export async function getReportPdf({ context, params, query }, response) {
  const report = await reports.getReport(context, params.name, query);

  // Loaded on first use, because pdfkit would slow the server's start.
  const { renderReportPdf } = await import('../views/reportPdf/reportPdf.js');
  const content = await renderReportPdf(context.workspace, report);
  response.attachment(`${report.name}.pdf`).send(content);
}
