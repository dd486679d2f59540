import * as accounts from '../services/accounts/auth/accounts.js';
import * as sessions from '../services/accounts/auth/sessions.js';
import { sendData } from './responses.js';

export async function registerUser(request, response) {
  const session = await accounts.registerUser(request.body);
  sendData(response.status(201), session);
}

export async function logInUser(request, response) {
  sendData(response, await accounts.logInUser(request.body));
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
  await accounts.requestPasswordReset(request.body.email);
  sendData(response);
}

export async function resetPassword(request, response) {
  sendData(response, await accounts.resetPassword(request.body));
}

export async function changePassword(request, response) {
  await accounts.changePassword(request.session, request.body);
  sendData(response);
}

export async function logOutEverywhere(request, response) {
  await accounts.logOutEverywhere(request.session.userId);
  sendData(response);
}
