import { Member } from '../../../models/Member.js';
import { findRecord } from '../../core/records/recordStore.js';

/** The sender is the acting member, else the record's owner or assignee, else the workspace. */
async function getSenderName(context, record) {
  const memberId = record.ownerId ?? record.assigneeId;
  const sender =
    context.actor.member ?? (memberId && (await findRecord(context, Member, { id: memberId })));
  return sender?.displayName ?? context.workspace.name;
}

/** Returns a string for each `TemplateMergeField`; it is empty where `parent` has no such value. */
export async function loadMergeValues(context, { record }, recipient) {
  return {
    firstName: recipient.firstName,
    lastName: recipient.lastName,
    name: recipient.name,
    email: recipient.email ?? '',
    company: recipient.company ?? '',
    workspaceName: context.workspace.name,
    senderName: await getSenderName(context, record),
    ticketNumber: String(record.number ?? ''),
    ticketSubject: record.subject ?? '',
    opportunityTitle: record.title ?? '',
  };
}
