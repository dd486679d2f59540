import * as profile from '../services/auth/profile.js';
import { sendData } from './responses.js';

export async function getProfile(request, response) {
  sendData(response, await profile.getProfile(request.session));
}
