import * as workspaces from '../services/workspaces/workspaces.js';
import { sendData } from './responses.js';

export async function createWorkspace(request, response) {
  const membership = await workspaces.createWorkspace(request.session, request.body);
  sendData(response.status(201), membership);
}

export async function updateWorkspace({ context, params, body }, response) {
  sendData(response, await workspaces.updateWorkspace(context, params.id, body));
}
