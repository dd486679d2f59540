import * as members from '../services/accounts/workspaces/members.js';
import * as openRecords from '../services/accounts/workspaces/openRecords.js';
import * as reassignment from '../services/accounts/workspaces/reassignment.js';
import { sendData } from './responses.js';

export async function updateMember({ context, params, body }, response) {
  sendData(response, await members.updateMember(context, params.id, body));
}

export async function countOpenRecords({ context, params }, response) {
  sendData(response, await openRecords.countOpenRecords(context, params.id));
}

export async function getReassignmentStatus({ context, params }, response) {
  sendData(response, await reassignment.getReassignmentStatus(context, params.id));
}

export async function reassignOpenRecords({ context, params, body }, response) {
  sendData(response.status(202), await reassignment.requestReassignment(context, params.id, body));
}
