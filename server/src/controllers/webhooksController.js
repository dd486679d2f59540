import * as webhooks from '../services/marketing/social/webhooks.js';
import { sendData } from './responses.js';

export function answerChallenge({ app, params, query }, response) {
  const { vendors } = app.locals.dependencies;
  const answer = webhooks.answerWebhookChallenge(vendors, params.provider, query);
  response.type(typeof answer === 'string' ? 'text' : 'json').send(answer);
}

export async function receiveEvent({ app, params, headers, body = Buffer.alloc(0) }, response) {
  const { vendors } = app.locals.dependencies;
  await webhooks.receiveWebhook(vendors, params.provider, { rawBody: body, headers });
  sendData(response);
}
