import { getVisibleRecord, serializeRecord } from '../services/core/access/visibleRecords.js';
import { quoteEntity } from '../services/sales/quotes/entities.js';
import { buildQuoteFile, renderQuotePage } from '../services/sales/quotes/quoteDocument.js';
import * as quoteSending from '../services/sales/quotes/quoteSending.js';
import { sendData } from './responses.js';

export async function sendQuote({ context, params, body }, response) {
  const quote = await quoteSending.sendQuote(context, params.id, body?.expectedVersion);
  sendData(response, await serializeRecord(context, quoteEntity, quote));
}

export async function getQuotePdf({ context, params }, response) {
  const quote = await getVisibleRecord(context, quoteEntity, params.id);
  const { fileName, content } = await buildQuoteFile(context, quote);
  response.attachment(fileName).send(content);
}

export async function previewQuote({ context, params }, response) {
  const quote = await getVisibleRecord(context, quoteEntity, params.id);
  sendData(response, { html: await renderQuotePage(context, quote) });
}
