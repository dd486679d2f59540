import * as supportDashboard from '../services/dashboard/supportDashboard.js';
import * as surveys from '../services/surveys/surveys.js';
import * as ticketList from '../services/tickets/ticketList.js';
import { sendData } from './responses.js';

export async function getTicketCounts({ context, query }, response) {
  sendData(response, await ticketList.getTicketCounts(context, query));
}

export async function sendSurvey({ context, params }, response) {
  sendData(response, await surveys.sendSurvey(context, params.id));
}

export async function getSupportDashboard({ context }, response) {
  sendData(response, await supportDashboard.getSupportDashboard(context));
}
