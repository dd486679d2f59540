import { compact, pick } from 'es-toolkit';
import { Activity } from '../../../models/Activity.js';
import { buildMemberContext } from '../../core/access/actors.js';
import { hasPermission } from '../../core/access/permissions.js';
import { isOwnerVisible } from '../../core/access/visibility.js';
import { findEntityByParentType } from '../../core/records/entityRegistry.js';
import { insertRecords } from '../../core/records/recordStore.js';
import { parseInstant } from '../../core/text/dateText.js';
import { formatFields } from '../../core/text/fieldText.js';
import { listAssignableMembers } from '../../core/workspaces/memberLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { addError, addWarning } from '../importRows/entryIssues.js';
import { truncateText } from '../importRows/rowEntries.js';
import { ACTIVITY_IMPORT_FIELDS, MAX_BODY_LENGTH, PARENT_FIELDS } from './activityFields.js';
import { linkParents } from './activityParents.js';
import { listEntryEmails, splitContactName } from './personFields.js';

/** Whatever is still to do is a task. Without a type, the row's other columns decide. */
function readKind({ values: { kind, completion, dueAt }, sources }) {
  if (completion === 'pending' && kind !== 'note') {
    return 'task';
  }
  if (kind) {
    return kind;
  }
  if (Object.values(sources).some(({ column }) => /\bcall/i.test(column))) {
    return 'call';
  }
  return completion || dueAt ? 'task' : 'note';
}

function readReference(entry) {
  const { name, email } = splitContactName(entry.values.contactName);
  return {
    ...pick(entry.values, Object.keys(PARENT_FIELDS)),
    contactName: name,
    email: listEntryEmails(entry)[0] ?? email,
  };
}

function readDueAt({ dueAt, dueTime }, workspace) {
  return dueAt && dueTime
    ? parseInstant(getWorkspaceDate(workspace, dueAt), dueTime, workspace.timeZone)
    : dueAt;
}

function readValues(entry, { workspace }) {
  const { subject, body, at, completion, assignee, author } = entry.values;
  const kind = readKind(entry);
  const dueAt = readDueAt(entry.values, workspace);

  // An activity has no note of its own, so its text keeps a type or an author that we lack.
  const text = compact([subject, body, formatFields(entry.unusedValues)]).join('\n');
  if (!text && kind !== 'call') {
    addError(entry, 'TEXT_REQUIRED');
  }

  const values = {
    kind,
    body: truncateText(text, MAX_BODY_LENGTH),
    reference: readReference(entry),
  };
  if (kind !== 'task') {
    return { ...values, at: dueAt ?? at, byMemberId: author ?? assignee };
  }
  const done = completion && completion === 'done';
  return { ...values, at, dueAt, done, byMemberId: author, assigneeId: assignee };
}

function canReadParent(context, member, { values, parent }) {
  const { read, readAll } = findEntityByParentType(values.parentType).permissions;
  const memberContext = buildMemberContext(context, member);
  return (
    hasPermission(memberContext, read) &&
    (!readAll || isOwnerVisible(memberContext, readAll, parent.ownerId))
  );
}

/** A task goes to the first who can open its record: its assignee, that record's owner, the importer. */
function chooseAssigneeId(context, draft, members, importingMemberId) {
  const { assigneeId } = draft.values;
  const assignee = [assigneeId, draft.parent.ownerId, importingMemberId]
    .map((memberId) => members.find(({ id }) => id === memberId))
    .find((member) => member && canReadParent(context, member, draft));

  if (assigneeId && assigneeId !== assignee?.id) {
    addWarning(draft.entry, 'UNKNOWN_OWNER', 'assignee');
  }
  return assignee?.id ?? null;
}

async function createRecords(context, drafts, { memberId }) {
  const members = await listAssignableMembers(context, 'workspace.read');
  const activities = drafts.map((draft) => ({
    at: context.editedAt,
    ...draft.newValues,
    parentOwnerId: draft.parent.ownerId,
    assigneeId:
      draft.values.kind === 'task' ? chooseAssigneeId(context, draft, members, memberId) : null,
  }));
  return insertRecords(context, Activity, activities);
}

/** @type {import('./importers.js').Importer} */
export const activityImporter = {
  entityName: 'activities',
  permission: 'records.import',
  fields: ACTIVITY_IMPORT_FIELDS,
  identityFields: ['body', 'parentId', 'kind', 'at', 'dueAt'],
  matchKey: { fields: ['parentId', 'body'], nullField: 'event' },
  updatableFields: ['dueAt', 'done'],
  getLabel: ({ body }) => body.split('\n')[0],
  readValues,
  buildDefaults: () => ({ dueAt: null, done: false, byMemberId: null }),
  linkDrafts: linkParents,
  createRecords,
};
