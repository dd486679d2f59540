import { compact } from 'es-toolkit';
import { CustomField } from '../../../models/CustomField.js';
import { Member } from '../../../models/Member.js';
import { getCustomFieldPath } from '../records/customFieldValues.js';
import { findRecords } from '../records/recordStore.js';
import { loadReferencedRecords } from '../records/referencedRecords.js';
import { formatFieldName } from '../text/fieldText.js';
import { addTimelineEvent } from '../timeline/activities.js';
import { formatInstant } from '../workspaces/workspaceTime.js';
import { findValueType, formatConflictValue } from './conflictValueText.js';

/** Maps the authors' ids, and those in the conflicting values, to names that a user recognizes. */
async function loadNamesById(context, { references = [] }, conflicts) {
  const editedValues = conflicts.flatMap(({ field, winningEdit, losingEdit }) => [
    { [field]: winningEdit.value },
    { [field]: losingEdit.value },
  ]);
  const authorIds = conflicts.flatMap(({ winningEdit, losingEdit }) => [
    winningEdit.byMemberId,
    losingEdit.byMemberId,
  ]);

  const referencedRecords = await loadReferencedRecords(context, references, editedValues);
  const members = await findRecords(context, Member, { id: compact(authorIds) });
  return new Map([
    ...members.map((member) => [member.id, member.displayName]),
    ...[...referencedRecords].map(([id, { title }]) => [id, title]),
  ]);
}

function describeConflict(entity, { field, winningEdit, losingEdit }, lookups) {
  const { workspace, namesById, customFields } = lookups;
  const customField = customFields.find((candidate) => getCustomFieldPath(candidate) === field);
  const valueType = customField?.type ?? findValueType(entity, field);

  function describeEdit({ value, at, byMemberId, authorName }) {
    const text = formatConflictValue(value, { workspace, namesById, valueType });
    const author = authorName ?? namesById.get(byMemberId) ?? 'Tercet';
    return `${text ? `“${text}”` : 'empty'} (${author}, ${formatInstant(workspace, at)})`;
  }

  return [
    customField?.name ?? formatFieldName(field),
    `Kept: ${describeEdit(winningEdit)}`,
    `Replaced: ${describeEdit(losingEdit)}`,
  ].join('\n');
}

function findNoteParent(context, entity, record) {
  return entity.parentType
    ? { type: entity.parentType, record }
    : entity.getConflictParent?.(context, record);
}

/**
 * Keeps the losing values, with their authors and times, as a note on `record` or on its parent.
 * An edit that no member made can have an `authorName`, such as a vendor's.
 */
export async function addConflictNote(context, entity, record, conflicts) {
  const parent = await findNoteParent(context, entity, record);
  if (!parent) {
    return;
  }

  const namesById = await loadNamesById(context, entity, conflicts);
  const customFields = await findRecords(context, CustomField);
  const paragraphs = conflicts.map((conflict) =>
    describeConflict(entity, conflict, { workspace: context.workspace, namesById, customFields }),
  );

  await addTimelineEvent(context, parent, {
    event: { type: 'conflict', fields: conflicts.map((conflict) => conflict.field) },
    body: paragraphs.join('\n\n'),
  });
}
