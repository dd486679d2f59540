import * as invitations from '../services/accounts/workspaces/invitations.js';
import { sendData } from './responses.js';

export async function inviteMember(request, response) {
  const invitation = await invitations.inviteMember(request.context, request.body);
  sendData(response.status(201), invitation);
}

export async function resendInvitation(request, response) {
  sendData(response, await invitations.resendInvitation(request.context, request.params.id));
}

export async function revokeInvitation(request, response) {
  await invitations.revokeInvitation(request.context, request.params.id);
  sendData(response);
}

export async function acceptInvitation(request, response) {
  sendData(response, await invitations.acceptInvitation(request.session, request.params.id));
}

export async function declineInvitation(request, response) {
  await invitations.declineInvitation(request.session, request.params.id);
  sendData(response);
}
