import * as outbox from '../services/core/sync/outbox.js';
import { syncStateSemaphore } from '../services/core/sync/pullSemaphores.js';
import * as syncState from '../services/core/sync/syncState.js';
import { sendData } from './responses.js';

export async function getSyncState({ context, query }, response) {
  const loadState = () => syncState.getSyncState(context, query);
  sendData(response, await syncStateSemaphore.runWithPermit(context.workspaceId, loadState));
}

export async function processOutbox(request, response) {
  sendData(response, await outbox.processOutbox(request.context, request.body));
}
