import * as deliveryLog from '../services/governance/webhooks/deliveryLog.js';
import { createWebhookEndpoint } from '../services/governance/webhooks/webhookEndpoints.js';
import { sendData } from './responses.js';

export async function createEndpoint({ context, body }, response) {
  const endpoint = await createWebhookEndpoint(context, body);
  sendData(response.status(201), endpoint);
}

export async function listDeliveries({ context, params, query }, response) {
  const { data, meta } = await deliveryLog.listDeliveries(context, params.id, query);
  sendData(response, data, meta);
}

export async function sendTestEvent({ context, params }, response) {
  sendData(response, await deliveryLog.sendTestEvent(context, params.id));
}

export async function resendDelivery({ context, params }, response) {
  sendData(response, await deliveryLog.resendDelivery(context, params.id));
}
