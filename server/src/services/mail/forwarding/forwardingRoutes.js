import { settings } from '../../../config/settings.js';
import { ValidationError } from '../../../errors.js';
import { ForwardingRoute } from '../../../models/ForwardingRoute.js';
import { assertPermission } from '../../core/access/permissions.js';
import { serializeRecord } from '../../core/access/visibleRecords.js';
import { notifyAdmins } from '../../core/notifications/notifications.js';
import { findEntityByModel } from '../../core/records/entityRegistry.js';
import {
  assertBelowRecordLimit,
  countRecords,
  deleteRecords,
  findRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { isLocalAddress } from '../mailboxes/mailboxes.js';
import { queueMail } from '../outgoing/outgoingMail.js';
import { buildProductSender } from '../outgoing/senders.js';
import { extractAddresses } from '../parsing/mailHeaders.js';

const FORWARDING_MAILBOXES = ['support', 'leads'];
const MAX_ROUTE_COUNT = 50;
// Anyone can ask Gmail for a confirmation, so requests cannot use up all of the routes.
const MAX_REQUESTED_ROUTE_COUNT = 10;

const TEST_SUBJECT = 'Tercet forwarding test';
const TEST_SUBJECT_PATTERN = new RegExp(
  `${TEST_SUBJECT} ([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})`,
);

const GMAIL_CONFIRMATION_SENDER = 'forwarding-noreply@google.com';
// The wording follows the account's language. Newer messages have a link and no code.
const GMAIL_CODE_PATTERN = /(?:\(#|: )(\d{6,12})\b/;
const GMAIL_LINK_PATTERN = /https:\/\/(?:[a-z-]+\.){1,3}google\.com\/mail\/vf-[\w%.-]{1,500}/;

async function saveRoute(context, address, values) {
  const route = await findRecord(context, ForwardingRoute, { address }, { lock: true });
  return route
    ? saveRecordChanges(context, ForwardingRoute, route, values)
    : insertRecord(context, ForwardingRoute, { status: 'requested', ...values, address });
}

function queueTestMail(context, { id, address }) {
  return queueMail(context, {
    from: buildProductSender(),
    to: address,
    subject: `${TEST_SUBJECT} ${id}`,
    text: `This message checks that email to ${address} reaches ${context.workspace.name} in Tercet. You can delete it.`,
  });
}

/** Emails `input.address`. The route is verified when that message reaches the workspace. */
export function sendForwardingTest(requestContext, input) {
  assertPermission(requestContext, 'workspace.manage');
  const address = input.address.trim().toLowerCase();
  if (isLocalAddress(address)) {
    const message = `address must not be on ${settings.mailDomain}, received "${address}"`;
    throw new ValidationError('FORWARDING_ADDRESS_LOCAL', 'address', message);
  }

  return runInTransaction(requestContext, async (context) => {
    if ((await countRecords(context, ForwardingRoute, { address })) === 0) {
      await assertBelowRecordLimit(context, ForwardingRoute, MAX_ROUTE_COUNT);
    }
    const route = await saveRoute(context, address, {
      mailbox: input.mailbox,
      status: 'testing',
      testSentAt: context.editedAt,
    });
    await queueTestMail(context, route);
    return serializeRecord(context, findEntityByModel(ForwardingRoute), route);
  });
}

export async function deleteForwardingRoute(context, { id }) {
  await deleteRecords(context, ForwardingRoute, { id });
}

async function applyTestMail(context, mailbox, { subject }) {
  const [, id] = TEST_SUBJECT_PATTERN.exec(subject) ?? [];
  const route = id && (await findRecord(context, ForwardingRoute, { id }, { lock: true }));
  if (!route) {
    return false;
  }

  await saveRecordChanges(context, ForwardingRoute, route, {
    mailbox,
    status: 'verified',
    verifiedAt: context.editedAt,
    confirmationCode: null,
    confirmationUrl: null,
  });
  return true;
}

function readGmailConfirmation({ author, via, authentication, subject, body }) {
  if (author.address !== GMAIL_CONFIRMATION_SENDER || via || authentication === 'failed') {
    return null;
  }
  const text = `${subject}\n${body}`;
  const address = extractAddresses(text).find((candidate) => !isLocalAddress(candidate));
  const confirmationCode = GMAIL_CODE_PATTERN.exec(text)?.[1] ?? null;
  const confirmationUrl = GMAIL_LINK_PATTERN.exec(text)?.[0] ?? null;
  return address && (confirmationCode || confirmationUrl)
    ? { address, confirmationCode, confirmationUrl }
    : null;
}

async function applyConfirmationMail(context, mailbox, mail) {
  const { address, ...confirmation } = readGmailConfirmation(mail) ?? {};
  if (!address) {
    return false;
  }
  const requestCount = await countRecords(context, ForwardingRoute, { status: 'requested' });
  if (requestCount >= MAX_REQUESTED_ROUTE_COUNT) {
    return false;
  }

  await saveRoute(context, address, { mailbox, ...confirmation });
  await notifyAdmins(context, { kind: 'forwarding_requested', title: address });
  return true;
}

/** Records a test message or a provider's confirmation request. Returns false for other mail. */
export async function applySetupMail(context, mailbox, mail) {
  if (!FORWARDING_MAILBOXES.includes(mailbox)) {
    return false;
  }
  return (
    (await applyTestMail(context, mailbox, mail)) || applyConfirmationMail(context, mailbox, mail)
  );
}
