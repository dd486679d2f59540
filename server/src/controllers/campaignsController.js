import * as audience from '../services/marketing/campaigns/audience.js';
import * as lifecycle from '../services/marketing/campaigns/campaignLifecycle.js';
import * as pauses from '../services/marketing/campaigns/campaignPauses.js';
import * as preview from '../services/marketing/campaigns/campaignPreview.js';
import { campaignEntity, campaignPauseEntity } from '../services/marketing/campaigns/entities.js';
import * as recipients from '../services/marketing/campaigns/recipients.js';
import { serializeRecord } from '../services/core/access/visibleRecords.js';
import { sendData } from './responses.js';

export async function sendCampaign({ context, params, body }, response) {
  const campaign = await lifecycle.sendCampaign(context, params.id, body);
  sendData(response, await serializeRecord(context, campaignEntity, campaign));
}

export async function unscheduleCampaign({ context, params }, response) {
  const campaign = await lifecycle.unscheduleCampaign(context, params.id);
  sendData(response, await serializeRecord(context, campaignEntity, campaign));
}

export async function retryCampaign({ context, params }, response) {
  const campaign = await lifecycle.retryCampaign(context, params.id);
  sendData(response, await serializeRecord(context, campaignEntity, campaign));
}

export async function resumeCampaigns({ context, params }, response) {
  const pause = await pauses.resumeCampaigns(context, params.id);
  sendData(response, await serializeRecord(context, campaignPauseEntity, pause));
}

export async function listRecipients({ context, params, query }, response) {
  const { data, meta } = await recipients.listRecipients(context, params.id, query);
  sendData(response, data, meta);
}

export async function countAudience({ context, body }, response) {
  sendData(response, await audience.describeAudience(context, body.segment));
}

export function previewCampaign({ context, body }, response) {
  sendData(response, preview.previewCampaign(context, body));
}

export async function sendTestMessage({ app, context, body }, response) {
  const { mailTransport } = app.locals.dependencies;
  sendData(response, await preview.sendTestMessage(context, body, mailTransport));
}
