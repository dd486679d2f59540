import { serializeRecord } from '../services/core/access/visibleRecords.js';
import * as verification from '../services/mail/domains/domainVerification.js';
import { sendingDomainEntity } from '../services/mail/domains/entities.js';
import * as sendingDomains from '../services/mail/domains/sendingDomains.js';
import { sendData } from './responses.js';

export async function createSendingDomain({ context, body }, response) {
  const sendingDomain = await sendingDomains.createSendingDomain(context, body);
  sendData(response, await serializeRecord(context, sendingDomainEntity, sendingDomain));
}

export async function verifySendingDomain({ context, params }, response) {
  const sendingDomain = await verification.verifySendingDomain(context, params.id);
  sendData(response, await serializeRecord(context, sendingDomainEntity, sendingDomain));
}
