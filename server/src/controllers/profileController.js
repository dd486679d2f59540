import * as devices from '../services/accounts/auth/devices.js';
import * as accountDeletion from '../services/accounts/profile/accountDeletion.js';
import * as emailChange from '../services/accounts/profile/emailChange.js';
import * as profile from '../services/accounts/profile/profile.js';
import { getRequestClient } from './requestClient.js';
import { sendData } from './responses.js';

export async function getProfile(request, response) {
  sendData(response, await profile.getProfile(request.session));
}

export async function updateProfile({ session, body }, response) {
  sendData(response, await profile.updateProfile(session.userId, body));
}

export async function listSessions({ session }, response) {
  sendData(response, await devices.listSessions(session));
}

export async function logOutSession({ session, params }, response) {
  await devices.logOutSession(session.userId, params.id);
  sendData(response);
}

export async function requestEmailChange(request, response) {
  await emailChange.requestEmailChange(request.session, request.body, getRequestClient(request));
  sendData(response);
}

export async function resendEmailChangeCode({ session }, response) {
  await emailChange.resendEmailChangeCode(session.userId);
  sendData(response);
}

export async function confirmEmailChange({ session, body }, response) {
  sendData(response, await emailChange.confirmEmailChange(session.userId, body.code));
}

export async function deleteAccount(request, response) {
  await accountDeletion.deleteAccount(request.session, request.body, getRequestClient(request));
  sendData(response);
}
