import * as surveys from '../services/support/surveys/surveys.js';
import * as ticketAssignment from '../services/support/tickets/ticketAssignment.js';
import * as ticketCounts from '../services/support/tickets/ticketCounts.js';
import * as ticketReplies from '../services/support/tickets/ticketReplies.js';
import { sendData } from './responses.js';

export async function getTicketCounts({ context, query }, response) {
  sendData(response, await ticketCounts.getTicketCounts(context, query));
}

export async function sendSurvey({ context, params }, response) {
  sendData(response, await surveys.sendSurvey(context, params.id));
}

export async function markTicketRead({ context, params }, response) {
  await ticketReplies.markTicketRead(context, params.id);
  sendData(response);
}

export async function updateAvailability({ context, body }, response) {
  sendData(response, await ticketAssignment.updateAvailability(context, body));
}
