import * as members from '../services/workspaces/members.js';
import { sendData } from './responses.js';

export async function updateMember({ context, params, body }, response) {
  sendData(response, await members.updateMember(context, params.id, body));
}
