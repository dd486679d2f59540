import { loadPrintBrand } from '../services/core/brand/brand.js';
import { recordExport } from '../services/core/history/auditEvents.js';
import * as pipelineReview from '../services/insights/review/pipelineReview.js';
import * as reviewEntries from '../services/insights/review/reviewEntries.js';
import { sendData } from './responses.js';

export async function getReview({ context, query }, response) {
  sendData(response, await pipelineReview.getPipelineReview(context, query));
}

export async function listReviewEntries({ context, query }, response) {
  const { data, meta } = await reviewEntries.listReviewEntries(context, query);
  sendData(response, data, meta);
}

export async function getReviewPdf({ context, query }, response) {
  const review = await pipelineReview.getPipelineReview(context, query);
  const scopeNames = await pipelineReview.listScopeNames(context, query);
  const brand = await loadPrintBrand(context);

  // Loaded on first use, because pdfkit would slow the server's start.
  const { renderReviewPdf } = await import('../views/reviewPdf/reviewPdf.js');
  const content = await renderReviewPdf(
    context.workspace,
    { ...review, scopeNames, pipelineId: query.pipelineId },
    brand,
  );
  await recordExport(context, 'reports', { report: 'pipeline-review', ...query });
  response.attachment('pipeline-review.pdf').send(content);
}
