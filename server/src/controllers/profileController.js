import * as accountDeletion from '../services/accounts/profile/accountDeletion.js';
import * as profile from '../services/accounts/profile/profile.js';
import { sendData } from './responses.js';

export async function getProfile(request, response) {
  sendData(response, await profile.getProfile(request.session));
}

export async function updateProfile({ session, body }, response) {
  sendData(response, await profile.updateProfile(session.userId, body));
}

export async function deleteAccount({ session, body }, response) {
  await accountDeletion.deleteAccount(session.userId, body.password);
  sendData(response);
}
