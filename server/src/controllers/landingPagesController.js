import { landingPageEntity } from '../services/marketing/landingPages/entities.js';
import * as landingPages from '../services/marketing/landingPages/landingPages.js';
import { renderLandingPage } from '../services/marketing/landingPages/pageRendering.js';
import { serializeRecord } from '../services/core/access/visibleRecords.js';
import { sendData } from './responses.js';

export async function publishLandingPage({ context, params, body }, response) {
  const page = await landingPages.publishLandingPage(context, params.id, body?.expectedVersion);
  sendData(response, await serializeRecord(context, landingPageEntity, page));
}

export async function unpublishLandingPage({ context, params }, response) {
  const page = await landingPages.unpublishLandingPage(context, params.id);
  sendData(response, await serializeRecord(context, landingPageEntity, page));
}

export async function previewLandingPage({ context, body }, response) {
  sendData(response, { html: await renderLandingPage(context, body) });
}
