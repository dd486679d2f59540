import * as outbox from '../services/core/sync/outbox.js';
import * as syncState from '../services/core/sync/syncState.js';
import { sendData } from './responses.js';

export async function getSyncState(request, response) {
  sendData(response, await syncState.getSyncState(request.context, request.query.scope));
}

export async function processOutbox(request, response) {
  sendData(response, await outbox.processOutbox(request.context, request.body));
}
