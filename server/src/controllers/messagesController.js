import * as memberMessages from '../services/mail/messages/memberMessages.js';
import * as outgoingMessages from '../services/mail/messages/outgoingMessages.js';
import { sendData } from './responses.js';

export async function sendMessage({ context, body }, response) {
  sendData(response, await memberMessages.sendMessage(context, body));
}

export async function retryMessage({ context, params }, response) {
  sendData(response, await outgoingMessages.retryMessage(context, params.id));
}
