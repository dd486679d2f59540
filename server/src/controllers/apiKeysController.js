import * as apiKeys from '../services/accounts/apiKeys/apiKeys.js';
import { sendData } from './responses.js';

export async function createApiKey({ context, body }, response) {
  const apiKey = await apiKeys.createApiKey(context, body);
  sendData(response.status(201), apiKey);
}

export async function revokeApiKey({ context, params }, response) {
  sendData(response, await apiKeys.revokeApiKey(context, params.id));
}
