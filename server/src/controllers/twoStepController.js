import * as twoStep from '../services/accounts/twoStep/twoStep.js';
import * as workspacePolicy from '../services/accounts/twoStep/workspacePolicy.js';
import { getRequestClient } from './requestClient.js';
import { sendData } from './responses.js';

export async function startTwoStepSetup(request, response) {
  const client = getRequestClient(request);
  sendData(response, await twoStep.startTwoStepSetup(request.session, request.body, client));
}

export async function enableTwoStep({ session, body }, response) {
  await twoStep.enableTwoStep(session, body.code);
  sendData(response);
}

export async function disableTwoStep(request, response) {
  await twoStep.disableTwoStep(request.session, request.body, getRequestClient(request));
  sendData(response);
}

export async function replaceRecoveryCodes(request, response) {
  const client = getRequestClient(request);
  sendData(response, await twoStep.replaceRecoveryCodes(request.session, request.body, client));
}

export async function listTwoStepStatuses({ context }, response) {
  sendData(response, await workspacePolicy.listTwoStepStatuses(context));
}

export async function resetMemberTwoStep({ context, params }, response) {
  await workspacePolicy.resetMemberTwoStep(context, params.id);
  sendData(response);
}
