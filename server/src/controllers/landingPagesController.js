import { landingPageEntity } from '../services/landingPages/entities.js';
import * as landingPages from '../services/landingPages/landingPages.js';
import { renderLandingPage } from '../services/landingPages/pageRendering.js';
import { runInTransaction } from '../services/records/transactions.js';
import { serializeRecord } from '../services/records/visibleRecords.js';
import { sendData } from './responses.js';

export async function publishLandingPage(request, response) {
  const page = await runInTransaction(request.context, (context) =>
    landingPages.publishLandingPage(context, request.params.id),
  );
  sendData(response, await serializeRecord(request.context, landingPageEntity, page));
}

export async function unpublishLandingPage(request, response) {
  const page = await runInTransaction(request.context, (context) =>
    landingPages.unpublishLandingPage(context, request.params.id),
  );
  sendData(response, await serializeRecord(request.context, landingPageEntity, page));
}

export async function previewLandingPage({ context, body }, response) {
  sendData(response, { html: await renderLandingPage(context, body) });
}
