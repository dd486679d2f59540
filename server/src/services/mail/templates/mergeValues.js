import { Member } from '../../../models/Member.js';
import { findRecord } from '../../core/records/recordStore.js';
import { blankValuesWithLinks, blankValuesWithUrls } from '../../core/text/linkText.js';

/** The sender is the acting member, else the record's owner or assignee, else the workspace. */
async function getSenderName(context, record) {
  const memberId = record.ownerId ?? record.assigneeId;
  const sender =
    context.actor.member ?? (memberId && (await findRecord(context, Member, { id: memberId })));
  return sender?.displayName ?? context.workspace.name;
}

/** A visitor can have typed these values, and no member reads the mail that a form causes. */
function pickPersonValues(context, { firstName, lastName, name, company }) {
  const values = { firstName, lastName, name, company: company ?? '' };
  return context.formMailState ? blankValuesWithLinks(values) : blankValuesWithUrls(values);
}

/** Returns a string for each `TemplateMergeField`; it is empty where `parent` has no such value. */
export async function loadMergeValues(context, { record }, recipient) {
  return {
    ...pickPersonValues(context, recipient),
    email: recipient.email ?? '',
    workspaceName: context.workspace.name,
    senderName: await getSenderName(context, record),
    ticketNumber: String(record.number ?? ''),
    ticketSubject: record.subject ?? '',
    opportunityTitle: record.title ?? '',
  };
}
