import { capitalize, lowerCase } from 'es-toolkit';
import { Contact } from '../../../models/Contact.js';
import { CustomField } from '../../../models/CustomField.js';
import { Member } from '../../../models/Member.js';
import { Stage } from '../../../models/Stage.js';
import { addTimelineEvent } from '../timeline/activities.js';
import { getCustomFieldPath } from '../records/customFieldValues.js';
import { findRecords } from '../records/recordStore.js';
import { formatInstant } from '../workspaces/workspaceTime.js';

/** Maps the ids that a conflicting field can hold to names that a user recognizes. */
async function loadNamesById(context, conflicts) {
  const contactIds = conflicts
    .filter((conflict) => conflict.field === 'contactId')
    .flatMap((conflict) => [conflict.winningEdit.value, conflict.losingEdit.value]);

  const members = await findRecords(context, Member);
  const stages = await findRecords(context, Stage);
  const contacts = await findRecords(context, Contact, { id: contactIds });
  const customFields = await findRecords(context, CustomField);
  return new Map([
    ...customFields.map((customField) => [getCustomFieldPath(customField), customField.name]),
    ...members.map((member) => [member.id, member.displayName]),
    ...[...stages, ...contacts].map((record) => [record.id, record.name]),
  ]);
}

function formatFieldName(field) {
  return capitalize(lowerCase(field.replace(/Id(s?)$/, '$1')));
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

function describeConflict(workspace, { field, winningEdit, losingEdit }, namesById) {
  function describeEdit({ value, at, byMemberId, authorName }) {
    const isInstant = value && field.endsWith('At');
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

/**
 * Keeps the losing values, with their authors and times, as a note on `parent`. An edit that no
 * member made can have an `authorName`, such as a vendor's.
 */
export async function addConflictNote(context, parent, conflicts) {
  const namesById = await loadNamesById(context, conflicts);
  const paragraphs = conflicts.map((conflict) =>
    describeConflict(context.workspace, conflict, namesById),
  );

  await addTimelineEvent(context, parent, {
    event: { type: 'conflict', fields: conflicts.map((conflict) => conflict.field) },
    body: paragraphs.join('\n\n'),
  });
}
