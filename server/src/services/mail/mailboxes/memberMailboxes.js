import { randomBytes } from 'node:crypto';
import { settings } from '../../../config/settings.js';
import { Member } from '../../../models/Member.js';
import { MemberMailbox } from '../../../models/MemberMailbox.js';
import { getActingMember } from '../../core/access/actors.js';
import { assertPermission } from '../../core/access/permissions.js';
import { toStorableText } from '../../core/records/normalization.js';
import { findRecord, updateRecords } from '../../core/records/recordStore.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';

const TOKEN_BYTE_COUNT = 10;
const LOGGING_ADDRESS_PATTERN = /^log-(?<token>[0-9a-f]+)@(?<domain>.+)$/;

function generateLoggingToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

function serializeMailSettings({ signature, loggingToken }) {
  return { signature, loggingAddress: `log-${loggingToken}@${settings.mailDomain}` };
}

/** Returns the acting member's row, which the first use creates. */
async function getOwnMailbox(context) {
  const memberId = getActingMember(context).id;
  // Every role that may send a message has "contacts.edit".
  assertPermission(context, 'contacts.edit');

  await MemberMailbox.bulkCreate(
    [{ workspaceId: context.workspaceId, memberId, loggingToken: generateLoggingToken() }],
    { ignoreDuplicates: true, returning: false, transaction: context.transaction },
  );
  return findRecord(context, MemberMailbox, { memberId });
}

async function updateOwnMailbox(context, values) {
  const { id } = await getOwnMailbox(context);
  const [mailbox] = await updateRecords(context, MemberMailbox, { id }, values);
  return serializeMailSettings(mailbox);
}

export async function getMailSettings(context) {
  return serializeMailSettings(await getOwnMailbox(context));
}

export function updateSignature(context, signature) {
  return updateOwnMailbox(context, { signature: toStorableText(signature) });
}

export function replaceLoggingAddress(context) {
  return updateOwnMailbox(context, { loggingToken: generateLoggingToken() });
}

/** Returns the acting member's signature, or "" when there is none. */
export async function findSignature(context) {
  const { member } = context.actor;
  const mailbox = member && (await findRecord(context, MemberMailbox, { memberId: member.id }));
  return mailbox?.signature ?? '';
}

/** Returns `{ context, mailbox, memberId }` for an active member's logging address, else null. */
export async function findLoggingMailbox(address) {
  const { token, domain } = LOGGING_ADDRESS_PATTERN.exec(address.toLowerCase())?.groups ?? {};
  const mailbox =
    domain === settings.mailDomain &&
    (await MemberMailbox.findOne({ where: { loggingToken: token }, raw: true }));
  const context = mailbox && (await findSystemContext(mailbox.workspaceId, 'mail'));
  const member =
    context && (await findRecord(context, Member, { id: mailbox.memberId, active: true }));
  return member ? { context, mailbox: 'log', memberId: member.id } : null;
}
