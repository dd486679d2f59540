import * as purchases from '../services/accounts/plan/purchases.js';
import { getWorkspacePlan } from '../services/accounts/plan/workspacePlan.js';
import { sendData } from './responses.js';

export async function getPlan({ app, context }, response) {
  sendData(response, await getWorkspacePlan(context, app.locals.dependencies.stores));
}

export async function submitReceipt({ app, context, body }, response) {
  sendData(response, await purchases.submitReceipt(context, body, app.locals.dependencies.stores));
}

export async function receiveAppStoreNotification({ app, body }, response) {
  await purchases.applyAppStoreNotification(body?.signedPayload, app.locals.dependencies.stores);
  sendData(response);
}
