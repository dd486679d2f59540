import * as departures from '../services/accounts/workspaces/departures.js';
import * as workspaceDeletion from '../services/accounts/workspaces/workspaceDeletion.js';
import * as workspaces from '../services/accounts/workspaces/workspaces.js';
import { sendData } from './responses.js';

export async function createWorkspace(request, response) {
  const membership = await workspaces.createWorkspace(request.session, request.body);
  sendData(response.status(201), membership);
}

export async function updateWorkspace({ context, body }, response) {
  sendData(response, await workspaces.updateWorkspace(context, body));
}

export async function leaveWorkspace(request, response) {
  await departures.leaveWorkspace(request.context);
  sendData(response);
}

export async function deleteWorkspace({ context, body }, response) {
  await workspaceDeletion.deleteWorkspace(context, body.name);
  sendData(response);
}
