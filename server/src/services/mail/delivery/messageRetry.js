import { uniqBy } from 'es-toolkit';
import { NotFoundError } from '../../../errors.js';
import { OutgoingMail } from '../../../models/OutgoingMail.js';
import { deleteRecords, findRecord } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import {
  buildDelivery,
  isDeliveryFailure,
  listDeliveries,
  replaceDeliveries,
} from '../messages/messageDeliveries.js';
import {
  buildMessageKey,
  lockMessage,
  lockMessageParent,
  serializeMessage,
  updateMessage,
} from '../messages/messageStore.js';
import { buildAddressing, readCurrentAddressing } from '../messages/outgoingMessages.js';
import { queueMail } from '../outgoing/outgoingMail.js';

/** A recipient who has the message keeps that status, and gets no second copy. */
function buildRetryDeliveries(message, mainAddress) {
  const deliveries = listDeliveries(message).map((delivery, index) => {
    const address = index === 0 ? mainAddress : delivery.address;
    return delivery.status === 'sent' ? delivery : buildDelivery(address, 'queued');
  });
  return uniqBy(deliveries, ({ address }) => address);
}

async function requeueMessage(context, parent, message) {
  const messageKey = buildMessageKey(message);
  const storedMail = await findRecord(context, OutgoingMail, messageKey);
  if (!storedMail) {
    // The bounce arrived after the sent copy was pruned.
    throw new NotFoundError(`The email of message "${message.id}" is no longer stored`);
  }

  const mail =
    message.deliveryStatus === 'failed' && !message.mail.isCustomRecipient
      ? await readCurrentAddressing(context, parent, message)
      : message.mail;
  const deliveries = buildRetryDeliveries(message, mail.address);
  const queuedDeliveries = deliveries.filter(({ status }) => status === 'queued');
  const addressing = buildAddressing(context.workspace, mail);
  const envelope = { ...addressing.envelope, to: queuedDeliveries.map(({ address }) => address) };

  await deleteRecords(context, OutgoingMail, messageKey);
  await queueMail(context, { ...storedMail.message, ...addressing, envelope }, messageKey);
  await updateMessage(context, message, { mail });
  return replaceDeliveries(context, message, deliveries);
}

/** A message without a failed recipient stays unchanged, so a repeated request sends nothing. */
export function retryMessage(requestContext, id) {
  return runInTransaction(requestContext, async (context) => {
    const message = await lockMessage(context, { id, direction: 'out' });
    if (!message) {
      throw new NotFoundError(`Outgoing message "${id}" does not exist`);
    }
    const parent = await lockMessageParent(context, message);

    const hasFailure = listDeliveries(message).some(isDeliveryFailure);
    return serializeMessage(
      context,
      hasFailure ? await requeueMessage(context, parent, message) : message,
    );
  });
}
