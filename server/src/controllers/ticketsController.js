import * as ticketList from '../services/tickets/ticketList.js';
import { sendData } from './responses.js';

export async function getTicketCounts({ context, query }, response) {
  sendData(response, await ticketList.getTicketCounts(context, query));
}
