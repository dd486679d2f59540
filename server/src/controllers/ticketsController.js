import * as surveys from '../services/support/surveys/surveys.js';
import * as ticketCounts from '../services/support/tickets/ticketCounts.js';
import { sendData } from './responses.js';

export async function getTicketCounts({ context, query }, response) {
  sendData(response, await ticketCounts.getTicketCounts(context, query));
}

export async function sendSurvey({ context, params }, response) {
  sendData(response, await surveys.sendSurvey(context, params.id));
}
