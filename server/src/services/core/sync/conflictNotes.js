import { DataTypes } from 'sequelize';
import { CustomField } from '../../../models/CustomField.js';
import { Member } from '../../../models/Member.js';
import { getCustomFieldPath } from '../records/customFieldValues.js';
import { findRecords } from '../records/recordStore.js';
import { loadReferencedRecords } from '../records/referencedRecords.js';
import { formatFieldName } from '../text/fieldText.js';
import { addTimelineEvent } from '../timeline/activities.js';
import { formatInstant } from '../workspaces/workspaceTime.js';

/** Maps the authors' ids, and those in the conflicting values, to names that a user recognizes. */
async function loadNamesById(context, { references = [] }, conflicts) {
  const editedValues = conflicts.flatMap(({ field, winningEdit, losingEdit }) => [
    { [field]: winningEdit.value },
    { [field]: losingEdit.value },
  ]);

  const referencedRecords = await loadReferencedRecords(context, references, editedValues);
  const members = await findRecords(context, Member);
  const customFields = await findRecords(context, CustomField);
  return new Map([
    ...customFields.map((customField) => [getCustomFieldPath(customField), customField.name]),
    ...members.map((member) => [member.id, member.displayName]),
    ...[...referencedRecords].map(([id, { title }]) => [id, title]),
  ]);
}

function formatValue(value, namesById) {
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (Array.isArray(value)) {
    return value.map((element) => formatValue(element, namesById)).join(', ');
  }
  if (value !== null && typeof value === 'object') {
    return Object.entries(value)
      .map(([key, entryValue]) => `${formatFieldName(key)}: ${formatValue(entryValue, namesById)}`)
      .join('; ');
  }
  return namesById.get(value) ?? String(value ?? '');
}

function describeConflict(workspace, { model }, { field, winningEdit, losingEdit }, namesById) {
  function describeEdit({ value, at, byMemberId, authorName }) {
    const isInstant = value && model.getAttributes()[field]?.type instanceof DataTypes.DATE;
    const text = isInstant ? formatInstant(workspace, value) : formatValue(value, namesById);
    const author = authorName ?? namesById.get(byMemberId) ?? 'Tercet';
    return `${text ? `“${text}”` : 'empty'} (${author}, ${formatInstant(workspace, at)})`;
  }

  return [
    namesById.get(field) ?? formatFieldName(field),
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
  const paragraphs = conflicts.map((conflict) =>
    describeConflict(context.workspace, entity, conflict, namesById),
  );

  await addTimelineEvent(context, parent, {
    event: { type: 'conflict', fields: conflicts.map((conflict) => conflict.field) },
    body: paragraphs.join('\n\n'),
  });
}
