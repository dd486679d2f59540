import * as accounts from '../services/accounts/auth/accounts.js';
import * as devices from '../services/accounts/auth/devices.js';
import * as sessions from '../services/accounts/auth/sessions.js';
import { getRequestClient } from './requestClient.js';
import { sendData } from './responses.js';

export async function registerUser(request, response) {
  const session = await accounts.registerUser(request.body, getRequestClient(request));
  sendData(response.status(201), session);
}

export async function logInUser(request, response) {
  sendData(response, await accounts.logInUser(request.body, getRequestClient(request)));
}

export async function refreshSession(request, response) {
  sendData(response, await sessions.refreshSession(request.body));
}

export async function endSession(request, response) {
  await sessions.endSession(request.body.refreshToken);
  sendData(response);
}

export async function verifyEmail(request, response) {
  await accounts.verifyEmail(request.session.userId, request.body.code);
  sendData(response);
}

export async function resendVerificationCode(request, response) {
  await accounts.resendVerificationCode(request.session.userId);
  sendData(response);
}

export async function requestPasswordReset(request, response) {
  await accounts.requestPasswordReset(request.body.email, getRequestClient(request));
  sendData(response);
}

export async function resetPassword(request, response) {
  sendData(response, await accounts.resetPassword(request.body, getRequestClient(request)));
}

export async function changePassword(request, response) {
  await accounts.changePassword(request.session, request.body);
  sendData(response);
}

export async function logOutEverywhere(request, response) {
  await devices.logOutEverywhere(request.session.userId);
  sendData(response);
}

export async function logOutOtherSessions(request, response) {
  await devices.logOutOtherSessions(request.session);
  sendData(response);
}
