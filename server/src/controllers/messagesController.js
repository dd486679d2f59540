import * as messageRetry from '../services/mail/delivery/messageRetry.js';
import * as memberMessages from '../services/mail/messages/memberMessages.js';
import { sendData } from './responses.js';

export async function sendMessage({ context, body }, response) {
  sendData(response, await memberMessages.sendMessage(context, body));
}

export async function retryMessage({ context, params }, response) {
  sendData(response, await messageRetry.retryMessage(context, params.id));
}
