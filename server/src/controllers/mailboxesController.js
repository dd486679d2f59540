import * as forwardingRoutes from '../services/mail/forwarding/forwardingRoutes.js';
import * as heldMails from '../services/mail/inbound/heldMails.js';
import * as memberMailboxes from '../services/mail/mailboxes/memberMailboxes.js';
import { sendData } from './responses.js';

export async function sendForwardingTest({ context, body }, response) {
  sendData(response, await forwardingRoutes.sendForwardingTest(context, body));
}

export async function releaseHeldMail({ context, params }, response) {
  await heldMails.releaseHeldMail(context, params.id);
  sendData(response);
}

export async function getMailSettings({ context }, response) {
  sendData(response, await memberMailboxes.getMailSettings(context));
}

export async function updateMailSettings({ context, body }, response) {
  sendData(response, await memberMailboxes.updateSignature(context, body.signature));
}

export async function replaceLoggingAddress({ context }, response) {
  sendData(response, await memberMailboxes.replaceLoggingAddress(context));
}
