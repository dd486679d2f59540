import { landingPageEntity } from '../services/landingPages/entities.js';
import * as landingPages from '../services/landingPages/landingPages.js';
import { renderLandingPage } from '../services/landingPages/pageRendering.js';
import { serializeRecord } from '../services/records/visibleRecords.js';
import { sendData } from './responses.js';

export async function publishLandingPage({ context, params }, response) {
  const page = await landingPages.publishLandingPage(context, params.id);
  sendData(response, await serializeRecord(context, landingPageEntity, page));
}

export async function unpublishLandingPage({ context, params }, response) {
  const page = await landingPages.unpublishLandingPage(context, params.id);
  sendData(response, await serializeRecord(context, landingPageEntity, page));
}

export async function previewLandingPage({ context, body }, response) {
  sendData(response, { html: await renderLandingPage(context, body) });
}
